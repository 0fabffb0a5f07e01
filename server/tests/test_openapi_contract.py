"""Schemathesis generates requests from openapi.json and sends them to a loopback server."""

import asyncio
import socket
import subprocess
import sys
from pathlib import Path

import pytest
import uvicorn

from dev.openid_server import run_openid_server
from dev.settings import SERVER_DIRECTORY
from inkloom.accounts.settings import RateLimits
from tests.test_access_control import create_body

CHECKS = (
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
)
# These run separately, because they remove the session or the design that the others use.
DESTRUCTIVE_OPERATIONS = "^(signOut|deleteAccount|deleteDesign)$"


@pytest.fixture
async def server_url(app, settings, dev_options, monkeypatch):
    unlimited = RateLimits(**dict.fromkeys(RateLimits.model_fields, 10**6))
    monkeypatch.setattr(settings, "rate_limits", unlimited)
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_level="error"))
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        run_openid_server(dev_options.openid_port),
    ):
        serving = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await serving


@pytest.mark.parametrize(
    "selection", ["--exclude-operation-id-regex", "--include-operation-id-regex"]
)
async def test_generated_requests_get_documented_responses(
    server_url, owner_client, other_client, public_design, tmp_path, selection
):
    order = (await owner_client.post("/orders", json=create_body(public_design))).json()
    (tmp_path / "schemathesis.toml").write_text(f"""
        [parameters]
        "path.design_id" = "{public_design["id"]}"
        "path.order_id" = "{order["id"]}"
        "path.user_id" = "{other_client.user_id}"
    """)
    command = [
        sys.executable,
        Path(sys.executable).with_name("schemathesis"),
        "run",
        str(SERVER_DIRECTORY / "openapi.json"),
        f"--url={server_url}",
        f"--header=Authorization: Bearer {owner_client.token}",
        f"--checks={','.join(CHECKS)}",
        f"{selection}={DESTRUCTIVE_OPERATIONS}",
        "--phases=fuzzing",
        "--seed=1",
        "--max-examples=25",
        "--suppress-health-check=all",
    ]

    result = await asyncio.to_thread(
        subprocess.run, command, cwd=tmp_path, capture_output=True, text=True, timeout=600
    )

    assert result.returncode == 0, result.stdout + result.stderr
