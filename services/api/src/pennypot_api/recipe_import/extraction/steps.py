"""Rules for steps and their headings, shared by every source."""

import re
from collections.abc import Iterable
from itertools import pairwise

from .lines import Line
from .text import remove_second_copy
from .vocabulary import STEP_WORDS, is_step_label

MAX_HEADING_LENGTH = 80

STEP_NUMBER_PATTERN = re.compile(
    rf"^(?:(?:{STEP_WORDS}) ?\d{{1,2}}(?:(?:/| of )\d{{1,2}})?(?:$| ?[.:)–-] ?| )"
    rf"|\d{{1,2}}\.? (?:{STEP_WORDS})\W*$|\d{{1,2}}(?:[.)、](?!\d) ?|- (?!\d)|:?$)|[•·●▪*-] )",
    re.IGNORECASE,
)
# Removing the tags between steps leaves no space after the period.
JOINED_SENTENCE_PATTERN = re.compile(r"(?<=[a-zà-ÿ]{2}[.!]),?(?=[A-ZÀ-Þ][a-zà-ÿ])")
INLINE_NUMBER_PATTERN = re.compile(r"(?:^|(?<=[.!?。]))\s?(\d{1,2})[.)](?!\d)")


def build_steps(lines: Iterable[Line]) -> list[str]:
    """Return the steps in `lines` without their numbers.

    A heading becomes a prefix of the next step, as in "Sauce: Melt the butter.", because a cook
    sees one step at a time.
    """
    steps: list[str] = []
    headings: list[str] = []
    for line in lines:
        text = _remove_number(line.text, step_number=len(steps) + 1)
        if not any(map(str.isalnum, text)) or _is_bare_label(text):
            continue
        is_marked = line.heading_level is not None and not text.endswith((".", "!"))
        if len(text) <= MAX_HEADING_LENGTH and (is_marked or text.endswith(":")):
            headings.append(text)
        else:
            # A section and its first step can have the same name.
            prefixes = dict.fromkeys(map(_punctuate_heading, headings))
            steps.append(" ".join([*prefixes, text]))
            headings = []
    # A list of short bold lines has no text to prefix: the lines are the steps.
    return remove_second_copy(steps or headings)


def split_joined_steps(text: str) -> list[str]:
    """Split a whole method in one line, such as "1. Chop. 2. Fry." or "Chop.Fry."."""
    offsets: list[int] = []
    for match in INLINE_NUMBER_PATTERN.finditer(text):
        if int(match[1]) == len(offsets) + 1:
            offsets.append(match.start())
    if len(offsets) < 2:
        return JOINED_SENTENCE_PATTERN.split(text)
    return [text[start:end].strip() for start, end in pairwise([0, *offsets, len(text)])]


def _remove_number(text: str, step_number: int) -> str:
    # A number without punctuation could be a quantity, unless it is this step's own.
    remainder = text.removeprefix(f"{step_number} ")
    return STEP_NUMBER_PATTERN.sub("", remainder if remainder[:1].isupper() else text)


def _is_bare_label(text: str) -> bool:
    return text.count(" ") < 3 and is_step_label(text)


def _punctuate_heading(heading: str) -> str:
    return heading if heading.endswith((":", "：", "?")) else f"{heading}:"
