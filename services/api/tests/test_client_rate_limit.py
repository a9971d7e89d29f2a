import pytest

from pennypot_api.routes.dependencies import get_client_key
from tests.support.requests import get_error, post_generation, post_import


async def get_statuses(api, site, forwarded_for_values):
    return [
        (await post_import(api, site.url, headers={"X-Forwarded-For": value})).status_code
        for value in forwarded_for_values
    ]


async def test_request_beyond_the_limit_gets_429_with_retry_after(start_api, site):
    api = await start_api(client_requests_per_minute=1)
    await post_import(api, site.url)
    response = await post_import(api, site.url)
    assert get_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60


async def test_rejected_proofs_count_toward_the_limit(start_api):
    api = await start_api(client_requests_per_minute=1)
    await post_generation(api, "Dev forged")
    assert get_error(await post_generation(api, "Dev forged")) == (429, "rate_limited")


async def test_health_is_not_limited(start_api):
    api = await start_api(client_requests_per_minute=1)
    assert [(await api.get("/health")).status_code for _ in range(3)] == [200, 200, 200]


async def test_forwarded_for_is_ignored_from_an_untrusted_peer(start_api, site):
    api = await start_api(client_requests_per_minute=1)
    assert await get_statuses(api, site, ["192.0.2.1", "192.0.2.2"]) == [200, 429]


async def test_clients_behind_a_trusted_proxy_have_separate_limits(start_api, site):
    api = await start_api(client_requests_per_minute=1, trusted_proxies="127.0.0.1")
    statuses = await get_statuses(api, site, ["192.0.2.1", "192.0.2.2", "192.0.2.1"])
    assert statuses == [200, 200, 429]


async def test_client_cannot_choose_its_address_through_a_trusted_proxy(start_api, site):
    api = await start_api(client_requests_per_minute=1, trusted_proxies="127.0.0.1")
    statuses = await get_statuses(api, site, ["192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9"])
    assert statuses == [200, 429]


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:2:3:4:5", "2001:db8:0:1::/64"),
    ],
)
def test_client_key_is_the_ipv4_address_or_the_ipv6_network(host, expected_key):
    assert get_client_key(host) == expected_key
