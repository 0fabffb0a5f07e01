import asyncio
import logging
import os
import signal
from collections.abc import Callable
from concurrent.futures import Future
from concurrent.futures.process import BrokenProcessPool, ProcessPoolExecutor
from functools import partial
from importlib import import_module
from multiprocessing import get_context
from typing import ParamSpec, TypeVar

from inkloom.errors import InvalidInputError

logger = logging.getLogger(__name__)

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")

NICE_INCREMENT = 10
# Thousands of large overlapping glyphs would occupy a process for minutes.
MAX_CPU_SECONDS = 20
PRELOADED_MODULES = ("inkloom.designs.content", "inkloom.media.images")


def run_with_cpu_limit(function: Callable[[], ResultT], max_cpu_seconds: float) -> ResultT:
    """SIGPROF ends the process. A Python handler would wait for a native call to return."""
    signal.setitimer(signal.ITIMER_PROF, max_cpu_seconds)
    try:
        return function()
    finally:
        signal.setitimer(signal.ITIMER_PROF, 0)


def initialize_process() -> None:
    """Leave SIGINT to the parent process, and yield the CPU to request handling."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    os.nice(NICE_INCREMENT)
    for name in PRELOADED_MODULES:
        import_module(name)


def start_executor() -> ProcessPoolExecutor:
    """It has one process, because a process that ends fails every call of its executor."""
    executor = ProcessPoolExecutor(1, get_context("spawn"), initialize_process)
    # This starts the process, so that no request waits for its imports.
    executor.submit(os.getpid)
    return executor


class ProcessPool:
    """Runs functions that hold the GIL outside the event loop's process.

    With `process_count` 0, as in Celery workers and the CLI, they run in the calling process.
    """

    def __init__(self, process_count: int, max_cpu_seconds: float = MAX_CPU_SECONDS) -> None:
        self._max_cpu_seconds = max_cpu_seconds
        self._executors = [start_executor() for _ in range(process_count)]
        self._idle_indexes = asyncio.Queue[int]()
        for index in range(process_count):
            self._idle_indexes.put_nowait(index)

    def _submit_call(self, index: int, call: Callable[[], ResultT]) -> Future[ResultT]:
        try:
            return self._executors[index].submit(run_with_cpu_limit, call, self._max_cpu_seconds)
        except BrokenProcessPool:
            self._executors[index] = start_executor()
            return self._executors[index].submit(run_with_cpu_limit, call, self._max_cpu_seconds)

    async def run_function(
        self,
        function: Callable[ParametersT, ResultT],
        *args: ParametersT.args,
        **kwargs: ParametersT.kwargs,
    ) -> ResultT:
        call = partial(function, *args, **kwargs)
        if not self._executors:
            return call()
        index = await self._idle_indexes.get()
        try:
            return await asyncio.wrap_future(self._submit_call(index, call))
        except BrokenProcessPool as error:
            logger.warning("Pool process %d exceeded the CPU limit or was killed", index)
            raise InvalidInputError(
                "too_complex", "That took too long to process. Try again, or try something simpler."
            ) from error
        finally:
            self._idle_indexes.put_nowait(index)

    def close(self) -> None:
        for executor in self._executors:
            executor.shutdown(cancel_futures=True)
