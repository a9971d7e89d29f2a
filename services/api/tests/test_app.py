import pytest

from pennypot_api.main import create_production_app
from pennypot_api.middleware.body_limit import MAX_REQUEST_BODY_BYTES
from tests.support.requests import get_error, post_generation, post_import

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
async def production_api(connect_to_app, monkeypatch, model):
    monkeypatch.setenv("AI_BASE_URL", model.url)
    monkeypatch.setenv("AI_MODEL", "test-model")
    return await connect_to_app(create_production_app())


async def test_health_reports_ok(api):
    assert (await api.get("/health")).json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/import", "/ai/recipe"])
@pytest.mark.parametrize("body", [b"", b"{", b"[]", b'{"url": 1}', b"\xff\xff", b"[" * 50_000])
async def test_malformed_body_is_invalid_request(api, path, body):
    response = await api.post(path, content=body, headers=JSON_HEADERS)
    assert get_error(response) == (400, "invalid_request")


async def test_oversized_body_is_request_too_large(api):
    response = await post_import(api, "a" * MAX_REQUEST_BODY_BYTES)
    assert get_error(response) == (413, "request_too_large")


async def test_endless_chunked_body_is_request_too_large(api):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    response = await api.post("/import", content=generate_chunks(), headers=JSON_HEADERS)
    assert get_error(response) == (413, "request_too_large")


async def test_unknown_path_has_the_typed_error_shape(api):
    assert get_error(await api.get("/unknown")) == (404, "invalid_request")


async def test_production_entry_rejects_the_dev_proof(production_api):
    assert get_error(await post_generation(production_api, "Dev solo")) == (401, "purchase_invalid")


@pytest.mark.parametrize("authorization", ["Apple a.b.c", "Google token"])
async def test_unconfigured_store_is_unavailable_not_a_refusal(production_api, authorization):
    assert get_error(await post_generation(production_api, authorization)) == (503, "unavailable")


async def test_production_entry_does_not_fetch_from_loopback(production_api, site):
    assert get_error(await post_import(production_api, site.url)) == (400, "invalid_url")
    assert site.requests == []


async def test_production_entry_sends_no_cors_header(production_api):
    response = await production_api.get("/health", headers={"Origin": "http://localhost:8081"})
    assert "Access-Control-Allow-Origin" not in response.headers
