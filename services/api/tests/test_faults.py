"""PostgreSQL and the model fail while requests are in flight, behind a proxy that tests control."""

import asyncio
import os
from functools import partial
from pathlib import Path
from urllib.parse import urlsplit

import pytest

from pennypot_api.recipe_import import cache
from tests.support.requests import get_error, post_generation, post_import
from tests.support.servers import TcpProxy, wait_until

REQUEST_COUNT = 20
SOCKET_DIRECTORIES = ("/run/postgresql", "/var/run/postgresql", "/tmp")
RAISED_LIMITS = {
    "client_requests_per_minute": 1000,
    "ai_purchase_requests_per_minute": 1000,
    "ai_purchase_requests_per_day": 1000,
}


def create_database_connector(database_url):
    """Return a function that opens a stream to the server that asyncpg would choose."""
    parts = urlsplit(database_url)
    host = parts.hostname or os.environ.get("PGHOST", "")
    port = parts.port or int(os.environ.get("PGPORT", "5432"))
    for directory in [host] if host else SOCKET_DIRECTORIES:
        socket_path = Path(directory, f".s.PGSQL.{port}")
        if socket_path.exists():
            return partial(asyncio.open_unix_connection, socket_path)
    return partial(asyncio.open_connection, host or "localhost", port)


@pytest.fixture
async def database_proxy(session_database_url):
    async with TcpProxy(create_database_connector(session_database_url)) as proxy:
        parts = urlsplit(session_database_url)
        user_info, separator, _ = parts.netloc.rpartition("@")
        proxy.url = parts._replace(netloc=f"{user_info}{separator}127.0.0.1:{proxy.port}").geturl()
        yield proxy


@pytest.fixture
async def model_proxy(model):
    async with TcpProxy(partial(asyncio.open_connection, "127.0.0.1", model.port)) as proxy:
        yield proxy


@pytest.fixture
def start_proxied_api(start_api, database_proxy, model_proxy):
    return partial(
        start_api,
        database_url=database_proxy.url,
        ai_base_url=f"http://127.0.0.1:{model_proxy.port}",
        **RAISED_LIMITS,
    )


@pytest.mark.parametrize("fault", [TcpProxy.stop, TcpProxy.stall])
async def test_imports_in_flight_succeed_when_the_database_fails(
    start_proxied_api, database_proxy, site, fault
):
    api = await start_proxied_api(database_timeout_seconds=0.5)
    release = site.hold_responses()
    imports = asyncio.gather(
        *(post_import(api, f"{site.url}/{index}") for index in range(REQUEST_COUNT))
    )
    await wait_until(lambda: len(site.requests) == REQUEST_COUNT)
    fault(database_proxy)
    release.set()
    assert [response.status_code for response in await imports] == [200] * REQUEST_COUNT


async def test_api_starts_and_imports_without_a_database(start_proxied_api, database_proxy, site):
    database_proxy.stop()
    api = await start_proxied_api()
    assert (await post_import(api, site.url)).json()["title"] == "Porridge"


async def test_cache_is_used_again_after_the_database_returns(
    start_proxied_api, database_proxy, site, monkeypatch
):
    monkeypatch.setattr(cache, "BYPASS_SECONDS", 0)
    api = await start_proxied_api()
    await post_import(api, site.url)
    database_proxy.stop()
    await post_import(api, site.url)
    database_proxy.resume()
    await post_import(api, site.url)
    assert len(site.requests) == 2


@pytest.mark.parametrize("fault", [TcpProxy.stop, TcpProxy.stall])
async def test_generations_are_unavailable_while_the_cap_cannot_be_read(
    start_proxied_api, database_proxy, model, fault
):
    api = await start_proxied_api(database_timeout_seconds=0.5)
    fault(database_proxy)
    responses = await asyncio.gather(*(post_generation(api) for _ in range(REQUEST_COUNT)))
    assert {get_error(response) for response in responses} == {(503, "unavailable")}
    assert model.requests == []


async def test_generations_past_the_cap_check_survive_a_database_stop(
    start_proxied_api, database_proxy, model
):
    api = await start_proxied_api()
    release = model.hold_responses()
    generations = asyncio.gather(*(post_generation(api) for _ in range(REQUEST_COUNT)))
    await wait_until(lambda: len(model.requests) == REQUEST_COUNT)
    database_proxy.stop()
    release.set()
    assert [response.status_code for response in await generations] == [200] * REQUEST_COUNT


async def test_database_outage_does_not_use_the_daily_limit_of_a_purchase(
    start_proxied_api, database_proxy
):
    api = await start_proxied_api(ai_purchase_requests_per_day=1)
    database_proxy.stop()
    assert (await post_generation(api)).status_code == 503
    database_proxy.resume()
    assert (await post_generation(api)).status_code == 200


async def test_first_generation_after_a_database_restart_succeeds(
    start_proxied_api, database_proxy
):
    api = await start_proxied_api()
    await post_generation(api)
    database_proxy.stop()
    database_proxy.resume()
    assert (await post_generation(api)).status_code == 200


async def test_pool_recovers_when_all_its_connections_have_stalled(
    start_proxied_api, database_proxy
):
    api = await start_proxied_api(database_timeout_seconds=0.5)
    await asyncio.gather(*(post_generation(api) for _ in range(REQUEST_COUNT)))
    database_proxy.stall()
    await asyncio.gather(*(post_generation(api) for _ in range(REQUEST_COUNT)))
    database_proxy.resume()
    async with asyncio.timeout(15):
        while (response := await post_generation(api)).status_code == 503:
            pass
    assert response.status_code == 200


async def test_generations_in_flight_are_unavailable_when_the_model_stops(
    start_proxied_api, model_proxy, model
):
    api = await start_proxied_api()
    model.hold_responses()
    generations = asyncio.gather(*(post_generation(api) for _ in range(REQUEST_COUNT)))
    await wait_until(lambda: len(model.requests) == REQUEST_COUNT)
    model_proxy.stop()
    assert {get_error(response) for response in await generations} == {(503, "unavailable")}


async def test_generation_recovers_after_the_model_returns(start_proxied_api, model_proxy):
    api = await start_proxied_api(ai_max_concurrent_requests=1)
    model_proxy.stop()
    assert (await post_generation(api)).status_code == 503
    model_proxy.resume()
    assert (await post_generation(api)).status_code == 200
