import pytest

from .pages import (
    CONTENT,
    INGREDIENTS,
    STEPS,
    build_list,
    build_page,
    build_paragraphs,
    extract_body,
    extract_html,
    get_content,
)

INGREDIENT_LIST = build_list("ul", INGREDIENTS, 'itemprop="recipeIngredient"')
STEP_LIST = build_list("ol", STEPS, 'itemprop="recipeInstructions"')
NAME = '<span itemprop="name">Leek soup</span>'


def extract_scope(content):
    scope = f'<div itemscope itemtype="https://schema.org/Recipe">{content}</div>'
    return extract_html(build_page(scope))


@pytest.mark.parametrize(
    "ingredients",
    [
        INGREDIENT_LIST,
        INGREDIENT_LIST + f'<p itemprop="recipeIngredient">{" ".join(INGREDIENTS)}</p>',
        build_list("ul", INGREDIENTS, 'itemprop="ingredients"'),
        f'<p itemprop="recipeIngredient">{"<br>".join(INGREDIENTS)}</p>',
        "".join(f'<meta itemprop="recipeIngredient" content="{line}">' for line in INGREDIENTS),
    ],
)
def test_reads_ingredient_markup(ingredients):
    assert get_content(extract_scope(NAME + ingredients + STEP_LIST)) == CONTENT


def test_splits_steps_in_one_element():
    steps = f'<div itemprop="recipeInstructions">{build_paragraphs(STEPS)}</div>'
    assert extract_scope(NAME + INGREDIENT_LIST + steps).steps == STEPS


def test_ignores_name_of_nested_item():
    author = '<p itemprop="author" itemscope><span itemprop="name">The kitchen</span></p>'
    assert extract_scope(author + NAME + INGREDIENT_LIST + STEP_LIST).title == "Leek soup"


def test_reads_values_from_attributes():
    facts = (
        '<meta itemprop="recipeYield" content="4">'
        '<time itemprop="totalTime" datetime="PT30M">half an hour</time>'
        '<link itemprop="suitableForDiet" href="https://schema.org/VeganDiet">'
    )
    recipe = extract_scope(NAME + facts + INGREDIENT_LIST + STEP_LIST)
    assert (recipe.servings, recipe.total_minutes, recipe.dietary_tags) == (4, 30, ["vegan"])


def test_reads_rdfa():
    content = (NAME + INGREDIENT_LIST + STEP_LIST).replace("itemprop", "property")
    assert get_content(extract_html(f'<div typeof="Recipe">{content}</div>')) == CONTENT


def test_reads_properties_without_scope():
    assert get_content(extract_body(INGREDIENT_LIST + STEP_LIST)) == CONTENT
