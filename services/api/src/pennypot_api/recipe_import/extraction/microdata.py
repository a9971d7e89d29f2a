"""Reading of schema.org microdata and its RDFa equivalent."""

from collections import defaultdict
from itertools import islice

from lxml import etree

from .document import Element, keep_outermost
from .ingredients import build_ingredients
from .lines import Line, read_lines, read_text
from .recipe import RecipeFields
from .schema_org import read_recipe_node
from .steps import build_steps
from .text import split_markup

MAX_SCOPE_COUNT = 20
MAX_PROPERTY_COUNT = 1_000

INGREDIENT_PROPERTIES = {"recipeingredient", "ingredients", "ingredient"}
STEP_PROPERTIES = {"recipeinstructions", "instructions"}
SCALAR_PROPERTIES = {
    *("name", "recipeyield", "yield", "totaltime", "preptime", "cooktime", "inlanguage", "image"),
    *("suitablefordiet", "recipecategory", "keywords"),
}

find_recipe_scopes = etree.XPath(
    "descendant::*[contains(@itemtype, '/Recipe') or contains(@itemtype, '/recipe')"
    " or contains(@typeof, 'Recipe')]"
)
find_property_elements = etree.XPath("descendant::*[@itemprop or @property]")


def read_microdata(root: Element) -> list[RecipeFields]:
    """Return the recipes that microdata in `root` declares, in document order."""
    scopes = keep_outermost(find_recipe_scopes(root)[:MAX_SCOPE_COUNT])
    if scopes:
        return [_read_scope(scope) for scope in scopes]
    # Some templates mark the ingredients and steps but declare no Recipe around them.
    unscoped = _read_scope(root)
    if not unscoped.ingredients:
        return []
    return [RecipeFields(ingredients=unscoped.ingredients, steps=unscoped.steps)]


def _read_scope(scope: Element) -> RecipeFields:
    ingredient_elements, step_elements = [], []
    scalar_elements: defaultdict[str, list[Element]] = defaultdict(list)
    for element in islice(find_property_elements(scope), MAX_PROPERTY_COUNT):
        names = (element.get("itemprop") or element.get("property") or "").lower().split()
        for name in {name.removeprefix("schema:").removeprefix("v:") for name in names}:
            if name in INGREDIENT_PROPERTIES:
                ingredient_elements.append(element)
            elif name in STEP_PROPERTIES:
                step_elements.append(element)
            elif name in SCALAR_PROPERTIES and _is_direct_property(element, scope):
                scalar_elements[name].append(element)
    node: dict[str, object] = {
        name: [_read_scalar(element) for element in keep_outermost(elements)]
        for name, elements in scalar_elements.items()
    }
    fields = read_recipe_node(node, {})
    fields.ingredients = build_ingredients(_read_ingredient_lines(ingredient_elements))
    fields.steps = build_steps(
        line for element in keep_outermost(step_elements) for line in _read_content(element)
    )
    return fields


def _is_direct_property(element: Element, scope: Element) -> bool:
    """Return whether `element` describes `scope` and not a nested item, such as its author."""
    for ancestor in element.iterancestors():
        if ancestor is scope:
            return True
        if ancestor.get("itemscope") is not None or ancestor.get("typeof") is not None:
            return False
    return False


def _read_scalar(element: Element) -> str:
    value = element.get("content") or element.get("datetime") or element.get("src")
    link = element.get("href") if element.tag == "link" else None
    return value or link or read_text(element)


def _read_content(element: Element) -> list[Line]:
    return list(read_lines([element])) or list(map(Line, split_markup(element.get("content", ""))))


def _read_ingredient_lines(elements: list[Element]) -> list[Line]:
    """Return one line for each element, or all the lines of an element that holds a list."""
    lines: list[Line] = []
    outermost = keep_outermost(elements)
    for element in outermost:
        content = _read_content(element)
        if len(outermost) == 1 or sum(line.text[0].isdigit() for line in content) > 1:
            lines.extend(content)
        elif content:
            lines.append(Line(" ".join(line.text for line in content)))
    # A second layout can mark the whole list as one more ingredient.
    is_repeated = len(lines) > 2 and lines[-1].text.startswith(f"{lines[0].text} {lines[1].text}")
    return lines[:-1] if is_repeated else lines
