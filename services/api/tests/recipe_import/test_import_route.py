import asyncio
import gzip
import json

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st
from starlette.responses import HTMLResponse, RedirectResponse, Response, StreamingResponse

from pennypot_api.recipe_import.fetcher import MAX_REDIRECTS
from pennypot_api.recipe_import.page_response import MAX_PAGE_BYTES
from tests.support.requests import (
    RECIPE_JSON_LD,
    build_recipe_html,
    build_recipe_page,
    get_error,
    post_import,
)
from tests.support.servers import wait_until


def build_endless_response(chunk, interval_seconds):
    async def generate_chunks():
        while True:
            yield chunk
            await asyncio.sleep(interval_seconds)

    return StreamingResponse(generate_chunks(), media_type="text/html")


def build_encoded_response(body, content_encoding):
    return HTMLResponse(body, headers={"Content-Encoding": content_encoding})


async def test_recipe_page_is_returned_as_a_recipe(api, site):
    assert (await post_import(api, site.url)).json() == {
        "title": "Porridge",
        "servings": 2,
        "totalMinutes": None,
        "language": None,
        "imageUrl": None,
        "dietaryTags": [],
        "ingredients": [
            {"line": "100 g oats", "group": None},
            {"line": "500 ml milk", "group": None},
        ],
        "steps": ["Bring the oats and milk to the boil.", "Simmer for 5 minutes."],
    }


async def test_user_agent_is_browser_compatible_and_names_pennypot(api, site):
    await post_import(api, site.url)
    user_agent = site.requests[0].headers["User-Agent"]
    assert user_agent.startswith("Mozilla/5.0")
    assert "Pennypot" in user_agent


async def test_request_states_the_preferred_media_type_and_language(api, site):
    await post_import(api, site.url)
    headers = site.requests[0].headers
    assert headers["Accept"].startswith("text/html")
    assert headers["Accept-Language"].startswith("en")


async def test_charset_of_the_response_header_decodes_the_page(api, site):
    html = build_recipe_html().replace("Porridge", "Каша")
    site.set_responses(Response(html.encode("koi8-r"), media_type="text/html; charset=koi8-r"))
    assert (await post_import(api, site.url)).json()["title"] == "Каша"


async def test_image_url_is_resolved_against_the_url_after_redirects(api, site):
    site.set_responses(RedirectResponse("/recipes/porridge"), build_recipe_page(image="bowl.jpg"))
    response = await post_import(api, site.url)
    assert response.json()["imageUrl"] == f"{site.url}/recipes/bowl.jpg"


async def test_gzip_page_is_decompressed(api, site):
    site.set_responses(build_encoded_response(gzip.compress(build_recipe_html().encode()), "gzip"))
    assert (await post_import(api, site.url)).json()["title"] == "Porridge"


async def test_page_of_exactly_the_size_limit_is_read(api, site):
    site.set_responses(HTMLResponse(build_recipe_html().ljust(MAX_PAGE_BYTES)))
    assert (await post_import(api, site.url)).json()["title"] == "Porridge"


@pytest.mark.parametrize(
    ("site_response", "expected_code"),
    [
        (HTMLResponse("<h1>About us</h1>"), "no_recipe"),
        (HTMLResponse(""), "no_recipe"),
        (Response(b"%PDF", media_type="application/pdf"), "no_recipe"),
        (Response(status_code=401), "blocked_by_site"),
        (Response(status_code=403), "blocked_by_site"),
        (Response(status_code=429), "blocked_by_site"),
        (Response(status_code=404), "page_not_found"),
        (Response(status_code=500), "site_unreachable"),
        (Response(status_code=302), "site_unreachable"),
        (build_encoded_response(b"not compressed", "gzip"), "site_unreachable"),
        (
            build_encoded_response(gzip.compress(gzip.compress(b"")), "gzip, gzip"),
            "site_unreachable",
        ),
        (HTMLResponse(b"cut short", headers={"Content-Length": "1000"}), "site_unreachable"),
    ],
)
async def test_unusable_response_has_its_own_code(api, site, site_response, expected_code):
    site.set_responses(site_response)
    assert get_error(await post_import(api, site.url)) == (422, expected_code)


