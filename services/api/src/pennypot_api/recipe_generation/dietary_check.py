"""Finds a food in a generated recipe that plainly breaks a requested dietary tag.

Wording that can be read both ways counts as a violation, which only costs a retry.
"""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass

from pennypot_api.recipe_generation.food_groups import (
    AMBIGUOUS_STEP_TERMS,
    EXCLUDED_GROUPS_BY_TAG,
    FoodGroup,
)
from pennypot_api.recipe_generation.schemas import GeneratedRecipe

# The first half of "gluten- and dairy-free".
SUSPENDED_FREE_COMPOUND = re.compile(r"\b(\w+)- (?:and|or) (?=\w+-free\b)")
# "No eggs or milk", "instead of soy sauce", "the size of a walnut".
ABSENCE_PREFIX = re.compile(
    r"\b(?:(?:no|not|not contain|free from)(?: \w+ or)?"
    r"|(?:without|instead of|in place of|(?:looks?|shred) like|resembles?"
    r"|(?:size|texture|consistency) of)(?: (?!and\b|with\b|then\b)\w+){0,2}) $"
)
# "Egg free", "walnut sized", "peanut butter alternative".
ABSENCE_SUFFIX = re.compile(
    r" (?:free|sized?|shaped|like|style"
    r"|(?:butter |white |sauce )?(?:substitute|alternative|replacer|replacement))\b"
)
# A qualifier before a term applies only within the same clause. "Gluten free, egg free pasta"
# is one clause, and "vegan or dairy butter" is two.
CLAUSE_BOUNDARY = re.compile(r"[;:.()]|,(?! \w+ free\b)|\b(?:and|or|with|plus|then)\b")
# A qualifier after a term applies in "pasta (gluten free)". It does not in "butter (or vegan
# butter)", "walnuts (omit if nut free)" or "butter, 50 g vegan cheese".
REMARK_BOUNDARY = re.compile(
    r"[.\d]|\b(?:or|and|with|then|the|if|for|unless|omit|skip|swap|replace|substitute)\b"
)
# "Regular or gluten free pasta" offers the unsuitable version too.
UNQUALIFIED_OPTION = re.compile(r"\b(?:regular|ordinary|normal|plain|whole|dairy) or \w+ ?\w* $")
# The examples in "gluten free pasta (penne or fusilli)" and "vegan cheese, such as cheddar".
EXAMPLE_LIST = re.compile(r"(?:\(|, such as )(?:\w+ ){0,2}\w+(?:(?:,| or) \w+)*\)?$")
CONDITION = re.compile(r"\(or\b|\b(?:regular|ordinary|normal|if|unless|optional|plus|and|with)\b")
# "Serve with crusty bread" adds a food, while "serve with the bread" refers to an earlier one.
SERVING_SUGGESTION = re.compile(
    r"\b(?:serve|top|finish|garnish|sprinkle|enjoy)\b[^.]*"
    r"\b(?:with|over|on|alongside) (?:(?!the\b)\w+,? )*$"
)
# "Butter the dish" uses the fat that the recipe lists.
VERB_OBJECT = re.compile(r" (?:the|a|an|each)\b")


@dataclass(frozen=True)
class DietaryViolation:
    tag: str
    term: str


@dataclass(frozen=True)
class _Mention:
    term: str
    text_before: str
    text_after: str


def find_dietary_violation(recipe: GeneratedRecipe, tags: list[str]) -> DietaryViolation | None:
    """Check `recipe` against the known `tags`. Free-text tags are left to the model."""
    lines = [_normalize_text(line) for line in recipe.ingredients]
    steps = [_normalize_text(step) for step in recipe.steps]
    for tag in dict.fromkeys(map(_normalize_text, tags)):
        for group in EXCLUDED_GROUPS_BY_TAG.get(tag, ()):
            if term := _find_ingredient_term(lines, group) or _find_step_term(steps, lines, group):
                return DietaryViolation(tag, term)
    return None


def _find_ingredient_term(lines: list[str], group: FoodGroup) -> str | None:
    for line in filter(group.terms.search, lines):
        product = _remove_qualified_examples(line, group)
        for mention in _find_mentions(_mask_suitable_foods(product, group), group):
            if not _is_absent(mention) and not _is_qualified(mention, group):
                return mention.term
    return None


def _find_step_term(steps: list[str], lines: list[str], group: FoodGroup) -> str | None:
    # A step says "the milk" for the listed oat milk, so only unlisted foods count.
    listed_terms = {
        mention.term
        for line in filter(group.terms.search, lines)
        for mention in _find_mentions(group.unrelated_phrases.sub("_", line), group)
        if not _is_absent(mention)
    }
    for step in filter(group.terms.search, steps):
        for mention in _find_mentions(_mask_suitable_foods(step, group), group):
            is_new_food = mention.term not in listed_terms and _is_added_food(mention)
            if is_new_food and not _is_absent(mention) and not _is_qualified(mention, group):
                return mention.term
    return None


def _remove_qualified_examples(line: str, group: FoodGroup) -> str:
    examples = EXAMPLE_LIST.search(line)
    if examples is None or CONDITION.search(examples[0]):
        return line
    product = line[: examples.start()]
    return product if group.qualifiers.search(product) and group.terms.search(product) else line


def _find_mentions(text: str, group: FoodGroup) -> Iterator[_Mention]:
    for match in group.terms.finditer(text):
        yield _Mention(match[1], text[: match.start()], text[match.end() :])


def _mask_suitable_foods(text: str, group: FoodGroup) -> str:
    return group.substitutes.sub("_", group.unrelated_phrases.sub("_", text))


def _is_absent(mention: _Mention) -> bool:
    return bool(
        ABSENCE_PREFIX.search(mention.text_before) or ABSENCE_SUFFIX.match(mention.text_after)
    )


def _is_qualified(mention: _Mention, group: FoodGroup) -> bool:
    if UNQUALIFIED_OPTION.search(mention.text_before):
        return False
    clause = CLAUSE_BOUNDARY.split(mention.text_before)[-1]
    remark = REMARK_BOUNDARY.split(mention.text_after)[0]
    return bool(group.qualifiers.search(clause) or group.qualifiers.search(remark))


def _is_added_food(mention: _Mention) -> bool:
    if AMBIGUOUS_STEP_TERMS.fullmatch(mention.term):
        return bool(SERVING_SUGGESTION.search(mention.text_before))
    return not (mention.term == "butter" and VERB_OBJECT.match(mention.text_after))


def _normalize_text(text: str) -> str:
    """Return `text` in the form that the patterns of `food_groups` are written for."""
    text = unicodedata.normalize("NFKD", text.casefold()).replace("’", "'").replace("&", " and ")
    text = re.sub(r"[\u0300-\u036f\"“”]", "", text)
    text = re.sub(r"[\u2010-\u2013]", "-", text)
    return re.sub(r"[\s-]+", " ", SUSPENDED_FREE_COMPOUND.sub(r"\1 free ", text))
