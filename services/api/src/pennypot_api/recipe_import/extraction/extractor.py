"""The order in which sources are read, and the rules that combine them."""

from .application_state import read_application_state
from .displayed_recipe import read_displayed_recipe
from .document import Document
from .ingredient_comparison import confirm_ingredients, reconcile_ingredients
from .ingredients import has_quantity
from .json_ld import read_json_ld
from .microdata import read_microdata
from .page_metadata import (
    read_meta_content,
    read_page_language,
    read_page_title,
    remove_site_name,
    resolve_image_url,
)
from .recipe import ExtractedIngredient, ExtractedRecipe, RecipeFields
from .servings import parse_servings
from .site_scrapers import read_supported_site
from .text import get_words

# Structured data with fewer steps or quantities than this is compared with the displayed text.
MIN_TRUSTED_COUNT = 3


def extract_page_recipe(body: bytes, url: str, charset: str | None) -> ExtractedRecipe | None:
    """Return the recipe in the page `body` from `url`, or None if the page has none.

    `charset` is the parameter of the Content-Type header. The call is CPU-bound.
    """
    document = Document(body, charset)
    fields = _read_page(document)
    if scraped := read_supported_site(document.html, url):
        # recipe-scrapers takes the upper bound of a range and counts "2 litres" as 2 items.
        scraped.yield_texts = fields.yield_texts or scraped.yield_texts
        scraped.dietary_tags = list(dict.fromkeys(fields.dietary_tags + scraped.dietary_tags))
        scraped.image_urls += fields.image_urls
        scraped.ingredients = reconcile_ingredients(scraped.ingredients, fields.ingredients)
        scraped.fill_from(fields)
        fields = scraped
    return _build_recipe(fields, document, url)


def extract_generic_recipe(body: bytes, url: str, charset: str | None) -> ExtractedRecipe | None:
    """Like `extract_page_recipe`, but treat every site as unknown to recipe-scrapers."""
    document = Document(body, charset)
    return _build_recipe(_read_page(document), document, url)


def _read_page(document: Document) -> RecipeFields:
    """Read JSON-LD, microdata, displayed text and application state, as far as needed."""
    fields = _select_candidate(read_json_ld(document.html), document)
    if not (fields.ingredients and fields.steps):
        fields.fill_from(_select_candidate(read_microdata(document.root), document))
    has_declared_ingredients = bool(fields.ingredients)
    confirmed = confirm_ingredients(fields.ingredients, document.html)
    fields.ingredients = confirmed or fields.ingredients
    if not (confirmed and _has_trusted_fields(fields)):
        _merge_displayed_recipe(fields, document, is_confirmed=bool(confirmed))
    if not has_declared_ingredients:
        fields.fill_from(_read_embedded_recipe(document))
    return fields


def _merge_displayed_recipe(
    fields: RecipeFields, document: Document, *, is_confirmed: bool
) -> None:
    """Complete and correct `fields`. `is_confirmed` says that its ingredients are as displayed."""
    displayed = read_displayed_recipe(document.root, declared=fields)
    # Without a declaration, a list with no steps is not evidence of a recipe.
    if not (fields.title or fields.ingredients or displayed.steps):
        return
    if _is_more_detailed(displayed.ingredients, fields.ingredients):
        fields.ingredients = displayed.ingredients
    elif not is_confirmed:
        fields.ingredients = reconcile_ingredients(fields.ingredients, displayed.ingredients)
    if _is_truncated(fields.steps, displayed.steps):
        fields.steps = displayed.steps
    fields.fill_from(displayed)


def _read_embedded_recipe(document: Document) -> RecipeFields:
    """Return the recipe in the application state that is named like the page, if there is one."""
    embedded = _select_candidate(read_application_state(document.html), document)
    words = get_words(embedded.title)
    is_own_recipe = bool(words) and words <= get_words(read_page_title(document.root))
    return embedded if is_own_recipe else RecipeFields()


def _select_candidate(candidates: list[RecipeFields], document: Document) -> RecipeFields:
    """Return the fullest candidate; among equals, the one named most like the page."""
    if len(candidates) < 2:
        return candidates[0] if candidates else RecipeFields()
    title_words = get_words(read_page_title(document.root))
    best = max(
        candidates,
        key=lambda candidate: (
            bool(candidate.ingredients),
            bool(candidate.steps),
            len(get_words(candidate.title) & title_words),
        ),
    )
    # The teasers on a category page have different titles and no steps.
    is_teaser = not best.steps and len({item.title for item in candidates if item.title}) > 1
    if is_teaser and get_words(best.title) != title_words:
        return RecipeFields()
    for candidate in candidates:
        if candidate.title == best.title:
            best.fill_from(candidate)
    return best


def _has_trusted_fields(fields: RecipeFields) -> bool:
    return (
        len(fields.steps) >= MIN_TRUSTED_COUNT
        and _count_quantities(fields.ingredients) >= MIN_TRUSTED_COUNT
        and bool(fields.yield_texts)
    )


def _is_truncated(declared: list[str], displayed: list[str]) -> bool:
    """Return whether the `declared` steps are only a summary or the start of the `displayed`."""
    is_shorter = 2 * sum(map(len, declared)) < sum(map(len, displayed))
    return is_shorter and len(declared) < MIN_TRUSTED_COUNT <= len(displayed)


def _is_more_detailed(
    displayed: list[ExtractedIngredient], declared: list[ExtractedIngredient]
) -> bool:
    """Return whether `declared` omits the quantities that `displayed` has, or joins its lines."""
    declared_count = _count_quantities(declared)
    return (
        declared_count < MIN_TRUSTED_COUNT and _count_quantities(displayed) > 2 * declared_count + 1
    )


def _count_quantities(ingredients: list[ExtractedIngredient]) -> int:
    return sum(has_quantity(ingredient.line) for ingredient in ingredients)


def _build_recipe(fields: RecipeFields, document: Document, url: str) -> ExtractedRecipe | None:
    if not fields.ingredients or (fields.is_paywalled and not fields.steps):
        return None
    title = fields.title or read_page_title(document.root)
    if not title:
        return None
    return ExtractedRecipe(
        title=remove_site_name(title, url),
        servings=parse_servings(fields.yield_texts),
        total_minutes=fields.total_minutes,
        language=fields.language or read_page_language(document),
        image_url=resolve_image_url(fields.image_urls, url)
        or resolve_image_url([read_meta_content(document.root, "og:image")], url),
        dietary_tags=fields.dietary_tags,
        ingredients=fields.ingredients,
        steps=fields.steps,
    )
