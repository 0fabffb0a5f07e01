import asyncio
import os
import signal
from collections.abc import Callable
from concurrent.futures.process import BrokenProcessPool, ProcessPoolExecutor
from functools import partial
from importlib import import_module
from multiprocessing import get_context
from typing import ParamSpec, TypeVar

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")

NICE_INCREMENT = 10
PRELOADED_MODULES = ("inkloom.designs.content", "inkloom.media.images")


def initialize_process() -> None:
    """Leave SIGINT to the parent process, and yield the CPU to request handling."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    os.nice(NICE_INCREMENT)
    for name in PRELOADED_MODULES:
        import_module(name)


class ProcessPool:
    """Runs functions that hold the GIL outside the event loop's process.

    With `process_count` 0, as in Celery workers and the CLI, they run in the calling process.
    """

    def __init__(self, process_count: int) -> None:
        self._process_count = process_count
        self._executor = self._create_executor() if process_count else None

    def _create_executor(self) -> ProcessPoolExecutor:
        executor = ProcessPoolExecutor(
            self._process_count, get_context("spawn"), initialize_process
        )
        # Each submission starts a process, so that no request waits for its imports.
        for _ in range(self._process_count):
            executor.submit(os.getpid)
        return executor

    async def run_function(
        self,
        function: Callable[ParametersT, ResultT],
        *args: ParametersT.args,
        **kwargs: ParametersT.kwargs,
    ) -> ResultT:
        executor = self._executor
        if executor is None:
            return function(*args, **kwargs)
        try:
            return await asyncio.wrap_future(executor.submit(partial(function, *args, **kwargs)))
        except BrokenProcessPool:
            # An executor accepts no further work after one of its processes is killed.
            if self._executor is executor:
                self._executor = self._create_executor()
            raise

    def close(self) -> None:
        if self._executor:
            self._executor.shutdown(cancel_futures=True)
