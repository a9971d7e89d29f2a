"""Conversion of markup to plain text."""

import html
import re

UNPRINTABLE_PATTERN = re.compile(r"[\x00-\x08\ud800-\udfff]")
TAG_PATTERN = re.compile(r"</?[a-zA-Z][^<>]*>")


def clean_text(markup: str) -> str:
    """Return `markup` as one line without tags, entities or unprintable characters."""
    text = TAG_PATTERN.sub(" ", html.unescape(markup))
    return " ".join(UNPRINTABLE_PATTERN.sub("", text).split())