async def test_endless_fast_response_is_page_too_large(api, site):
    site.set_responses(build_endless_response(b" " * 1_000_000, interval_seconds=0))
    assert get_error(await post_import(api, site.url)) == (422, "page_too_large")


async def test_size_limit_applies_after_decompression(api, site):
    site.set_responses(build_encoded_response(gzip.compress(b" " * (MAX_PAGE_BYTES + 1)), "gzip"))
    assert get_error(await post_import(api, site.url)) == (422, "page_too_large")


async def test_redirect_loop_is_too_many_redirects(api, site):
    site.set_responses(RedirectResponse("/again"))
    assert get_error(await post_import(api, site.url)) == (422, "too_many_redirects")
    assert len(site.requests) == MAX_REDIRECTS + 1


async def test_site_that_never_answers_is_timeout(start_api, site):
    api = await start_api(import_timeout_seconds=0.2)
    site.hold_responses()
    assert get_error(await post_import(api, site.url)) == (504, "timeout")


async def test_endless_slow_response_is_timeout(start_api, site):
    api = await start_api(import_timeout_seconds=0.2)
    site.set_responses(build_endless_response(b" ", interval_seconds=0.01))
    assert get_error(await post_import(api, site.url)) == (504, "timeout")


async def test_one_deadline_covers_all_redirects(start_api, site):
    async def redirect_slowly(_request):
        await asyncio.sleep(0.1)
        return RedirectResponse("/again")

    api = await start_api(import_timeout_seconds=0.3)
    site.handler = redirect_slowly
    assert get_error(await post_import(api, site.url)) == (504, "timeout")


async def test_fetch_beyond_the_concurrency_limit_is_server_busy(start_api, site):
    api = await start_api(import_max_concurrent_fetches=1)
    release = site.hold_responses()
    first_import = asyncio.create_task(post_import(api, f"{site.url}/first"))
    await wait_until(lambda: site.requests)
    assert get_error(await post_import(api, f"{site.url}/second")) == (503, "server_busy")
    release.set()
    await first_import


async def test_cached_import_needs_no_fetch_slot(start_api, site):
    api = await start_api(import_max_concurrent_fetches=1)
    await post_import(api, f"{site.url}/cached")
    release = site.hold_responses()
    slow_import = asyncio.create_task(post_import(api, f"{site.url}/slow"))
    await wait_until(lambda: len(site.requests) == 2)
    assert (await post_import(api, f"{site.url}/cached")).status_code == 200
    release.set()
    await slow_import


FIELD_NAMES = st.sampled_from(
    [
        *RECIPE_JSON_LD,
        *("@graph", "@id", "text", "url", "itemListElement"),
        *("image", "totalTime", "inLanguage", "suitableForDiet"),
    ]
)
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters()),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(FIELD_NAMES, values, max_size=3),
    max_leaves=8,
)


@pytest.fixture
async def unlimited_api(start_api):
    return await start_api(client_requests_per_minute=1000)


@settings(
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(overrides=st.dictionaries(FIELD_NAMES, JSON_VALUES, min_size=1, max_size=4))
@example(overrides={"name": "NUL \x00", "image": "https://site.test/\x00"})
@example(overrides={"name": "Surrogate \ud83c", "recipeIngredient": ["1 \ud83c"]})
@example(overrides={"image": "https://site.test/\ud83c", "inLanguage": "\ud83c"})
async def test_any_json_ld_gives_a_recipe_or_no_recipe(unlimited_api, site, overrides):
    site.set_responses(build_recipe_page(**overrides))
    response = await post_import(unlimited_api, f"{site.url}/{len(site.requests)}")
    assert get_error(response) in [(200, None), (422, "no_recipe")], json.dumps(overrides)
