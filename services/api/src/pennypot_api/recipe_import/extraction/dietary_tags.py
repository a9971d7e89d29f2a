"""Mapping of the diets that a page declares to the app's dietary tags."""

import re
from collections.abc import Iterable

# Keys are case-folded, without separators. LowLactoseDiet is absent: it permits dairy.
TAGS_BY_TERM = {
    term: tag
    for tag, terms in {
        "vegetarian": "vegetarian vegetarisch végétarien vegetariano vegetariana vegetarisk",
        "vegan": "vegan végan végétalien vegano vegana vegansk veganistisch",
        "gluten-free": "glutenfree glutenfrei glutenvrij glutenfri sansgluten singluten semglúten"
        " senzaglutine",
        "dairy-free": "dairyfree milchfrei zuivelvrij",
        "nut-free": "nutfree nussfrei notenvrij",
        "halal": "halal",
    }.items()
    for term in terms.split()
}
IGNORED_PATTERN = re.compile(r"^(?:https?://(?:www\.)?schema\.org/|schema:)|[\s_-]|diet$")


def parse_dietary_tags(declarations: Iterable[str]) -> list[str]:
    """Return the tags named in `declarations`, each a comma-separated list of terms.

    Only a whole term counts, so "vegan option" and "not gluten-free" give no tag.
    """
    terms = (term for text in declarations for term in text.casefold().split(","))
    tags = (TAGS_BY_TERM.get(IGNORED_PATTERN.sub("", term.strip())) for term in terms)
    return list(dict.fromkeys(tag for tag in tags if tag))
