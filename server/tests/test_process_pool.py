import os
from contextlib import closing, suppress
from timeit import timeit

import pytest

from inkloom.errors import InvalidInputError
from inkloom.process_pool import ProcessPool


@pytest.fixture(scope="module")
def process_pool():
    with closing(ProcessPool(1, max_cpu_seconds=0.05)) as process_pool:
        yield process_pool


async def test_function_past_the_cpu_limit_is_stopped(process_pool):
    with pytest.raises(InvalidInputError, match="too_complex"):
        await process_pool.run_function(timeit, number=10**10)


async def test_process_survives_the_cpu_limit(process_pool):
    expected_pid = await process_pool.run_function(os.getpid)

    with suppress(InvalidInputError):
        await process_pool.run_function(timeit, number=10**10)

    assert await process_pool.run_function(os.getpid) == expected_pid
