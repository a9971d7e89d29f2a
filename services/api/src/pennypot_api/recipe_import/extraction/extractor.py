"""The entry point of extraction."""

import json
import re
from collections.abc import Iterator

from .document import decode_html, parse_html
from .recipe import ExtractedIngredient, ExtractedRecipe
from .text import clean_text


def extract_recipe(body: bytes, url: str, charset: str | None) -> ExtractedRecipe | None:
    """Return the recipe in the JSON-LD of the page `body`, or None if it has none."""
    root = parse_html(decode_html(body, charset))
    for script in root.iterfind(".//script[@type='application/ld+json']"):
        try:
            nodes = list(_iterate_nodes(json.loads(script.text or "", strict=False)))
        except (ValueError, RecursionError):
            continue
        for node in nodes:
            title = " ".join(_get_texts(node.get("name")))
            lines = _get_texts(node.get("recipeIngredient"))
            if title and lines:
                yield_text = " ".join(_get_texts(node.get("recipeYield")))
                servings = re.search(r"(?<![\d.,])[1-9]\d{0,2}(?![\d.,])", yield_text)
                return ExtractedRecipe(
                    title=title,
                    servings=int(servings[0]) if servings else None,
                    total_minutes=None,
                    language=clean_text(root.get("lang", "")) or None,
                    image_url=None,
                    dietary_tags=[],
                    ingredients=[ExtractedIngredient(line, None) for line in lines],
                    steps=_get_texts(node.get("recipeInstructions")),
                )
    return None


def _iterate_nodes(value: object) -> Iterator[dict[str, object]]:
    if isinstance(value, dict):
        yield value
        value = list(value.values())
    if isinstance(value, list):
        for item in value:
            yield from _iterate_nodes(item)


def _get_texts(value: object) -> list[str]:
    if isinstance(value, dict):
        return _get_texts(value.get("itemListElement") or value.get("text"))
    if isinstance(value, list):
        return [text for item in value for text in _get_texts(item)]
    text = clean_text(str(value)) if isinstance(value, str | int) else ""
    return [text] if text else []
