from contextlib import suppress
from urllib.parse import quote

import httpx
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pennypot_api.errors import ApiError
from pennypot_api.recipe_import.page_url import MAX_URL_LENGTH, parse_page_url
from tests.support.errors import expect_api_error


@pytest.mark.parametrize(
    ("text", "expected_url"),
    [
        (" https://site.test/soup\n", "https://site.test/soup"),
        ("\u202ahttps://site.test/soup\u202c", "https://site.test/soup"),
        ("\ufeffhttps://site.test/soup\u200b ", "https://site.test/soup"),
        ("https://site.test/soup?igsh=a&srsltid=b&UTM_Source=c", "https://site.test/soup"),
        ("HTTPS://Site.Test/Soup", "https://site.test/Soup"),
        ("https://site.test:443/soup#method", "https://site.test/soup"),
        ("https://site.test/soup?utm_source=a&fbclid=b", "https://site.test/soup"),
        ("https://site.test/?id=1&utm_medium=a&q=a%20b+c", "https://site.test/?id=1&q=a%20b+c"),
        ("https://küche.test/grüne soße", "https://xn--kche-0ra.test/gr%C3%BCne%20so%C3%9Fe"),
    ],
)
def test_url_is_normalized(text, expected_url):
    assert str(parse_page_url(text)) == expected_url


@pytest.mark.parametrize(
    "wrapper",
    [
        "https://www.google.com/url?sa=t&q=&url={}",
        "https://www.google.co.uk/url?q={}&sa=D",
        "https://l.facebook.com/l.php?u={}&h=AT0",
        "https://l.instagram.com/?u={}&e=AT0",
        "https://www.youtube.com/redirect?event=video_description&q={}",
    ],
)
def test_link_wrapper_is_replaced_by_its_target(wrapper):
    target = quote("https://site.test/soup?id=1&fbclid=a", safe="")
    assert str(parse_page_url(wrapper.format(target))) == "https://site.test/soup?id=1"


def test_url_parameter_of_another_site_is_not_followed():
    text = "https://site.test/url?q=https%3A%2F%2Fother.test"
    assert str(parse_page_url(text)) == text


@pytest.mark.parametrize(
    "text",
    [
        "",
        "lemon chicken",
        "site.test/soup",
        "ftp://site.test/soup",
        "file:///recipe.html",
        "javascript:void(0)",
        "https://",
        "https://user:password@site.test/",
        "https://l.instagram.com/?u=https://user:password@site.test/",
        "https://site.test:port/",
        "https://[::1/",
        "https://lemon chicken",
        "https://site.test/\x00",
        "https://site.test/\ud800",
        "https://site.test/" + "a" * MAX_URL_LENGTH,
    ],
    ids=lambda text: ascii(text[:40]),
)
def test_unusable_url_is_rejected(text):
    with expect_api_error("invalid_url"):
        parse_page_url(text)


@settings(derandomize=True, database=None, deadline=None, max_examples=300)
@given(
    prefix=st.sampled_from(["", "//", "http://", "https://site.test", "https://["]),
    text=st.text() | st.text("ab1.:/@[]%?#\\ -"),
    base_url=st.sampled_from([None, httpx.URL("https://site.test/a/b")]),
)
def test_any_text_gives_an_http_url_or_an_api_error(prefix, text, base_url):
    with suppress(ApiError):
        assert parse_page_url(prefix + text, base_url).scheme in ("http", "https")
