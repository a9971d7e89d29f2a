"""Discovery of a schema.org Recipe in the state that a JavaScript framework embeds in a page.

Next.js and Nuxt can insert JSON-LD in the browser, from an object or a string in that state.
"""

import re
from collections.abc import Iterator
from itertools import islice

from .json_ld import DECODER, iterate_scripts, read_recipes
from .recipe import RecipeFields

MAX_VALUE_COUNT = 10
MAX_ENCODING_DEPTH = 2

MARKER = "recipeIngredient"
NODE_START_PATTERN = re.compile(r'\{\s*+"@(?:context|type)"')
STRING_PATTERN = re.compile(r'"(?:[^"\\]++|\\.?)*+"?', re.DOTALL)


def read_application_state(html: str) -> list[RecipeFields]:
    """Return the recipes that the scripts in `html` hold as data, in document order."""
    sources = iterate_scripts(html, lambda _attributes, source: MARKER in source)
    return read_recipes([node for source in sources for node in _iterate_nodes(source)])


def _iterate_nodes(source: str, depth: int = 0) -> Iterator[object]:
    """Yield the JSON-LD objects in `source`, and those encoded in its string literals."""
    if f'"{MARKER}"' in source:
        yield from _decode_values(source, NODE_START_PATTERN.finditer(source))
    elif depth < MAX_ENCODING_DEPTH:
        literals = (match for match in STRING_PATTERN.finditer(source) if MARKER in match[0])
        for text in _decode_values(source, literals):
            yield from _iterate_nodes(str(text), depth + 1)


def _decode_values(source: str, starts: Iterator[re.Match[str]]) -> Iterator[object]:
    """Yield the valid JSON value at each of `starts` that is not inside an earlier value."""
    end_offset = 0
    outer_starts = (start for start in starts if start.start() >= end_offset)
    for start in islice(outer_starts, MAX_VALUE_COUNT):
        try:
            value, end_offset = DECODER.raw_decode(source, start.start())
        except (ValueError, RecursionError):
            continue
        yield value
