"""A chat completions endpoint that answers with sample recipes.

A marker in the craving selects a fault: [malformed], [malformed-once], [error], [delay], [hang].
"""

import itertools
import json
import time
import uuid
from pathlib import Path
from typing import Any

import anyio
from fastapi import APIRouter
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from pennypot_api.recipe_generation.prompt import SYSTEM_PROMPT
from pennypot_api.recipe_generation.schemas import GeneratedRecipe, GenerationRequest

MODEL_PATH = "/dev/model/v1"
DELAY_SECONDS_BY_MARKER = {"[delay]": 3, "[hang]": 30}
MALFORMED_CONTENT = '{"title": "Unfinished", "ingredients": ['
# Rough units per US dollar, so that the sample costs look plausible. Other currencies use 1.
COST_FACTOR_BY_CURRENCY = {"JPY": 150, "KRW": 1400, "HUF": 350, "INR": 40, "SEK": 10, "PLN": 4}


class SampleRecipe(BaseModel):
    keywords: list[str]
    tags: set[str]
    recipe: GeneratedRecipe


class ChatMessage(BaseModel):
    role: str
    content: str


class ChatCompletionRequest(BaseModel):
    model: str
    messages: tuple[ChatMessage, ChatMessage]


SAMPLE_RECIPES = [
    SampleRecipe.model_validate(entry)
    for entry in json.loads(Path(__file__).with_name("model_recipes.json").read_bytes())
]
KNOWN_TAGS = {tag for sample in SAMPLE_RECIPES for tag in sample.tags}

router = APIRouter(prefix=MODEL_PATH)
request_counter = itertools.count()


def choose_recipe(request: GenerationRequest) -> GeneratedRecipe:
    """Prefer a recipe that the craving names; otherwise rotate through those that meet the tags."""
    required_tags = KNOWN_TAGS.intersection(request.dietary_tags)
    suitable_samples = [sample for sample in SAMPLE_RECIPES if required_tags <= sample.tags]
    candidates = [
        sample
        for sample in suitable_samples
        if any(keyword in request.craving.lower() for keyword in sample.keywords)
    ] or suitable_samples
    recipe = candidates[next(request_counter) % len(candidates)].recipe
    cost_estimate = recipe.cost_estimate * COST_FACTOR_BY_CURRENCY.get(request.currency, 1)
    return recipe.model_copy(update={"cost_estimate": round(cost_estimate, 2)})


def build_completion(content: str | None, finish_reason: str = "stop") -> dict[str, Any]:
    message = {"role": "assistant", "content": content}
    return {
        "id": f"chatcmpl-{uuid.uuid4().hex}",
        "object": "chat.completion",
        "created": int(time.time()),
        "model": "stand-in",
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
    }


@router.post("/chat/completions")
async def create_chat_completion(body: ChatCompletionRequest) -> JSONResponse:
    system_message, user_message = body.messages
    request = GenerationRequest.model_validate_json(user_message.content)
    is_first_attempt = system_message.content == SYSTEM_PROMPT

    for marker, delay_seconds in DELAY_SECONDS_BY_MARKER.items():
        if marker in request.craving:
            await anyio.sleep(delay_seconds)
    if "[error]" in request.craving:
        return JSONResponse({"error": {"type": "server_error", "message": "Overloaded"}}, 503)
    if "[malformed]" in request.craving or (
        "[malformed-once]" in request.craving and is_first_attempt
    ):
        return JSONResponse(build_completion(MALFORMED_CONTENT))
    return JSONResponse(build_completion(choose_recipe(request).model_dump_json()))
