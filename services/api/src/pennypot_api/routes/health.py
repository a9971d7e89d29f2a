from typing import Literal

from fastapi import APIRouter

from pennypot_api.schemas import ApiModel

router = APIRouter()


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", operation_id="getHealth")
async def get_health() -> Health:
    """Report that the process is serving. The database is not checked: import works without it."""
    return Health(status="ok")
