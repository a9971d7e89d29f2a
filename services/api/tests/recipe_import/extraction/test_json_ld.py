import json

import pytest

from .pages import (
    CONTENT,
    INGREDIENTS,
    STEPS,
    build_list,
    build_node,
    build_paragraphs,
    build_script,
    extract_body,
    extract_html,
    extract_node,
    get_content,
    get_lines,
)

NODE = build_node()
SOURCE = json.dumps(NODE)


@pytest.mark.parametrize(
    "value",
    [
        NODE,
        [{"@type": "WebSite"}, NODE],
        {"@graph": [{"@type": "Article", "name": "A winter story"}, NODE]},
        {"@type": "WebPage", "mainEntity": NODE},
        build_node(**{"@type": ["NewsArticle", "Recipe"]}),
        build_node(**{"@type": "http://schema.org/Recipe"}),
        build_node(**{"@type": "recipe"}),
        [{"@type": "Recipe", "name": "Leek soup"}, NODE],
        {key if "@" in key else f"schema:{key}": value for key, value in NODE.items()},
    ],
)
def test_finds_recipe_node(value):
    assert get_content(extract_html(build_script(value))) == CONTENT


@pytest.mark.parametrize(
    "source",
    [
        pytest.param(SOURCE[:-1] + ",\n}", id="trailing comma"),
        pytest.param(SOURCE + ";", id="semicolon"),
        pytest.param(f"//<![CDATA[\n{SOURCE}\n//]]>", id="CDATA"),
        pytest.param(f"<!-- {SOURCE} -->", id="HTML comment markers"),
        pytest.param("{ /* generated */" + SOURCE[1:], id="comment"),
        pytest.param('{"@type": "WebSite"}' + SOURCE, id="two values"),
        pytest.param(SOURCE.replace("Leek soup", "Leek\nsoup"), id="raw line break"),
        pytest.param('{"about": "Nan\\\'s",' + SOURCE[1:], id="invalid escape"),
    ],
)
def test_reads_malformed_script(source):
    assert get_content(extract_html(build_script(source))) == CONTENT


@pytest.mark.parametrize(
    "opening_tag",
    [
        "<script type=application/ld+json>",
        "<SCRIPT id='schema' TYPE='application/LD+JSON'>",
        '<script type="application/ld&#x2B;json">',
    ],
)
def test_finds_script(opening_tag):
    assert get_content(extract_html(f"{opening_tag}{SOURCE}</script>")) == CONTENT


def test_skips_unparsable_script():
    assert get_content(extract_html(build_script('{"a": ]') + build_script(NODE))) == CONTENT


def test_ignores_script_in_comment():
    assert extract_html(f"<!-- {build_script(NODE)} -->") is None


def test_selects_recipe_named_like_page():
    scripts = build_script([build_node(name="Garlic bread"), NODE])
    assert extract_body(scripts).title == "Leek soup"


@pytest.mark.parametrize(
    "instructions",
    [
        "\n".join(STEPS),
        "".join(STEPS),
        " ".join(f"{number}. {step}" for number, step in enumerate(STEPS, 1)),
        build_list("ol", STEPS),
        build_paragraphs(STEPS).replace("<", "&lt;"),
        [STEPS],
        [f"Step {number}: {step}" for number, step in enumerate(STEPS, 1)],
        "".join(f"{number}: <p>{step}</p>" for number, step in enumerate(STEPS, 1)),
        STEPS * 2,
        [{"@type": "HowToStep", "text": step} for step in STEPS],
        [{"@type": "HowToStep", "name": step} for step in STEPS],
        [{"@type": "HowToStep", "name": f"{step[:12]}...", "text": step} for step in STEPS],
        [{"@type": "HowToStep", "name": "Step 1", "text": step} for step in STEPS],
        [{"@type": "HowToStep", "itemListElement": {"text": step}} for step in STEPS],
        {"@type": "ItemList", "itemListElement": [{"item": {"text": step}} for step in STEPS]},
        {"@type": "HowToSection", "name": "Instructions", "itemListElement": STEPS},
    ],
)
def test_reads_step_shape(instructions):
    assert extract_node(recipeInstructions=instructions).steps == STEPS


