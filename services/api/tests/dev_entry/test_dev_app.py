from contextlib import asynccontextmanager

import httpx
import pytest

from dev import model_stand_in
from dev.app import create_dev_app
from dev.model_stand_in import KNOWN_TAGS, SAMPLE_RECIPES
from dev.settings import DevSettings
from pennypot_api.recipe_generation.dietary_check import find_dietary_violation
from tests.support.requests import GENERATED_RECIPE, get_error, post_generation, post_import
from tests.support.servers import bind_loopback_socket, serve_app

pytestmark = pytest.mark.usefixtures("clean_environment", "database")


@asynccontextmanager
async def serve_dev_app(**overrides):
    listener = bind_loopback_socket()
    port = listener.getsockname()[1]
    app = create_dev_app(DevSettings(api_port=port, database_timeout_seconds=20, **overrides))
    async with (
        serve_app(app, listener),
        httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=30, trust_env=False) as api,
    ):
        yield api


@pytest.fixture
async def dev_api():
    async with serve_dev_app() as api:
        yield api


async def import_path(api, path):
    return await post_import(api, str(api.base_url.join(path)))


@pytest.mark.parametrize(
    ("name", "expected_title"),
    [
        ("lemon-chicken-orzo", "One-pan lemon chicken orzo"),
        ("red-lentil-dal", "Red lentil dal"),
        ("gruenkohl", "Grünkohl mit Klößen"),
        ("tomato-sauce", "Slow tomato sauce"),
    ],
)
async def test_sample_page_imports(dev_api, name, expected_title):
    assert (await import_path(dev_api, f"/dev/pages/{name}")).json()["title"] == expected_title


@pytest.mark.parametrize(
    ("name", "expected_code"),
    [("no-recipe", "no_recipe"), ("blocked", "blocked_by_site"), ("other", "page_not_found")],
)
async def test_sample_page_fails_with_its_code(dev_api, name, expected_code):
    assert get_error(await import_path(dev_api, f"/dev/pages/{name}")) == (422, expected_code)


@pytest.mark.parametrize("path", ["/health", "/dev/pages/../../health"])
async def test_fetcher_cannot_reach_other_paths(dev_api, path):
    response = await post_import(dev_api, f"http://127.0.0.1:{dev_api.base_url.port}{path}")
    assert get_error(response) == (400, "invalid_url")


async def test_fetcher_cannot_reach_other_loopback_ports(dev_api, site):
    response = await post_import(dev_api, f"{site.url}/dev/pages/gruenkohl")
    assert get_error(response) == (400, "invalid_url")


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("http://localhost:8081", 200), ("http://127.0.0.1:1", 200), ("http://localhost.test", 400)],
)
async def test_cors_allows_only_loopback_origins(dev_api, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "POST",
        "Access-Control-Request-Headers": "authorization,content-type",
    }
    assert (await dev_api.options("/ai/recipe", headers=headers)).status_code == expected_status


@pytest.mark.parametrize(
    ("craving", "expected_status"),
    [("soup", 200), ("[malformed-once]", 200), ("[malformed]", 422), ("[error]", 503)],
)
async def test_craving_marker_selects_the_fault(dev_api, craving, expected_status):
    assert (await post_generation(dev_api, craving=craving)).status_code == expected_status


@pytest.mark.parametrize("marker", model_stand_in.DELAY_SECONDS_BY_MARKER)
async def test_delay_marker_outlasts_a_short_deadline(marker):
    async with serve_dev_app(ai_timeout_seconds=0.3) as api:
        assert get_error(await post_generation(api, craving=marker)) == (504, "timeout")


async def test_tags_take_priority_over_the_craving(dev_api):
    response = await post_generation(dev_api, craving="salmon", dietaryTags=list(KNOWN_TAGS))
    assert "salmon" not in response.json()["title"]


async def test_ai_base_url_replaces_the_stand_in(model):
    async with serve_dev_app(ai_base_url=model.url, ai_model="test-model") as api:
        assert (await post_generation(api)).json() == GENERATED_RECIPE


@pytest.mark.parametrize("sample", SAMPLE_RECIPES, ids=lambda sample: sample.recipe.title)
def test_sample_recipe_meets_its_tags(sample):
    assert find_dietary_violation(sample.recipe, list(sample.tags)) is None
