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
        "500 g mince",
        "2 hot dogs",
        "1 kg baby back ribs",
        "100 g jamón",
        "2 sole fillets",
        "1 l veggie or chicken stock",
    ],
    "vegan": [
        "2 eggs",
        "1 tbsp honey",
        "50 g goat's cheese",
        "1 tbsp butter (or vegan butter)",
        "3 tbsp vegan or regular butter",
        "50 g butter, 100 g vegan cheese",
        "50 g vegan butter (or butter)",
        "2 tbsp basil pesto",
    ],
    "gluten-free": [
        "200 g plain flour",
        "200 g all-purpose flour",
        "2 tbsp soy sauce or tamari",
        "50 g breadcrumbs",
        "4 flour tortillas",
        "100 g pearl barley",
        "200 g bucatini",
        "1 tbsp soya sauce",
        "20 wonton wrappers",
        "200 g regular or gluten-free pasta",
        "200 g gluten-free pasta or spaghetti",
    ],
    "dairy-free": [
        "100 ml crème fraîche",
        "200 ml lactose-free milk",
        "50 g Gruyère",
        "200 ml coconut milk and 20 g butter",
        "1 cup half & half",
        "50 g Monterey Jack",
        "100 g buttercream",
    ],
    "nut-free": [
        "50 g peanuts",
        "2 tbsp peanut butter",
        "200 ml almond milk",
        "30 g pine nuts",
        "30 g walnuts (omit for a nut-free version)",
        "30 g cashews, optional",
        "2 tbsp no-salt peanut butter",
        "30 g pinenuts",
        "200 ml almondmilk",
        "2 tbsp nut-free seed butter or peanut butter",
        "2 tbsp peanut-free almond butter",
        "100 g nut-free granola (plus almonds)",
        "50 g walnuts and dairy-free chocolate",
    ],
    "halal": [
        "4 rashers bacon",
        "100 ml white wine",
        "1 tbsp mirin",
        "50 g lard",
        "100 ml vegan red wine",
        "2 tbsp Cointreau",
    ],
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
        "4 portobello steaks",
        "400 g soya mince",
        "2 celery ribs",
        "300 g mixed mushrooms (oyster, shiitake)",
        "1 can pigeon peas",
    ],
    "vegan": [
        "1 eggplant",
        "1 flax egg",
        "1 honeydew melon",
        "50 g plant-based butter",
        "100 g tofu ricotta",
        '1 flax "egg"',
        "3 tbsp aquafaba (egg white substitute)",
        "100 g egg- and dairy-free pastry",
    ],
    "gluten-free": [
        "200 g gluten-free plain flour",
        "200 g spaghetti (gluten free)",
        "2 tbsp soy sauce, check that it is gluten-free",
        "200 g rice noodles",
        "100 g buckwheat flour",
        "8 corn tortillas",
        "1 tbsp cornflour",
        "2 tbsp tamari, instead of soy sauce",
        "200 g GF pasta",
        "200 g lentil linguine",
        "2 tbsp arrowroot flour",
        "100 ml reserved pasta water",
        "2 slices gluten- and dairy-free bread",
        "200 g gluten-free, egg-free pasta",
        "200 g gluten-free pasta (penne or fusilli)",
    ],
    "dairy-free": [
        "400 ml coconut milk",
        "200 ml oat or soy milk",
        "2 tbsp peanut butter",
        "1 butternut squash",
        "1 can butter beans",
        "1 tsp cream of tartar",
        "100 g dairy‑free cream cheese",
        "1 cup soy-based yogurt",
        "1 can coconut condensed milk",
        "2 tbsp walnut butter",
        "100 g dairy-free cheese, such as cheddar",
    ],
    "nut-free": [
        "1 pinch nutmeg",
        "50 g desiccated coconut",
        "1 can water chestnuts",
        "200 g chestnut mushrooms",
        "2 tbsp nut-free pesto",
        "2 tbsp nutritional yeast",
        "2 tbsp sunflower butter (peanut butter alternative)",
        "100 g granola (no nuts or peanuts)",
        "100 g chocolate (free from nuts)",
    ],
    "halal": [
        "1 tbsp red wine vinegar",
        "4 slices turkey bacon",
        "1 tsp ginger",
        "1 portobello",
        "1 tbsp sherry wine vinegar",
        "4 halal pepperoni slices",
    ],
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


@pytest.mark.parametrize(
    ("tag", "step", "expected_term"),
    [
        ("nut-free", "Top with crushed peanuts.", "peanut"),
        ("gluten-free", "Serve with crusty bread.", "bread"),
        ("gluten-free", "Serve hot, over pasta.", "pasta"),
        ("dairy-free", "Finish with a spoonful of sour cream.", "cream"),
    ],
)
def test_unlisted_serving_suggestion_is_a_violation(tag, step, expected_term):
    assert find_violation([tag], steps=[step]).term == expected_term


@pytest.mark.parametrize(
    ("tag", "line", "step"),
    [
        ("vegan", "2 tbsp peanut butter", "Melt a knob of butter."),
        ("nut-free", "200 g chestnut mushrooms", "Add roasted chestnuts."),
        ("nut-free", "50 g seeds, instead of walnuts", "Scatter walnuts over."),
        ("vegetarian", "2 beef tomatoes", "Brown the beef."),
    ],
)
def test_ingredient_that_only_shares_a_word_does_not_allow_the_food_in_a_step(tag, line, step):
    assert find_violation([tag], ingredients=[line], steps=[step]) is not None


@pytest.mark.parametrize(
    "step",
    [
        "Warm the milk.",
        "Cream the sugar with the oil.",
        "Roll into walnut-sized balls.",
        "Whisk until it looks like double cream.",
        "This needs no eggs.",
        "Butter the dish.",
        "Blend to the consistency of thick yogurt.",
        "Spread with a butter knife.",
        "Serve with the cheese sauce.",
        "Blend the basil and seeds into a pesto.",
    ],
)
def test_step_that_adds_no_forbidden_food_is_allowed(step):
    violation = find_violation(["vegan", "nut-free"], ingredients=["1 l oat milk"], steps=[step])
    assert violation is None
