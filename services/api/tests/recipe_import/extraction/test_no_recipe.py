import pytest

from pennypot_api.recipe_import.extraction import extract_page_recipe

from .pages import (
    INGREDIENT_SECTION,
    PAGE_URL,
    build_list,
    build_node,
    build_page,
    build_paragraphs,
    build_script,
    extract_html,
)

PROSE = build_paragraphs(
    [
        "The market opens before dawn, and the growers have usually sold out by noon.",
        "Prices rose again this winter, although few of the regulars seem to mind it.",
    ]
)
LOGIN_FORM = (
    "<p>Sign in to read this recipe and thousands of others from our kitchen.</p>"
    '<form><label>Email</label><input><input type="password"><button>Sign in</button></form>'
)
TEASER_TITLES = ["Leek soup", "Onion tart", "Plum cake"]

ARTICLES = {
    "prose": build_script({"@type": "NewsArticle", "headline": "The market"}) + PROSE,
    "ranking": build_list("ol", ["10 soups for winter", "5 cakes in 30 minutes"]) + PROSE,
    "ingredients in prose": f"<h2>Ingredients</h2>{PROSE}<h2>Method</h2>{PROSE}",
    "numbered advice": "<h2>Ingredients</h2>"
    + build_paragraphs(["1. Buy in season.", "2. Ask the grower."])
    + PROSE,
    "nutrition table": build_list("ul", ["12 g protein", "30 g sugars", "4 g fibre"]) + PROSE,
    "assembly guide": "<h2>Instructions</h2>" + build_list("ol", ["Unpack the four table legs."]),
    "product label": "<h2>Ingredients</h2><p>Water, leeks (30%), salt.</p><h2>Directions</h2>"
    "<p>Heat in a pan for 4 minutes.</p>",
}
CATEGORY_PAGES = {
    "item list": build_script(
        {
            "@type": "ItemList",
            "itemListElement": [{"item": build_node(name=title)} for title in TEASER_TITLES],
        }
    ),
    "JSON-LD teasers": build_script(
        [build_node(name=title, recipeInstructions=None) for title in TEASER_TITLES]
    ),
    "microdata teasers": "".join(
        f'<div itemscope itemtype="http://schema.org/Recipe"><a itemprop="name">{title}</a></div>'
        for title in TEASER_TITLES
    ),
    "ingredient filter": "<h2>Ingredients</h2>"
    + build_list("ul", ["Leek (12)", "Onion (40)", "Plum (7)"])
    + PROSE,
    "teasers with counts": '<div class="ingredient-collections">'
    + build_list("ul", ["5 ingredient dinners", "15 leek recipes", "20 minute soups"])
    + f"</div>{PROSE}",
}
LOGIN_WALLS = {
    "form": LOGIN_FORM,
    "declared title": build_script({"@type": "Recipe", "name": "Leek soup"}) + LOGIN_FORM,
    "declared ingredients": build_script(
        build_node(recipeInstructions=None, isAccessibleForFree=False)
    )
    + LOGIN_FORM,
    "displayed ingredients": INGREDIENT_SECTION + LOGIN_FORM,
    "empty sections": f"<h2>Ingredients</h2><h2>Method</h2>{LOGIN_FORM}",
}


def extract_titled_page(body):
    return extract_html(build_page(f"<h1>From the kitchen</h1>{body}"))


@pytest.mark.parametrize("name", ARTICLES)
def test_article_has_no_recipe(name):
    assert extract_titled_page(ARTICLES[name]) is None


@pytest.mark.parametrize("name", CATEGORY_PAGES)
def test_category_page_has_no_recipe(name):
    assert extract_titled_page(CATEGORY_PAGES[name]) is None


@pytest.mark.parametrize("name", LOGIN_WALLS)
def test_login_wall_has_no_recipe(name):
    assert extract_titled_page(LOGIN_WALLS[name]) is None


@pytest.mark.parametrize("body", [b"", b" \n", b"<!-- -->", b"\x89PNG\r\n\x1a\n\0\0", b'{"a": 1}'])
def test_body_without_html_has_no_recipe(body):
    assert extract_page_recipe(body, PAGE_URL, None) is None
