import socket

import pytest
from recipe_scrapers import SCRAPERS, AbstractScraper

from pennypot_api.recipe_import.extraction.site_scrapers import MAX_TAG_COUNT

from .pages import (
    CONTENT,
    build_node,
    build_page,
    build_script,
    extract_html,
    get_content,
)

pytestmark = pytest.mark.filterwarnings("ignore:.*doesn't seem to support")

PAGE = build_page(head=build_script(build_node(recipeYield="4-6", inLanguage="en")))


@pytest.fixture
def scraper_class(monkeypatch):
    """Register a scraper for the host of PAGE_URL."""

    class KitchenScraper(AbstractScraper):
        @classmethod
        def host(cls):
            return "kitchen.example"

        def title(self):
            return "Scraped soup"

        def ingredients(self):
            return ["3 leeks", "2 l stock"]

        def instructions(self):
            return "Finish:\nSimmer."

    monkeypatch.setitem(SCRAPERS, KitchenScraper.host(), KitchenScraper)
    return KitchenScraper


def raise_error(_scraper):
    raise AttributeError("the element is absent")


@pytest.mark.usefixtures("scraper_class")
def test_uses_scraper_of_supported_site():
    expected = ("Scraped soup", ["3 leeks", "2 l stock"], ["Finish: Simmer."])
    assert get_content(extract_html(PAGE)) == expected


@pytest.mark.usefixtures("scraper_class")
def test_uses_generic_extractor_for_other_site():
    assert get_content(extract_html(PAGE, "https://other.example/soup")) == CONTENT


@pytest.mark.usefixtures("scraper_class")
def test_yield_range_gives_lower_bound_on_supported_site():
    assert extract_html(PAGE).servings == 4


@pytest.mark.parametrize("method", ["title", "ingredients", "instructions"])
def test_falls_back_when_scraper_raises(scraper_class, method):
    setattr(scraper_class, method, raise_error)
    assert get_content(extract_html(PAGE)) == CONTENT


@pytest.mark.parametrize("method", ["title", "ingredients", "instructions"])
def test_falls_back_when_scraper_finds_nothing(scraper_class, method):
    setattr(scraper_class, method, lambda _scraper: None)
    assert get_content(extract_html(PAGE)) == CONTENT


def test_error_in_optional_field_keeps_scraped_recipe(scraper_class):
    scraper_class.total_time = raise_error
    assert extract_html(PAGE).title == "Scraped soup"


@pytest.mark.usefixtures("scraper_class")
def test_skips_scraper_for_page_with_too_many_tags():
    assert get_content(extract_html(PAGE + "<br>" * MAX_TAG_COUNT)) == CONTENT


def test_no_installed_scraper_uses_the_network(monkeypatch):
    calls = []

    def record_call(*arguments, **_options):
        calls.append(arguments)
        raise OSError("the network is disabled in this test")

    monkeypatch.setattr(socket, "getaddrinfo", record_call)
    monkeypatch.setattr(socket.socket, "connect", record_call)
    for host in SCRAPERS:
        extract_html(PAGE, f"https://{host}/soup")
    assert calls == []


def test_article_has_no_recipe_on_any_supported_site():
    article = build_page("<h1>The market</h1><p>It opens before dawn.</p>")
    assert [host for host in SCRAPERS if extract_html(article, f"https://{host}/news")] == []
