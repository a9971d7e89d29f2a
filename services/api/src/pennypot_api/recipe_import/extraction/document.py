"""Decoding and parsing of a page."""

from collections.abc import Iterable

from bs4 import UnicodeDammit
from lxml import etree

Element = etree._Element

MAX_TAG_COUNT = 100_000
# libxml2 builds an element in time quadratic in its attributes: 100,000 take about 15 s.
MAX_ATTRIBUTE_COUNT = 500
# A source of this many bytes cannot hold enough attributes to matter.
MAX_UNCHECKED_SIZE = 100_000


class Document:
    """A decoded page. Its tree is built on first use, since JSON-LD is read without one."""

    def __init__(self, body: bytes, charset: str | None) -> None:
        # Text in another encoding is almost never valid UTF-8, while servers often mislabel UTF-8.
        # `smart_quotes_to` keeps the windows-1252 punctuation of pages labelled ISO-8859-1.
        decoded = UnicodeDammit(
            body, user_encodings=["utf-8", charset or "utf-8"], smart_quotes_to="html", is_html=True
        )
        self.html = decoded.unicode_markup or ""
        self._root: Element | None = None

    # In Python 3.11, `cached_property` holds one lock for all instances.
    @property
    def root(self) -> Element:
        if self._root is None:
            self._root = parse_html(self.html)
        return self._root


def parse_html(html: str) -> Element:
    """Return the root element of `html`, which is empty if `html` is blank or exceeds a limit."""
    if html.count("<") > MAX_TAG_COUNT:
        return etree.Element("html")
    source = html.encode(errors="replace")
    if len(source) > MAX_UNCHECKED_SIZE and _count_attributes(source) > MAX_ATTRIBUTE_COUNT:
        return etree.Element("html")
    # A parser is not shared between threads. `huge_tree` lifts libxml2's limit of 256 nested
    # elements, which pages with unclosed tags exceed.
    parser = etree.HTMLParser(
        encoding="utf-8", remove_comments=True, remove_pis=True, collect_ids=False, huge_tree=True
    )
    root: Element | None = etree.fromstring(source, parser)
    return etree.Element("html") if root is None else root


class _AttributeCounter:
    """A parser target that builds no tree."""

    def __init__(self) -> None:
        self.maximum_count = 0

    def start(self, _tag: str, attributes: dict[str, str]) -> None:
        self.maximum_count = max(self.maximum_count, len(attributes))

    def close(self) -> None:
        """Required of a parser target."""


def _count_attributes(source: bytes) -> int:
    """Return the largest number of attributes on one element of `source`."""
    counter = _AttributeCounter()
    # The stubs require callbacks that lxml treats as optional.
    parser = etree.HTMLParser(encoding="utf-8", huge_tree=True, target=counter)  # type: ignore[call-overload]
    etree.fromstring(source, parser)
    return counter.maximum_count


def keep_outermost(elements: Iterable[Element]) -> list[Element]:
    """Return the `elements`, given in document order, that no other one of them contains."""
    outermost: list[Element] = []
    for element in elements:
        if not outermost or outermost[-1] not in element.iterancestors():
            outermost.append(element)
    return outermost
