from typing import Annotated

from fastapi import APIRouter, Depends, Security
from fastapi.security import APIKeyHeader

from pennypot_api.error_responses import describe_error_responses
from pennypot_api.errors import ApiError, GenerationErrorCode
from pennypot_api.recipe_generation.schemas import (
    GeneratedRecipe,
    GenerationErrorResponse,
    GenerationRequest,
)
from pennypot_api.routes.dependencies import ServicesDependency, enforce_client_rate_limit

router = APIRouter(dependencies=[Depends(enforce_client_rate_limit)])

purchase_proof_header = APIKeyHeader(
    name="Authorization",
    scheme_name="purchaseProof",
    description="`Apple <transaction JWS> [<renewal JWS>]` or `Google <purchase token>`.",
    auto_error=False,
)


@router.post(
    "/ai/recipe",
    operation_id="generateRecipe",
    responses=describe_error_responses(GenerationErrorResponse, GenerationErrorCode),
)
async def generate_recipe(
    request: GenerationRequest,
    authorization: Annotated[str | None, Security(purchase_proof_header)],
    services: ServicesDependency,
) -> GeneratedRecipe:
    """Generate a recipe in English for a Pennypot Plus subscriber."""
    if services.recipe_generation is None:
        raise ApiError(GenerationErrorCode.UNAVAILABLE, "AI_BASE_URL is not set")
    return await services.recipe_generation.generate_recipe(request, authorization)
