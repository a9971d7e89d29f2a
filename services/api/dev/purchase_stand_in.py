"""Accepts the proofs of the app's fake entitlements: `Authorization: Dev <plan>`."""

from pennypot_api.errors import ApiError, GenerationErrorCode

ACTIVE_PROOFS = ("solo", "family")
ERROR_CODE_BY_PROOF = {
    "expired": GenerationErrorCode.PURCHASE_INACTIVE,
    "outage": GenerationErrorCode.UNAVAILABLE,
}


class DevPurchaseVerifier:
    async def verify_proof(self, proof: str) -> str:
        if proof in ACTIVE_PROOFS:
            return proof
        raise ApiError(ERROR_CODE_BY_PROOF.get(proof, GenerationErrorCode.PURCHASE_INVALID))
