"""Verifies a StoreKit 2 signed transaction offline, against Apple's root certificate."""

import hashlib
import time
from pathlib import Path

import anyio.to_thread
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from pennypot_api.errors import ApiError, GenerationErrorCode
from pennypot_api.purchases.products import APPLICATION_ID, PLUS_PRODUCT_IDS

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
# App Review and TestFlight buy in the sandbox. The library skips the signature check for its
# other two environments, so they must never be added.
SIGNED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)


def read_apple_root_certificate(path: Path) -> bytes:
    certificate = path.read_bytes()
    if hashlib.sha256(certificate).hexdigest() != APPLE_ROOT_CA_G3_SHA256:
        raise ValueError(
            f"APPLE_ROOT_CERTIFICATE_FILE ({path}) is not Apple Root CA - G3 in DER format: "
            f"expected SHA-256 {APPLE_ROOT_CA_G3_SHA256}"
        )
    return certificate


class AppStoreVerifier:
    """The proof is the transaction JWS, optionally followed by a space and the renewal JWS."""

    def __init__(self, root_certificate: bytes, apple_app_id: int) -> None:
        self._verifiers = [
            SignedDataVerifier(
                root_certificates=[root_certificate],
                enable_online_checks=False,
                environment=environment,
                bundle_id=APPLICATION_ID,
                app_apple_id=apple_app_id,
            )
            for environment in SIGNED_ENVIRONMENTS
        ]

    async def verify_proof(self, proof: str) -> str:
        return await anyio.to_thread.run_sync(self._verify_in_any_environment, proof)

    def _verify_in_any_environment(self, proof: str) -> str:
        for verifier in self._verifiers:
            try:
                return _verify_subscription(verifier, proof)
            except VerificationException as error:
                if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                    reason = error.status.name
                    raise ApiError(GenerationErrorCode.PURCHASE_INVALID, reason) from error
        raise ApiError(GenerationErrorCode.PURCHASE_INVALID, "INVALID_ENVIRONMENT")


def _verify_subscription(verifier: SignedDataVerifier, proof: str) -> str:
    transaction_jws, _, renewal_jws = proof.partition(" ")
    transaction = verifier.verify_and_decode_signed_transaction(transaction_jws)
    if transaction.productId not in PLUS_PRODUCT_IDS:
        raise ApiError(GenerationErrorCode.PURCHASE_INACTIVE, "unknown productId")
    if transaction.revocationDate is not None or transaction.isUpgraded:
        raise ApiError(GenerationErrorCode.PURCHASE_INACTIVE, "revoked or upgraded")
    if not _is_future(transaction.expiresDate) and not _is_in_grace_period(
        verifier, transaction, renewal_jws
    ):
        raise ApiError(GenerationErrorCode.PURCHASE_INACTIVE, "expired")
    return str(transaction.originalTransactionId)


def _is_in_grace_period(
    verifier: SignedDataVerifier, transaction: JWSTransactionDecodedPayload, renewal_jws: str
) -> bool:
    if not renewal_jws:
        return False
    renewal = verifier.verify_and_decode_renewal_info(renewal_jws)
    # Renewal info has no bundle id. Only this comparison ties it to this app's subscription.
    is_same_subscription = renewal.originalTransactionId == transaction.originalTransactionId
    return is_same_subscription and _is_future(renewal.gracePeriodExpiresDate)


def _is_future(timestamp_ms: int | None) -> bool:
    return timestamp_ms is not None and timestamp_ms > time.time() * 1000
