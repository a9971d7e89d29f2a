"""The English food names that each dietary tag rules out.

Every entry is a regular expression for whole words in lower case, without accents, with spaces
in place of hyphens. A plural ending is matched without being listed.
"""

import re
from dataclasses import dataclass


@dataclass(frozen=True)
class FoodGroup:
    terms: re.Pattern[str]
    # Phrases that contain a term but name another food, such as "coconut milk".
    exceptions: re.Pattern[str]
    # Words that mark a suitable version of a food, such as "vegan" in "vegan butter".
    qualifiers: re.Pattern[str]


def compile_phrases(phrases: str) -> re.Pattern[str]:
    """Compile a comma-separated list. The match's first group excludes the plural ending."""
    alternatives = "|".join(phrase.strip() for phrase in phrases.split(","))
    return re.compile(rf"\b({alternatives})(?:e?s)?\b")


def define_group(terms: str, exceptions: str, qualifiers: str) -> FoodGroup:
    return FoodGroup(*(compile_phrases(phrases) for phrases in (terms, exceptions, qualifiers)))


_VEGAN = "vegan, plant based"
_VEGETARIAN = f"{_VEGAN}, vegetarian, veggie, meatless, meat free, mock, quorn"
_PLANT_PROTEIN = "(?:soya?|tofu|tempeh|seitan|lentil|bean|mushroom|jackfruit|cauliflower|vegetable)"
_PLANT_BASE = (
    "(?:coconut|oat|soya?|rice|hemp|pea|flax|almond|cashew|hazelnut|macadamia|nut|plant|tofu)"
)
_GLUTEN_FREE_BASE = (
    "(?:rice|corn|maize|almond|coconut|chickpea|gram|buckwheat|potato|tapioca|oat|cassava"
    "|sorghum|millet|teff|quinoa|lentil)"
)
_PORK = """pork, bacon, ham, gammon, lard, lardon, pancetta, guanciale, prosciutto, speck,
    chorizo, salami, pepperoni, mortadella, nduja, black pudding, gelatine?"""

MEAT = define_group(
    terms=f"""{_PORK}, meat, meatball, beef, steak, sirloin, brisket, oxtail, veal, lamb, mutton,
        goat, venison, rabbit, chicken, turkey, duck, goose, quail, pheasant, sausage, pastrami,
        liver, suet, tallow, bone broth""",
    exceptions=f"""{_PLANT_PROTEIN} (?:steak|sausage|bacon|chorizo|meatball|meat|suet),
        (?:cabbage|celeriac|aubergine|eggplant) steak, coconut meat, beef tomato, steak knife,
        lamb'?s lettuce, chicken of the woods, (?:chicken|duck|goose|quail) egg, steak seasoning,
        goat(?:'?s'?)? (?:cheese|milk|yogh?urt|curd|butter), (?:chicken|beef) style""",
    qualifiers=_VEGETARIAN,
)

SEAFOOD = define_group(
    terms="""fish, shellfish, seafood, anchovy, anchovies, salmon, tuna, cod, haddock, pollock,
        hake, halibut, trout, mackerel, sardine, herring, tilapia, snapper, bass, bream, monkfish,
        swordfish, catfish, eel, prawn, shrimp, crab, crabmeat, lobster, crayfish, clam, mussel,
        oyster, scallop, squid, calamari, octopus, roe, caviar, bonito, dashi, worcestershire""",
    exceptions="""oyster mushroom, king oyster, mushroom oyster sauce, crab apple, fish slice,
        (?:kombu|shiitake|mushroom) dashi""",
    qualifiers=f"{_VEGETARIAN}, fish free",
)

