import asyncio
from collections import Counter

from starlette.responses import Response

from tests.support.requests import build_model_reply, get_error, post_generation


async def test_purchase_has_a_limit_per_minute(start_api):
    api = await start_api(ai_purchase_requests_per_minute=1)
    await post_generation(api)
    assert get_error(await post_generation(api)) == (429, "rate_limited")


async def test_purchase_has_a_limit_per_day(start_api):
    api = await start_api(ai_purchase_requests_per_day=1)
    await post_generation(api)
    assert get_error(await post_generation(api)) == (429, "daily_limit_reached")


async def test_purchase_past_both_limits_gets_the_daily_error(start_api):
    api = await start_api(ai_purchase_requests_per_minute=1, ai_purchase_requests_per_day=1)
    await post_generation(api)
    assert get_error(await post_generation(api)) == (429, "daily_limit_reached")


async def test_request_past_the_minute_limit_does_not_use_the_daily_limit(start_api):
    api = await start_api(ai_purchase_requests_per_minute=1, ai_purchase_requests_per_day=2)
    await post_generation(api)
    await post_generation(api)
    assert get_error(await post_generation(api)) == (429, "rate_limited")


async def test_model_outage_does_not_use_the_daily_limit(start_api, model):
    api = await start_api(ai_purchase_requests_per_day=1)
    model.set_responses(Response(status_code=503), build_model_reply())
    await post_generation(api)
    assert (await post_generation(api)).status_code == 200


async def test_request_that_the_model_rejects_uses_the_daily_limit(start_api, model):
    api = await start_api(ai_purchase_requests_per_day=1)
    model.set_responses(Response(status_code=400), build_model_reply())
    await post_generation(api)
    assert get_error(await post_generation(api)) == (429, "daily_limit_reached")


async def test_purchases_have_separate_limits(start_api):
    api = await start_api(ai_purchase_requests_per_day=1)
    await post_generation(api, "Dev solo")
    assert (await post_generation(api, "Dev family")).status_code == 200


async def test_respelling_the_header_does_not_reset_the_limit(start_api):
    api = await start_api(ai_purchase_requests_per_day=1)
    await post_generation(api, "Dev solo")
    assert (await post_generation(api, "DEV  solo")).status_code == 429


async def test_rejected_requests_do_not_count_toward_the_daily_cap(start_api, database):
    api = await start_api(ai_purchase_requests_per_minute=1)
    for authorization in ("Dev forged", "Dev solo", "Dev solo"):
        await post_generation(api, authorization)
    assert await database.fetchval("SELECT request_count FROM ai_usage") == 1


async def test_daily_cap_is_exact_across_concurrent_workers(start_api, model):
    workers = [
        await start_api(ai_daily_request_cap=7, ai_purchase_requests_per_minute=100)
        for _ in range(2)
    ]
    responses = await asyncio.gather(*(post_generation(worker) for worker in workers * 15))
    assert Counter(response.status_code for response in responses) == {200: 7, 503: 23}
    assert len(model.requests) == 7


async def test_daily_cap_starts_again_on_the_next_day(start_api, database):
    api = await start_api(ai_daily_request_cap=1)
    await post_generation(api)
    await database.execute("UPDATE ai_usage SET day = day - 1")
    assert (await post_generation(api)).status_code == 200
