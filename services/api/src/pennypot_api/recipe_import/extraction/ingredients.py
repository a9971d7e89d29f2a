"""Rules for ingredient lines and their group headings, shared by every source."""

import re
from collections.abc import Iterable

from .lines import Line
from .recipe import ExtractedIngredient
from .text import get_words, remove_second_copy
from .vocabulary import KITCHEN_UNITS, MEASURE_UNITS, is_ingredient_label

MAX_HEADING_LENGTH = 60
MAX_COMPARED_LENGTH = 250

QUANTITY_PATTERN = re.compile(r"[\d¼-¾⅐-⅞]")
BULLET_PATTERN = re.compile(r"^(?:[▢☐□✓✔•·●▪◦・]|[-–—*] |-(?=\w))\s*")
AMOUNT = r"[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ .,/⁄–-]{0,12}"
UNIT = rf"(?:{MEASURE_UNITS}|{KITCHEN_UNITS})\b"
MEASURE_PREFIX_PATTERN = re.compile(rf"^{AMOUNT}{UNIT}", re.IGNORECASE)
AMOUNT_DASH_PATTERN = re.compile(rf"^({AMOUNT}(?:{UNIT})?) [-–] (?=[^\W\d¼-¾⅐-⅞])")
PARENTHESIS = r"\((?:[^()]|\([^()]*+\))*+\)"
DOUBLE_PARENTHESES_PATTERN = re.compile(rf"\(({PARENTHESIS}(?:[^()]*+{PARENTHESIS})*+)\)")
HEADING_PATTERN = re.compile(
    r"[^:：]+[:：]|(?:for the|für (?:den|die|das)|pour (?:le|la|les)|voor (?:de|het)"
    r"|para (?:el|la|los|las|o|a)|per (?:il|la|lo|i|le)) [^:,]+|[#=*-]{2,}.+|【.+】"
    r"|to (?:serve|garnish|finish|decorate|assemble)",
    re.IGNORECASE,
)


def has_quantity(text: str) -> bool:
    """Return whether `text` contains a digit or a vulgar fraction."""
    return QUANTITY_PATTERN.search(text) is not None


def is_group_heading(line: Line) -> bool:
    """Return whether the markup or wording of `line` makes it a heading among ingredients."""
    if len(line.text) > MAX_HEADING_LENGTH or has_quantity(line.text[0]):
        return False
    if line.heading_level is not None:
        return not (line.list_tag and has_quantity(line.text))
    is_unquantified = line.text.endswith(":") or not has_quantity(line.text)
    return is_unquantified and HEADING_PATTERN.fullmatch(line.text) is not None


def build_ingredients(lines: Iterable[Line]) -> list[ExtractedIngredient]:
    """Return the ingredients in `lines`, each in the group of the last heading before it."""
    ingredients = []
    group = None
    for line in lines:
        if is_group_heading(line) or is_ingredient_label(line.text):
            group = format_group(line.text)
        elif text := _clean_ingredient(line.text):
            ingredients.append(ExtractedIngredient(text, group))
    return remove_second_copy(ingredients)


def is_same_ingredient(text: str, other_text: str) -> bool:
    """Return whether two lines share half of the words of the shorter one, units aside."""
    if text == other_text:
        return True
    words, other_words = _get_name_words(text), _get_name_words(other_text)
    shared_count = len(words & other_words)
    return shared_count > 0 and 2 * shared_count >= min(len(words), len(other_words))


def format_group(heading: str) -> str | None:
    """Return the group name in `heading`, or None if it only labels the ingredient section."""
    name = heading.strip(" :：#=*-【】")
    return name if get_words(name) and not is_ingredient_label(name) else None


def _get_name_words(text: str) -> set[str]:
    text = text[:MAX_COMPARED_LENGTH]
    return get_words(MEASURE_PREFIX_PATTERN.sub("", text)) or get_words(text)


def _clean_ingredient(text: str) -> str:
    """Remove a bullet, and the separators that templates put around an amount or a note."""
    text = BULLET_PATTERN.sub("", text).replace(" , ", ", ")
    text = AMOUNT_DASH_PATTERN.sub(r"\1 ", text)
    if "((" in text:
        text = DOUBLE_PARENTHESES_PATTERN.sub(r"\1", text)
    return text if any(map(str.isalpha, text)) else ""
