"""Recovery of ingredient groups, which pages display but schema.org has no property for.

Only the fragment of HTML at the ingredient list is parsed, which costs far less than the page.
"""

import re
from collections.abc import Iterable, Iterator
from itertools import chain, islice

from .document import parse_html
from .ingredients import format_group, is_group_heading
from .lines import Line, read_lines
from .recipe import ExtractedIngredient
from .text import clean_markup, get_words
from .vocabulary import is_ingredient_label

MAX_FRAGMENT_COUNT = 4
MAX_MATCH_COUNT = 2_000
# Lengths are in characters of HTML.
MAX_TAG_LENGTH = 500
MIN_FRAGMENT_DISTANCE = 1_500
FRAGMENT_BASE_LENGTH = 12_000
FRAGMENT_LENGTH_PER_INGREDIENT = 2_000
# Displayed lines, such as controls and notes, that may precede an ingredient.
MAX_UNMATCHED_LINE_COUNT = 15

# The first letter is omitted so that either case matches.
MARKER_PATTERN = re.compile("ngredient")
OPEN_CONTAINER_PATTERN = re.compile(r"<(?:div|section|ul|ol|li|table)\s[^>]*")
HEADING_PATTERN = re.compile(r"<h[2-5][^<>]*+>((?:\s*+<[^<>]*+>){0,4}[^<>]*+)")


def find_groups(ingredients: list[ExtractedIngredient], html: str) -> list[ExtractedIngredient]:
    """Return `ingredients` with the groups that `html` displays them in, if it has several."""
    if any(ingredient.group for ingredient in ingredients):
        return ingredients
    length = FRAGMENT_BASE_LENGTH + FRAGMENT_LENGTH_PER_INGREDIENT * len(ingredients)
    offsets = chain(
        islice(_iterate_container_offsets(html), MAX_FRAGMENT_COUNT),
        islice(_iterate_label_offsets(html), MAX_FRAGMENT_COUNT),
    )
    for offset in offsets:
        fragment = parse_html(html[offset : offset + length])
        if grouped := _assign_groups(ingredients, read_lines([fragment])):
            return grouped
    return ingredients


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


def _assign_groups(
    ingredients: list[ExtractedIngredient], displayed_lines: Iterable[Line]
) -> list[ExtractedIngredient] | None:
    """Return `ingredients` with the groups that `displayed_lines` show them in.

    Returns None unless every ingredient matches a displayed line, in order.
    """
    grouped: list[ExtractedIngredient] = []
    group = None
    unmatched_count = 0
    for line in displayed_lines:
        ingredient = ingredients[len(grouped)]
        is_heading = is_group_heading(line)
        if not is_heading and _is_same_ingredient(ingredient.line, line.text):
            grouped.append(ExtractedIngredient(ingredient.line, group))
            unmatched_count = 0
            if len(grouped) == len(ingredients):
                is_one_group = all(item.group == group for item in grouped)
                return ingredients if is_one_group else grouped
            continue
        if is_heading:
            group = format_group(line.text)
        unmatched_count += 1
        if unmatched_count > MAX_UNMATCHED_LINE_COUNT:
            break
    return None


def _is_same_ingredient(declared: str, displayed: str) -> bool:
    if declared == displayed:
        return True
    declared_words, displayed_words = get_words(declared), get_words(displayed)
    shared_count = len(declared_words & displayed_words)
    return shared_count > 0 and 2 * shared_count >= min(len(declared_words), len(displayed_words))
