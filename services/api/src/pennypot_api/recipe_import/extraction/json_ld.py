"""Discovery of the schema.org Recipe node in a page's JSON-LD."""

import json
import re
from collections.abc import Callable, Iterator
from itertools import islice

from .recipe import RecipeFields
from .schema_org import Node, is_recipe_node, read_recipe_node

MAX_TOTAL_SCRIPT_LENGTH = 1_000_000
MAX_CANDIDATE_COUNT = 20

OPENING_PATTERN = re.compile(r"<(?:(?i:script)(?P<attributes>[^<>]*+)>|!(?=--))")
SCRIPT_END_PATTERN = re.compile(r"</(?i:script)")
COMMENT_END_PATTERN = re.compile(r"--!?>")
# Some template engines write the plus sign as a character reference.
JSON_LD_TYPE_PATTERN = re.compile(r"ld(?:\+|&#x2b;|&#43;|&plus;)json", re.IGNORECASE)
# The first alternative consumes a string, so that the others only match outside strings.
SYNTAX_ERROR_PATTERN = re.compile(
    r'(?P<string>"(?:[^"\\]++|\\.?)*+"?)|/\*(?:.*?\*/|.*)|//[^\n]*+|,(?=\s*+[\]}])', re.DOTALL
)
ESCAPE_PATTERN = re.compile(r'(?P<valid>\\(?:["\\/bfnrt]|u[0-9a-fA-F]{4}))|\\')
VALUE_START_PATTERN = re.compile(r"\{|\[(?=\s*+\{)")
# Numbers stay strings: their only use is as text, and `int` rejects over 4,300 digits.
DECODER = json.JSONDecoder(
    strict=False, parse_int=str, parse_float=str, parse_constant=lambda _name: None
)


def read_json_ld(html: str) -> list[RecipeFields]:
    """Return the recipes that the JSON-LD scripts in `html` declare, in document order."""
    sources = iterate_scripts(html, _is_json_ld)
    return read_recipes([value for source in sources for value in _decode_script(source)])


def read_recipes(values: list[object]) -> list[RecipeFields]:
    """Return the recipes at any depth in the decoded JSON `values`."""
    nodes = list(_iterate_nodes(values))
    nodes_by_id = {
        node_id: node
        for node in nodes
        if len(node) > 1 and isinstance(node_id := node.get("@id"), str)
    }
    recipe_nodes = (node for node in nodes if is_recipe_node(node))
    return [
        read_recipe_node(node, nodes_by_id) for node in islice(recipe_nodes, MAX_CANDIDATE_COUNT)
    ]


def iterate_scripts(html: str, is_selected: Callable[[str, str], bool]) -> Iterator[str]:
    """Yield the source of each selected script that is outside a comment and within the limit.

    `is_selected` receives the attribute text and the source of a script.
    """
    remaining_length = MAX_TOTAL_SCRIPT_LENGTH
    offset = 0
    while opening := OPENING_PATTERN.search(html, offset):
        closing_pattern = (
            SCRIPT_END_PATTERN if opening["attributes"] is not None else COMMENT_END_PATTERN
        )
        closing = closing_pattern.search(html, opening.end())
        offset = closing.start() if closing else len(html)
        length = offset - opening.start()
        if opening["attributes"] is not None and length <= remaining_length:
            source = html[opening.end() : offset]
            if is_selected(opening["attributes"], source):
                remaining_length -= length
                yield source


def _is_json_ld(attributes: str, _source: str) -> bool:
    return JSON_LD_TYPE_PATTERN.search(attributes) is not None


def _decode_script(source: str) -> list[object]:
    try:
        return [DECODER.decode(source)]
    except (ValueError, RecursionError):
        return list(_decode_malformed_script(source))


def _decode_malformed_script(source: str) -> Iterator[object]:
    """Yield the values of a script with comments, trailing commas or invalid escapes.

    Text between values, such as a CDATA marker or a semicolon, is ignored.
    """
    source = SYNTAX_ERROR_PATTERN.sub(lambda match: match["string"] or "", source)
    source = ESCAPE_PATTERN.sub(lambda match: match["valid"] or "", source)
    offset = 0
    while start := VALUE_START_PATTERN.search(source, offset):
        try:
            value, offset = DECODER.raw_decode(source, start.start())
        except (ValueError, RecursionError):
            return
        yield value


def _iterate_nodes(values: list[object]) -> Iterator[Node]:
    """Yield the objects in `values` in document order.

    The entries of an ItemList are omitted, since they describe the other pages of a category.
    """
    stack = values[::-1]
    while stack:
        value = stack.pop()
        if isinstance(value, list):
            stack.extend(reversed(value))
        elif isinstance(value, dict):
            yield value
            stack.extend(
                child
                for key, child in reversed(value.items())
                if not isinstance(child, str) and key != "itemListElement"
            )
