"""Selection of the ingredient section among the displayed lines of a page."""

import math
import re
from collections.abc import Iterable, Iterator
from dataclasses import replace
from itertools import islice, pairwise, zip_longest
from statistics import multimode

from .ingredients import AMOUNT, UNIT, has_quantity, is_group_heading, is_same_ingredient
from .lines import EMPHASIS_LEVEL, Line
from .vocabulary import (
    SERVING_WORDS,
    SHOPPING_LIST_WORDS,
    YIELD_WORDS,
    is_ingredient_label,
    is_other_label,
    is_step_label,
)

MAX_SECTION_LINE_COUNT = 300
MAX_CANDIDATE_COUNT = 20
MAX_INGREDIENT_LENGTH = 250
MAX_SHORT_LINE_LENGTH = 70
MAX_NAME_LENGTH = 30
RUN_WINDOW_SIZE = 4
UNQUANTIFIED_LINE_SCORE = -0.2
# Controls and captions that may stand between a label and its first ingredient.
MAX_PREAMBLE_LINE_COUNT = 12
MIN_PROSE_WORD_COUNT = 10

BARE_AMOUNT_PATTERN = re.compile(rf"{AMOUNT}(?:{UNIT}\.?)?|{UNIT}\.?", re.IGNORECASE)
MEASUREMENT_PATTERN = re.compile(rf"[\d¼-¾⅐-⅞] ?{UNIT}|[大小]さじ", re.IGNORECASE)
QUANTITY_PREFIX_PATTERN = re.compile(r"[^\w(]{0,3}[\d¼-¾⅐-⅞](?!\d?[.)-] \D)")
CONTROL_PATTERN = re.compile(
    rf"\W*(?:(?:\w+ )?{AMOUNT}(?:{SERVING_WORDS}|min\w*|kcal)\W*|(?:{YIELD_WORDS})\b.*"
    rf"|(?:{SERVING_WORDS})[\W\d]*|(?:[\d./½]+ ?x ?)+|metric|imperial|us(?: customary)?|units?"
    r"|scale|cook mode.*|(?:add to|print|copy|save)\b.*"
    rf"|.*\b(?:{SHOPPING_LIST_WORDS})\b.*)",
    re.IGNORECASE,
)


def iterate_labelled_sections(lines: list[Line]) -> Iterator[list[Line]]:
    """Yield the lines in the scope of each ingredient label in `lines`."""
    indexes = (index for index, line in enumerate(lines) if is_ingredient_label(line.text))
    for index in islice(indexes, MAX_CANDIDATE_COUNT):
        following = lines[index + 1 : index + 1 + MAX_SECTION_LINE_COUNT]
        yield _cut_at_scope_end(lines[index], following)


def iterate_unlabelled_sections(lines: list[Line]) -> Iterator[list[Line]]:
    """Yield each run of `lines` with measurements, which needs no label in a known language."""
    index = 0
    for _ in range(MAX_CANDIDATE_COUNT):
        while index < len(lines) and not _starts_run(lines[index : index + RUN_WINDOW_SIZE]):
            index += 1
        if index >= len(lines):
            return
        start_index = _find_run_start(lines, index)
        following = lines[index + 1 : index + MAX_SECTION_LINE_COUNT]
        # The next group of ingredients is a sibling of the list, one level up.
        following = _cut_at_scope_end(lines[index], following, margin=1)
        section = _cut_at_section_end([*lines[start_index : index + 1], *following])
        yield section
        index = max(start_index + len(section), index + 1)


def select_ingredient_lines(section: Iterable[Line]) -> list[Line]:
    """Return the ingredients and group headings in `section`, without controls or prose."""
    lines = _merge_cells(_cut_at_section_end(list(islice(section, MAX_SECTION_LINE_COUNT))))
    lines = [line for line in lines if not _is_control(line.text)]
    quantified = [line for line in lines if _is_quantified(line.text)]
    if 2 * sum(line.list_tag is not None for line in quantified) < len(quantified):
        rows = [line for line in lines if line.list_tag is None and not _is_prose(line)]
        return _cut_after_last_row(rows)
    # Beside a list, other short lines are its headings.
    return [
        line if line.list_tag else replace(line, heading_level=EMPHASIS_LEVEL)
        for line in lines
        if line.list_tag or is_group_heading(replace(line, heading_level=EMPHASIS_LEVEL))
    ]


def score_ingredient_lines(lines: list[Line]) -> float:
    """Return a score that rises with each quantified line and falls with each other line."""
    return sum(
        1 if _is_quantified(line.text) else UNQUANTIFIED_LINE_SCORE
        for line in lines
        if not is_group_heading(line)
    )


def is_certain_ingredient(text: str) -> bool:
    """Return whether `text` has a quantity and is not a control, such as a serving count."""
    return _is_quantified(text) and not _is_control(text) and not text.isdigit()


def _is_quantified(text: str) -> bool:
    return len(text) <= MAX_INGREDIENT_LENGTH and bool(
        QUANTITY_PREFIX_PATTERN.match(text)
        or (len(text) <= MAX_SHORT_LINE_LENGTH and MEASUREMENT_PATTERN.search(text))
        or (len(text) <= MAX_NAME_LENGTH and has_quantity(text.rpartition(" ")[2]))
    )


def _is_control(text: str) -> bool:
    return len(text) <= MAX_SHORT_LINE_LENGTH and CONTROL_PATTERN.fullmatch(text) is not None


