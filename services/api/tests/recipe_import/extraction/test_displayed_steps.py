import pytest

from .pages import (
    INGREDIENT_SECTION,
    STEPS,
    build_list,
    build_paragraphs,
    extract_body,
    extract_node,
)

STEP_LIST = build_list("ol", STEPS)
HISTORY = "<h2>An old soup</h2><p>Leeks and potatoes have been grown together since 1750.</p>"


def test_finds_steps_under_unknown_heading_after_prose():
    prose = f"<p>This soup of leeks and potatoes is a winter favourite.</p>{HISTORY}"
    body = f"{INGREDIENT_SECTION}{prose}<h2>Into the pot</h2>{build_paragraphs(STEPS)}"
    assert extract_body(body).steps == STEPS


def test_finds_steps_when_declared_ingredients_are_not_displayed():
    body = f"{HISTORY}<h2>Into the pot</h2>{STEP_LIST}"
    assert extract_node(body, recipeInstructions=None).steps == STEPS


def test_ignores_procedure_that_names_no_declared_ingredient():
    signup = build_list("ol", ["Enter your email address.", "Confirm it within 10 minutes."])
    body = f'<h2>Join us</h2><div class="steps">{signup}</div>'
    assert extract_node(body, recipeInstructions=None).steps == []


def test_reads_steps_in_collapsed_panel():
    body = f'{INGREDIENT_SECTION}<h2>Method</h2><div class="visually-hidden">{STEP_LIST}</div>'
    assert extract_body(body).steps == STEPS


def test_omits_ingredients_that_plugin_repeats_in_step():
    repeat = '<div class="wprm-recipe-instruction-ingredients">2 leeks, 300 g potatoes</div>'
    step_list = build_list("ol", [STEPS[0] + repeat, *STEPS[1:]])
    assert extract_body(f"{INGREDIENT_SECTION}<h2>Method</h2>{step_list}").steps == STEPS


@pytest.mark.parametrize("label", ["Note from the cook", "Notes, tips & variations"])
def test_steps_end_at_notes(label):
    notes = f"<h3>{label}</h3>{build_list('ol', ['The soup keeps for three days.'])}"
    assert extract_body(f"{INGREDIENT_SECTION}<h2>Method</h2>{STEP_LIST}{notes}").steps == STEPS


@pytest.mark.parametrize("label", ["Příprava", "韭葱汤的做法", "ねぎスープの作り方"])
def test_reads_step_label(label):
    steps = ["Chop everything.", "Boil it."]
    body = f"{INGREDIENT_SECTION}<h2>{label}</h2>{build_paragraphs(steps)}"
    assert extract_body(body).steps == steps


def test_reads_yield_at_end_of_last_step():
    step_list = build_list("ol", [*STEPS, "Ladle into bowls. Serves 6."])
    assert extract_body(f"{INGREDIENT_SECTION}<h2>Method</h2>{step_list}").servings == 6
