import hashlib
from contextlib import aclosing
from unittest.mock import AsyncMock

import asyncpg.transaction
import httpx
from starlette.responses import Response

from pennypot_api.database import Database
from pennypot_api.recipe_import.cache import CLEANUP_BATCH_SIZE, ImportCache
from tests.support.requests import build_recipe_page, post_import


async def test_second_import_is_served_from_the_cache(api, site):
    first_response = await post_import(api, site.url)
    second_response = await post_import(api, site.url)
    assert second_response.json() == first_response.json()
    assert len(site.requests) == 1


async def test_two_workers_share_the_cache(start_api, site):
    await post_import(await start_api(), site.url)
    await post_import(await start_api(), site.url)
    assert len(site.requests) == 1


async def test_entry_is_keyed_by_the_url_hash(api, site, database):
    await post_import(api, f"{site.url}/porridge")
    expected_key = hashlib.sha256(f"{site.url}/porridge".encode()).digest()
    assert await database.fetchval("SELECT url_sha256 FROM import_cache") == expected_key


async def test_expired_entry_is_replaced(api, site, database):
    site.set_responses(build_recipe_page(), build_recipe_page(name="Revised porridge"))
    await post_import(api, site.url)
    await database.execute("UPDATE import_cache SET expires_at = now()")
    await post_import(api, site.url)
    assert (await post_import(api, site.url)).json()["title"] == "Revised porridge"
    assert len(site.requests) == 2


async def test_entry_of_another_shape_is_a_miss(api, site, database):
    await post_import(api, site.url)
    await database.execute("""UPDATE import_cache SET recipe = '{"title": 1}'""")
    assert (await post_import(api, site.url)).json()["title"] == "Porridge"


async def test_failure_is_not_cached(api, site):
    site.set_responses(Response(status_code=500), build_recipe_page())
    await post_import(api, site.url)
    assert (await post_import(api, site.url)).status_code == 200


async def test_lookup_sends_no_transaction_command(session_database_url, monkeypatch):
    start_transaction = AsyncMock()
    async with aclosing(Database(session_database_url, timeout_seconds=20)) as cache_database:
        cache = ImportCache(cache_database, ttl_seconds=60)
        await cache.get_recipe(httpx.URL("https://site.test/opens-the-connection"))
        monkeypatch.setattr(asyncpg.transaction.Transaction, "start", start_transaction)
        await cache.get_recipe(httpx.URL("https://site.test/"))
    start_transaction.assert_not_called()


async def test_cleanup_deletes_all_expired_entries_and_no_other(database, session_database_url):
    await database.execute(
        """
        INSERT INTO import_cache
        SELECT int4send(hour_count), '{}', now() - hour_count * interval '1 hour'
        FROM generate_series(-3, $1::int) AS hour_count
        """,
        CLEANUP_BATCH_SIZE * 2,
    )
    async with aclosing(Database(session_database_url, timeout_seconds=20)) as cache_database:
        await ImportCache(cache_database, ttl_seconds=60).delete_expired_entries()
    assert await database.fetchval("SELECT count(*) FROM import_cache") == 3
