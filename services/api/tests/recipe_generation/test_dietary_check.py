import pytest

from pennypot_api.recipe_generation.dietary_check import find_dietary_violation
from pennypot_api.recipe_generation.schemas import GeneratedRecipe
from tests.support.requests import GENERATED_RECIPE

FORBIDDEN_LINES = {
    "vegetarian": [
        "2 chicken breasts",
        "1 l chicken or vegetable stock",
        "1 tbsp fish sauce",
        "4 Anchovies",
        "2 sheets gelatine",
        "2 tbsp vegan mayo and 2 rashers bacon",
    ],
    "vegan": ["2 eggs", "1 tbsp honey", "50 g goat's cheese", "1 tbsp butter (or vegan butter)"],
    "gluten-free": [
        "200 g plain flour",
        "200 g all-purpose flour",
        "2 tbsp soy sauce or tamari",
        "50 g breadcrumbs",
        "4 flour tortillas",
        "100 g pearl barley",
    ],
    "dairy-free": [
        "100 ml crème fraîche",
        "200 ml lactose-free milk",
        "50 g Gruyère",
        "200 ml coconut milk and 20 g butter",
    ],
    "nut-free": [
        "50 g peanuts",
        "2 tbsp peanut butter",
        "200 ml almond milk",
        "30 g pine nuts",
        "30 g walnuts (omit for a nut-free version)",
        "30 g cashews, optional",
        "2 tbsp no-salt peanut butter",
    ],
    "halal": ["4 rashers bacon", "100 ml white wine", "1 tbsp mirin", "50 g lard"],
}

ALLOWED_LINES = {
    "vegetarian": [
        "200 g oyster mushrooms",
        "2 beef tomatoes",
        "1 can kidney beans",
        "100 g goat cheese",
        "4 vegetarian sausages",
        "2 cauliflower steaks",
        "4 hamburger buns",
    ],
    "vegan": ["1 eggplant", "1 flax egg", "1 honeydew melon", "50 g plant-based butter"],
    "gluten-free": [
        "200 g gluten-free plain flour",
        "200 g spaghetti (gluten free)",
        "2 tbsp soy sauce, check that it is gluten-free",
        "200 g rice noodles",
        "100 g buckwheat flour",
        "8 corn tortillas",
        "1 tbsp cornflour",
        "2 tbsp tamari, instead of soy sauce",
    ],
    "dairy-free": [
        "400 ml coconut milk",
        "200 ml oat or soy milk",
        "2 tbsp peanut butter",
        "1 butternut squash",
        "1 can butter beans",
        "1 tsp cream of tartar",
        "100 g dairy‑free cream cheese",
    ],
    "nut-free": [
        "1 pinch nutmeg",
        "50 g desiccated coconut",
        "1 can water chestnuts",
        "200 g chestnut mushrooms",
        "2 tbsp nut-free pesto",
        "2 tbsp nutritional yeast",
    ],
    "halal": ["1 tbsp red wine vinegar", "4 slices turkey bacon", "1 tsp ginger", "1 portobello"],
}


def list_cases(lines_by_tag):
    return [(tag, line) for tag, lines in lines_by_tag.items() for line in lines]


def find_violation(tags, **overrides):
    recipe = GeneratedRecipe.model_validate({**GENERATED_RECIPE, **overrides})
    return find_dietary_violation(recipe, tags)


@pytest.mark.parametrize(("tag", "line"), list_cases(FORBIDDEN_LINES))
def test_forbidden_ingredient_is_a_violation(tag, line):
    assert find_violation([tag], ingredients=[line]) is not None


@pytest.mark.parametrize(("tag", "line"), list_cases(ALLOWED_LINES))
def test_look_alike_or_qualified_ingredient_is_allowed(tag, line):
    assert find_violation([tag], ingredients=[line]) is None


def test_tag_that_was_not_requested_is_not_checked():
    assert find_violation(["vegan", "no coriander"], ingredients=["50 g peanuts"]) is None


@pytest.mark.parametrize("tag", ["Nut-Free", "nut free"])
def test_tag_spelling_does_not_matter(tag):
    assert find_violation([tag], ingredients=["50 g peanuts"]).term == "peanut"


def test_unlisted_garnish_in_a_step_is_a_violation():
    assert find_violation(["nut-free"], steps=["Top with crushed peanuts."]).term == "peanut"


@pytest.mark.parametrize(
    "step",
    [
        "Warm the milk.",
        "Cream the sugar with the oil.",
        "Roll into walnut-sized balls.",
        "Whisk until it looks like double cream.",
        "This needs no eggs.",
    ],
)
def test_step_that_adds_no_forbidden_food_is_allowed(step):
    violation = find_violation(["vegan", "nut-free"], ingredients=["1 l oat milk"], steps=[step])
    assert violation is None
