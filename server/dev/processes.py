"""Child processes on loopback ports, for fault tests and benchmarks."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

LOOPBACK_HOST = "127.0.0.1"
START_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


@dataclass
class ChildProcess:
    """A restartable command in its own process group. As a context manager it starts and stops."""

    command: Sequence[str | Path]
    working_directory: Path
    log_path: Path
    is_ready: Callable[[], bool] = lambda: True
    environment: Mapping[str, str] = field(default_factory=dict)
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGKILL
    _process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    def start(self) -> None:
        """Start the process unless it is running, and wait until `is_ready` returns True."""
        if self._process:
            return
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env={**os.environ, **self.environment},
                user=self.user,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        try:
            while not self.is_ready():
                if self._process.poll() is not None or time.monotonic() > deadline:
                    raise RuntimeError(
                        f"{self.command} did not start:\n{self.log_path.read_text()}"
                    )
                time.sleep(POLL_INTERVAL_SECONDS)
        except BaseException:
            self.stop()
            raise

    def stop(self) -> None:
        """Send `stop_signal` to the process and its children."""
        if self._process:
            with suppress(ProcessLookupError):
                os.killpg(self._process.pid, self.stop_signal)
            self._process.wait()
            self._process = None

    def restart(self) -> None:
        self.stop()
        self.start()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.stop()
