"""A disposable deployment: PostgreSQL, Redis, API processes and a worker on free ports."""

import os
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.database import prepare_database
from dev.processes import LOOPBACK_HOST, ChildProcess, find_free_port, is_port_open
from dev.settings import SERVER_DIRECTORY, DevOptions, create_dev_settings
from inkloom.settings import Settings


@dataclass(frozen=True)
class Service:
    url: str
    process: ChildProcess


@dataclass(frozen=True)
class Deployment:
    data_directory: Path
    settings: Settings
    postgres: Service
    redis: Service
    apis: list[Service]
    worker: ChildProcess


@contextmanager
def run_postgres(log_directory: Path) -> Iterator[Service]:
    """Run a new cluster. Stopping it is an immediate shutdown, so a restart replays the WAL."""
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    # PostgreSQL refuses to run as root.
    user = "nobody" if os.geteuid() == 0 else None
    port = find_free_port()
    address_options = ["-h", LOOPBACK_HOST, "-p", str(port)]
    ready_command = [str(binary_directory / "pg_isready"), "-q", "-U", "postgres", *address_options]
    with TemporaryDirectory(prefix="inkloom-postgres-") as directory:
        if user:
            shutil.chown(directory, user)
        subprocess.check_output(
            [binary_directory / "initdb", "--no-sync", "--no-locale", "-Atrust", "-Upostgres", "."],
            cwd=directory,
            user=user,
        )
        with ChildProcess(
            [binary_directory / "postgres", "-D", directory, "-k", directory, *address_options],
            Path(directory),
            log_directory / "postgres.log",
            is_ready=lambda: subprocess.call(ready_command) == 0,
            user=user,
            stop_signal=signal.SIGQUIT,
        ) as process:
            yield Service(f"postgresql://postgres@{LOOPBACK_HOST}:{port}/inkloom", process)


@contextmanager
def run_redis(log_directory: Path) -> Iterator[Service]:
    """Run Redis without persistence, so that a restart empties it."""
    port = find_free_port()
    with ChildProcess(
        ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""],
        log_directory,
        log_directory / "redis.log",
        is_ready=partial(is_port_open, port),
    ) as process:
        yield Service(f"redis://{LOOPBACK_HOST}:{port}", process)


@contextmanager
def run_api(log_directory: Path, environment: Mapping[str, str]) -> Iterator[Service]:
    port = find_free_port()
    with ChildProcess(
        [sys.executable, "-m", "dev", "api"],
        SERVER_DIRECTORY,
        log_directory / f"api-{port}.log",
        is_ready=partial(is_port_open, port),
        environment={
            **environment,
            "API_PORT": str(port),
            "SMTP_PORT": str(find_free_port()),
            "OPENID_PORT": str(find_free_port()),
        },
    ) as process:
        yield Service(f"http://{LOOPBACK_HOST}:{port}", process)


@contextmanager
def run_deployment(
    data_directory: Path, api_count: int, extra_environment: Mapping[str, str]
) -> Iterator[Deployment]:
    """Run every process on a migrated, empty database. Logs go to `data_directory`."""
    with ExitStack() as stack:
        postgres = stack.enter_context(run_postgres(data_directory))
        redis = stack.enter_context(run_redis(data_directory))
        prepare_database(postgres.url)
        overrides = {
            "database_url": postgres.url,
            "broker_url": redis.url,
            "media_storage_url": (data_directory / "media").as_uri(),
            "smtp_host": LOOPBACK_HOST,
        }
        environment = {
            **{name.upper(): value for name, value in overrides.items()},
            "DATA_DIRECTORY": str(data_directory),
            "DEV_HOST": LOOPBACK_HOST,
            **extra_environment,
        }
        apis = [stack.enter_context(run_api(data_directory, environment)) for _ in range(api_count)]
        worker = ChildProcess(
            [sys.executable, "-m", "dev", "worker"],
            SERVER_DIRECTORY,
            data_directory / "worker.log",
            # Mail goes to the SMTP server of the first API process.
            environment=apis[0].process.environment,
        )
        settings = create_dev_settings(DevOptions(data_directory=data_directory)).model_copy(
            update=overrides
        )
        yield Deployment(
            data_directory, settings, postgres, redis, apis, stack.enter_context(worker)
        )
