"""Parsing of durations in ISO 8601 and in words."""

import re
import unicodedata

MAX_DURATION_LENGTH = 80
MAX_MINUTES = 365 * 24 * 60

# Sites omit the "T" of ISO 8601, so "M" is always minutes; a zero month adds nothing.
COMPONENT_PATTERN = re.compile(
    r"(?:(?P<whole>\d+) )??(?P<number>\d+(?:[.,]\d+)?)(?:[/⁄](?P<denominator>[1-9]))?"
    r"(?: ?(?:[-–]|to) ?\d+)? ?"
    r"(?:(?P<days>d|tag|jour)|(?P<hours>h|std|stund|u|or[ae]|tim|godz|ч|時間|小时)"
    r"|(?P<minutes>m|мин|分)|(?P<seconds>s)|$)"
)
UNIT_MINUTES = {"days": 24 * 60, "hours": 60, "minutes": 1, "seconds": 1 / 60}
CLOCK_PATTERN = re.compile(r"(\d{1,2}):(\d\d)(?::\d\d)?(?: ?h\w*)?")


def parse_minutes(text: str) -> int | None:
    """Return the duration `text` in whole minutes, or None if it is not a valid duration.

    A number without a unit is minutes, and a range gives its lower bound.
    """
    if len(text) > MAX_DURATION_LENGTH or text.startswith(("-", "P-", "PT-")):
        return None
    text = unicodedata.normalize("NFKC", re.sub(r"(?<=\d)(?=[¼½¾])", " ", text)).lower()
    if clock := CLOCK_PATTERN.fullmatch(text):
        return int(clock[1]) * 60 + int(clock[2])
    components = [_convert_component(match) for match in COMPONENT_PATTERN.finditer(text)]
    return round(sum(components)) if components and sum(components) <= MAX_MINUTES else None


def _convert_component(match: re.Match[str]) -> float:
    value = float(match["number"].replace(",", "."))
    if match["denominator"]:
        value = int(match["whole"] or 0) + value / int(match["denominator"])
    return value * UNIT_MINUTES.get(match.lastgroup or "", 1)
