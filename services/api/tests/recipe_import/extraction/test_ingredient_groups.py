import pytest

from .pages import (
    INGREDIENTS,
    STEP_SECTION,
    build_list,
    build_paragraphs,
    extract_body,
    extract_node,
    get_groups,
    get_lines,
)

BASE_LIST = build_list("ul", INGREDIENTS[:2])
BROTH_LIST = build_list("ul", INGREDIENTS[2:])
GROUPS = ["Base", "Base", "Broth", "Broth"]


@pytest.mark.parametrize("heading", ["Broth:", "<b>Broth:</b>", "## Broth", "【Broth】"])
def test_declared_heading_becomes_group(heading):
    recipe = extract_node(recipeIngredient=["2 leeks", heading, "1 l stock"])
    assert get_groups(recipe) == [None, "Broth"]


@pytest.mark.parametrize("line", ["To serve: bread", "SALT", "For the tin, 10 g butter"])
def test_ingredient_is_not_heading(line):
    assert get_lines(extract_node(recipeIngredient=[line, "2 leeks"])) == [line, "2 leeks"]


@pytest.mark.parametrize(
    "body",
    [
        f'<div class="card-ingredients"><h4>Base</h4>{BASE_LIST}<h4>Broth</h4>{BROTH_LIST}</div>',
        f"<h2>Ingredients</h2><p><b>Base</b></p>{BASE_LIST}<p>Broth:</p>{BROTH_LIST}",
        f"<h4>Base</h4>{BASE_LIST}<h4>Broth</h4>{BROTH_LIST}".replace("<ul", "<ul id=ingredients"),
    ],
)
def test_adds_displayed_groups_to_declared_ingredients(body):
    assert get_groups(extract_node(body)) == GROUPS


def test_ignores_groups_of_another_list():
    other_list = build_list("ul", ["1 onion", "2 carrots"])
    body = f"<h2>Ingredients</h2><h4>Base</h4>{BASE_LIST}<h4>Broth</h4>{other_list}"
    assert get_groups(extract_node(body, recipeYield="4")) == [None] * 4


def test_step_label_is_not_group():
    body = f"<h2>Ingredients</h2>{BASE_LIST}<h2>Method</h2><p>Add stock.</p><p>Add salt.</p>"
    assert get_groups(extract_node(body)) == [None] * 4


def test_heading_over_every_ingredient_is_not_group():
    body = f"<h2>Ingredients</h2><h4>Soup</h4>{build_list('ul', INGREDIENTS)}"
    assert get_groups(extract_node(body)) == [None] * 4


def test_reads_groups_of_headed_list():
    body = f"<h2>Ingredients</h2><h3>Base</h3>{BASE_LIST}<p>Broth</p>{BROTH_LIST}{STEP_SECTION}"
    assert get_groups(extract_body(body)) == GROUPS


def test_serving_phrase_becomes_group():
    recipe = extract_node(recipeIngredient=["2 leeks", "TO SERVE", "Bread"])
    assert get_groups(recipe) == [None, "TO SERVE"]


@pytest.mark.parametrize("class_name", ["ingredient_heading", "card-group-name"])
def test_reads_heading_marked_by_class(class_name):
    heading = f'<div class="{class_name}">Broth</div>'
    rows = build_paragraphs(INGREDIENTS[:2]) + heading + build_paragraphs(INGREDIENTS[2:])
    recipe = extract_body(f"<h2>Ingredients</h2>{rows}{STEP_SECTION}")
    assert get_groups(recipe) == [None, None, "Broth", "Broth"]
