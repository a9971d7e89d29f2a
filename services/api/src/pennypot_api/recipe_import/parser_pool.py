"""Runs extraction in child processes.

In a thread, a large page would compete with the event loop for the interpreter lock and could
not be stopped at the deadline. A child process is killed when its caller is cancelled.
"""

import anyio.to_process

from pennypot_api.recipe_import.extraction import ExtractedRecipe, extract_page_recipe
from pennypot_api.recipe_import.fetcher import Page

EMPTY_PAGE = Page(url="https://example.com/", body=b"<html></html>", charset=None)


class ParserPool:
    def __init__(self, process_count: int) -> None:
        self._limiter = anyio.CapacityLimiter(process_count)

    async def start_first_process(self) -> None:
        """Start one process, so that the first import does not wait for its modules to load."""
        await self.parse_page(EMPTY_PAGE)

    async def parse_page(self, page: Page) -> ExtractedRecipe | None:
        return await anyio.to_process.run_sync(
            extract_page_recipe,
            page.body,
            page.url,
            page.charset,
            cancellable=True,
            limiter=self._limiter,
        )
