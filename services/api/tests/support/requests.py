"""Request bodies, canned responses and assertions shared by the route tests."""

import json

from starlette.responses import HTMLResponse, JSONResponse

from dev.model_stand_in import build_completion

GENERATION_REQUEST = {
    "craving": "something warming",
    "ingredients": ["lentils"],
    "dietaryTags": [],
    "skill": "beginner",
}

GENERATED_RECIPE = {
    "title": "Lentil soup",
    "servings": 2,
    "totalMinutes": 25,
    "ingredients": ["200 g red lentils", "1 l water"],
    "steps": ["Simmer the lentils for 20 minutes.", "Blend until smooth."],
    "costEstimate": 1.8,
}

RECIPE_JSON_LD = {
    "@context": "https://schema.org",
    "@type": "Recipe",
    "name": "Porridge",
    "recipeYield": "2 servings",
    "recipeIngredient": ["100 g oats", "500 ml milk"],
    "recipeInstructions": ["Bring the oats and milk to the boil.", "Simmer for 5 minutes."],
}


def build_recipe_html(**overrides):
    json_ld = json.dumps({**RECIPE_JSON_LD, **overrides})
    return f'<html><head><script type="application/ld+json">{json_ld}</script></head></html>'


def build_recipe_page(**overrides):
    return HTMLResponse(build_recipe_html(**overrides))


def build_model_reply(**overrides):
    return JSONResponse(build_completion(json.dumps({**GENERATED_RECIPE, **overrides})))


async def post_import(api, url, **options):
    return await api.post("/import", json={"url": url}, **options)


async def post_generation(api, authorization="Dev solo", **overrides):
    headers = {"Authorization": authorization} if authorization else {}
    return await api.post("/ai/recipe", json={**GENERATION_REQUEST, **overrides}, headers=headers)


def get_error(response):
    return response.status_code, response.json().get("error")
