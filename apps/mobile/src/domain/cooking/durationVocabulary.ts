export const SECONDS_PER_MINUTE = 60
export const SECONDS_PER_HOUR = 3600

export interface TimeUnit {
  seconds: number
  /** Matches the unit at the start of lower-case text. */
  pattern: RegExp
}

const WORD_END = String.raw`(?![\p{L}'’])`

/** `words` end at a word boundary; `symbols` belong to scripts without spaces. */
const defineUnit = (
  seconds: number,
  words: string,
  symbols: string
): TimeUnit => ({
  seconds,
  pattern: new RegExp(
    `^(?:(?:${words.trim().split(/\s+/).join('|')})${WORD_END}|${symbols})`,
    'u'
  ),
})

export const TIME_UNITS: TimeUnit[] = [
  defineUnit(
    SECONDS_PER_HOUR,
    String.raw`h hs hrs? hours? std stunden? heures? horas? or[ae] uur uren tim
    timm(?:e|ar) tunti[a-z]* godz\p{L}* hodin\p{L}* ór[aá]\p{L}* saat giờ
    jam(?!\s(?:jar|pot|tart|dough?nut|donut|sandwich)) ч(?!\.?\s?л(?:ож|(?!\p{L})))
    час(?:а|ов)? годин\p{L}* ώρ(?:α|ες) ساعة ساعات שעות घंटे`,
    '時間|个?小时|個?小時|시간|ชั่วโมง'
  ),
  defineUnit(
    SECONDS_PER_MINUTE,
    String.raw`mins? mn minu\p{L}* minú\p{L}* perc(?:ig|et|re|en|cel|es|nyi|enként)? dakika dk menit phút
    мин(?:ут\p{L}*)? хв(?:илин\p{L}*)? λεπτά دقيقة دقائق דקות मिनट`,
    // 分 also forms fractions and degrees, as in 3分の1, 8分目 and 7分立て.
    '分[钟鐘]|分(?!の ?\\d|[目立満满熟之量割])|분(?!의)|นาที'
  ),
  defineUnit(
    1,
    String.raw`secs? sek seg second[eis]? seconde[ns] sekun\p{L}* segundos?
    másodperc\p{L}* saniye detik giây сек(?:унд\p{L}*)? δευτερόλεπτα`,
    '秒[钟鐘]?|초|วินาที'
  ),
]

/** Hours in Danish and Norwegian, but ordinary words in English. */
export const NORDIC_HOUR = defineUnit(SECONDS_PER_HOUR, 'timer?', 't\\.')
export const NORDIC_LANGUAGES = ['da', 'nb', 'nn', 'no']

/** Unambiguous only after a larger unit, as in "1h 30m" and "2 min 30 s". */
export const TRAILING_TIME_UNITS: TimeUnit[] = [
  { seconds: SECONDS_PER_MINUTE, pattern: /^m(?!\p{L})/u },
  { seconds: 1, pattern: /^s(?![\p{L}'’])/u },
]

const SMALL_NUMBERS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' '
  )
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')
const NUMBER_WORD_PATTERN = new RegExp(
  String.raw`\b(?:(${TENS.join('|')})(?:[- ](${SMALL_NUMBERS.slice(0, 9).join('|')}))?|(${SMALL_NUMBERS.join('|')}))\b`,
  'g'
)

const HOUR_WORD = '(?:hour|stunde|heure|hora|ora|uur|timme)'

/** Applied in order, after number words have become digits. */
const PHRASE_REPLACEMENTS: [RegExp, string][] = [
  // The number of "gas mark 4 - 25 minutes" is neither a bound nor an integer part.
  [/(?:^step|\b(?:at gas|gas mark|thermostat)) \d+(?= (?:- )?[\d¼-¾])/g, ''],
  [/\b(?:an?|1) hundred(?: and)? (\d\d)\b/g, '1$1'],
  // After "at", "18:00 h" is a time of day.
  [
    /(?<!\b(?:at|by|until|um|bis) )\b(\d{1,2}):([0-5]\d) ?(?:h|hrs?|hours?|std|stunden?)\b/g,
    '$1 h $2 min',
  ],
  [/\b(\d{1,2}):([0-5]\d) ?min\p{L}*/gu, '$1 min $2 sec'],
  // These decimals of an hour are always meant as minutes: "1.30 hrs".
  [/\b(\d)[.,](10|15|20|30|40|45) ?(?:h|hrs?|hours?|std)\b/g, '$1 h $2 min'],
  [/\b(\d), 5(?= (?:std|stunde|heure|hora|uur))/g, '$1.5'],
  // "2/3 minutes" is a range, and the singular "3/4 minute" is a fraction.
  [
    /(?<![\d.,]|\d[ -]|and )([2-9]) ?\/ ?(\d\d?)(?= ?(?:min(?!ute\b)|mn|sec))/g,
    '$1-$2',
  ],
  [
    /(?:\b3\/4|¾|\btrois quarts) d['’]heure\b|\bdreiviertel ?stunde\b/g,
    '45 min',
  ],
  [/(?:\b1\/4|¼) d['’]heure\b/g, '15 min'],
  [/полтора часа|półtorej godziny/g, '90 min'],
  [/pół godziny/g, '30 min'],
  [/\b(\d+) and (?:a|1)[- ]half\b/g, '$1.5'],
  [/\b(?:3|3\/4)[- ](?:quarters )?of an hour\b/g, '45 min'],
  [/\b(?:quarter|1\/4)(?: of an)?[- ]hour\b|\bquart d['’]heure\b/g, '15 min'],
  [/\b(?:viertelstunde|kwartier|cuarto de hora|quarto d['’]ora)\b/g, '15 min'],
  [/\bmezz['’]?ora\b|полчаса|半个?小[时時]/g, '30 min'],
  [/\b(?:anderthalb|eineinhalb|anderhalf)\b/g, '1.5'],
  [/\bhalf (?:a )?minute\b/g, '30 sec'],
  [
    new RegExp(
      String.raw`\b(?:1[- ])?(?:half|halbe|halv|demi|media|meia)(?: an)?[- ]?${HOUR_WORD}\b`,
      'g'
    ),
    '30 min',
  ],
  [/([\d¼-¾]) an hour\b/g, '$1 hour'],
  [/\bcouple (?:of )?(?=(?:more )?(?:minutes|hours))/g, '2 '],
  [
    new RegExp(
      String.raw`\b(?:an?|another|eine|une|una|uma|een|en|un)[ '’](?:further |full |good |extra |additional )?(${HOUR_WORD}|minut[eo]?|minuut|min)\b`,
      'g'
    ),
    '1 $1',
  ],
  [/(?<![\d¼-¾] ?)\b(?=hour and a half|hora y media|hora e meia)/g, '1 '],
  [
    /\b(hours?|heures?|horas?) (?:and a quarter|et quart|y cuarto)\b/g,
    '$1 15 min',
  ],
  [/\b(between|entre|zwischen) (\d+) (?:and|et|y|e|und) /g, '$1 $2-'],
]

/** Rewrites the spelled-out amounts in lower-case `text` as digits. */
export const replaceNumberWords = (text: string): string =>
  PHRASE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(
      NUMBER_WORD_PATTERN,
      (_match, tens?: string, ones?: string, smallNumber?: string) =>
        String(
          (tens ? (TENS.indexOf(tens) + 2) * 10 : 0) +
            (SMALL_NUMBERS.indexOf(ones ?? smallNumber ?? '') + 1)
        )
    )
  )
