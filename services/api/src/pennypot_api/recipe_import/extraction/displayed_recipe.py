"""Reading of a recipe from displayed text: plugin markup, headed lists and bare lists."""

import re
from collections.abc import Iterable
from itertools import chain, islice, pairwise

from .containers import iterate_ingredient_containers, iterate_step_containers
from .document import Element
from .durations import parse_minutes
from .ingredient_sections import (
    iterate_labelled_sections,
    iterate_unlabelled_sections,
    score_ingredient_lines,
    select_ingredient_lines,
)
from .ingredients import build_ingredients, has_quantity, is_group_heading
from .lines import Line, read_lines
from .recipe import RecipeFields
from .step_sections import read_step_section, select_step_lines
from .steps import build_steps
from .text import get_words
from .vocabulary import SERVING_WORDS, TOTAL_TIME_WORDS, YIELD_WORDS, is_step_label

MAX_LINE_COUNT = 10_000
MAX_STEP_LABEL_COUNT = 10
MIN_INGREDIENT_SCORE = 0.5
# Yield and time are read this many lines around the ingredients, to exclude other recipes' teasers.
FACT_SEARCH_DISTANCE = 30
MAX_FACT_LENGTH = 100
STEM_LENGTH = 4
MIN_NAMED_INGREDIENT_SHARE = 0.4

COOKING_PATTERN = re.compile(rf"\d ?(?:min|°|degrees|мин|分|{SERVING_WORDS})")
YIELD_PATTERN = re.compile(
    rf"\b(?:{YIELD_WORDS})\b\W{{0,3}}(?:about )?\d.{{0,20}}"
    rf"|(?:\d+ ?[-–] ?)?\d+ ?(?:{SERVING_WORDS})\b",
    re.IGNORECASE,
)
TOTAL_TIME_PATTERN = re.compile(
    rf"\b(?:{TOTAL_TIME_WORDS})\W{{0,3}}((?:[\d½.,]+ ?(?:h|m|std|uur)[a-z]*\.? ?)+)", re.IGNORECASE
)


def read_displayed_recipe(root: Element, *, is_declared: bool) -> RecipeFields:
    """Return the fields that the displayed text of `root` provides.

    `is_declared` says that structured data identifies the page as a recipe, so that steps beside
    an unlabelled list need no other evidence.
    """
    lines = list(islice(read_lines([root]), MAX_LINE_COUNT))
    ingredient_lines = _find_labelled_ingredients(root, lines)
    is_labelled = bool(ingredient_lines)
    if not is_labelled:
        ingredient_lines = _select_best(iterate_unlabelled_sections(lines))
    start_index, end_index = _locate_lines(ingredient_lines, lines)
    step_lines = _find_labelled_steps(lines, end_index) or _find_unlabelled_steps(
        root, lines, end_index, ingredient_lines
    )
    if not (is_declared or is_labelled or _is_procedure(step_lines)):
        step_lines = []
    nearby_lines = lines[max(0, start_index - FACT_SEARCH_DISTANCE) : start_index + 1]
    facts = _join_facts(nearby_lines)
    total_time = next(filter(None, map(TOTAL_TIME_PATTERN.search, facts)), None)
    return RecipeFields(
        yield_texts=[match[0] for match in map(YIELD_PATTERN.search, facts) if match][:1],
        total_minutes=(parse_minutes(total_time[1].strip()) or None) if total_time else None,
        ingredients=build_ingredients(ingredient_lines),
        steps=build_steps(step_lines),
    )


def _find_labelled_ingredients(root: Element, lines: list[Line]) -> list[Line]:
    return _select_best(
        chain(iterate_ingredient_containers(root), iterate_labelled_sections(lines))
    )


def _select_best(sections: Iterable[Iterable[Line]]) -> list[Line]:
    best = max(map(select_ingredient_lines, sections), key=score_ingredient_lines, default=[])
    return best if score_ingredient_lines(best) >= MIN_INGREDIENT_SCORE else []


def _locate_lines(section: list[Line], lines: list[Line]) -> tuple[int, int]:
    """Return the start and end index of the ingredients of `section` in `lines`."""
    texts = [line.text for line in section if not is_group_heading(line)]
    indexes: list[int] = []
    for index, line in enumerate(lines):
        if len(indexes) == len(texts):
            break
        text = texts[len(indexes)]
        if text == line.text or (len(line.text) > 2 and text.endswith(f" {line.text}")):
            indexes.append(index)
    return (indexes[0], indexes[-1] + 1) if indexes else (0, 0)


def _find_labelled_steps(lines: list[Line], ingredient_end_index: int) -> list[Line]:
    """Return the steps under a label, preferring the first one after the ingredients."""
    indexes = [index for index, line in enumerate(lines) if is_step_label(line.text)]
    indexes.sort(key=lambda index: index < ingredient_end_index)
    sections = (
        read_step_section(lines, index + 1, lines[index])
        for index in indexes[:MAX_STEP_LABEL_COUNT]
    )
    return next(filter(None, sections), [])


def _find_unlabelled_steps(
    root: Element, lines: list[Line], ingredient_end_index: int, ingredient_lines: list[Line]
) -> list[Line]:
    """Return the steps in marked elements or after the ingredients, if they name ingredients."""
    sections = sorted(map(select_step_lines, iterate_step_containers(root)), key=len, reverse=True)
    if ingredient_lines:
        sections.append(read_step_section(lines, ingredient_end_index, label=None))
    for section in sections:
        if section and _names_ingredients(section, ingredient_lines):
            # A single heading is the section's label, in words that the vocabulary lacks.
            has_subheadings = any(line.heading_level for line in section[1:])
            return section[1:] if section[0].heading_level and not has_subheadings else section
    return []


def _names_ingredients(step_lines: list[Line], ingredient_lines: list[Line]) -> bool:
    text = " ".join(line.text for line in step_lines).casefold()
    # Stems tolerate inflection. Shorter Latin words are mostly units and articles.
    named_count = sum(
        any(
            word[:STEM_LENGTH] in text
            for word in get_words(line.text)
            if len(word) >= STEM_LENGTH or not word.isascii()
        )
        for line in ingredient_lines
    )
    return named_count >= MIN_NAMED_INGREDIENT_SHARE * len(ingredient_lines)


def _is_procedure(step_lines: list[Line]) -> bool:
    """Return whether `step_lines` are an ordered list, or give a time, temperature or yield."""
    return any(line.list_tag == "ol" or COOKING_PATTERN.search(line.text) for line in step_lines)


def _join_facts(lines: list[Line]) -> list[str]:
    """Return the short `lines`, last first, then each joined to the next as label and value."""
    texts = [line.text for line in lines if len(line.text) <= MAX_FACT_LENGTH]
    pairs = [f"{label} {value}" for label, value in pairwise(texts) if not has_quantity(label)]
    return [*reversed(texts[:-1]), *reversed(pairs)]
