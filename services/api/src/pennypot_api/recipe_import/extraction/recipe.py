"""The result types of extraction."""

from dataclasses import dataclass, field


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


@dataclass
class RecipeFields:
    """The fields that one source in a page provides, each of which may be empty."""

    title: str = ""
    yield_texts: list[str] = field(default_factory=list)
    total_minutes: int | None = None
    language: str | None = None
    image_urls: list[str] = field(default_factory=list)
    dietary_tags: list[str] = field(default_factory=list)
    ingredients: list[ExtractedIngredient] = field(default_factory=list)
    steps: list[str] = field(default_factory=list)
    is_paywalled: bool = False

    def fill_from(self, fallback: "RecipeFields") -> None:
        """Set each empty field to its value in `fallback`."""
        for name, value in vars(fallback).items():
            if not getattr(self, name):
                setattr(self, name, value)
