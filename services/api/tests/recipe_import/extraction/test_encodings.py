import json

import pytest

from pennypot_api.recipe_import.extraction import extract_page_recipe

from .pages import INGREDIENT_SECTION, PAGE_URL, STEP_SECTION, build_node, build_page, build_script

GERMAN_TITLE = "Grünkohl mit Klößen"
LEGACY_CASES = [
    (GERMAN_TITLE, "iso-8859-1"),
    ("Crème d’œufs", "windows-1252"),
    ("Żurek śląski", "iso-8859-2"),
    ("Борщ с пампушками", "windows-1251"),
    ("親子丼", "shift_jis"),
    ("麻婆豆腐", "gbk"),
    ("김치찌개", "euc-kr"),
]


def extract_title(title, encoding, charset=None, head=""):
    script = build_script(json.dumps(build_node(name=title), ensure_ascii=False))
    body = build_page(head=head + script).encode(encoding)
    return extract_page_recipe(body, PAGE_URL, charset).title


@pytest.mark.parametrize("title", [title for title, _encoding in LEGACY_CASES])
def test_reads_undeclared_utf8(title):
    assert extract_title(title, "utf-8") == title


@pytest.mark.parametrize("charset", ["ISO-8859-1", "us-ascii", "no-such-charset", ""])
def test_reads_mislabelled_utf8(charset):
    assert extract_title(GERMAN_TITLE, "utf-8", charset) == GERMAN_TITLE


@pytest.mark.parametrize(("title", "encoding"), LEGACY_CASES)
def test_reads_charset_of_header(title, encoding):
    assert extract_title(title, encoding, charset=encoding.upper()) == title


@pytest.mark.parametrize(("title", "encoding"), LEGACY_CASES)
def test_reads_charset_of_meta_element(title, encoding):
    assert extract_title(title, encoding, head=f'<meta charset="{encoding}">') == title


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_byte_order_mark_overrides_header(encoding):
    assert extract_title(GERMAN_TITLE, encoding, charset="iso-8859-1") == GERMAN_TITLE


def test_reads_windows_punctuation_labelled_latin1():
    title = "Nan’s “2–3 hour” stew"
    assert extract_title(title, "windows-1252", charset="ISO-8859-1") == title


def test_displayed_text_is_decoded_once():
    html = build_page(
        f"<h1>{GERMAN_TITLE}</h1>{INGREDIENT_SECTION}{STEP_SECTION}", '<meta charset="iso-8859-1">'
    )
    body = f'<?xml version="1.0" encoding="iso-8859-1"?>{html}'.encode("iso-8859-1")
    assert extract_page_recipe(body, PAGE_URL, None).title == GERMAN_TITLE
