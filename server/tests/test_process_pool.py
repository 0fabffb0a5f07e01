import asyncio
import time
from contextlib import closing, suppress

import pytest

from inkloom.errors import InvalidInputError
from inkloom.process_pool import ProcessPool

# Summing it is one native call, which handles no signal.
ENDLESS_RANGE = range(10**15)


@pytest.fixture(scope="module")
def process_pool():
    with closing(ProcessPool(2, max_cpu_seconds=0.05)) as process_pool:
        yield process_pool


async def test_native_call_past_the_cpu_limit_is_stopped(process_pool):
    with pytest.raises(InvalidInputError, match="too_complex"):
        await process_pool.run_function(sum, ENDLESS_RANGE)


async def test_stopped_process_is_replaced(process_pool):
    with suppress(InvalidInputError):
        await process_pool.run_function(sum, ENDLESS_RANGE)

    calls = [process_pool.run_function(abs, number) for number in (-1, -2)]

    assert await asyncio.gather(*calls) == [1, 2]


async def test_cpu_limit_does_not_fail_a_concurrent_call(process_pool):
    result, _ = await asyncio.gather(
        process_pool.run_function(time.sleep, 1),
        process_pool.run_function(sum, ENDLESS_RANGE),
        return_exceptions=True,
    )

    assert result is None
