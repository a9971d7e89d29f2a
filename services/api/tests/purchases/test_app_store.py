import base64
import hashlib
import time

import jwt
import pytest
from cryptography import x509

from pennypot_api.purchases import app_store
from pennypot_api.purchases.app_store import AppStoreVerifier, read_apple_root_certificate
from tests.support.certificates import issue_certificate
from tests.support.errors import expect_api_error
from tests.support.requests import post_generation

INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
NOW_MS = int(time.time() * 1000)
DAY_MS = 24 * 60 * 60 * 1000
PAST_MS = NOW_MS - DAY_MS
FUTURE_MS = NOW_MS + DAY_MS


def create_marker_extension(oid):
    return x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")


class SigningChain:
    """A certificate chain with the structure of the App Store's."""

    def __init__(self, root=None, leaf_oid=LEAF_OID):
        self.root = root or issue_certificate("Root", is_authority=True)
        intermediate = issue_certificate(
            "Intermediate",
            self.root,
            is_authority=True,
            extension=create_marker_extension(INTERMEDIATE_OID),
        )
        leaf = issue_certificate(
            "Leaf", intermediate, is_authority=False, extension=create_marker_extension(leaf_oid)
        )
        self.key = jwt.Key.load(leaf.key, algorithm="ES256")
        self.x5c = [base64.b64encode(item.der).decode() for item in (leaf, intermediate, self.root)]

    def sign_payload(self, **fields):
        defaults = {"originalTransactionId": "1000", "environment": "Production"}
        payload = {"signedDate": NOW_MS, **defaults, **fields}
        return jwt.encode(payload, self.key, "ES256", headers={"x5c": self.x5c})

    def sign_transaction(self, **overrides):
        fields = {
            "bundleId": "app.pennypot.mobile",
            "productId": "pennypot.plus.individual.monthly",
            "expiresDate": FUTURE_MS,
        }
        return self.sign_payload(**fields | overrides)


@pytest.fixture
def chain():
    return SigningChain()


@pytest.fixture
def verify_proof(chain):
    return AppStoreVerifier(chain.root.der, apple_app_id=1).verify_proof


@pytest.mark.parametrize(
    "overrides",
    [
        {},
        {"productId": "pennypot.plus.family.monthly", "inAppOwnershipType": "FAMILY_SHARED"},
        {"environment": "Sandbox"},
    ],
)
async def test_active_subscription_gives_its_original_transaction_id(
    chain, verify_proof, overrides
):
    assert await verify_proof(chain.sign_transaction(**overrides)) == "1000"


@pytest.mark.parametrize(
    "overrides",
    [
        {"expiresDate": PAST_MS},
        {"expiresDate": None},
        {"revocationDate": PAST_MS},
        {"isUpgraded": True},
        {"productId": "pennypot.other"},
    ],
    ids=["expired", "no expiry", "revoked", "upgraded", "wrong product"],
)
async def test_signed_transaction_without_entitlement_is_inactive(chain, verify_proof, overrides):
    with expect_api_error("purchase_inactive"):
        await verify_proof(chain.sign_transaction(**overrides))


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "app.other"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"signedDate": NOW_MS + 30 * DAY_MS},
    ],
    ids=["wrong app", "Xcode", "local testing", "expired certificate"],
)
async def test_transaction_from_elsewhere_is_invalid(chain, verify_proof, overrides):
    with expect_api_error("purchase_invalid"):
        await verify_proof(chain.sign_transaction(**overrides))


@pytest.mark.parametrize("environment", ["Production", "Sandbox", "Xcode", "LocalTesting"])
async def test_chain_to_another_root_is_invalid(verify_proof, environment):
    with expect_api_error("purchase_invalid"):
        await verify_proof(SigningChain().sign_transaction(environment=environment))


async def test_leaf_without_the_app_store_extension_is_invalid(chain, verify_proof):
    with expect_api_error("purchase_invalid"):
        await verify_proof(SigningChain(chain.root, leaf_oid="1.2.3").sign_transaction())


async def test_altered_payload_is_invalid(chain, verify_proof):
    header, _, signature = chain.sign_transaction(expiresDate=PAST_MS).split(".")
    _, payload, _ = chain.sign_transaction().split(".")
    with expect_api_error("purchase_invalid"):
        await verify_proof(f"{header}.{payload}.{signature}")


async def test_unsigned_transaction_is_invalid(chain, verify_proof):
    payload = jwt.decode(chain.sign_transaction(), options={"verify_signature": False})
    with expect_api_error("purchase_invalid"):
        await verify_proof(jwt.encode(payload, None, "none", headers={"x5c": chain.x5c}))


@pytest.mark.parametrize("proof", ["", "a.b.c", "é"])
async def test_text_that_is_no_jws_is_invalid(verify_proof, proof):
    with expect_api_error("purchase_invalid"):
        await verify_proof(proof)


async def test_expired_transaction_in_its_grace_period_is_accepted(chain, verify_proof):
    renewal = chain.sign_payload(gracePeriodExpiresDate=FUTURE_MS)
    assert await verify_proof(f"{chain.sign_transaction(expiresDate=PAST_MS)} {renewal}") == "1000"


@pytest.mark.parametrize(
    "renewal_fields",
    [
        {},
        {"gracePeriodExpiresDate": PAST_MS},
        {"gracePeriodExpiresDate": FUTURE_MS, "originalTransactionId": "2000"},
    ],
    ids=["no grace period", "grace period ended", "another subscription"],
)
async def test_renewal_without_a_current_grace_period_is_inactive(
    chain, verify_proof, renewal_fields
):
    renewal = chain.sign_payload(**renewal_fields)
    with expect_api_error("purchase_inactive"):
        await verify_proof(f"{chain.sign_transaction(expiresDate=PAST_MS)} {renewal}")


async def test_forged_renewal_is_invalid(chain, verify_proof):
    renewal = SigningChain().sign_payload(gracePeriodExpiresDate=FUTURE_MS)
    with expect_api_error("purchase_invalid"):
        await verify_proof(f"{chain.sign_transaction(expiresDate=PAST_MS)} {renewal}")


def test_root_certificate_file_must_match_the_pinned_fingerprint(chain, tmp_path):
    certificate_file = tmp_path / "root.cer"
    certificate_file.write_bytes(chain.root.der)
    with pytest.raises(ValueError, match="is not Apple Root CA - G3"):
        read_apple_root_certificate(certificate_file)


async def test_route_accepts_both_jws_in_the_authorization_header(
    chain, start_api, tmp_path, monkeypatch
):
    certificate_file = tmp_path / "root.cer"
    certificate_file.write_bytes(chain.root.der)
    fingerprint = hashlib.sha256(chain.root.der).hexdigest()
    monkeypatch.setattr(app_store, "APPLE_ROOT_CA_G3_SHA256", fingerprint)
    api = await start_api(apple_app_id=1, apple_root_certificate_file=certificate_file)
    transaction = chain.sign_transaction(expiresDate=PAST_MS)
    renewal = chain.sign_payload(gracePeriodExpiresDate=FUTURE_MS)
    assert (await post_generation(api, f"Apple {transaction} {renewal}")).status_code == 200
