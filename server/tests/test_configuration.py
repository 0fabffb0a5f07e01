import os
import subprocess
import sys
from secrets import token_hex

import pytest
from pydantic import ValidationError
from typer.testing import CliRunner

from dev.processes import find_free_port
from inkloom.cli.main import app as cli
from inkloom.settings import Settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/inkloom",
    "PUBLIC_URL": "https://inkloom.example",
    "BROKER_URL": "memory://",
    "SMTP_HOST": "localhost",
    "MAIL_SENDER": "hello@inkloom.example",
}


def import_production_module(directory, secret_key):
    return subprocess.run(
        [sys.executable, "-c", "import inkloom.production"],
        cwd=directory,
        env=os.environ | ENVIRONMENT | {"SECRET_KEY": secret_key},
        capture_output=True,
        text=True,
    )


def test_production_entry_point_loads_with_a_random_secret(tmp_path):
    assert import_production_module(tmp_path, token_hex(32)).returncode == 0


def test_production_entry_point_refuses_a_missing_secret(tmp_path):
    result = import_production_module(tmp_path, "")

    assert result.returncode == 1
    assert "secret_key" in result.stderr


@pytest.mark.parametrize(
    "secret_key", ["changethis", "a" * 64, "replace-with-a-long-random-value-0123456789"]
)
def test_placeholder_secret_is_refused(secret_key):
    values = {name.lower(): value for name, value in ENVIRONMENT.items()}

    with pytest.raises(ValidationError, match="SECRET_KEY must be"):
        Settings(**values, secret_key=secret_key)


def test_unreachable_database_gives_one_line_with_its_address(settings):
    address = f"127.0.0.1:{find_free_port()}/inkloom"
    unreachable = settings.model_copy(update={"database_url": f"postgresql://ana:pass@{address}"})

    result = CliRunner().invoke(cli, ["orders", "list"], obj=unreachable)

    [line] = result.stderr.splitlines()
    assert f"postgresql://ana:***@{address} (DATABASE_URL)" in line
