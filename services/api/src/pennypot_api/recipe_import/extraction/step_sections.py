"""Selection of the step section among the displayed lines of a page."""

from collections.abc import Iterable
from itertools import islice

from .lines import EMPHASIS_LEVEL, Line
from .steps import MAX_HEADING_LENGTH, STEP_NUMBER_PATTERN
from .vocabulary import is_ingredient_label, is_other_label, is_step_label

MAX_SECTION_LINE_COUNT = 300
# Controls and captions that may stand between a label and its first step.
MAX_PREAMBLE_LINE_COUNT = 8
MIN_LISTED_STEP_LENGTH = 15
MIN_SENTENCE_LENGTH = 40
MIN_REPEAT_LENGTH = 30
SENTENCE_ENDINGS = (".", "!", "。")


def read_step_section(lines: list[Line], start_index: int, label: Line | None) -> list[Line]:
    """Return the steps from `start_index`, inside the element that holds them and `label`."""
    following = lines[start_index : start_index + MAX_SECTION_LINE_COUNT]
    preamble = following[:MAX_PREAMBLE_LINE_COUNT]
    first_index = next((index for index, line in enumerate(preamble) if _is_step(line)), None)
    if first_index is None:
        return []
    scope_depth = min(line.shared_depth for line in following[: first_index + 1])
    label_level = (label and label.heading_level) or EMPHASIS_LEVEL
    # Headings before the first step show the level that subheadings have in this section.
    levels = [line.heading_level for line in following[:first_index] if line.heading_level]
    subheading_level = min([*levels, label_level + 1, EMPHASIS_LEVEL])
    for index, line in enumerate(following[first_index:], first_index):
        is_outer_heading = (line.heading_level or EMPHASIS_LEVEL) < subheading_level
        is_continuation = _is_numbered(line) or is_step_label(line.text)
        if line.shared_depth < scope_depth or (is_outer_heading and not is_continuation):
            return select_step_lines(following[:index])
    return select_step_lines(following)


def select_step_lines(section: Iterable[Line]) -> list[Line]:
    """Return the steps and their headings in `section`, without controls or closing remarks."""
    lines = _cut_at_section_end(islice(section, MAX_SECTION_LINE_COUNT))
    indexes = [index for index, line in enumerate(lines) if _is_step(line)]
    # When most steps are enumerated, the text around the enumerated ones is not a step.
    enumerated = [index for index in indexes if lines[index].list_tag or _is_numbered(lines[index])]
    if 2 * len(enumerated) >= len(indexes):
        indexes = enumerated
    if not indexes:
        return []
    start_index, end_index = indexes[0], indexes[-1] + 1
    while start_index > 0 and _is_same_list(lines[start_index - 1], lines[start_index]):
        start_index -= 1
    while end_index < len(lines) and _is_same_list(lines[end_index - 1], lines[end_index]):
        end_index += 1
    headings = [
        line
        for line in lines[:start_index]
        if line.heading_level and len(line.text) <= MAX_HEADING_LENGTH
    ]
    return headings[-1:] + lines[start_index:end_index]


def _cut_at_section_end(section: Iterable[Line]) -> list[Line]:
    """Keep the lines before another section, or before a second copy for another layout."""
    lines: list[Line] = []
    first_step = ""
    for line in section:
        if is_ingredient_label(line.text):
            return lines if first_step else []
        if first_step and (is_other_label(line.text) or _is_repeat(line.text, first_step)):
            break
        if not first_step and (is_step_label(line.text) or is_other_label(line.text)):
            lines = []
            continue
        lines.append(line)
        if not first_step and _is_step(line):
            first_step = line.text
    return lines


def _is_repeat(text: str, first_step: str) -> bool:
    return len(text) >= MIN_REPEAT_LENGTH and first_step.startswith(text)


def _is_same_list(line: Line, following: Line) -> bool:
    is_listed = line.list_tag is not None and line.list_tag == following.list_tag
    return is_listed and following.shared_depth >= line.shared_depth


def _is_numbered(line: Line) -> bool:
    return STEP_NUMBER_PATTERN.match(line.text) is not None


def _is_step(line: Line) -> bool:
    if line.heading_level not in (None, EMPHASIS_LEVEL) or not any(map(str.isalpha, line.text)):
        return False
    return (
        (line.list_tag == "ol" and len(line.text) >= MIN_LISTED_STEP_LENGTH)
        or line.text.endswith(SENTENCE_ENDINGS)
        or len(line.text) >= MIN_SENTENCE_LENGTH
        or bool(_is_numbered(line) and STEP_NUMBER_PATTERN.sub("", line.text))
    )
