"""Turns a URL into a recipe: cache lookup, fetch and extraction under one deadline."""

from dataclasses import dataclass

import anyio
import httpx

from pennypot_api.errors import ApiError, ImportErrorCode
from pennypot_api.limits import ConcurrencyLimit
from pennypot_api.recipe_import.cache import ImportCache
from pennypot_api.recipe_import.fetcher import PageFetcher
from pennypot_api.recipe_import.page_url import parse_page_url
from pennypot_api.recipe_import.parser_pool import ParserPool
from pennypot_api.recipe_import.schemas import ImportedRecipe


@dataclass(frozen=True)
class ImportService:
    cache: ImportCache
    fetcher: PageFetcher
    parser_pool: ParserPool
    fetch_limit: ConcurrencyLimit
    timeout_seconds: float

    async def import_recipe(self, url_text: str) -> ImportedRecipe:
        url = parse_page_url(url_text)
        recipe = None
        # If the deadline passes during the cache write, the recipe is still returned.
        with anyio.move_on_after(self.timeout_seconds):
            recipe = await self.cache.get_recipe(url)
            if recipe is None:
                recipe = await self._fetch_recipe(url)
                await self.cache.store_recipe(url, recipe)
        if recipe is None:
            raise ApiError(ImportErrorCode.TIMEOUT)
        return recipe

    async def _fetch_recipe(self, url: httpx.URL) -> ImportedRecipe:
        # The slot is held until parsing ends, since the page stays in memory until then.
        with self.fetch_limit.acquire_slot():
            extracted_recipe = await self.parser_pool.parse_page(await self.fetcher.fetch_page(url))
        if extracted_recipe is None:
            raise ApiError(ImportErrorCode.NO_RECIPE)
        return ImportedRecipe.model_validate(extracted_recipe, from_attributes=True)
