"""Reading of a schema.org Recipe node, in the shapes that sites publish."""

import re
from collections.abc import Iterator

from .dietary_tags import parse_dietary_tags
from .durations import parse_minutes
from .ingredients import build_ingredients
from .lines import EMPHASIS_LEVEL, Line
from .page_metadata import parse_language
from .recipe import RecipeFields
from .steps import build_steps, split_joined_steps
from .text import clean_markup, split_markup

Node = dict[str, object]

MAX_NESTING_DEPTH = 8
EXCERPT_PREFIX_LENGTH = 30
TEXT_KEYS = ("@value", "text", "value", "minValue", "name", "@id")
IMAGE_KEYS = ("url", "contentUrl")

RECIPE_TYPE_PATTERN = re.compile(r"(?:^|[/:#])recipe/?$", re.IGNORECASE)


def is_recipe_node(node: Node) -> bool:
    """Return whether a `@type` of `node` is Recipe, with or without a vocabulary URL or prefix."""
    names = _flatten(node.get("@type"))
    return any(isinstance(name, str) and RECIPE_TYPE_PATTERN.search(name) for name in names)


def read_recipe_node(node: Node, nodes_by_id: dict[str, Node]) -> RecipeFields:
    """Return the fields of the Recipe `node`, taking referenced nodes out of `nodes_by_id`."""
    properties = {key.rpartition(":")[2].lower(): value for key, value in node.items()}

    def get_values(*names: str) -> list[object]:
        values = _flatten(next(filter(None, map(properties.get, names)), None))
        return [_resolve_reference(value, nodes_by_id) for value in values]

    def get_texts(*names: str) -> list[str]:
        return [text for value in get_values(*names) if (text := _get_text(value))]

    def get_minutes(name: str) -> int | None:
        return parse_minutes(" ".join(get_texts(name)[:1]))

    preparation_minutes, cooking_minutes = get_minutes("preptime"), get_minutes("cooktime")
    summed_minutes = None
    if preparation_minutes is not None and cooking_minutes is not None:
        summed_minutes = preparation_minutes + cooking_minutes
    ingredient_values = get_values("recipeingredient", "recipeingredients", "ingredients")
    step_values = get_values("recipeinstructions", "step")
    return RecipeFields(
        title=next(iter(get_texts("name", "headline")), ""),
        yield_texts=[_format_amount(value) for value in get_values("recipeyield", "yield")],
        total_minutes=get_minutes("totaltime") or summed_minutes or None,
        language=parse_language(get_texts("inlanguage")),
        image_urls=[_get_text(value, IMAGE_KEYS) for value in get_values("image", "thumbnailurl")],
        dietary_tags=parse_dietary_tags(
            get_texts("suitablefordiet") + get_texts("recipecategory") + get_texts("keywords")
        ),
        ingredients=build_ingredients(_iterate_ingredient_lines(ingredient_values)),
        steps=build_steps(_iterate_step_lines(step_values)),
        is_paywalled=properties.get("isaccessibleforfree") in (False, "False", "false"),
    )


def _flatten(value: object, depth: int = 0) -> list[object]:
    if not isinstance(value, list):
        return [] if value is None else [value]
    if depth > MAX_NESTING_DEPTH:
        return []
    return [item for child in value for item in _flatten(child, depth + 1)]


def _resolve_reference(value: object, nodes_by_id: dict[str, Node]) -> object:
    """Return the node for `{"@id": ...}`, and remove it so that repeats cannot multiply text."""
    node_id = value.get("@id") if isinstance(value, dict) and len(value) == 1 else None
    return nodes_by_id.pop(node_id, value) if isinstance(node_id, str) else value


def _get_markup(value: object, keys: tuple[str, ...]) -> str:
    """Return the strings in `value`; of an object, those of its first non-empty key in `keys`."""
    if isinstance(value, dict):
        value = next(filter(None, map(value.get, keys)), None)
    if isinstance(value, dict):
        value = value.get("@value") or value.get("name")
    return "\n".join(item for item in _flatten(value) if isinstance(item, str))


def _get_text(value: object, keys: tuple[str, ...] = TEXT_KEYS) -> str:
    return clean_markup(_get_markup(value, keys))


def _format_amount(value: object) -> str:
    """Return the text of a string, or the value and unit of a QuantitativeValue."""
    if not isinstance(value, dict):
        return _get_text(value)
    amount = _get_text(value, ("@value", "value", "minValue", "amount", "quantity"))
    return f"{amount} {_get_text(value, ('unitText', 'unit'))}".strip()


def _iterate_ingredient_lines(values: list[object], depth: int = 0) -> Iterator[Line]:
    for value in values:
        if isinstance(value, str):
            yield from map(Line, _split_ingredient_text(value, is_only_value=len(values) == 1))
        elif isinstance(value, dict) and depth < MAX_NESTING_DEPTH:
            name = _get_text(value, ("text", "name", "item", "ingredient"))
            if children := _flatten(value.get("itemListElement") or value.get("ingredients")):
                yield from _iterate_heading(name)
                yield from _iterate_ingredient_lines(children, depth + 1)
            elif text := f"{_format_amount(value)} {name}".strip():
                yield Line(text)


def _split_ingredient_text(markup: str, *, is_only_value: bool) -> list[str]:
    """Split a whole list in one string; in one entry of an array, a line break is whitespace."""
    lines = split_markup(markup)
    is_list = is_only_value or sum(line[0].isdigit() for line in lines) > 1
    return lines if is_list or not lines else [" ".join(lines)]


def _iterate_step_lines(values: list[object], depth: int = 0) -> Iterator[Line]:
    for value in values:
        name = _get_text(value, ("name",)) if isinstance(value, dict) else ""
        children = _get_step_children(value) if depth < MAX_NESTING_DEPTH else []
        if child_lines := list(_iterate_step_lines(children, depth + 1)) if children else []:
            yield from _iterate_heading(name)
            yield from child_lines
            continue
        texts = split_markup(_get_markup(value, ("text", "description", "@value", "name")))
        # Many sites fill `name` with the start of `text`.
        if name and texts and not _is_excerpt(name, " ".join(texts)):
            yield from _iterate_heading(name)
        is_whole_method = len(values) == len(texts) == 1
        yield from map(Line, split_joined_steps(texts[0]) if is_whole_method else texts)


def _get_step_children(value: object) -> list[object]:
    if not isinstance(value, dict):
        return []
    return _flatten(value.get("itemListElement") or value.get("steps") or value.get("item"))


def _is_excerpt(name: str, text: str) -> bool:
    return text.casefold().startswith(name.casefold().rstrip(".…: ")[:EXCERPT_PREFIX_LENGTH])


def _iterate_heading(name: str) -> Iterator[Line]:
    if name:
        yield Line(name.rstrip(".") or name, heading_level=EMPHASIS_LEVEL)
