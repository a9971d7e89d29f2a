import json
import logging

import httpx
import pytest

from pennypot_api.config import Settings
from pennypot_api.main import create_app
from pennypot_api.recipe_import.service import ImportService
from pennypot_api.services import Collaborators
from tests.support.requests import build_model_reply, get_error, post_generation, post_import
from tests.support.servers import bind_loopback_socket, serve_app


@pytest.fixture
def read_logs(capsys, caplog):
    caplog.set_level(logging.INFO)

    def read_captured_logs():
        captured = capsys.readouterr()
        return captured.out + captured.err + caplog.text

    return read_captured_logs


@pytest.fixture
def failing_import(monkeypatch):
    async def raise_with_url(_self, url_text):
        raise RuntimeError(url_text)

    monkeypatch.setattr(ImportService, "import_recipe", raise_with_url)


async def test_request_line_has_route_status_and_error_code(api, capsys):
    await post_import(api, "ftp://site.test/")
    entry = json.loads(capsys.readouterr().out.splitlines()[-1])
    assert (entry["route"], entry["status"], entry["error"]) == ("/import", 400, "invalid_url")


async def test_invalid_request_is_logged_with_its_field_and_not_its_value(api, read_logs):
    await post_generation(api, skill="private value")
    logs = read_logs()
    assert "body.skill literal_error" in logs
    assert "private value" not in logs


async def test_import_logs_no_url(api, site, read_logs):
    await post_import(api, f"{site.url}/private-page")
    logs = read_logs()
    assert "/import" in logs
    assert "private-page" not in logs


async def test_generation_logs_no_craving_diet_or_proof(api, model, read_logs):
    model.set_responses(build_model_reply(ingredients=["2 pork chops"]))
    await post_generation(api, "Dev family", craving="private craving", dietaryTags=["halal"])
    logs = read_logs()
    assert "invalid_output" in logs
    assert [text for text in ("private craving", "halal", "family") if text in logs] == []


async def test_http_client_logs_no_outgoing_url(api, model, read_logs):
    await post_generation(api)
    assert model.url not in read_logs()


@pytest.mark.usefixtures("failing_import")
async def test_unhandled_exception_is_internal_error(api):
    assert get_error(await post_import(api, "https://site.test/")) == (500, "internal_error")


@pytest.mark.usefixtures("failing_import")
async def test_unhandled_exception_is_logged_without_its_message(api, read_logs):
    await post_import(api, "https://site.test/private-page")
    logs = read_logs()
    assert "RuntimeError" in logs
    assert "private-page" not in logs


@pytest.mark.usefixtures("clean_environment")
async def test_uvicorn_logs_no_client_address_or_requested_path(read_logs):
    logging.getLogger("uvicorn.access").disabled = False
    listener = bind_loopback_socket()
    url = f"http://127.0.0.1:{listener.getsockname()[1]}/private-path"
    async with (
        serve_app(create_app(Settings(), Collaborators()), listener),
        httpx.AsyncClient(trust_env=False) as client,
    ):
        await client.get(url)
    logs = read_logs()
    assert "404" in logs
    assert [text for text in ("private-path", "127.0.0.1") if text in logs] == []
