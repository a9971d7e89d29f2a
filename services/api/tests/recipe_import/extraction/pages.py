"""Builders of test pages."""

import json

from pennypot_api.recipe_import.extraction import extract_page_recipe

PAGE_URL = "https://kitchen.example/recipes/leek-soup"
INGREDIENTS = ["2 leeks", "300 g potatoes", "1 l stock", "Salt"]
STEPS = [
    "Slice the leeks and dice the potatoes.",
    "Simmer both in the stock for 20 minutes.",
    "Blend the soup and season it with salt.",
]


def build_node(**properties):
    return {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": "Leek soup",
        "recipeIngredient": INGREDIENTS,
        "recipeInstructions": STEPS,
        **properties,
    }


def build_script(value):
    source = value if isinstance(value, str) else json.dumps(value)
    return f'<script type="application/ld+json">{source}</script>'


def build_page(body="", head=""):
    return f"<!doctype html><html><head>{head}</head><body>{body}</body></html>"


def build_list(tag, texts, item_attributes=""):
    items = "".join(f"<li {item_attributes}>{text}</li>" for text in texts)
    return f"<{tag}>{items}</{tag}>"


def build_paragraphs(texts):
    return "".join(f"<p>{text}</p>" for text in texts)


def extract_html(html, url=PAGE_URL):
    return extract_page_recipe(html.encode(), url, "utf-8")


def extract_body(body):
    return extract_html(build_page(f"<h1>Leek soup</h1>{body}"))


def extract_node(body="", **properties):
    return extract_html(build_page(body, head=build_script(build_node(**properties))))


def get_lines(recipe):
    return [ingredient.line for ingredient in recipe.ingredients]


def get_groups(recipe):
    return [ingredient.group for ingredient in recipe.ingredients]


def get_content(recipe):
    return recipe.title, get_lines(recipe), recipe.steps


CONTENT = ("Leek soup", INGREDIENTS, STEPS)
INGREDIENT_SECTION = f"<h2>Ingredients</h2>{build_list('ul', INGREDIENTS)}"
STEP_SECTION = f"<h2>Method</h2>{build_list('ol', STEPS)}"
