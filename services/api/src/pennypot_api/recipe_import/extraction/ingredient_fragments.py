"""Reading of the HTML fragments at a page's ingredient list, which costs far less than its tree."""

import re
from collections.abc import Iterator
from itertools import chain, islice

from .document import parse_html
from .lines import Line, read_lines
from .text import clean_markup
from .vocabulary import is_ingredient_label

MAX_FRAGMENT_COUNT = 4
MAX_MATCH_COUNT = 2_000
# Lengths are in characters of HTML.
MAX_TAG_LENGTH = 500
MIN_FRAGMENT_DISTANCE = 1_500
FRAGMENT_BASE_LENGTH = 12_000
FRAGMENT_LENGTH_PER_INGREDIENT = 2_000

# The first letter is omitted so that either case matches.
MARKER_PATTERN = re.compile("ngredient")
OPEN_CONTAINER_PATTERN = re.compile(r"<(?:div|section|ul|ol|li|table)\s[^>]*")
HEADING_PATTERN = re.compile(r"<h[2-5][^<>]*+>((?:\s*+<[^<>]*+>){0,4}[^<>]*+)")


def iterate_ingredient_fragments(html: str, ingredient_count: int) -> Iterator[Iterator[Line]]:
    """Yield the lines of each fragment of `html` that may start a list of `ingredient_count`."""
    length = FRAGMENT_BASE_LENGTH + FRAGMENT_LENGTH_PER_INGREDIENT * ingredient_count
    offsets = chain(
        islice(_iterate_container_offsets(html), MAX_FRAGMENT_COUNT),
        islice(_iterate_label_offsets(html), MAX_FRAGMENT_COUNT),
    )
    for offset in offsets:
        yield read_lines([parse_html(html[offset : offset + length])])


def _iterate_container_offsets(html: str) -> Iterator[int]:
    """Yield the offset of each tag marked as ingredients, or of the heading just before it."""
    next_offset = 0
    for marker in islice(MARKER_PATTERN.finditer(html), MAX_MATCH_COUNT):
        search_start = max(0, marker.start() - MAX_TAG_LENGTH)
        offset = html.rfind("<", search_start, marker.start())
        if offset >= next_offset and OPEN_CONTAINER_PATTERN.fullmatch(html, offset, marker.start()):
            next_offset = offset + MIN_FRAGMENT_DISTANCE
            heading_offset = html.rfind("<h", search_start, offset)
            yield offset if heading_offset < 0 else heading_offset


def _iterate_label_offsets(html: str) -> Iterator[int]:
    for heading in islice(HEADING_PATTERN.finditer(html), MAX_MATCH_COUNT):
        if is_ingredient_label(clean_markup(heading[1])):
            yield heading.start()
