"""Conversion of elements to the lines of text that a browser would display."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from lxml import etree

from .document import Element
from .element_roles import LIST_TAGS, Role, classify_element
from .text import normalize_text

HEADING_LEVELS = {f"h{level}": level for level in range(1, 7)}
# The level of a line that is entirely bold, or a caption: below every heading element.
EMPHASIS_LEVEL = 7
SPACED_TAGS = {"td", "th", "dd"}
BLOCK_TAGS = {
    *("address", "article", "aside", "blockquote", "body", "br", "caption", "center", "details"),
    *("div", "dl", "dt", "fieldset", "figure", "footer", "form", "header", "hr", "legend", "main"),
    *("p", "pre", "section", "summary", "table", "tr"),
}


@dataclass(frozen=True, slots=True)
class Line:
    """One displayed line.

    `shared_depth` is the depth of the deepest element that contains this line and the previous
    one, so a lower value is a wider structural gap. `list_tag` is "ul" or "ol" in a list item.
    """

    text: str
    shared_depth: int = 0
    heading_level: int | None = None
    list_tag: str | None = None


def read_lines(elements: Iterable[Element]) -> Iterator[Line]:
    """Yield the lines of `elements` in order. A list item is one line, whatever blocks it has."""
    builder = _LineBuilder()
    for root in elements:
        walker = etree.iterwalk(root, events=("start", "end"))
        for event, element in walker:
            if event == "start":
                role = classify_element(element)
                if role is Role.SKIPPED:
                    walker.skip_subtree()
                line = builder.open_element(element, role)
            else:
                line = builder.close_element(element)
            if line:
                yield line
    if line := builder.finish_line():
        yield line


def read_text(element: Element) -> str:
    """Return the displayed text of `element` as one line."""
    return " ".join(line.text for line in read_lines([element]))


def _follows_description(element: Element) -> bool:
    """Return whether `element` follows a dd. Only the first dd is on its term's line."""
    previous = element.getprevious()
    return previous is not None and previous.tag == "dd"


class _LineBuilder:
    """Accumulates text from start and end events, and returns each line that they complete."""

    def __init__(self) -> None:
        self._parts: list[str] = []
        self._depth = 0
        self._minimum_depth = 0
        self._shared_depth = 0
        self._roles: list[Role] = []
        self._emphasis_depth = 0
        self._has_plain_text = False
        self._heading_level: int | None = None
        self._list_tags: list[str] = []

    def open_element(self, element: Element, role: Role) -> Line | None:
        tag = str(element.tag)
        line = self._separate_text("p" if tag == "dd" and _follows_description(element) else tag)
        self._depth += 1
        self._roles.append(role)
        self._emphasis_depth += role is Role.EMPHASIS
        if tag == "li":
            parent = element.getparent()
            self._list_tags.append("ol" if parent is not None and parent.tag == "ol" else "ul")
        elif tag in HEADING_LEVELS:
            self._heading_level = HEADING_LEVELS[tag]
        elif tag == "span" and self._parts and self._parts[-1][-1].isalnum():
            # Style sheets space out the quantity, unit and name of an ingredient.
            is_styled = element.get("class") or element.get("itemprop")
            if is_styled or self._parts[-1][-1].isnumeric():
                self._parts.append(" ")
        if element.text and role is not Role.SKIPPED:
            self._append_text(element.text)
        return line

    def close_element(self, element: Element) -> Line | None:
        tag = str(element.tag)
        line = self._separate_text(tag)
        self._depth -= 1
        self._emphasis_depth -= self._roles.pop() is Role.EMPHASIS
        self._minimum_depth = min(self._minimum_depth, self._depth)
        if tag == "li":
            self._list_tags.pop()
        elif tag in HEADING_LEVELS:
            self._heading_level = None
        if element.tail and self._depth > 0:
            self._append_text(element.tail)
        return line

    def finish_line(self) -> Line | None:
        if not self._parts:
            return None
        text = normalize_text("".join(self._parts)).replace(" , ", ", ")
        level = self._heading_level or (None if self._has_plain_text else EMPHASIS_LEVEL)
        self._parts = []
        self._has_plain_text = False
        list_tag = self._list_tags[-1] if self._list_tags else None
        return Line(text, self._shared_depth, level, list_tag) if text else None

    def _separate_text(self, tag: str) -> Line | None:
        if tag == "li" or tag in LIST_TAGS or tag in HEADING_LEVELS:
            return self.finish_line()
        if tag in BLOCK_TAGS and not self._list_tags and self._heading_level is None:
            return self.finish_line()
        if self._parts and (tag in BLOCK_TAGS or tag in SPACED_TAGS):
            self._parts.append(" ")
        return None

    def _append_text(self, text: str) -> None:
        if text.isspace():
            if self._parts:
                self._parts.append(" ")
            return
        if not self._parts:
            self._shared_depth = self._minimum_depth
        self._minimum_depth = self._depth
        self._parts.append(text)
        if self._emphasis_depth == 0 and text.strip() != ":":
            self._has_plain_text = True
