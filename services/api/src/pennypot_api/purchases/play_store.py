"""Verifies a Google Play purchase token with the Play Developer API."""

import re
from datetime import UTC, datetime
from pathlib import Path

import anyio.to_thread
import httpx
from google.auth.credentials import Credentials
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2 import service_account
from pydantic import AwareDatetime, ValidationError

from pennypot_api.errors import ApiError, GenerationErrorCode
from pennypot_api.purchases.products import APPLICATION_ID, PLUS_PRODUCT_IDS
from pennypot_api.schemas import ApiModel

PLAY_API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 5
# The token becomes a path segment, so it may hold no separator and may not be "." or "..".
PURCHASE_TOKEN_PATTERN = re.compile(r"\w[\w.:=+-]{0,2047}", re.ASCII)
# Every other failure status concerns the server's credentials, its quota or an outage.
INVALID_TOKEN_STATUSES = (400, 404, 410)
# A cancelled subscription stays paid until its expiry time.
ENTITLED_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)


class _LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class _Subscription(ApiModel):
    subscription_state: str
    line_items: tuple[_LineItem, ...] = ()


def read_service_account(path: Path) -> Credentials:
    credentials: Credentials = service_account.Credentials.from_service_account_file(
        str(path), scopes=[OAUTH_SCOPE]
    )
    return credentials


class PlayStoreVerifier:
    """The proof is the purchase token."""

    def __init__(
        self, http_client: httpx.AsyncClient, credentials: Credentials, api_url: str = PLAY_API_URL
    ) -> None:
        self._http_client = http_client
        self._credentials = credentials
        self._tokens_url = (
            f"{api_url}/applications/{APPLICATION_ID}/purchases/subscriptionsv2/tokens"
        )
        self._refresh_lock = anyio.Lock()

    async def verify_proof(self, proof: str) -> str:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(proof):
            raise ApiError(GenerationErrorCode.PURCHASE_INVALID, "malformed purchase token")
        try:
            with anyio.fail_after(TIMEOUT_SECONDS):
                subscription = await self._fetch_subscription(proof)
        except (TimeoutError, httpx.HTTPError, GoogleAuthError, ValidationError) as error:
            reason = f"Google Play {type(error).__name__}"
            raise ApiError(GenerationErrorCode.UNAVAILABLE, reason) from error

        now = datetime.now(UTC)
        has_unexpired_plan = any(
            item.product_id in PLUS_PRODUCT_IDS and item.expiry_time and item.expiry_time > now
            for item in subscription.line_items
        )
        if subscription.subscription_state not in ENTITLED_STATES or not has_unexpired_plan:
            raise ApiError(GenerationErrorCode.PURCHASE_INACTIVE, subscription.subscription_state)
        return proof

    async def _fetch_subscription(self, purchase_token: str) -> _Subscription:
        response = await self._http_client.get(
            f"{self._tokens_url}/{purchase_token}",
            headers={"Authorization": f"Bearer {await self._get_access_token()}"},
        )
        reason = f"Google Play status {response.status_code}"
        if response.status_code in INVALID_TOKEN_STATUSES:
            raise ApiError(GenerationErrorCode.PURCHASE_INVALID, reason)
        if not response.is_success:
            raise ApiError(GenerationErrorCode.UNAVAILABLE, reason)
        return _Subscription.model_validate_json(response.content)

    async def _get_access_token(self) -> str:
        async with self._refresh_lock:
            if not self._credentials.valid:
                await anyio.to_thread.run_sync(
                    self._credentials.refresh, Request(), abandon_on_cancel=True
                )
        return str(self._credentials.token)
