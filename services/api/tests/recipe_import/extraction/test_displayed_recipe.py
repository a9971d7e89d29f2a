import pytest

from .pages import (
    CONTENT,
    INGREDIENT_SECTION,
    INGREDIENTS,
    STEP_SECTION,
    STEPS,
    build_list,
    build_page,
    build_paragraphs,
    extract_body,
    extract_html,
    extract_node,
    get_content,
    get_lines,
)

INGREDIENT_LIST = build_list("ul", INGREDIENTS)
STEP_LIST = build_list("ol", STEPS)
CELLS = [("2", "leeks"), ("300 g", "potatoes"), ("1 l", "stock"), ("", "Salt")]


def build_rows(template):
    return "".join(template.format(*cells) for cells in CELLS)


@pytest.mark.parametrize(
    ("ingredient_class", "step_class"),
    [
        ("wprm-recipe-ingredients-container", "wprm-recipe-instructions-container"),
        ("tasty-recipes-ingredients", "tasty-recipes-instructions"),
        ("mv-create-ingredients", "mv-create-instructions"),
        ("Recipe_Ingredients__x1", "Recipe_Directions__x2"),
    ],
)
def test_reads_plugin_markup(ingredient_class, step_class):
    body = (
        f'<div class="{step_class}">{build_paragraphs(STEPS)}</div>'
        f'<div class="{ingredient_class}">{INGREDIENT_LIST}</div>'
    )
    assert get_content(extract_body(body)) == CONTENT


@pytest.mark.parametrize(
    ("ingredient_label", "step_label"),
    [
        ("Ingredients (for one pot)", "Directions:"),
        ("🛒 What you’ll need", "How to make leek soup"),
        ("Zutaten für 4 Personen", "Zubereitung"),
        ("INGRÉDIENTS", "PRÉPARATION"),
        ("Ingredientes", "Modo de preparo"),
        ("Składniki", "Przygotowanie"),
        ("Ингредиенты", "Приготовление"),
        ("材料（2人分）", "作り方"),
    ],
)
def test_reads_labels_in_each_language(ingredient_label, step_label):
    body = (
        f"<h2>{ingredient_label}</h2>{build_paragraphs(INGREDIENTS)}"
        f"<h2>{step_label}</h2>{build_paragraphs(STEPS)}"
    )
    assert get_content(extract_body(body)) == CONTENT


def test_reads_lists_under_unknown_labels():
    body = f"<h2>Cynhwysion</h2>{INGREDIENT_LIST}<h2>Dull</h2>{STEP_LIST}"
    assert get_content(extract_body(body)) == CONTENT


def test_reads_lines_separated_by_line_breaks():
    body = "<br>".join(["<b>Ingredients:</b>", *INGREDIENTS, "<b>Method:</b>", *STEPS])
    assert get_content(extract_body(f"<p>{body}</p>")) == CONTENT


@pytest.mark.parametrize(
    "rows",
    [
        f"<table>{build_rows('<tr><td>{}</td><td>{}</td></tr>')}</table>",
        f"<div>{build_rows('<div><div>{}</div><div>{}</div></div>')}</div>",
        f"<ul>{build_rows('<li><p>{}</p><p>{}</p></li>')}</ul>",
        f"<ul>{build_rows('<li><span class=a>{}</span><span class=b>{}</span></li>')}</ul>",
        f"<dl>{build_rows('<dd>{} {}</dd>')}</dl>",
        f"<ul>{build_rows('<li><b>{}</b> - {}</li>')}</ul>",
        f"<ul>{build_rows('<li>{} {} <a class=add-to-list>Add</a></li>')}</ul>",
        f"<ul>{build_rows('<li><span class=sr-only>Tick</span>{} {}</li>')}</ul>",
    ],
)
def test_joins_cells_of_ingredient(rows):
    assert get_lines(extract_body(f"<h2>Ingredients</h2>{rows}{STEP_SECTION}")) == INGREDIENTS


def test_omits_controls_among_ingredients():
    controls = "<p>Serves 4</p><div>1x 2x 3x</div><button>Copy all</button>"
    body = f"<h2>Ingredients</h2>{controls}{INGREDIENT_LIST}{STEP_SECTION}"
    assert get_lines(extract_body(body)) == INGREDIENTS


def test_omits_second_copy_in_other_units():
    imperial_list = build_list("ul", ["2 leeks", "10 oz potatoes", "1 quart stock", "Salt"])
    lists = f"<h3>Soup</h3>{INGREDIENT_LIST}<h3>Soup</h3>{imperial_list}"
    assert get_lines(extract_body(f"<h2>Ingredients</h2>{lists}{STEP_SECTION}")) == INGREDIENTS


