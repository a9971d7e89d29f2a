from fastapi import APIRouter, Depends

from pennypot_api.error_responses import describe_error_responses
from pennypot_api.errors import ImportErrorCode
from pennypot_api.recipe_import.schemas import ImportedRecipe, ImportErrorResponse, ImportRequest
from pennypot_api.routes.dependencies import ServicesDependency, enforce_client_rate_limit

router = APIRouter(dependencies=[Depends(enforce_client_rate_limit)])


@router.post(
    "/import",
    operation_id="importRecipe",
    responses=describe_error_responses(ImportErrorResponse, ImportErrorCode),
)
async def import_recipe(request: ImportRequest, services: ServicesDependency) -> ImportedRecipe:
    """Fetch a web page and return its recipe."""
    return await services.recipe_import.import_recipe(request.url)
