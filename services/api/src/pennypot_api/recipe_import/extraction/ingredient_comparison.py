"""Comparison of declared ingredients with displayed ones.

schema.org has no property for groups, and some templates omit or split lines when they declare
them. The displayed list has neither defect.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, groupby, pairwise

from .ingredient_fragments import iterate_ingredient_fragments
from .ingredient_sections import is_certain_ingredient
from .ingredients import format_group, is_group_heading, is_same_ingredient
from .lines import EMPHASIS_LEVEL, Line
from .recipe import ExtractedIngredient
from .text import get_words
from .vocabulary import is_step_label

# Longer lists are not compared, since that takes quadratic time.
MAX_INGREDIENT_COUNT = 150
# Displayed lines, such as controls and notes, that may precede an ingredient.
MAX_UNMATCHED_LINE_COUNT = 15
MIN_OMITTED_COUNT = 2
MIN_DISPLAYED_WORD_SHARE = 0.9

DECIMAL_PATTERN = re.compile(r"\d+[.,](\d.*)")


@dataclass(frozen=True)
class _Alignment:
    ingredients: list[ExtractedIngredient]
    has_discrepancy: bool


def confirm_ingredients(
    declared: list[ExtractedIngredient], html: str
) -> list[ExtractedIngredient] | None:
    """Return `declared` with its groups if a fragment of `html` displays that list, else None."""
    if not declared:
        return None
    for lines in iterate_ingredient_fragments(html, len(declared)):
        if alignment := _align(declared, lines):
            return None if alignment.has_discrepancy else alignment.ingredients
    return None


def reconcile_ingredients(
    declared: list[ExtractedIngredient], displayed: list[ExtractedIngredient]
) -> list[ExtractedIngredient]:
    """Return `displayed` if it corrects `declared`, else `declared` with the displayed groups."""
    if not declared or max(len(declared), len(displayed)) > MAX_INGREDIENT_COUNT:
        return declared
    declared_texts = [ingredient.line for ingredient in declared]
    displayed_texts = [ingredient.line for ingredient in displayed]
    if _contains_words(displayed_texts, declared_texts) and (
        _omits_lines(declared_texts, displayed_texts)
        or _splits_lines(declared_texts, displayed_texts)
    ):
        return displayed
    alignment = _align(declared, _iterate_lines(displayed))
    return alignment.ingredients if alignment else declared


def _align(declared: list[ExtractedIngredient], lines: Iterator[Line]) -> _Alignment | None:
    """Match each of `declared` with one of `lines` in order, or return None if that fails."""
    grouped: list[ExtractedIngredient] = []
    group = None
    index = unmatched_count = 0
    has_discrepancy = False
    pairs = pairwise(chain(lines, [Line("")]))
    for line, following in pairs:
        if grouped and line.heading_level and is_step_label(line.text):
            break
        text = declared[index].line
        # A declared line that is displayed in bold is a heading only if a list follows it.
        if is_group_heading(line) and (text != line.text or _is_list_heading(line, following)):
            group = format_group(line.text)
            if text == line.text and index + 1 < len(declared):
                index += 1
            unmatched_count += 1
        elif is_same_ingredient(text, line.text):
            grouped.append(ExtractedIngredient(text, declared[index].group or group))
            has_discrepancy |= _get_text_after_decimal_mark(line.text) == text
            index += 1
            unmatched_count = 0
        else:
            is_between_lists = bool(grouped) and _is_list_heading(line, following)
            has_discrepancy |= is_between_lists or _is_listed_ingredient(line)
            unmatched_count += 1
        if index == len(declared):
            # A further group starts with an ingredient, or with a heading and an ingredient.
            has_discrepancy |= any(map(_is_listed_ingredient, next(pairs, ())))
            is_one_group = len({ingredient.group for ingredient in grouped}) == 1
            return _Alignment(declared if is_one_group else grouped, has_discrepancy)
        if unmatched_count > MAX_UNMATCHED_LINE_COUNT:
            break
    return None


def _is_list_heading(line: Line, following: Line) -> bool:
    is_heading_element = line.heading_level not in (None, EMPHASIS_LEVEL)
    return line.list_tag is None and (is_heading_element or following.list_tag is not None)


def _is_listed_ingredient(line: Line) -> bool:
    return line.list_tag == "ul" and is_certain_ingredient(line.text)


def _iterate_lines(ingredients: list[ExtractedIngredient]) -> Iterator[Line]:
    for group, members in groupby(ingredients, key=lambda ingredient: ingredient.group):
        # A heading without words ends the previous group.
        yield Line(group or ":", heading_level=EMPHASIS_LEVEL)
        yield from (Line(member.line) for member in members)


def _contains_words(displayed: list[str], declared: list[str]) -> bool:
    words = get_words(" ".join(declared))
    return len(words & get_words(" ".join(displayed))) >= MIN_DISPLAYED_WORD_SHARE * len(words)


def _omits_lines(declared: list[str], displayed: list[str]) -> bool:
    """Return whether `displayed` has each declared line, and more than a copy in other units."""
    displayed_words = list(map(get_words, displayed))
    if not all(get_words(text) in displayed_words for text in declared):
        return False
    omitted_count = sum(
        is_certain_ingredient(text) and not any(is_same_ingredient(text, line) for line in declared)
        for text in displayed
    )
    return omitted_count >= MIN_OMITTED_COUNT


def _splits_lines(declared: list[str], displayed: list[str]) -> bool:
    """Return whether a declared line is only what follows a decimal mark or a comma."""
    suffixes = {_get_text_after_decimal_mark(text) for text in displayed}
    if len(declared) > len(displayed):
        suffixes.update(text.rpartition(", ")[2] for text in displayed)
    return not suffixes.difference(displayed).isdisjoint(declared)


def _get_text_after_decimal_mark(text: str) -> str | None:
    """Return "5 tsp salt" for "1.5 tsp salt", in which a template may read "1." as numbering."""
    decimal = DECIMAL_PATTERN.match(text)
    return decimal[1] if decimal else None