def test_repeated_heading_over_other_ingredients_continues_list():
    lists = f"<h3>Add</h3>{INGREDIENT_LIST}<h3>Add</h3>{build_list('ul', ['50 g cheddar'])}"
    recipe = extract_body(f"<h2>Ingredients</h2>{lists}{STEP_SECTION}")
    assert get_lines(recipe) == [*INGREDIENTS, "50 g cheddar"]


@pytest.mark.parametrize(
    "following", ["<p>Auf die Einkaufsliste</p>", "<h3>Utensilien</h3><p>1 Topf</p>"]
)
def test_omits_shopping_control_and_utensils(following):
    body = f"<h2>Zutaten</h2>{build_paragraphs(INGREDIENTS)}{following}{STEP_SECTION}"
    assert get_lines(extract_body(body)) == INGREDIENTS


@pytest.mark.parametrize(
    ("following", "expected"),
    [
        ("<p>Order these online</p>", INGREDIENTS),
        ("<h3>Garnish</h3><p>Chives</p>", [*INGREDIENTS, "Chives"]),
    ],
)
def test_text_after_rows_is_ingredient_only_under_heading(following, expected):
    rows = f"<div>{build_paragraphs(INGREDIENTS)}</div>"
    body = f"<h2>Ingredients</h2>{rows}{following}{STEP_SECTION}"
    assert get_lines(extract_body(body)) == expected


def test_joins_amount_to_name_that_contains_number():
    cells = [("Leeks", "400 g"), ("Cream 30%", "10 cl"), ("Stock", "1 l")]
    rows = "".join(f"<div><p>{name}</p><p>{amount}</p></div>" for name, amount in cells)
    recipe = extract_body(f"<h2>Ingredients</h2>{rows}{STEP_SECTION}")
    assert get_lines(recipe) == ["Leeks 400 g", "Cream 30% 10 cl", "Stock 1 l"]


def test_prefers_quantified_list_to_discussion_of_ingredients():
    discussion = "<h2>Ingredients</h2>" + build_list("ul", ["Leeks: buy thin ones", "Stock: any"])
    assert get_lines(extract_body(discussion + INGREDIENT_SECTION + STEP_SECTION)) == INGREDIENTS


@pytest.mark.parametrize(
    "following",
    [
        "<h3>Notes</h3><p>The soup keeps for three days.</p>",
        "<h2>Where leeks grow</h2><p>Leeks like a cool climate.</p>",
        "</article><p>All rights are reserved by the kitchen.</p>",
        '<div class="comments"><p>I made this twice last week.</p></div>',
    ],
)
def test_steps_end_with_their_section(following):
    body = f"<article>{INGREDIENT_SECTION}<h2>Method</h2>{build_paragraphs(STEPS)}{following}"
    assert extract_body(body).steps == STEPS


def test_removes_step_number_headings():
    steps = "".join(f"<h3>Step {index + 1}</h3><p>{step}</p>" for index, step in enumerate(STEPS))
    assert extract_body(f"{INGREDIENT_SECTION}<h2>Method</h2>{steps}").steps == STEPS


def test_keeps_short_first_and_last_steps():
    steps = ["Wash up", *STEPS, "Serve"]
    body = f"{INGREDIENT_SECTION}<h2>Method</h2>{build_list('ol', steps)}"
    assert extract_body(body).steps == steps


def test_reads_displayed_yield_and_time():
    facts = "<p>Serves 4-6</p><dl><dt>Total time</dt><dd>1 hr 10 mins</dd></dl>"
    recipe = extract_body(facts + INGREDIENT_SECTION + STEP_SECTION)
    assert (recipe.servings, recipe.total_minutes) == (4, 70)


def test_title_omits_site_name():
    body = f"<h1>The Kitchen</h1>{INGREDIENT_SECTION}{STEP_SECTION}"
    html = build_page(body, head="<title>Leek soup | The Kitchen</title>")
    assert extract_html(html).title == "Leek soup"


def test_title_of_page_without_title_is_first_subheading():
    html = build_page(f"<h2>Leek soup</h2>{INGREDIENT_SECTION}{STEP_SECTION}")
    assert extract_html(html).title == "Leek soup"


def test_displayed_steps_complete_json_ld():
    assert extract_node(STEP_SECTION, recipeInstructions=[]).steps == STEPS


def test_displayed_steps_replace_truncated_json_ld():
    assert extract_node(STEP_SECTION, recipeInstructions=STEPS[:1]).steps == STEPS


def test_displayed_quantities_replace_bare_names():
    recipe = extract_node(INGREDIENT_SECTION, recipeIngredient=["leeks", "potatoes", "stock"])
    assert get_lines(recipe) == INGREDIENTS


def test_reads_recipe_below_many_unclosed_tags():
    assert get_content(extract_body("<div>" * 400 + INGREDIENT_SECTION + STEP_SECTION)) == CONTENT
