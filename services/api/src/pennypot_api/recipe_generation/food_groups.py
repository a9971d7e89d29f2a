"""The English food names that each dietary tag rules out.

Every entry is a regular expression for whole words in lower case, without accents, with spaces
in place of hyphens. A plural ending is matched without being listed.
"""

import re
from dataclasses import dataclass


@dataclass(frozen=True)
class FoodGroup:
    terms: re.Pattern[str]
    # Phrases that contain a term but name an unrelated thing, such as "butter beans".
    unrelated_phrases: re.Pattern[str]
    # Suitable foods that a step may call by the term alone, such as "oat milk".
    substitutes: re.Pattern[str]
    # Words that mark a suitable version of any term, such as "vegan" in "vegan butter".
    qualifiers: re.Pattern[str]


def compile_phrases(phrases: str) -> re.Pattern[str]:
    """Compile a comma-separated list. The match's first group excludes the plural ending."""
    alternatives = "|".join(phrase.strip() for phrase in phrases.split(","))
    return re.compile(rf"\b({alternatives})(?:e?s)?\b")


def define_group(
    *, terms: str, unrelated_phrases: str, substitutes: str, qualifiers: str
) -> FoodGroup:
    return FoodGroup(*map(compile_phrases, (terms, unrelated_phrases, substitutes, qualifiers)))


_VEGAN = "vegan, plant based"
_VEGETARIAN = f"{_VEGAN}, vegetarian, veggie, meatless, meat free, mock, quorn"
_PLANT_PROTEIN = (
    "(?:soya?|tofu|tempeh|seitan|lentil|bean|chickpea|mushroom|portobello|jackfruit|cauliflower"
    "|cabbage|celeriac|aubergine|eggplant|potato|carrot|coconut|walnut|vegetable)"
)
_MUSHROOM = "(?:shiitake|cremini|chestnut|button|portobello)"
_TREE_NUT = "almond|cashew|hazelnut|macadamia|pecan|pistachio|walnut|nut"
_PLANT_BASE = f"(?:{_TREE_NUT}|coconut|oat|soya?|rice|hemp|pea|flax|plant|tofu)(?: based)?"
_DAIRY_STYLE = "(?:sour|single|whipped|whipping|cooking|condensed|evaporated|greek(?: style)?)"
_GLUTEN_FREE_BASE = (
    f"(?:{_TREE_NUT}|rice|corn|maize|masa harina|coconut|chickpea|garbanzo|gram|bean|pea|lentil"
    "|soya?|buckwheat|potato|tapioca|arrowroot|oat|cassava|sorghum|millet|teff|quinoa|konjac)"
)
_PASTA = (
    "(?:pasta|spaghetti|linguine|fettucc?ine|tagliatelle|pappardelle|bucatini|penne|rigatoni|ziti"
    "|fusilli|rotini|farfalle|orecchiette|conchiglie|ditalini|macaroni|orzo|lasagn[ae]|cannelloni)"
)
_PORK_TERMS = """pork, bacon, ham, jamon, gammon, lard, lardon, pancetta, guanciale, prosciutto,
    speck, chorizo, salami, pepperoni, mortadella, nduja, andouille, kielbasa, bratwurst,
    (?:back|spare) ?rib, black pudding, gelatine?"""

MEAT = define_group(
    terms=f"""{_PORK_TERMS}, meat, meatball, mince, beef, steak, sirloin, rib ?eye, short rib,
        brisket, oxtail, veal, lamb, mutton, goat, venison, bison, rabbit, chicken, drumstick,
        turkey, duck, goose, quail, pheasant, pigeon(?! pea), guinea fowl, loin chop, sausage,
        frankfurter, pastrami, liver, suet, tallow, schmaltz, bone broth,
        (?:hamburger|hot ?dog)(?! (?:bun|roll))""",
    unrelated_phrases="""coconut meat, meat thermometer, beef tomato, lamb'?s lettuce,
        chicken of the woods, (?:chicken|duck|goose|quail) egg, steak (?:knife|sauce|seasoning),
        goat(?:'?s'?)? (?:cheese|milk|yogh?urt|curd|butter), duck sauce""",
    substitutes=f"""{_PLANT_PROTEIN} (?:steak|sausage|bacon|chorizo|meatball|meat|mince|suet),
        (?:halloumi|paneer) steak, (?:beyond|impossible) (?:meat|beef|sausage)""",
    qualifiers=_VEGETARIAN,
)

