/** Turns space-separated words into a regular expression alternation. */
function joinAlternatives(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`
}

export const APPROXIMATION = String.raw`(?:(?:about|approximately|approx|around|roughly|at least|up to|circa|ca|etwa|environ|plm|ongeveer|ungefähr|cirka|cca|aprox|env|kb|ok|max)\b\.? ?|(?:około|около|примерно) |(?:[~≈±約约]|\+?/-) ?)`

/** The ending of "egg(s)" and "Zwiebel(n)". */
export const OPTIONAL_PLURAL = String.raw`\((?:e?[sn]|er?)\)`

const OPTIONAL_PLURAL_PATTERN = new RegExp(OPTIONAL_PLURAL, 'g')

export function removeOptionalPlurals(text: string): string {
  return text.replace(OPTIONAL_PLURAL_PATTERN, '')
}

/** Describes the size of an item or how full a measure is. */
export const SIZE_WORD = `(?:(?:very |extra[- ])?${joinAlternatives(`
  small medium large big jumbo little tiny huge sm md med lg lge xl
  gr kl (?:mittel|m\\.-)?gro(?:ß|ss)e[nrs]? kleine[nrs]? grote
`)}(?:[- ]sized?)?\\.?)`

/** Describes a unit, and is part of the name anywhere else ("thick cream"). */
export const UNIT_ADJECTIVE = joinAlternatives(`
  heaped heaping level rounded scant generous good healthy hefty full whole
  thick thin fat plump long packed fresh (?:thumb|walnut|good)[-\\s]sized?
  gestr\\.? geh\\.? gehäufter? gestrichener? púpozott
`)

export const PREPARATION_ADVERB = joinAlternatives(`
  very finely thinly thickly roughly coarsely freshly lightly loosely firmly
  tightly tight diagonally well gently slightly fully preferably
`)

/** Work that the cook does, so it does not change what is bought. */
export const PREPARATION_VERB = joinAlternatives(`
  beaten blanched chilled chopped cleaned cored crumbled crushed cubed deseeded
  deveined diced drained grated halved hulled juiced julienned mashed melted
  minced packed peeled picked pitted pureed puréed quartered rinsed scrubbed
  seeded shaved shelled shredded shucked sieved sifted sliced slit slivered smashed
  snipped soaked softened squeezed steamed stemmed strained thawed toasted torn
  trimmed warmed washed whisked zested
`)

/** Changes what is bought, so it stays in the name wherever it stands. */
export const PRODUCT_STATE = joinAlternatives(`
  canned tinned cooked dried frozen ground smoked salted unsalted
`)

/** Names a variety, so it stays in the name when it follows it: "sugar, brown". */
export const PRODUCT_VARIETY = joinAlternatives(String.raw`
  red green yellow white brown black dark milk plain wholemeal self[-\s]ra?ising
`)

/** Foods that are bought by count, with the weight of one: "2 150 g steaks". */
export const PORTION_NOUN = joinAlternatives(String.raw`
  \p{L}*fill?et(?=s) fillet \p{L}*steak breast thigh chop cutlet burger shank
  loaf ball yogh?urt(?=s)
`)

/** German and Dutch foods that are counted, so "gr." before one is their size. */
export const LARGE_COUNTED_FOOD = joinAlternatives(String.raw`
  ei(?:er|eren|gelb|weiß)? ui(?:en)? paprikas?(?!\s\p{L})
  \p{L}*(?:zwiebel|kartoffel|tomate|möhre|karotte|gurke|rübe|schote|zehe|knolle|aubergine|schalotte|zitrone|limette|orange|banane|birne|[aä]pfel|appel|wortel|zucchini|avocado|mango|kohlrabi|kohl|kürbis|kopf|lauch(?<!(?:knob|schnitt|bär)lauch)|porree|champignon|brokkoli|brust|filet|schnitzel|hähnchen|brötchen)(?:e?n|s)?
`)

/** The unit after a number: "cm", "-inch" or an inch mark. Captures a metric one. */
export const LENGTH_UNIT = String.raw`[ -]{0,2}(?:(cm|mm)\b|inch(?:es)?\b|in\b\.?|["”″]|'')`

/** Liquids and pastes, which are the same product in a can or another package. */
export const LIQUID_FOOD = joinAlternatives(String.raw`
  milk cream broth stock soup sauce paste pur[eé]e passata juice beer cider cola
  coke soda
`)

/** Foods that are measured by length: "2 inch ginger". */
export const LENGTH_MEASURED_FOOD = joinAlternatives(String.raw`
  ginger galangal turmeric cinnamon lemon\s?grass horseradish kombu daikon
  cucumber leek adrak dalchini ingwer gember gingembre jengibre gengibre zenzero
  ingef[äæ]ra? imbir имбир
`)

/** Products whose name starts with a preparation verb. */
export const PREPARED_PRODUCT = joinAlternatives(String.raw`
  minced\s(?:beef|pork|lamb|turkey|chicken|veal|meat|steak)
  crushed\s(?:red\s(?:pepper|chil)|chill?i|tomato|pineapple|ice)
  toasted\ssesame\soil
  (?:slivered|blanched)\salmond
  shredded\s(?:coconut|wheat|suet)
  sliced\s(?:white\s)?bread
  mashed\spotato
`)

/** Words that cannot end a name, so a comma after one does not start a note. */
export const NAME_ADJECTIVE = joinAlternatives(`
  boneless skinless seedless bone-in skin-on fresh ripe firm soft hard cold
  warm hot raw cooked uncooked dried dry frozen whole lean thick thin plain
  sweet unsalted unsweetened unbleached organic free-range good-quality
  low[-\\s]fat low[-\\s]sodium fat-free full-fat non-?fat fine coarse light dark
  roasted smoked crusty stale day-old crisp tart natural smooth creamy mild young
`)

/** Starts a note even when no comma precedes it. */
export const NOTE_OPENER = joinAlternatives(String.raw`
  for to\s(?:taste|serve|garnish|decorate|finish|dust|coat|cover|drizzle|top|glaze|season|sprinkle|line|grease|fry|make)
  as\s(?:needed|required|desired|necessary|per\staste) if at\sroom such\sas like plus
  preferably optional divided cut\s(?:in|into|up) that which about
  made\s(?:with|from) mixed\swith dissolved\sin from\s(?:\d\S*|about)
  nach\s(?:geschmack|belieben) zum naar\ssmaak efter\ssmag etter\ssmak
  по\sвкусу do\ssmaku à(?=\s\d) al\sgusto a\sgosto q\.?b\.? ízlés\sszerint selon pour til\s(?:stegning|steking|servering|pynt) till\s(?:stekning|servering)
`)

/** Stands in for a quantity, before or after the name. */
export const UNMEASURED_AMOUNT = joinAlternatives(String.raw`
  q\.b\. n\.\s?b\. etwas some (?:a\s)?few several additional extra(?![-\s](?:virgin|firm|lean|large|sharp|thick|strong|fine|hot|dry|wide|mature)) a\slittle (?:a\s)?couple(?:\sof)? beetje
  ízlés\sszerint 適量 適宜 少々 适量 少许
`)
