from contextlib import suppress
from unittest.mock import Mock

import pytest

from pennypot_api.limits import ConcurrencyLimit, RateLimit
from tests.support.errors import expect_api_error


@pytest.fixture
def clock():
    return Mock(return_value=0)


@pytest.fixture
def exhausted_limit(clock):
    limit = RateLimit(max_requests=2, window_seconds=60, clock=clock)
    limit.count_request("first")
    limit.count_request("first")
    return limit


def test_rejection_reports_the_rest_of_the_window(exhausted_limit, clock):
    clock.return_value = 45
    with expect_api_error("rate_limited") as exception_info:
        exhausted_limit.count_request("first")
    assert exception_info.value.retry_after_seconds == 15


def test_new_window_allows_max_requests_again(exhausted_limit, clock):
    clock.return_value = 60
    exhausted_limit.count_request("first")
    exhausted_limit.count_request("first")
    with expect_api_error("rate_limited"):
        exhausted_limit.count_request("first")


def test_refund_allows_one_more_request(exhausted_limit):
    exhausted_limit.refund_request("first")
    exhausted_limit.count_request("first")
    with expect_api_error("rate_limited"):
        exhausted_limit.count_request("first")


def test_concurrency_slot_is_released_once_after_an_exception():
    limit = ConcurrencyLimit(1)
    with suppress(RuntimeError), limit.acquire_slot():
        raise RuntimeError
    with limit.acquire_slot(), expect_api_error("server_busy"), limit.acquire_slot():
        pass
