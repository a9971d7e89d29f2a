import pytest

from pennypot_api.recipe_import.extraction.document import MAX_TAG_COUNT, MAX_UNCHECKED_SIZE
from pennypot_api.recipe_import.extraction.json_ld import MAX_TOTAL_SCRIPT_LENGTH

from .pages import (
    CONTENT,
    INGREDIENT_SECTION,
    STEP_SECTION,
    build_node,
    build_script,
    extract_body,
    extract_node,
    get_content,
)

SECTIONS = INGREDIENT_SECTION + STEP_SECTION
ATTRIBUTES = " ".join(f"a{index}" for index in range(MAX_UNCHECKED_SIZE // 4))
EXCESSIVE_MARKUP = [
    pytest.param("<br>" * MAX_TAG_COUNT, id="tags"),
    pytest.param(f"<p {ATTRIBUTES}>", id="attributes"),
]


@pytest.mark.parametrize("markup", EXCESSIVE_MARKUP)
def test_excessive_markup_is_not_parsed(markup):
    assert extract_body(SECTIONS + markup) is None


@pytest.mark.parametrize("markup", EXCESSIVE_MARKUP)
def test_json_ld_is_read_beside_excessive_markup(markup):
    assert get_content(extract_node(markup)) == CONTENT


def test_oversized_script_gives_way_to_displayed_text():
    script = build_script(build_node(name="Other", description="a" * MAX_TOTAL_SCRIPT_LENGTH))
    assert get_content(extract_body(script + SECTIONS)) == CONTENT
