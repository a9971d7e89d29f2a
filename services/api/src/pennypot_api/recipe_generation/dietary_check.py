"""Finds a food in a generated recipe that plainly breaks a requested dietary tag."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

from pennypot_api.recipe_generation.food_groups import EXCLUDED_GROUPS_BY_TAG, FoodGroup
from pennypot_api.recipe_generation.schemas import GeneratedRecipe

# A qualifier or negation before a term applies only within the same clause.
CLAUSE_BOUNDARY = re.compile(r"[,;:.()]|\b(?:and|with|plus|then)\b")
NEGATION = re.compile(
    r"\b(?:no|not|(?:without|instead of|in place of|looks? like|resembles?|size of)(?: \w+){0,2}) $"
)
ABSENCE_SUFFIX = re.compile(r" (?:free|sized?|like|substitute|alternative)\b")
# "Pasta (gluten free)" is qualified. "Butter (or vegan butter)" and "walnuts (omit if nut
# free)" still put the food in the recipe.
ALTERNATIVE = re.compile(r"\b(?:or|and|with|if|for|unless|omit|skip|swap|replace|substitute)\b")
# In a step these are also verbs or general words, as in "cream the sugar".
AMBIGUOUS_STEP_TERMS = frozenset(
    ("cream", "flour", "meat", "steak", "meatball", "noodle", "pasta", "bread", "pastry", "bun")
)


@dataclass(frozen=True)
class DietaryViolation:
    tag: str
    term: str


def find_dietary_violation(recipe: GeneratedRecipe, tags: list[str]) -> DietaryViolation | None:
    """Check `recipe` against the known `tags`. Free-text tags are left to the model."""
    lines = [_normalize_text(line) for line in recipe.ingredients]
    steps = [_normalize_text(step) for step in recipe.steps]
    for tag in map(_normalize_text, tags):
        for group in EXCLUDED_GROUPS_BY_TAG.get(tag, ()):
            if term := next(_find_recipe_terms(lines, steps, group), None):
                return DietaryViolation(tag, term)
    return None


def _find_recipe_terms(lines: list[str], steps: list[str], group: FoodGroup) -> Iterator[str]:
    for line in lines:
        yield from _find_terms(line, group)
    # A step says "the milk" for the listed oat milk, so only unlisted foods count in steps.
    listed_terms = {term for line in lines for term in group.terms.findall(line)}
    for step in steps:
        for term in _find_terms(step, group):
            if term not in listed_terms and term not in AMBIGUOUS_STEP_TERMS:
                yield term


def _find_terms(text: str, group: FoodGroup) -> Iterator[str]:
    text = group.exceptions.sub("_", text)
    for match in group.terms.finditer(text):
        clause_before = CLAUSE_BOUNDARY.split(text[: match.start()])[-1]
        text_after = text[match.end() :]
        remark_after = ALTERNATIVE.split(text_after.partition(".")[0])[0]
        is_absent = NEGATION.search(clause_before) or ABSENCE_SUFFIX.match(text_after)
        is_qualified = group.qualifiers.search(f"{clause_before};{remark_after}")
        if not is_absent and not is_qualified:
            yield match[1]


def _normalize_text(text: str) -> str:
    """Apply lower case, remove accents, and replace hyphens and whitespace with one space."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold().replace("’", "'"))
    return re.sub(r"[\s\-\u2010-\u2013]+", " ", re.sub(r"[\u0300-\u036f]", "", decomposed_text))
