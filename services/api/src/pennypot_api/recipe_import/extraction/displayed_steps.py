"""Discovery of the steps in displayed text, by label, markup or the ingredients that they name."""

import re
from itertools import islice

from .containers import iterate_step_containers
from .document import Element
from .ingredients import MAX_COMPARED_LENGTH
from .lines import EMPHASIS_LEVEL, Line
from .step_sections import read_step_section, select_step_lines
from .text import get_words
from .vocabulary import SERVING_WORDS, is_other_label, is_step_label

MAX_HEADING_COUNT = 10
MAX_INGREDIENT_COUNT = 100
MAX_SEARCHED_LENGTH = 20_000
STEM_LENGTH = 4
MIN_NAMED_INGREDIENT_SHARE = 0.4
# A section that is neither marked nor next to the ingredients needs more evidence.
MIN_DISTANT_NAMED_INGREDIENT_SHARE = 0.6

COOKING_PATTERN = re.compile(rf"\d ?(?:min|°|degrees|мин|分|{SERVING_WORDS})")


def find_steps(
    root: Element, lines: list[Line], ingredient_end_index: int, ingredients: list[Line]
) -> list[Line]:
    """Return the step lines among the `lines` of `root`.

    `ingredient_end_index` is 0 if `lines` do not display the `ingredients`.
    """
    if labelled := _find_labelled_steps(lines, ingredient_end_index):
        return labelled
    ingredients = ingredients[:MAX_INGREDIENT_COUNT]
    unlabelled = _find_unlabelled_steps(root, lines, ingredient_end_index, ingredients)
    if is_procedure(unlabelled):
        return unlabelled
    return _find_distant_steps(lines[ingredient_end_index:], ingredients) or unlabelled


def is_procedure(step_lines: list[Line]) -> bool:
    """Return whether `step_lines` are an ordered list, or give a time, temperature or yield."""
    return any(line.list_tag == "ol" or COOKING_PATTERN.search(line.text) for line in step_lines)


def _find_labelled_steps(lines: list[Line], ingredient_end_index: int) -> list[Line]:
    """Return the steps under a label, preferring the first one after the ingredients."""
    indexes = [index for index, line in enumerate(lines) if is_step_label(line.text)]
    indexes.sort(key=lambda index: index < ingredient_end_index)
    sections = (
        read_step_section(lines, index + 1, lines[index]) for index in indexes[:MAX_HEADING_COUNT]
    )
    return next(filter(None, sections), [])


def _find_unlabelled_steps(
    root: Element, lines: list[Line], ingredient_end_index: int, ingredients: list[Line]
) -> list[Line]:
    """Return the steps in marked elements or after the ingredients, if they name ingredients."""
    sections = sorted(map(select_step_lines, iterate_step_containers(root)), key=len, reverse=True)
    if ingredient_end_index:
        sections.append(read_step_section(lines, ingredient_end_index, label=None))
    for section in sections:
        if section and _compute_named_share(section, ingredients) >= MIN_NAMED_INGREDIENT_SHARE:
            # A single heading is the section's label, in words that the vocabulary lacks.
            has_subheadings = any(line.heading_level for line in section[1:])
            return section[1:] if section[0].heading_level and not has_subheadings else section
    return []


def _find_distant_steps(lines: list[Line], ingredients: list[Line]) -> list[Line]:
    """Return the procedure under any heading in `lines` that names the most `ingredients`."""
    indexes = (
        index
        for index, line in enumerate(lines)
        if line.heading_level not in (None, 1, EMPHASIS_LEVEL) and not is_other_label(line.text)
    )
    sections = (
        read_step_section(lines, index + 1, lines[index])
        for index in islice(indexes, MAX_HEADING_COUNT)
    )
    best = max(
        filter(is_procedure, sections),
        key=lambda section: _compute_named_share(section, ingredients),
        default=[],
    )
    is_certain = _compute_named_share(best, ingredients) >= MIN_DISTANT_NAMED_INGREDIENT_SHARE
    return best if is_certain else []


def _compute_named_share(step_lines: list[Line], ingredients: list[Line]) -> float:
    text = " ".join(line.text for line in step_lines)[:MAX_SEARCHED_LENGTH].casefold()
    # Stems tolerate inflection. Shorter Latin words are mostly units and articles.
    named_count = sum(
        any(
            word[:STEM_LENGTH] in text
            for word in get_words(line.text[:MAX_COMPARED_LENGTH])
            if len(word) >= STEM_LENGTH or not word.isascii()
        )
        for line in ingredients
    )
    return named_count / len(ingredients) if ingredients else 0
