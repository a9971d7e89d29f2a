"""Generates a recipe for a subscriber: purchase check, quota and model under one deadline."""

from collections.abc import Mapping
from dataclasses import dataclass

import anyio

from pennypot_api.errors import ApiError, GenerationErrorCode
from pennypot_api.limits import ConcurrencyLimit
from pennypot_api.purchases.verification import PurchaseVerifier, verify_authorization
from pennypot_api.recipe_generation.dietary_check import find_dietary_violation
from pennypot_api.recipe_generation.model_client import (
    InvalidOutputError,
    ModelClient,
    ModelOutageError,
)
from pennypot_api.recipe_generation.prompt import build_messages
from pennypot_api.recipe_generation.quota import GenerationQuota
from pennypot_api.recipe_generation.schemas import GeneratedRecipe, GenerationRequest

MAX_ATTEMPTS = 2


@dataclass(frozen=True)
class GenerationService:
    purchase_verifiers: Mapping[str, PurchaseVerifier]
    quota: GenerationQuota
    model_client: ModelClient
    concurrency_limit: ConcurrencyLimit
    timeout_seconds: float

    async def generate_recipe(
        self, request: GenerationRequest, authorization: str | None
    ) -> GeneratedRecipe:
        with self.concurrency_limit.acquire_slot(), anyio.move_on_after(self.timeout_seconds):
            purchase_id = await verify_authorization(authorization, self.purchase_verifiers)
            await self.quota.count_generation(purchase_id)
            try:
                return await self._request_valid_recipe(request)
            except ModelOutageError:
                self.quota.refund_generation(purchase_id)
                raise
        raise ApiError(GenerationErrorCode.TIMEOUT)

    async def _request_valid_recipe(self, request: GenerationRequest) -> GeneratedRecipe:
        rejection_reason = None
        for _ in range(MAX_ATTEMPTS):
            messages = build_messages(request, rejection_reason)
            try:
                recipe = await self.model_client.request_recipe(messages)
            except InvalidOutputError as error:
                rejection_reason = str(error)
                continue
            violation = find_dietary_violation(recipe, request.dietary_tags)
            if violation is None:
                return recipe
            rejection_reason = f"{violation.term} is not {violation.tag}"
        # `rejection_reason` is not logged, since it can reveal the user's diet.
        raise ApiError(GenerationErrorCode.INVALID_OUTPUT)
