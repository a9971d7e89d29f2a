/** Latin letters whose stroke or ligature has no Unicode decomposition. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
}

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Marks
// that distinguish letters, as in kana and Indic scripts, are kept.
const DIACRITICS = /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f]/g

export const collapseWhitespace = (text: string): string =>
  text.replace(/\s+/g, ' ').trim()

/** Returns `text` in the form that search and matching compare. */
export const foldText = (text: string): string =>
  collapseWhitespace(
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(DIACRITICS, '')
      .replace(
        /[ßæœøłđıς’]/g,
        (letter) => LETTER_REPLACEMENTS[letter] ?? letter
      )
      .normalize('NFC')
  )
