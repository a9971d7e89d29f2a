import os

import anyio
import psutil

from pennypot_api.recipe_import import parser_pool
from pennypot_api.recipe_import.parser_pool import EMPTY_PAGE, ParserPool
from tests.support import parsers


async def test_extraction_runs_in_another_process(monkeypatch):
    monkeypatch.setattr(parser_pool, "extract_page_recipe", parsers.get_process_id)
    assert await ParserPool(1).parse_page(EMPTY_PAGE) != os.getpid()


async def test_cancellation_ends_the_process_that_is_parsing(monkeypatch):
    pool = ParserPool(1)
    monkeypatch.setattr(parser_pool, "extract_page_recipe", parsers.get_process_id)
    process_id = await pool.parse_page(EMPTY_PAGE)
    monkeypatch.setattr(parser_pool, "extract_page_recipe", parsers.block_process)
    with anyio.move_on_after(0.2):
        await pool.parse_page(EMPTY_PAGE)
    assert not psutil.pid_exists(process_id)
