"""Classification of an element by what its tag and class names say about its text."""

import re
from enum import Enum, auto
from functools import lru_cache

from .document import Element

MAX_CLASS_LENGTH = 300

LIST_TAGS = {"ul", "ol"}
EMPHASIS_TAGS = {"b", "strong", "u", "th", "caption", "legend", "summary"}
SKIPPED_TAGS = {
    *("audio", "button", "canvas", "figcaption", "head", "iframe", "nav", "noscript", "script"),
    *("select", "style", "svg", "template", "textarea", "video"),
}
CLASS_PATTERN = re.compile(
    r"(?P<auxiliary>tooltip-?(?:text|content)|wp-caption|instruction-ingredients"
    r"|material-(?:icons|symbols)|(?:^| )(?:ads?|advert\w*|comments?(?:-area|-?list)?)(?: |$))"
    r"|(?P<screen_reader>sr-only|screen-reader|visually-?hidden)"
    r"|(?P<control>shopping.?list|add.?to.?(?:cart|list))"
    r"|(?P<heading>(?:ingredients?[-_]{1,2}heading|group[-_]{1,2}(?:name|title|heading))(?: |$))"
)


class Role(Enum):
    PLAIN = auto()
    EMPHASIS = auto()
    SKIPPED = auto()


def classify_element(element: Element) -> Role:
    """Return whether the text of `element` is plain, emphasized or not part of the content."""
    tag = element.tag
    if tag in SKIPPED_TAGS:
        return Role.SKIPPED
    class_names = element.get("class")
    match _find_class_kind(class_names[:MAX_CLASS_LENGTH]) if class_names else None:
        case "auxiliary" if tag != "body":
            return Role.SKIPPED
        # A collapsed panel has the same class names, but holds a list.
        case "screen_reader" if not any(child.tag in LIST_TAGS for child in element):
            return Role.SKIPPED
        case "control" if tag == "a":
            return Role.SKIPPED
        case "heading":
            return Role.EMPHASIS
    return Role.EMPHASIS if tag in EMPHASIS_TAGS else Role.PLAIN


@lru_cache(maxsize=1024)
def _find_class_kind(class_names: str) -> str | None:
    match = CLASS_PATTERN.search(class_names)
    return match.lastgroup if match else None