SEAFOOD = define_group(
    terms="""fish, shellfish, seafood, anchovy, anchovies, salmon, tuna, cod, haddock, pollock,
        hake, halibut, trout, mackerel, sardine, herring, kipper, tilapia, snapper, (?:sea)?bass,
        bream, branzino, sole, flounder, plaice, mahi mahi, monkfish, swordfish, catfish,
        whitefish, eel, prawn, shrimp, langoustine, scampi, crab, crabmeat, lobster, cra[wy]fish,
        clam, mussel, oyster, scallop, squid, calamari, octopus, roe, caviar, bonito, katsuobushi,
        dashi, nam pla, xo sauce, caesar dressing, worcestershire, mullet, whiting""",
    unrelated_phrases=rf"""(?:oyster|lobster) mushroom, king oyster, crab apple, fish slice,
        oyster\W+(?:or |and )?{_MUSHROOM}, {_MUSHROOM}\W+(?:or |and )?oyster(?! sauce),
        seafood seasoning""",
    substitutes="mushroom oyster sauce, (?:kombu|shiitake|mushroom) dashi, chickpea tuna",
    qualifiers=f"{_VEGETARIAN}, (?:fish|anchovy) free",
)

DAIRY = define_group(
    terms="""milk, buttermilk, butter, ghee, (?:butter|ice)?cream, creme fraiche, crema,
        half and half, yogh?urt, skyr, kefir, labneh, custard, whey, dulce de leche, cheese,
        cheesecake, cheddar, parm(?:esan|igiano)?, pecorino, grana padano, asiago, mozzarella,
        bocconcini, burrata, ricotta, mascarpone, feta, halloumi, paneer, gruyere, comte, emmental,
        fontina, gouda, brie, camembert, chevre, gorgonzola, roquefort, stilton, manchego,
        provolone, (?:monterey|pepper) jack, queso, cotija, quark, tzatziki, raita, bechamel,
        hollandaise, alfredo sauce, ranch dressing, pesto, lemon curd, brioche, croissant,
        chantilly, eggnog, white (?:baking )?chocolate""",
    unrelated_phrases=f"""(?:{_TREE_NUT}|peanut|seed|sunflower|pumpkin|sesame|tahini) butter,
        (?:cocoa|cacao|shea|apple) butter, butter (?:bean|lettuce|knife), bread and butter pickle,
        custard apple, cream of (?:tartar|coconut), balsamic cream, cheese (?:cloth|grater)""",
    substitutes=f"""{_PLANT_BASE} (?:{_DAIRY_STYLE} )?(?:cream cheese|milk|cream|yogh?urt),
        {_PLANT_BASE} (?:butter|cheese|parmesan|ricotta|feta|crema), vegetable ghee""",
    qualifiers=f"{_VEGAN}, (?:dairy|milk) free, non ?dairy",
)

EGGS_AND_HONEY = define_group(
    terms="egg, eggwash, yolk, mayonnaise, mayo, aioli, meringue, honey",
    unrelated_phrases="egg plant, honey (?:mango|melon|dew)",
    substitutes="(?:flax|flaxseed|chia) egg, aquafaba (?:mayonnaise|mayo|meringue)",
    qualifiers=f"{_VEGAN}, egg free, eggless",
)

