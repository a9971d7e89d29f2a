from contextlib import AsyncExitStack

import asyncpg
import httpx
import pytest

from dev.databases import create_temporary_database
from dev.purchase_stand_in import DevPurchaseVerifier
from dev.settings import DevSettings
from pennypot_api.config import Settings
from pennypot_api.main import create_app
from pennypot_api.services import Collaborators
from tests.support.guards import StubSiteAddressGuard
from tests.support.requests import build_model_reply, build_recipe_page
from tests.support.servers import serve_stub


@pytest.fixture(scope="session")
def session_database_url():
    with create_temporary_database(DevSettings().database_url) as database_url:
        yield database_url


@pytest.fixture
async def database(session_database_url):
    """A connection to the test database, with its tables emptied."""
    connection = await asyncpg.connect(session_database_url)
    await connection.execute("DELETE FROM import_cache; DELETE FROM ai_usage")
    yield connection
    await connection.close()


@pytest.fixture
def clean_environment(monkeypatch, tmp_path, session_database_url):
    """Hides the developer's variables and .env file, and points DATABASE_URL at the test's."""
    for name in DevSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("DATABASE_URL", session_database_url)


@pytest.fixture(scope="session")
async def stub_servers():
    """Two servers that tests reset and reuse, since uvicorn takes 0.2 s to stop."""
    async with serve_stub() as first_stub, serve_stub() as second_stub:
        yield first_stub, second_stub


@pytest.fixture
def site(stub_servers):
    return stub_servers[0].reset(build_recipe_page())


@pytest.fixture
def model(stub_servers):
    return stub_servers[1].reset(build_model_reply())


@pytest.fixture
async def connect_to_app(clean_environment, database):
    """Returns a function that starts an application in process and returns a client for it."""
    async with AsyncExitStack() as stack:

        async def start_and_connect(app):
            await stack.enter_async_context(app.router.lifespan_context(app))
            transport = httpx.ASGITransport(app)
            client = httpx.AsyncClient(transport=transport, base_url="http://api.test")
            return await stack.enter_async_context(client)

        yield start_and_connect


@pytest.fixture
def start_api(site, model, connect_to_app):
    """Returns a function that starts the API on the stub servers, with the given settings."""

    async def start_with_settings(**overrides):
        defaults = {
            "ai_base_url": f"{model.url}/v1",
            "ai_model": "test-model",
            # A busy test machine must not look like a database outage.
            "database_timeout_seconds": 20,
        }
        collaborators = Collaborators(
            StubSiteAddressGuard(site.port), {"dev": DevPurchaseVerifier()}
        )
        return await connect_to_app(create_app(Settings(**defaults | overrides), collaborators))

    return start_with_settings


@pytest.fixture
async def api(start_api):
    return await start_api()