DAIRY = define_group(
    terms="""milk, buttermilk, butter, ghee, cream, creme fraiche, half and half, yogh?urt, kefir,
        labneh, custard, whey, cheese, cheddar, parmesan, parmigiano, pecorino, grana padano,
        mozzarella, burrata, ricotta, mascarpone, feta, halloumi, paneer, gruyere, emmental,
        gouda, brie, camembert, gorgonzola, stilton, manchego, provolone, queso, cotija, quark,
        tzatziki, bechamel, white chocolate""",
    exceptions=f"""{_PLANT_BASE} (?:cream cheese|sour cream|milk|cream|yogh?urt|cheese|butter),
        (?:peanut|seed|sunflower|sesame|pistachio|cocoa|cacao|apple) butter, custard apple,
        butter (?:bean|lettuce), cream of (?:tartar|coconut), cream style corn""",
    qualifiers=f"{_VEGAN}, dairy free, non ?dairy",
)

EGGS_AND_HONEY = define_group(
    terms="egg, yolk, mayonnaise, mayo, aioli, meringue, honey",
    exceptions="""(?:flax|flaxseed|chia) egg, egg (?:replacer|plant),
        aquafaba (?:mayonnaise|mayo|meringue)""",
    qualifiers=f"{_VEGAN}, egg free, eggless",
)

GLUTEN = define_group(
    terms="""wheat, wholewheat, flour, barley, rye, spelt, farro, freekeh, bulgur, semolina,
        couscous, seitan, malt, beer, ale, lager, stout, bread, breadcrumb, panko, crouton,
        flatbread, baguette, ciabatta, focaccia, brioche, sourdough, bun, bagel, naan, pitt?a,
        chapati, tortilla, pastry, filo, phyllo, pizza (?:base|dough), cracker, biscuit, pasta,
        spaghetti, linguine, fettuccine, tagliatelle, pappardelle, penne, rigatoni, fusilli,
        farfalle, macaroni, orzo, lasagn[ae], ravioli, tortellini, gnocchi, noodle, udon, ramen,
        soy sauce, hoisin, teriyaki sauce""",
    exceptions=f"""{_GLUTEN_FREE_BASE} (?:flour|tortilla|cracker|noodle|ramen(?: noodle)?),
        {_GLUTEN_FREE_BASE} (?:pasta|penne|fusilli|spaghetti),
        (?:glass|kelp|shirataki|vermicelli|stick|bean|courgette|zucchini) noodle, spaghetti squash,
        courgette spaghetti, cauliflower couscous, tamari soy sauce, tortilla chip, ginger ale,
        (?:ginger|root) beer, pasta sauce, pastry brush""",
    qualifiers="gluten free",
)

NUTS = define_group(
    terms="""nut, peanut, groundnut, almond, cashew, walnut, pecan, hazelnut, pistachio,
        macadamia, chestnut, marzipan, praline, frangipane, nutella, amaretto, amaretti, pesto,
        satay, dukkah, romesco""",
    exceptions="water chestnut, chestnut mushroom, nut brown, (?:seed|sunflower|pumpkin) pesto",
    qualifiers="nut free",
)

PORK_AND_ALCOHOL = define_group(
    terms=f"""{_PORK}, wine, beer, ale, lager, stout, hard cider, dry cider, sherry, port, marsala,
        madeira, vermouth, champagne, prosecco, sake, mirin, shaoxing, brandy, cognac, rum, vodka,
        gin, whiske?y, bourbon, tequila, liqueur, amaretto, kirsch""",
    exceptions="""(?:beef|turkey|chicken|lamb|soya?) (?:bacon|ham|chorizo|salami|pepperoni),
        (?:beef|fish) gelatine?, (?:wine|sherry|champagne) vinegar, (?:ginger|root) beer,
        ginger ale, bourbon vanilla""",
    qualifiers=f"{_VEGETARIAN}, halal, alcohol free, non ?alcoholic",
)

EXCLUDED_GROUPS_BY_TAG: dict[str, tuple[FoodGroup, ...]] = {
    "vegetarian": (MEAT, SEAFOOD),
    "vegan": (MEAT, SEAFOOD, DAIRY, EGGS_AND_HONEY),
    "gluten free": (GLUTEN,),
    "dairy free": (DAIRY,),
    "nut free": (NUTS,),
    "halal": (PORK_AND_ALCOHOL,),
}