GLUTEN = define_group(
    terms=f"""{_PASTA}, wheat, wholewheat, durum, vital gluten, flour, barley, rye, spelt, farro,
        freekeh, bulgur, semolina, couscous, seitan, malt, beer, ale, lager, stout, bread,
        breadcrumb, panko, crouton, toast, flatbread, baguette, ciabatta, focaccia, brioche,
        challah, sourdough, bun, (?:dinner|sub|hoagie) roll, bagel, croissant, english muffin,
        naan, pitt?a, chapati, roti, tortilla, wraps, pastry, pie (?:crust|shell), filo, phyllo,
        pizza (?:base|dough|crust), (?:wonton|dumpling|gyoza) (?:wrapper|skin), matzo, cracker,
        pretzel, biscuit, digestive, gingersnap, ladyfinger, oreo, cake mix, ravioli, tortellini,
        gnocchi, noodle, udon, ramen, soba, soya? sauce, shoyu, hoisin, teriyaki sauce""",
    unrelated_phrases="""spaghetti squash, pasta (?:sauce|(?:cooking )?water), pastry brush,
        tortilla chip, lettuce wraps, ginger ale, (?:ginger|root) beer, bread and butter pickle,
        bread knife""",
    substitutes=f"""{_GLUTEN_FREE_BASE} (?:flour|tortilla|cracker|noodle|{_PASTA}),
        (?:rice ramen|100% buckwheat soba)(?: noodle)?,
        (?:glass|kelp|shirataki|vermicelli|stick|courgette|zucchini) (?:noodle|spaghetti),
        cauliflower (?:couscous|pizza (?:base|crust)), tamari soy sauce""",
    qualifiers="gluten free, gf",
)

NUTS = define_group(
    terms=f"""(?:{_TREE_NUT}|peanut)(?:milk|butter)?, groundnut, pinenut, pignoli, filbert,
        chestnut, marzipan, praline, nougat, gianduja, frangipane, nutella, amaretto, amaretti,
        frangelico, pesto, satay, dukkah, romesco""",
    unrelated_phrases="""water chestnut, chestnut mushroom, nut brown, (?:tiger|soya?|corn) nut,
        nut milk bag""",
    substitutes="(?:seed|sunflower|pumpkin) pesto",
    qualifiers="nut free",
)

PORK = define_group(
    terms=_PORK_TERMS,
    unrelated_phrases="(?:beef|lamb) (?:back|spare) ?rib",
    substitutes="""(?:beef|veal|turkey|chicken|lamb|soya?) (?:bacon|ham|chorizo|salami|pepperoni),
        (?:beef|turkey|chicken) (?:andouille|kielbasa|bratwurst), (?:beef|fish) gelatine?""",
    qualifiers=f"{_VEGETARIAN}, halal",
)

ALCOHOL = define_group(
    terms="""wine, chardonnay, sauvignon, pinot, merlot, beer, ale, lager, stout, guinness,
        (?:hard|dry) cider, sherry, port, marsala, madeira, vermouth, champagne, prosecco, sake,
        soju, mirin, shaoxing, brandy, cognac, armagnac, calvados, rum, vodka, gin, whiske?y,
        bourbon, tequila, liqueur, amaretto, kirsch, cointreau, grand marnier, triple sec,
        kahlua""",
    unrelated_phrases="""(?:wine|sherry|champagne|chardonnay|shaoxing)(?: wine)? vinegar,
        bourbon vanilla, madeira cake, port salut, champagne mango""",
    substitutes="(?:ginger|root) beer, ginger ale",
    qualifiers="halal, alcohol free, non ?alcoholic",
)

EXCLUDED_GROUPS_BY_TAG: dict[str, tuple[FoodGroup, ...]] = {
    "vegetarian": (MEAT, SEAFOOD),
    "vegan": (MEAT, SEAFOOD, DAIRY, EGGS_AND_HONEY),
    "gluten free": (GLUTEN,),
    "dairy free": (DAIRY,),
    "nut free": (NUTS,),
    "halal": (PORK, ALCOHOL),
}

# Terms that a step also uses as a verb, or for something made from suitable ingredients, as in
# "cream the sugar" and "cook each flatbread".
AMBIGUOUS_STEP_TERMS = compile_phrases(
    """meat, meatball, mince, steak, cream, cheese, cheesecake, buttermilk, custard, bechamel,
    crema, raita, tzatziki, pesto, satay, mayonnaise, mayo, aioli, meringue, flour, bread, toast,
    flatbread, tortilla, wraps, bun, pastry, pie crust, noodle, pasta, gnocchi"""
)
