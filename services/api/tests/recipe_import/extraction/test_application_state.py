import json

import pytest

from .pages import CONTENT, build_node, extract_body, get_content


def build_state_script(node):
    state = json.dumps({"props": {"pageProps": {"schema": node}}})
    return f'<script id="__NEXT_DATA__" type="application/json">{state}</script>'


def build_stream_script(payload):
    return f"<script>self.__next_f.push([1,{json.dumps(f'5:{json.dumps(payload)}')}])</script>"


@pytest.mark.parametrize(
    "script",
    [
        pytest.param(build_state_script(build_node()), id="object"),
        pytest.param(build_stream_script(["$", build_node()]), id="string"),
        pytest.param(build_stream_script({"__html": json.dumps(build_node())}), id="nested string"),
    ],
)
def test_reads_recipe_in_application_state(script):
    assert get_content(extract_body(script)) == CONTENT


def test_ignores_recipe_of_another_page():
    assert extract_body(build_state_script(build_node(name="Plum cake"))) is None


def test_ignores_invalid_state():
    assert extract_body('<script>load({"@type": Recipe, "recipeIngredient": [})</script>') is None
