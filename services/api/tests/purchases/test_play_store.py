import json
from datetime import UTC, datetime, timedelta

import httpx
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from starlette.responses import HTMLResponse, JSONResponse, Response

from pennypot_api.purchases import play_store
from pennypot_api.purchases.play_store import PlayStoreVerifier, read_service_account
from tests.support.certificates import serialize_private_key
from tests.support.errors import expect_api_error

PURCHASE_TOKEN = "abcdefgh.AO-J1Oz_token"


def build_subscription(state="ACTIVE", product_id="pennypot.plus.individual.monthly", days_left=1):
    expiry_time = datetime.now(UTC) + timedelta(days=days_left)
    line_item = {"productId": product_id, "expiryTime": f"{expiry_time:%Y-%m-%dT%H:%M:%S.%f}123Z"}
    return JSONResponse(
        {"subscriptionState": f"SUBSCRIPTION_STATE_{state}", "lineItems": [line_item]}
    )


@pytest.fixture(scope="module")
def private_key():
    return serialize_private_key(rsa.generate_private_key(65537, 2048)).decode()


@pytest.fixture
def oauth_server(stub_servers):
    return stub_servers[0].reset(JSONResponse({"access_token": "access-token", "expires_in": 3600}))


@pytest.fixture
def play_api(stub_servers):
    return stub_servers[1].reset(build_subscription())


@pytest.fixture
async def verify_proof(oauth_server, play_api, private_key, tmp_path):
    account = {
        "client_email": "api@project.test",
        "private_key": private_key,
        "token_uri": oauth_server.url,
    }
    account_file = tmp_path / "account.json"
    account_file.write_text(json.dumps(account))
    async with httpx.AsyncClient(trust_env=False) as client:
        yield PlayStoreVerifier(
            client, read_service_account(account_file), play_api.url
        ).verify_proof


async def test_subscription_is_requested_for_this_app(verify_proof, play_api):
    await verify_proof(PURCHASE_TOKEN)
    assert play_api.requests[0].url.path == (
        f"/applications/app.pennypot.mobile/purchases/subscriptionsv2/tokens/{PURCHASE_TOKEN}"
    )


async def test_request_carries_the_service_account_token(verify_proof, play_api):
    await verify_proof(PURCHASE_TOKEN)
    assert play_api.requests[0].headers["Authorization"] == "Bearer access-token"


async def test_access_token_is_reused(verify_proof, oauth_server):
    await verify_proof(PURCHASE_TOKEN)
    await verify_proof(PURCHASE_TOKEN)
    assert len(oauth_server.requests) == 1


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
async def test_paid_subscription_is_accepted(verify_proof, play_api, state):
    play_api.set_responses(build_subscription(state))
    assert await verify_proof(PURCHASE_TOKEN) == PURCHASE_TOKEN


@pytest.mark.parametrize(
    "overrides",
    [
        *({"state": state} for state in ("EXPIRED", "ON_HOLD", "PAUSED", "PENDING")),
        {"state": "CANCELED", "days_left": -1},
        {"product_id": "pennypot.other"},
    ],
)
async def test_subscription_without_entitlement_is_inactive(verify_proof, play_api, overrides):
    play_api.set_responses(build_subscription(**overrides))
    with expect_api_error("purchase_inactive"):
        await verify_proof(PURCHASE_TOKEN)


@pytest.mark.parametrize("status", [400, 404, 410])
async def test_unknown_token_is_invalid(verify_proof, play_api, status):
    play_api.set_responses(Response(status_code=status))
    with expect_api_error("purchase_invalid"):
        await verify_proof(PURCHASE_TOKEN)


@pytest.mark.parametrize("proof", ["", "..", "a/b", "a?b", "a#b", "a%2Fb", "a b", "a" * 3000])
async def test_token_that_is_not_one_path_segment_is_not_sent(verify_proof, play_api, proof):
    with expect_api_error("purchase_invalid"):
        await verify_proof(proof)
    assert play_api.requests == []


@pytest.mark.parametrize(
    "reply",
    [*(Response(status_code=status) for status in (401, 403, 429, 503)), HTMLResponse("Gateway")],
)
async def test_play_failure_is_unavailable(verify_proof, play_api, reply):
    play_api.set_responses(reply)
    with expect_api_error("unavailable"):
        await verify_proof(PURCHASE_TOKEN)


async def test_rejected_service_account_is_unavailable(verify_proof, oauth_server):
    oauth_server.set_responses(JSONResponse({"error": "invalid_grant"}, 400))
    with expect_api_error("unavailable"):
        await verify_proof(PURCHASE_TOKEN)


async def test_play_timeout_is_unavailable(verify_proof, play_api, monkeypatch):
    monkeypatch.setattr(play_store, "TIMEOUT_SECONDS", 0.2)
    play_api.hold_responses()
    with expect_api_error("unavailable"):
        await verify_proof(PURCHASE_TOKEN)
