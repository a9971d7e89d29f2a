"""Conversion of a recipe's yield to a number of servings."""

import re
import unicodedata

from .vocabulary import MEASURE_UNITS, SERVING_WORDS

MAX_SERVINGS = 999
MAX_YIELD_LENGTH = 200

NUMBER_WORDS = (
    *("one", "two", "three", "four", "five", "six"),
    *("seven", "eight", "nine", "ten", "eleven", "twelve"),
)
NUMBER_WORD_PATTERN = re.compile(rf"\b(?:{'|'.join(NUMBER_WORDS)})\b")
# NFKC rewrites "½" with U+2044, so "1½" becomes "11⁄2", which is still a fraction.
NUMBER = r"\d++(?:[.,]\d++|(?: \d++)?⁄\d++| \d++/\d++|(?<!\d\d)(?<=[1-3])/[2-4](?!\d))?+"
AMOUNT_PATTERN = re.compile(
    rf"(?P<label>\b(?:serves|feeds|servings)\W*(?:about |up to )?)?"
    rf"(?P<number>(?:(?<!\w)[.,]|^-)?{NUMBER})"
    rf"(?: ?(?:[-–—~〜/]|to|or|à|a|bis|tot|til) ?{NUMBER})?[ -]?"
    rf"(?:(?P<servings>{SERVING_WORDS})|(?P<dozen>dozen)"
    rf"|(?P<measure>(?:{MEASURE_UNITS}|cm|inch(?:es)?|min\w*|hours?)\b|[\"”″]|[x×] ?\d[\dx× ]*))?"
)


def parse_servings(yield_texts: list[str]) -> int | None:
    """Return the servings that the alternative `yield_texts` state, or None if they state none.

    A count of servings takes precedence over a count of items, and a range gives its lower bound.
    A weight, volume or size is not a count, nor is a bare number that repeats one.
    """
    amounts = [
        amount for text in yield_texts for amount in AMOUNT_PATTERN.finditer(_normalize_yield(text))
    ]
    measured_numbers = {amount["number"] for amount in amounts if amount["measure"]}
    serving_counts = [
        amount
        for amount in amounts
        if (amount["label"] or amount["servings"]) and not amount["measure"]
    ]
    dozen_counts = [amount for amount in amounts if amount["dozen"]]
    item_counts = [amount for amount in amounts if amount["number"] not in measured_numbers]
    for amount in (*serving_counts, *dozen_counts, *item_counts):
        if whole_number := re.fullmatch(r"(\d+)(?:[.,]00?)?", amount["number"]):
            count = int(whole_number[1]) * (12 if amount["dozen"] else 1)
            if 1 <= count <= MAX_SERVINGS:
                return count
    return None


def _normalize_yield(text: str) -> str:
    text = unicodedata.normalize("NFKC", text[:MAX_YIELD_LENGTH]).lower()
    return NUMBER_WORD_PATTERN.sub(lambda match: str(NUMBER_WORDS.index(match[0]) + 1), text)