def test_prefixes_section_name_to_its_first_step():
    section = {"@type": "HowToSection", "name": "Topping", "itemListElement": ["Toast.", "Chop."]}
    assert extract_node(recipeInstructions=[section]).steps == ["Topping: Toast.", "Chop."]


@pytest.mark.parametrize("step", ["1.5 litres go in first.", "1 egg goes in.", "2-3 stirs do."])
def test_keeps_quantity_at_start_of_step(step):
    assert extract_node(recipeInstructions=[step]).steps == [step]


def test_prefixes_name_of_section_and_step_once():
    step = {"@type": "HowToStep", "name": "Topping", "text": "Toast."}
    section = {"@type": "HowToSection", "name": "Topping", "itemListElement": [step]}
    assert extract_node(recipeInstructions=[section]).steps == ["Topping: Toast."]


def test_keeps_long_step_whole():
    step = "Stir the soup. " * 100 + "Serve."
    assert extract_node(recipeInstructions=[step]).steps == [step]


@pytest.mark.parametrize(
    "ingredients",
    [
        "\n".join(INGREDIENTS),
        "<br>".join(INGREDIENTS),
        [INGREDIENTS[:2], INGREDIENTS[2:]],
        ["", None, *INGREDIENTS],
        INGREDIENTS * 2,
        [f"• {line}" for line in INGREDIENTS],
        [line.replace(" ", "\n ", 1) for line in INGREDIENTS],
        [{"name": line} for line in INGREDIENTS],
        {"@type": "ItemList", "itemListElement": INGREDIENTS},
    ],
)
def test_reads_ingredient_shape(ingredients):
    assert get_lines(extract_node(recipeIngredient=ingredients)) == INGREDIENTS


def test_reads_ingredient_property_value():
    value = {"@type": "PropertyValue", "value": 1.5, "unitText": "kg", "name": "leeks"}
    assert get_lines(extract_node(recipeIngredient=[value])) == ["1.5 kg leeks"]


def test_removes_space_before_comma():
    assert get_lines(extract_node(recipeIngredient=["1 leek , sliced"])) == ["1 leek, sliced"]


@pytest.mark.parametrize("line", ["2 eggs - beaten", "2 - 3 leeks", "1 - ½ tsp salt"])
def test_keeps_dash_in_note_or_range(line):
    assert get_lines(extract_node(recipeIngredient=[line])) == [line]


def test_keeps_equal_lines_of_different_groups():
    ingredients = ["Day one:", *INGREDIENTS, "Day two:", *INGREDIENTS]
    assert get_lines(extract_node(recipeIngredient=ingredients)) == INGREDIENTS * 2


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Leek soup | Kitchen", "Leek soup"),
        ("Leek soup | Kitchen.example", "Leek soup"),
        ("Leek soup | Recipes", "Leek soup"),
        ("Cawl | Leek soup", "Cawl | Leek soup"),
    ],
)
def test_removes_site_name_from_title(name, expected):
    assert extract_node(name=name).title == expected


def test_removes_doubled_parentheses():
    assert get_lines(extract_node(recipeIngredient=["1 leek ((thin))"])) == ["1 leek (thin)"]


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("Mac &amp; cheese", "Mac & cheese"),
        ("Mac &amp;amp; cheese", "Mac & cheese"),
        ("Nan&#8217;s <b>best</b>&nbsp;soup", "Nan’s best soup"),
        ("Soup in <20 minutes, serves >2", "Soup in <20 minutes, serves >2"),
        ("Salt&notes", "Salt&notes"),
        ("Le\u0000ek\ud800 soup", "Leek soup"),
    ],
)
def test_converts_markup_to_text(markup, expected):
    assert extract_node(name=markup).title == expected


def test_returns_declared_ingredients_without_steps():
    recipe = extract_node(recipeInstructions=None)
    assert get_content(recipe) == ("Leek soup", INGREDIENTS, [])
