"""The resolver and the transport are injected, so these tests open no socket."""

import socket
from ipaddress import ip_address

import httpx
import pytest

from pennypot_api.recipe_import.address_guard import AddressGuard, is_public_address
from pennypot_api.recipe_import.fetcher import PageFetcher
from tests.support.errors import expect_api_error

PUBLIC_ADDRESS = "11.0.0.1"
OTHER_PUBLIC_ADDRESS = "11.0.0.2"
PRIVATE_ADDRESS = "10.0.0.1"


class FakeNetwork:
    def __init__(self):
        # Each lookup takes the next answer, and the last answer repeats.
        self.dns_answers = [[PUBLIC_ADDRESS]]
        self.redirect_location = None
        self.refusing_addresses = []
        self.requests = []

    async def resolve_host(self, _host):
        answer = self.dns_answers.pop(0) if len(self.dns_answers) > 1 else self.dns_answers[0]
        if not answer:
            raise socket.gaierror
        return [ip_address(address) for address in answer]

    def handle_request(self, request):
        self.requests.append(request)
        if request.url.host in self.refusing_addresses:
            raise httpx.ConnectError("refused")
        if self.redirect_location and len(self.requests) == 1:
            headers = {"Location": self.redirect_location, "Set-Cookie": "session=1"}
            return httpx.Response(302, headers=headers)
        return httpx.Response(200, stream=httpx.ByteStream(b"page"))

    async def fetch_page(self, url):
        fetcher = PageFetcher(
            AddressGuard(self.resolve_host),
            ssl_context=None,
            create_transport=lambda _: httpx.MockTransport(self.handle_request),
        )
        return await fetcher.fetch_page(httpx.URL(url))

    def get_requested_hosts(self):
        return [request.url.host for request in self.requests]


@pytest.fixture
def network():
    return FakeNetwork()


@pytest.mark.parametrize(
    "address",
    [
        *("0.0.0.0", "10.0.0.1", "100.64.0.1", "127.0.0.1", "169.254.0.1", "172.16.0.1"),
        *("192.0.0.100", "192.88.99.1", "192.168.0.1", "198.18.0.1", "224.0.0.1", "240.0.0.1"),
        *("::", "::1", "::10.0.0.1", "::ffff:10.0.0.1", "64:ff9b::a00:1", "2001::1"),
        *("2002:a00:1::", "fc00::1", "fe80::1", "fec0::1", "ff0e::1"),
    ],
)
def test_special_purpose_address_is_not_public(address):
    assert not is_public_address(ip_address(address))


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, "2a00::1"])
def test_global_unicast_address_is_public(address):
    assert is_public_address(ip_address(address))


@pytest.mark.parametrize("answer", [[PRIVATE_ADDRESS], [PUBLIC_ADDRESS, PRIVATE_ADDRESS]])
async def test_host_with_any_private_address_is_not_contacted(network, answer):
    network.dns_answers = [answer]
    with expect_api_error("invalid_url"):
        await network.fetch_page("https://site.test/")
    assert network.requests == []


@pytest.mark.parametrize("port", [0, 22, 8080, 70000])
async def test_port_other_than_80_and_443_is_rejected(network, port):
    with expect_api_error("invalid_url"):
        await network.fetch_page(f"http://site.test:{port}/")


async def test_connection_is_pinned_to_the_checked_address(network):
    network.dns_answers = [[PUBLIC_ADDRESS], [PRIVATE_ADDRESS]]
    await network.fetch_page("https://site.test/soup")
    assert [str(request.url) for request in network.requests] == [f"https://{PUBLIC_ADDRESS}/soup"]


async def test_each_hop_sends_its_own_host_name(network):
    network.redirect_location = "https://other.test/soup"
    await network.fetch_page("https://site.test/")
    assert [
        (request.headers["Host"], request.extensions["sni_hostname"])
        for request in network.requests
    ] == [("site.test", "site.test"), ("other.test", "other.test")]


@pytest.mark.parametrize("location", ["https://internal.test/", "/same-host-after-rebinding"])
async def test_redirect_to_a_private_address_is_not_followed(network, location):
    network.dns_answers = [[PUBLIC_ADDRESS], [PRIVATE_ADDRESS]]
    network.redirect_location = location
    with expect_api_error("invalid_url"):
        await network.fetch_page("https://site.test/")
    assert network.get_requested_hosts() == [PUBLIC_ADDRESS]


@pytest.mark.parametrize("location", ["ftp://site.test/", "https://site.test:8443/", "http://[/"])
async def test_redirect_to_another_scheme_or_port_is_not_followed(network, location):
    network.redirect_location = location
    with expect_api_error("invalid_url"):
        await network.fetch_page("https://site.test/")


async def test_relative_redirect_is_resolved_against_the_host_name(network):
    network.redirect_location = "../soup"
    page = await network.fetch_page("https://site.test/recipes/old/1")
    assert page.url == "https://site.test/recipes/soup"


async def test_cookie_is_not_sent_to_the_next_hop(network):
    network.redirect_location = "https://other.test/"
    await network.fetch_page("https://site.test/")
    assert "Cookie" not in network.requests[1].headers


async def test_addresses_are_tried_in_turn_with_ipv4_first(network):
    network.dns_answers = [["2a00::1", PUBLIC_ADDRESS, OTHER_PUBLIC_ADDRESS]]
    network.refusing_addresses = [PUBLIC_ADDRESS, OTHER_PUBLIC_ADDRESS]
    await network.fetch_page("https://site.test/")
    assert network.get_requested_hosts() == [PUBLIC_ADDRESS, OTHER_PUBLIC_ADDRESS, "2a00::1"]


async def test_unknown_host_is_site_unreachable(network):
    network.dns_answers = [[]]
    with expect_api_error("site_unreachable"):
        await network.fetch_page("https://site.test/")
