"""Arbitrary input never raises, and any result can be stored and sent as JSON."""

from hypothesis import given, settings
from hypothesis import strategies as st

from pennypot_api.recipe_import.extraction import extract_page_recipe

from .pages import (
    INGREDIENT_SECTION,
    INGREDIENTS,
    PAGE_URL,
    STEP_SECTION,
    STEPS,
    build_node,
    build_script,
    extract_body,
    extract_html,
    extract_node,
    get_groups,
    get_lines,
)

seeded = settings(derandomize=True, database=None, deadline=None, max_examples=150)

RECIPE_KEYS = [
    *("name", "recipeIngredient", "recipeInstructions", "recipeYield", "totalTime", "prepTime"),
    *("image", "inLanguage", "suitableForDiet", "keywords", "isAccessibleForFree", "@type", "@id"),
]
NESTED_KEYS = ["@graph", "@value", "text", "itemListElement", "item", "value", "url", "unitText"]
TEXT_FRAGMENTS = [
    *("Recipe", "#id", "PT", "1", "9" * 30, "½", "²", "٣", "/0", ".", "H", " ", "\n", ":", "(("),
    *("\0", "\ud800", "&#0;", "&#xD800;", "&amp;", "<br>", "<b>", "http://", "[", "leek"),
]
MARKUP_FRAGMENTS = [
    *(f"<{slash}{tag}>" for tag in ("ul", "ol", "li", "h1", "h2", "p", "b") for slash in ("", "/")),
    *("<table>", "<td>", "<script>", "<!--", "-->", "<nav>", "</div>", "<x:y>", "</html>"),
    *('<div class="ingredients">', '<div class="steps">', '<p itemprop="recipeIngredient">'),
    *('<div itemscope itemtype="http://schema.org/Recipe">', '<p itemprop="name">'),
    *("Ingredients", "Method", "Serves ", "&#0;", "&#xDFFF;", "\0", "\u200b", "\x0c", "2", ":"),
    *(INGREDIENT_SECTION, STEP_SECTION, *INGREDIENTS, *STEPS),
]

texts = st.text() | st.lists(st.sampled_from(TEXT_FRAGMENTS), max_size=6).map("".join)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda children: (
        st.lists(children, max_size=4)
        | st.dictionaries(st.sampled_from(RECIPE_KEYS + NESTED_KEYS), children, max_size=4)
    ),
    max_leaves=10,
)


def assert_valid_result(recipe):
    if recipe is None:
        return
    required_texts = [recipe.title, *get_lines(recipe), *recipe.steps]
    assert recipe.ingredients
    assert all(required_texts)
    assert recipe.servings is None or recipe.servings >= 1
    assert recipe.total_minutes is None or recipe.total_minutes >= 1
    assert recipe.image_url is None or recipe.image_url.lower().startswith(("http://", "https://"))
    all_text = "".join(filter(None, [*required_texts, *get_groups(recipe), recipe.image_url]))
    assert not any(character == "\0" or "\ud800" <= character <= "\udfff" for character in all_text)


@seeded
@given(st.dictionaries(st.sampled_from(RECIPE_KEYS), json_values, max_size=4))
def test_arbitrary_recipe_properties(properties):
    assert_valid_result(extract_node(**properties))


@seeded
@given(json_values)
def test_arbitrary_json_ld(value):
    assert_valid_result(extract_html(build_script([value])))


@seeded
@given(st.lists(st.sampled_from(MARKUP_FRAGMENTS), max_size=40))
def test_arbitrary_markup(fragments):
    assert_valid_result(extract_body("".join(fragments)))


@seeded
@given(st.binary(), st.none() | st.text() | st.sampled_from(["utf-16", "hex", "unicode_escape"]))
def test_arbitrary_bytes_and_charset(suffix, charset):
    body = build_script(build_node()).encode() + suffix
    assert_valid_result(extract_page_recipe(body, PAGE_URL, charset))


def test_json_nested_past_recursion_limit_has_no_recipe():
    assert extract_html(build_script('{"a":' * 100_000)) is None
