"""Points the shared fixtures at real processes: two APIs, a worker, PostgreSQL and Redis."""

import pytest
from httpx2 import AsyncClient, AsyncHTTPTransport, Limits

from dev.catalogue import import_repository_catalogue
from dev.payment_gateway import FakePaymentGateway
from dev.temporary_services import run_deployment
from inkloom.resources import open_resources

REQUEST_TIMEOUT_SECONDS = 120
ENVIRONMENT = {"PAYMENT_TIMEOUT_SECONDS": "8", "PAYMENT_EXPIRY_SECONDS": "2"}


@pytest.fixture(scope="session")
def session_deployment(tmp_path_factory):
    with run_deployment(tmp_path_factory.mktemp("deployment"), 2, ENVIRONMENT) as deployment:
        yield deployment


@pytest.fixture(scope="session")
async def resources(session_deployment):
    async with open_resources(session_deployment.settings, pooled=True) as resources:
        await import_repository_catalogue(resources)
        yield resources


@pytest.fixture(autouse=True)
def deployment(session_deployment):
    """The deployment with every process running, whatever the previous test stopped."""
    for service in (
        session_deployment.postgres,
        session_deployment.redis,
        *session_deployment.apis,
    ):
        service.process.start()
    session_deployment.worker.start()
    return session_deployment


@pytest.fixture
def gateway(deployment):
    gateway = FakePaymentGateway(deployment.data_directory)
    gateway.database_path.unlink(missing_ok=True)
    return gateway


@pytest.fixture
async def create_client(deployment):
    limits = Limits(max_connections=None, max_keepalive_connections=0)
    async with AsyncHTTPTransport(limits=limits) as transport:

        async def open_client(token):
            return AsyncClient(
                transport=transport,
                base_url=deployment.apis[0].url,
                headers={"Authorization": f"Bearer {token}"},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )

        yield open_client
