"""The fetcher connects by IP address, yet must verify the certificate for the host name."""

import ssl

import httpx
import pytest
from cryptography import x509

from pennypot_api.recipe_import.fetcher import PageFetcher
from tests.support.certificates import issue_certificate, serialize_private_key
from tests.support.errors import expect_api_error
from tests.support.guards import StubSiteAddressGuard
from tests.support.requests import build_recipe_page
from tests.support.servers import serve_stub


@pytest.fixture
async def fetch_from_host(tmp_path):
    authority = issue_certificate("Test authority", is_authority=True)
    host_names = x509.SubjectAlternativeName([x509.DNSName("site.test")])
    identity = issue_certificate("site.test", authority, is_authority=False, extension=host_names)
    certificate_file = tmp_path / "site.pem"
    certificate_file.write_bytes(identity.pem + serialize_private_key(identity.key))

    async with serve_stub(ssl_certfile=certificate_file) as site:
        site.set_responses(build_recipe_page())
        fetcher = PageFetcher(
            StubSiteAddressGuard(site.port), ssl.create_default_context(cadata=authority.der)
        )
        yield lambda host: fetcher.fetch_page(httpx.URL(f"https://{host}:{site.port}/"))


async def test_certificate_for_the_host_name_is_accepted(fetch_from_host):
    assert b"Porridge" in (await fetch_from_host("site.test")).body


async def test_certificate_for_another_host_name_is_rejected(fetch_from_host):
    with expect_api_error("site_unreachable"):
        await fetch_from_host("other.test")
