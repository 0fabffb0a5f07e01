import asyncio
import os
import signal
from collections.abc import Callable
from concurrent.futures.process import BrokenProcessPool, ProcessPoolExecutor
from functools import partial
from importlib import import_module
from multiprocessing import get_context
from types import FrameType
from typing import NoReturn, ParamSpec, TypeVar

from inkloom.errors import InvalidInputError

ParametersT = ParamSpec("ParametersT")
ResultT = TypeVar("ResultT")

NICE_INCREMENT = 10
# Thousands of large overlapping glyphs would occupy a process for minutes.
MAX_CPU_SECONDS = 20
PRELOADED_MODULES = ("inkloom.designs.content", "inkloom.media.images")


def raise_cpu_limit_error(signal_number: int, frame: FrameType | None) -> NoReturn:
    raise InvalidInputError("too_complex", "That's too detailed to process. Try something simpler.")


def run_with_cpu_limit(function: Callable[[], ResultT], max_cpu_seconds: float) -> ResultT:
    """The limit takes effect when the current call into a native library returns."""
    signal.signal(signal.SIGPROF, raise_cpu_limit_error)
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


class ProcessPool:
    """Runs functions that hold the GIL outside the event loop's process.

    With `process_count` 0, as in Celery workers and the CLI, they run in the calling process.
    """

    def __init__(self, process_count: int, max_cpu_seconds: float = MAX_CPU_SECONDS) -> None:
        self._max_cpu_seconds = max_cpu_seconds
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
        call = partial(function, *args, **kwargs)
        try:
            future = executor.submit(run_with_cpu_limit, call, self._max_cpu_seconds)
            return await asyncio.wrap_future(future)
        except BrokenProcessPool:
            # An executor accepts no further work after one of its processes is killed.
            if self._executor is executor:
                self._executor = self._create_executor()
            raise

    def close(self) -> None:
        if self._executor:
            self._executor.shutdown(cancel_futures=True)
