import pytest

from .pages import INGREDIENTS, STEP_SECTION, build_list, extract_node, get_groups, get_lines

TOPPING = ["2 slices bread", "50 g cheddar"]
SOUP_LIST = build_list("ul", INGREDIENTS)


def extract_with_markup(declared, markup):
    body = f"<h2>Ingredients</h2>{markup}{STEP_SECTION}"
    return extract_node(body, recipeIngredient=declared, recipeYield="4")


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        (f"{SOUP_LIST}<h3>Topping</h3>{build_list('ul', TOPPING)}", INGREDIENTS + TOPPING),
        (f"{build_list('ul', TOPPING)}<h3>Soup</h3>{SOUP_LIST}", TOPPING + INGREDIENTS),
    ],
)
def test_recovers_group_that_json_ld_omits(markup, expected):
    assert get_lines(extract_with_markup(INGREDIENTS, markup)) == expected


def test_copy_in_other_units_is_not_omitted_group():
    imperial_list = build_list("ul", ["2 leeks", "10 oz potatoes", "1 quart stock", "Salt"])
    assert get_lines(extract_with_markup(INGREDIENTS, SOUP_LIST + imperial_list)) == INGREDIENTS


def test_restores_decimal_that_json_ld_truncates():
    markup = build_list("ul", [*INGREDIENTS, "1.5 tsp thyme"])
    recipe = extract_with_markup([*INGREDIENTS, "5 tsp thyme"], markup)
    assert get_lines(recipe)[-1] == "1.5 tsp thyme"


def test_joins_line_that_json_ld_splits_at_comma():
    displayed = ["1 onion, finely diced", *INGREDIENTS]
    declared = ["1 onion", "finely diced", *INGREDIENTS]
    assert get_lines(extract_with_markup(declared, build_list("ul", displayed))) == displayed


def test_keeps_declared_quantities_when_display_is_scaled():
    markup = build_list("ul", ["3 leeks", "450 g potatoes", "1.5 l stock", "Salt"])
    assert get_lines(extract_with_markup(INGREDIENTS, markup)) == INGREDIENTS


@pytest.mark.parametrize("heading", ["<h3>Topping</h3>", "<p><b>Topping</b></p>"])
def test_declared_line_displayed_as_heading_becomes_group(heading):
    markup = SOUP_LIST + heading + build_list("ul", TOPPING)
    recipe = extract_with_markup([*INGREDIENTS, "Topping", *TOPPING], markup)
    assert get_groups(recipe) == [None] * 4 + ["Topping"] * 2


@pytest.mark.parametrize("template", ["<li>{}</li>", "<p>{}</p>"])
def test_keeps_declared_ingredient_displayed_in_bold(template):
    markup = "".join(map(template.format, [*INGREDIENTS[:3], "<b>Salt</b>", *TOPPING]))
    assert get_lines(extract_with_markup(INGREDIENTS + TOPPING, markup)) == INGREDIENTS + TOPPING


def test_plain_text_between_lists_becomes_group():
    markup = f"<p>Soup</p>{SOUP_LIST}<p>Topping</p>{build_list('ul', TOPPING)}"
    recipe = extract_with_markup(INGREDIENTS + TOPPING, markup)
    assert get_groups(recipe) == ["Soup"] * 4 + ["Topping"] * 2
