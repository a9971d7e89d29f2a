"""Normalization of text, and conversion of HTML inside strings to plain text."""

import html
import re
from typing import TypeVar

Item = TypeVar("Item")

# Control characters, soft hyphen, zero-width space, byte order mark and lone surrogates.
UNPRINTABLE_PATTERN = re.compile(
    r"[\x00-\x08\x0e-\x1b\x7f-\x84\x86-\x9f\xad\u200b\u2060\ufeff\ud800-\udfff]"
)
TAG_PATTERN = re.compile(r"</?[a-zA-Z][a-zA-Z0-9:-]*+(?:[\s/][^<>]*+)?>|<!--[^<>]*+>")
BLOCK_TAG_PATTERN = re.compile(r"</?(?:br|p|div|li|ul|ol|tr|h[1-6])\b[^<>]*+>", re.IGNORECASE)
# `html.unescape` alone also expands names without a semicolon, as in "salt&notes".
ENTITY_PATTERN = re.compile(r"&(?:#\d{1,7}|#[xX][0-9a-fA-F]{1,6}|[a-zA-Z][a-zA-Z0-9]{1,31});")
MAX_ESCAPE_DEPTH = 3
MIN_COPY_LENGTH = 3
WORD_PATTERN = re.compile(r"[^\W\d_¼-¾⅐-⅞]+")


def normalize_text(text: str) -> str:
    """Return `text` as one line without unprintable characters."""
    text = " ".join(text.split())
    if not text.isprintable():
        text = " ".join(UNPRINTABLE_PATTERN.sub("", text).split())
    return text


def split_markup(markup: str) -> list[str]:
    """Return the non-empty lines of `markup` without tags or entities."""
    # Templates often escape text that was already escaped.
    for _ in range(MAX_ESCAPE_DEPTH):
        if "&" in markup:
            markup = ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), markup)
    if "<" in markup:
        if BLOCK_TAG_PATTERN.search(markup):
            markup = BLOCK_TAG_PATTERN.sub("\n", " ".join(markup.split()))
        markup = TAG_PATTERN.sub("", markup)
    return [text for line in markup.splitlines() if (text := normalize_text(line))]


def clean_markup(markup: str) -> str:
    """Return `markup` as one line without tags or entities."""
    return " ".join(split_markup(markup))


def get_words(text: str) -> set[str]:
    """Return the case-folded alphabetic words of `text`."""
    return set(WORD_PATTERN.findall(text.casefold()))


def remove_second_copy(items: list[Item]) -> list[Item]:
    """Return half of `items` if a page repeats them whole, as for a print or mobile layout."""
    half = items[: len(items) // 2]
    return half if len(half) >= MIN_COPY_LENGTH and items == half * 2 else items
