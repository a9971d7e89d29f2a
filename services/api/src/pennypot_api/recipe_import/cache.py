"""Caches imported recipes by URL hash. A database failure is a cache miss, never an error."""

import hashlib
import time
from datetime import timedelta
from typing import Any

import anyio
import httpx
import structlog
from pydantic import ValidationError
from sqlalchemy import Executable, bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from pennypot_api.database import Database, DatabaseUnavailableError
from pennypot_api.models import ImportCacheEntry
from pennypot_api.recipe_import.schemas import ImportedRecipe

# After a failure the cache is bypassed, so that imports do not each wait for the timeout.
BYPASS_SECONDS = 5
CLEANUP_INTERVAL_SECONDS = 10 * 60
CLEANUP_BATCH_SIZE = 1000
# Built once, since every import runs it, including one that is then refused as server_busy.
SELECT_RECIPE = select(ImportCacheEntry.recipe).where(
    ImportCacheEntry.url_sha256 == bindparam("url_sha256"),
    ImportCacheEntry.expires_at > func.now(),
)

logger = structlog.get_logger()


def hash_url(url: httpx.URL) -> bytes:
    return hashlib.sha256(str(url).encode()).digest()


class ImportCache:
    def __init__(self, database: Database, ttl_seconds: int) -> None:
        self._database = database
        self._ttl = timedelta(seconds=ttl_seconds)
        self._bypass_ends_at = 0.0

    async def get_recipe(self, url: httpx.URL) -> ImportedRecipe | None:
        stored_recipe = await self._execute_or_bypass(SELECT_RECIPE, url_sha256=hash_url(url))
        if stored_recipe is None:
            return None
        try:
            return ImportedRecipe.model_validate(stored_recipe)
        except ValidationError:
            return None

    async def store_recipe(self, url: httpx.URL, recipe: ImportedRecipe) -> None:
        values = {"recipe": recipe.model_dump(mode="json"), "expires_at": func.now() + self._ttl}
        await self._execute_or_bypass(
            insert(ImportCacheEntry)
            .values(url_sha256=hash_url(url), **values)
            .on_conflict_do_update(index_elements=[ImportCacheEntry.url_sha256], set_=values)
        )

    async def delete_expired_entries(self) -> None:
        """Delete in batches, so that each statement ends within the database timeout."""
        expired_keys = (
            select(ImportCacheEntry.url_sha256)
            .where(ImportCacheEntry.expires_at <= func.now())
            .limit(CLEANUP_BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        delete_batch = (
            delete(ImportCacheEntry)
            .where(ImportCacheEntry.url_sha256.in_(expired_keys))
            .returning(ImportCacheEntry.url_sha256)
        )
        while await self._execute_or_bypass(delete_batch) is not None:
            pass

    async def run_periodic_cleanup(self) -> None:
        while True:
            await self.delete_expired_entries()
            await anyio.sleep(CLEANUP_INTERVAL_SECONDS)

    async def _execute_or_bypass(self, statement: Executable, **parameters: object) -> Any:
        if time.monotonic() < self._bypass_ends_at:
            return None
        try:
            return await self._database.execute_statement(statement, **parameters)
        except DatabaseUnavailableError as error:
            self._bypass_ends_at = time.monotonic() + BYPASS_SECONDS
            logger.warning("import_cache_unavailable", reason=str(error))
            return None
