"""Words that label the parts of a recipe, and units, in the supported languages.

No entry is specific to one site. Each constant holds regular expression alternatives.
"""

import re

MAX_LABEL_LENGTH = 90

INGREDIENT_LABELS = (
    r"(?:the |recipe |list of |liste des |les |lista de |gli )?ingr[eé]di[eë]?[ne]\w*"
    r"|what you(?:.ll| will)? need|you(?:.ll| will) need|shopping list"
    r"|zutaten\w*|benodigdheden|dit heb je nodig|wat heb je nodig|du trenger|det skal du bruge"
    r"|składniki|suroviny|hozzávalók|sastojci|sestavine|ainekset|raaka-aineet|koostisosad"
    r"|malzemeler\w*|υλικ[άα]|συστατικ[άα]|ингредиенты|інгредієнти|продукты|продукти|съставки"
    r"|bahan(?:-bahan)?|nguyên liệu|ส่วนผสม|วัตถุดิบ|सामग्री|المكونات|المقادير|מצרכים|מרכיבים"
    r"|材料|用料|食材|原料|재료"
)
STEP_LABELS = (
    r"(?:the |recipe |cooking |baking )?(?:instructions?|directions?|method|procedure|steps)"
    r"|preparation(?: method| steps)?|how to (?:make|cook|prepare)(?: .*)?|step.by.step(?: .*)?"
    r"|what to do|préparation(?: de la recette)?|(?:les )?étapes(?: .*)?|réalisation"
    r"|zubereitung\w*|anleitung|so geht.?s|so wird.?s gemacht|arbeitsschritte"
    r"|bereiding\w*|werkwijze|instructies|zo maak je(?: .*)?|aan de slag"
    r"|preparación|elaboración|instrucciones|pasos|paso a paso|cómo (?:hacer|preparar)(?: .*)?"
    r"|preparazione|procedimento|istruzioni|come (?:fare|preparare)\b.*"
    r"|modo de (?:preparo|fazer|preparação|preparación)|preparação|preparo|instruções"
    r"|fremgangsmåde|fre?a?mgangsmåte|sådan gør du|slik gjør du|gör så här|instruktioner"
    r"|tillagning|przygotowanie(?: krok po kroku)?|sposób przygotowania|wykonanie"
    r"|příprava|postup(?: přípravy| prípravy)?|elkészítés\w*|priprema|priprava|mod de preparare"
    r"|valmistus(?:ohje)?|ohje|(?:hazırlanışı|yapılışı)|εκτέλεση|μέθοδος|διαδικασία"
    r"|(?:способ |пошаговое )?приготовлени[ея]|приготування|начин на приготвяне"
    r"|cara membuat(?: .*)?|cách làm|วิธีทำ|विधि|طريقة التحضير|אופן ה?הכנה"
    r"|(?:.*の)?作り方|手順|(?:.*的)?做法(?:步骤)?|作法|步骤|步驟|만드는 ?법|조리 ?순서"
)
# Labels of the sections that follow ingredients or steps.
OTHER_LABELS = (
    r"(?:recipe |cook.s |chef.s |top )?(?:notes?|tips?)|(?:\w+ ){1,2}tips"
    r"|(?:notes|tips)(?:,| &| and) .*|storage|variations|nutrition\w*(?: .*)?"
    r"|(?:\w+ )?(?:equipment|tools)(?: .*)?"
    r"|(?:\d+ )?(?:comments?|reviews?)|leave a (?:reply|comment)|share(?: this.*)?|video|tags"
    r"|related(?: .*)?|you (?:may|might) also.*|more recipes.*|did you (?:make|try|like).*"
    r"|utensilien|nährwert\w*|tipps?|kommentare|voedingswaarde\w*|reacties|ustensiles|matériel|conseils?"
    r"|astuces?|commentaires|notas?|consejos|comentarios|dicas?|comentários|consigli|commenti"
)
STEP_WORDS = (
    r"step|schritt|stap|[ée]tape|paso|passo|passaggio|krok|steg|trin+|vaihe|lépés|шаг|βήμα|步骤"
)
SERVING_WORDS = (
    r"servings?|serves|people|pers\w*|portion\w*|por[csz]\w*|porç\w*|pessoas|raciones|comensales"
    r"|parts|slices|osob\w*|osób|adag|főre|annosta|kişilik|порци\w*|μερίδες|人分|人前|人份|인분"
)
YIELD_WORDS = r"serves|servings?|yields?|makes|feeds|portion(?:s|en|er)?|porciones|personnes"
SHOPPING_LIST_WORDS = (
    r"shopping list|einkaufsliste|boodschappenlijst\w*|liste de courses|lista de (?:la )?compras?"
    r"|lista della spesa|inköpslistan?|indkøbslisten?|handlelisten?"
)
TOTAL_TIME_WORDS = (
    r"total(?: time)?|ready in|temps total|gesamtzeit|totale tijd|tiempo total|tempo totale?"
)
MEASURE_UNITS = (
    r"[mk]?g|grs?|gms?|(?:kilo)?gram\w*|kilos?|[mcd]?l|(?:milli)?lit(?:re|er|ro)s?|litri"
    r"|(?:fl\.? ?)?oz"
    r"|ounces?|lbs?|pounds?|pints?|quarts?|qts?|gallons?|tbsps?|tbs|tsps?|tablespoons?|teaspoons?"
    r"|г|гр|кг|мл|л|γρ|克|毫升"
)
KITCHEN_UNITS = (
    r"cups?|c|cloves?|cans?|pinch|el|tl|msk|tsk|spsk|ss|ts|ek|tk|dkg|db|stk|stück|prise|cs|cc"
    r"|cuill\w*|cucchia\w*|cucharad\w*|colher\w*|xícaras?|tazas?|łyż\w*|szklan\w*|sztuk\w*|шт|ст"
)


def _compile_label(alternatives: str, suffix: str = "") -> re.Pattern[str]:
    """Compile a pattern for a whole line, with optional decoration and a trailing parenthesis."""
    return re.compile(rf"\W*(?:{alternatives}){suffix}\W*(?:[(（].*)?", re.IGNORECASE)


INGREDIENT_LABEL_PATTERN = _compile_label(
    INGREDIENT_LABELS,
    suffix=r"(?:\W+(?:for|für|pour|para|per|voor|til|na|list|needed|на|для|\d+)\b.*)?",
)
STEP_LABEL_PATTERN = _compile_label(
    STEP_LABELS, suffix=r"(?: (?:of|de|del|della|dei|delle|di|du|des|van|do|da) [^.]*)?"
)
OTHER_LABEL_PATTERN = _compile_label(
    OTHER_LABELS, suffix=r"(?: (?:for|from|für|pour|para|per|voor) [^.:]*)?"
)


def is_ingredient_label(text: str) -> bool:
    """Return whether `text` is the heading of an ingredient section."""
    return _matches_label(INGREDIENT_LABEL_PATTERN, text)


def is_step_label(text: str) -> bool:
    """Return whether `text` is the heading of a step section."""
    return _matches_label(STEP_LABEL_PATTERN, text)


def is_other_label(text: str) -> bool:
    """Return whether `text` is the heading of a section with neither ingredients nor steps."""
    return _matches_label(OTHER_LABEL_PATTERN, text)


def _matches_label(pattern: re.Pattern[str], text: str) -> bool:
    return len(text) <= MAX_LABEL_LENGTH and pattern.fullmatch(text) is not None
