"""Reading of a recipe from displayed text: plugin markup, headed lists and bare lists."""

import re
from collections.abc import Iterable
from itertools import chain, islice, pairwise

from .containers import iterate_ingredient_containers
from .displayed_steps import find_steps, is_procedure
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
from .steps import build_steps
from .vocabulary import SERVING_WORDS, TOTAL_TIME_WORDS, YIELD_WORDS

MAX_LINE_COUNT = 10_000
MIN_INGREDIENT_SCORE = 0.5
# Yield and time are read this many lines around the ingredients, to exclude other recipes' teasers.
FACT_SEARCH_DISTANCE = 30
MAX_FACT_LENGTH = 100

YIELD_PATTERN = re.compile(
    rf"\b(?:{YIELD_WORDS})\b\W{{0,3}}(?:about )?\d.{{0,20}}"
    rf"|(?:\d+ ?[-–] ?)?\d+ ?(?:{SERVING_WORDS})\b",
    re.IGNORECASE,
)
FINAL_YIELD_PATTERN = re.compile(r"\b(?:Serves|Makes|SERVES|MAKES) (?:about )?\d.{0,20}$")
TOTAL_TIME_PATTERN = re.compile(
    rf"\b(?:{TOTAL_TIME_WORDS})\W{{0,3}}((?:[\d½.,]+ ?(?:h|m|std|uur)[a-z]*\.? ?)+)", re.IGNORECASE
)


def read_displayed_recipe(root: Element, declared: RecipeFields) -> RecipeFields:
    """Return the fields that the displayed text of `root` provides.

    `declared` holds the page's structured data. If that identifies the page as a recipe, steps
    beside an unlabelled list need no other evidence.
    """
    lines = list(islice(read_lines([root]), MAX_LINE_COUNT))
    ingredient_lines = _find_labelled_ingredients(root, lines)
    is_labelled = bool(ingredient_lines)
    if not is_labelled:
        ingredient_lines = _select_best(iterate_unlabelled_sections(lines))
    start_index, end_index = _locate_lines(ingredient_lines, lines)
    known_lines = ingredient_lines or [Line(item.line) for item in declared.ingredients]
    step_lines = find_steps(root, lines, end_index, known_lines)
    if not (declared.title or declared.ingredients or is_labelled or is_procedure(step_lines)):
        step_lines = []
    nearby_lines = lines[max(0, start_index - FACT_SEARCH_DISTANCE) : start_index + 1]
    facts = _join_facts(nearby_lines)
    total_time = next(filter(None, map(TOTAL_TIME_PATTERN.search, facts)), None)
    yields = chain(
        map(YIELD_PATTERN.search, facts),
        (FINAL_YIELD_PATTERN.search(line.text) for line in step_lines[-1:]),
    )
    return RecipeFields(
        yield_texts=[match[0] for match in yields if match][:1],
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


def _join_facts(lines: list[Line]) -> list[str]:
    """Return the short `lines`, last first, then each joined to the next as label and value."""
    texts = [line.text for line in lines if len(line.text) <= MAX_FACT_LENGTH]
    pairs = [f"{label} {value}" for label, value in pairwise(texts) if not has_quantity(label)]
    return [*reversed(texts[:-1]), *reversed(pairs)]
