"""The result types of extraction."""

from dataclasses import dataclass


@dataclass(frozen=True)
class ExtractedIngredient:
    """One unparsed ingredient line, with the heading of its group."""

    line: str
    group: str | None


@dataclass(frozen=True)
class ExtractedRecipe:
    """A recipe as its page states it. A field that the page omits is None or empty."""

    title: str
    servings: int | None
    total_minutes: int | None
    language: str | None
    image_url: str | None
    dietary_tags: list[str]
    ingredients: list[ExtractedIngredient]
    steps: list[str]
