"""Decoding and parsing of a page."""

from bs4 import UnicodeDammit
from lxml import etree

Element = etree._Element

# Browsers read these labels as windows-1252, and many servers send them by default for UTF-8
# pages. Excluding them lets UnicodeDammit reach those two encodings.
LATIN_1_LABELS = ["iso-8859-1", "iso8859-1", "latin-1", "latin1"]


def decode_html(body: bytes, charset: str | None) -> str:
    """Decode `body`, given the `charset` parameter of its Content-Type header."""
    decoded = UnicodeDammit(
        body,
        user_encodings=[charset or "utf-8", "utf-8"],
        exclude_encodings=LATIN_1_LABELS,
        is_html=True,
    )
    return decoded.unicode_markup or ""


def parse_html(html: str) -> Element:
    """Return the root element of `html`, which is empty if `html` has no content."""
    # A parser is not shared between threads. `huge_tree` lifts libxml2's limit of 256 nested
    # elements, which pages with unclosed tags exceed.
    parser = etree.HTMLParser(
        encoding="utf-8", remove_comments=True, remove_pis=True, collect_ids=False, huge_tree=True
    )
    root: Element | None = etree.fromstring(html.encode(errors="replace"), parser)
    return etree.Element("html") if root is None else root
