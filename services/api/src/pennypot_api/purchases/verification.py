"""Routes the proof of purchase in the Authorization header to its store's verifier."""

import hashlib
from collections.abc import Mapping
from typing import Protocol

from pennypot_api.errors import ApiError, GenerationErrorCode

STORE_SCHEMES = ("apple", "google")


class PurchaseVerifier(Protocol):
    async def verify_proof(self, proof: str) -> str:
        """Return an identifier that is stable for the purchase, or raise ApiError."""
        ...


async def verify_authorization(
    authorization: str | None, verifiers_by_scheme: Mapping[str, PurchaseVerifier]
) -> str:
    """Return a hash that identifies the active purchase that `authorization` proves."""
    if not authorization:
        raise ApiError(GenerationErrorCode.PURCHASE_REQUIRED)
    scheme, _, proof = authorization.partition(" ")
    scheme = scheme.lower()
    if verifier := verifiers_by_scheme.get(scheme):
        purchase_id = await verifier.verify_proof(proof.strip())
        return hashlib.sha256(f"{scheme} {purchase_id}".encode()).hexdigest()
    if scheme in STORE_SCHEMES:
        # The operator's omission must not send a subscriber to the paywall.
        raise ApiError(GenerationErrorCode.UNAVAILABLE, f"{scheme} verification is not configured")
    raise ApiError(GenerationErrorCode.PURCHASE_INVALID, "unknown scheme")
