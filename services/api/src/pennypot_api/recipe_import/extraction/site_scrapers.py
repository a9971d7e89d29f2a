"""Reading of a recipe with the recipe-scrapers package, on the sites that it supports."""

import warnings
from collections.abc import Callable
from typing import TypeVar

from recipe_scrapers import AbstractScraper, scrape_html, scraper_exists_for

from .dietary_tags import parse_dietary_tags
from .durations import parse_minutes
from .ingredients import build_ingredients
from .lines import EMPHASIS_LEVEL, Line
from .recipe import RecipeFields
from .steps import build_steps
from .text import clean_markup

Result = TypeVar("Result")

# The package parses in pure Python, so a page with more tags would exhaust the import's deadline.
MAX_TAG_COUNT = 50_000

# Its warnings about absent fields name the site, which the server's output must not contain.
warnings.filterwarnings("ignore", module="recipe_scrapers")


def read_supported_site(html: str, url: str) -> RecipeFields | None:
    """Return the recipe that the scraper for `url` finds in `html`.

    Returns None if there is no such scraper, or it gives no title, ingredients or steps.
    """
    if not _call_safely(lambda: scraper_exists_for(url)) or html.count("<") > MAX_TAG_COUNT:
        return None
    # Given HTML, `scrape_html` makes no request.
    fields = _call_safely(lambda: _read_scraper(scrape_html(html, url)))
    return fields if fields and fields.title and fields.ingredients and fields.steps else None


def _read_scraper(scraper: AbstractScraper) -> RecipeFields:
    """Return the fields of `scraper`. An error in a title, ingredient or step propagates."""
    ingredient_lines = _call_safely(lambda: _read_grouped_lines(scraper))
    diets = _call_safely(scraper.dietary_restrictions)
    return RecipeFields(
        title=_convert_to_text(scraper.title()),
        yield_texts=[_convert_to_text(_call_safely(scraper.yields))],
        total_minutes=parse_minutes(_convert_to_text(_call_safely(scraper.total_time))) or None,
        image_urls=[_convert_to_text(_call_safely(scraper.image))],
        dietary_tags=parse_dietary_tags(diets or []),
        ingredients=build_ingredients(ingredient_lines or _convert_to_lines(scraper.ingredients())),
        steps=build_steps(_convert_to_lines(scraper.instructions_list())),
    )


def _read_grouped_lines(scraper: AbstractScraper) -> list[Line]:
    lines = []
    for group in scraper.ingredient_groups():
        # A heading without words ends the previous group.
        lines.append(Line(_convert_to_text(group.purpose) or ":", heading_level=EMPHASIS_LEVEL))
        lines.extend(_convert_to_lines(group.ingredients))
    return lines


def _convert_to_lines(values: object) -> list[Line]:
    texts = map(_convert_to_text, values) if isinstance(values, list) else ()
    return [Line(text) for text in texts if text]


def _convert_to_text(value: object) -> str:
    # The package turns a scraper's None into the string "None".
    return "" if value in (None, "None") else clean_markup(str(value))


def _call_safely(function: Callable[[], Result]) -> Result | None:
    """Return the result of `function`, or None if it raises.

    A scraper raises arbitrary exceptions when a field is absent or its site has changed.
    """
    try:
        return function()
    except Exception:
        return None
