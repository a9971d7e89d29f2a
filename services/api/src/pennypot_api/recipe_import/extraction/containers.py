"""Discovery of the elements that recipe plugins and templates mark by class name or id."""

from collections.abc import Iterator
from itertools import groupby, islice

from lxml import etree

from .document import Element, keep_outermost
from .lines import HEADING_LEVELS, Line, read_lines

MAX_MATCH_COUNT = 1_000
MAX_CONTAINER_COUNT = 12
# Blog themes put category names such as "ingredient-rice" on these.
EXCLUDED_TAGS = {"html", "body", "main", "article", "a", "script", "style", "link"}


def _compile_search(*fragments: str) -> etree.XPath:
    # A union of two attribute searches would take quadratic time in libxml2.
    condition = " or ".join(
        f"contains(@{name}, '{fragment}')" for name in ("class", "id") for fragment in fragments
    )
    return etree.XPath(f"descendant::*[{condition}]")


# The first letter is omitted so that either case matches.
search_ingredient_markup = _compile_search("ngredient")
search_step_markup = _compile_search("nstruction", "irections", "ethod", "reparation", "tep")


def iterate_ingredient_containers(root: Element) -> Iterator[Iterator[Line]]:
    """Yield the lines of each run of sibling elements marked as ingredients."""
    return _iterate_containers(search_ingredient_markup(root))


def iterate_step_containers(root: Element) -> Iterator[Iterator[Line]]:
    """Yield the lines of each run of sibling elements marked as steps."""
    return _iterate_containers(search_step_markup(root))


def _iterate_containers(matches: list[Element]) -> Iterator[Iterator[Line]]:
    containers = keep_outermost(
        element for element in matches[:MAX_MATCH_COUNT] if element.tag not in EXCLUDED_TAGS
    )
    runs = groupby(containers, key=lambda element: element.getparent())
    for _parent, siblings in islice(runs, MAX_CONTAINER_COUNT):
        yield read_lines(_iterate_run(list(siblings)))


def _iterate_run(siblings: list[Element]) -> Iterator[Element]:
    """Yield `siblings`, each after the heading that directly precedes it."""
    last_element = None
    for element in siblings:
        previous = element.getprevious()
        if previous is not None and previous is not last_element and previous.tag in HEADING_LEVELS:
            yield previous
        yield element
        last_element = element