def _is_prose(line: Line) -> bool:
    if len(line.text) > MAX_INGREDIENT_LENGTH or "。" in line.text:
        return True
    is_sentence = line.text.endswith((".", "!")) and line.text.count(" ") >= MIN_PROSE_WORD_COUNT
    return is_sentence and not QUANTITY_PREFIX_PATTERN.match(line.text)


def _starts_run(window: list[Line]) -> bool:
    if window[0].heading_level or not is_certain_ingredient(window[0].text):
        return False
    short_texts = (line.text for line in window if len(line.text) <= MAX_SHORT_LINE_LENGTH)
    return sum(MEASUREMENT_PATTERN.search(text) is not None for text in short_texts) > 1


def _find_run_start(lines: list[Line], index: int) -> int:
    """Return the index of the first item of the list at `index`."""
    item_depth = lines[index + 1].shared_depth
    while index > 0 and lines[index].list_tag and lines[index].shared_depth >= item_depth:
        index -= 1
    return index


def _cut_at_scope_end(label: Line, lines: list[Line], margin: int = 0) -> list[Line]:
    """Keep the `lines` inside the element that holds `label` and the first ingredient.

    `margin` widens that scope by a number of ancestors.
    """
    first_index = next(
        (
            index
            for index, line in enumerate(lines[:MAX_PREAMBLE_LINE_COUNT])
            if is_certain_ingredient(line.text)
        ),
        0,
    )
    scope_depth = min((line.shared_depth for line in lines[: first_index + 1]), default=0) - margin
    label_level = label.heading_level or EMPHASIS_LEVEL
    for index, line in enumerate(lines):
        is_outer_heading = (line.heading_level or EMPHASIS_LEVEL) < label_level < EMPHASIS_LEVEL
        if line.shared_depth < scope_depth or (is_outer_heading and index > first_index):
            return lines[:index]
    return lines


def _cut_at_section_end(lines: list[Line]) -> list[Line]:
    """Keep the `lines` before another section, or before a second copy in other units."""
    section: list[Line] = []
    last_ingredient: Line | None = None
    for line, following in zip_longest(lines, lines[1:], fillvalue=Line("")):
        if last_ingredient is None:
            if is_ingredient_label(line.text):
                section = []
            elif is_step_label(line.text) and line.heading_level:
                break
        elif _ends_section(line, last_ingredient) or _starts_second_copy(line, following, section):
            break
        section.append(line)
        if is_certain_ingredient(line.text):
            last_ingredient = line
    return section


def _cut_after_last_row(lines: list[Line]) -> list[Line]:
    """Remove the unquantified text, such as an advertisement, after the element with the rows."""
    indexes = [index for index, line in enumerate(lines) if _is_quantified(line.text)]
    row_depth = min((lines[index].shared_depth for index in indexes[1:]), default=0)
    for index in range(max(indexes, default=0) + 1, len(lines)):
        if is_group_heading(lines[index]):
            break
        if lines[index].shared_depth < row_depth:
            return lines[:index]
    return lines


def _ends_section(line: Line, last_ingredient: Line) -> bool:
    if is_step_label(line.text) or is_other_label(line.text):
        return True
    if line.list_tag == "ol":
        return last_ingredient.list_tag != "ol" and not QUANTITY_PREFIX_PATTERN.match(line.text)
    return line.list_tag is None and _is_prose(line) and not line.text.startswith("*")


def _starts_second_copy(line: Line, following: Line, section: list[Line]) -> bool:
    """Return whether `line` and `following` repeat a heading in `section` and its first line."""
    if line.heading_level in (None, EMPHASIS_LEVEL):
        return False
    first = next((first for heading, first in pairwise(section) if heading.text == line.text), None)
    return first is not None and is_same_ingredient(first.text, following.text)


def _merge_cells(lines: list[Line]) -> list[Line]:
    """Join the cells of rows in which the amount, name and note are separate blocks."""
    # A quantity starts or ends a row, so the wider of the gaps around it separates two rows.
    gap_depths = [
        min(line.shared_depth, following.shared_depth)
        for line, following in pairwise(lines)
        if _is_quantified(line.text) and not line.text.startswith("(")
    ]
    row_depth = max(multimode(gap_depths), default=math.inf)
    rows: list[Line] = []
    for line in lines:
        if rows and _is_cell(line, rows[-1], row_depth):
            # An asterisk in a cell refers to a footnote of the table.
            text = f"{rows[-1].text} {line.text}".removesuffix(" *")
            rows[-1] = replace(rows[-1], text=text, heading_level=None)
        else:
            rows.append(line)
    return rows


def _is_cell(line: Line, row: Line, row_depth: float) -> bool:
    if row.list_tag or line.list_tag or len(row.text) > MAX_INGREDIENT_LENGTH:
        return False
    if BARE_AMOUNT_PATTERN.fullmatch(row.text):
        return line.shared_depth >= row.shared_depth
    is_next_ingredient = (
        has_quantity(row.text)
        and QUANTITY_PREFIX_PATTERN.match(line.text)
        and not BARE_AMOUNT_PATTERN.fullmatch(line.text)
    )
    is_heading = row.heading_level not in (None, EMPHASIS_LEVEL) or is_group_heading(Line(row.text))
    return line.shared_depth > row_depth and not is_next_ingredient and not is_heading
