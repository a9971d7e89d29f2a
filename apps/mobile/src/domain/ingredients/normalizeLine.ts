// Word copies its bullets as U+F0A7, U+F0B7 and the letter "o".
const LIST_MARKER_PATTERN =
  /^(?:[-–—*+>＊•·・‣⁃\u2190-\u21ff\u25a0-\u27bf\uf0a7\uf0b7\ufe0f]|o(?=\t| \d)|\p{Extended_Pictographic}|\[[ x]?\]|\s)+/u

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\r\n\u2028\u2029]/)
}

/** Removes leading bullets, check boxes, quote marks of mail and emoji. */
export function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER_PATTERN, '')
}

/** Maps the digits, punctuation and spaces of any keyboard to ASCII. */
export function normalizeLine(line: string): string {
  return (
    line
      .normalize('NFC')
      .replace(/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
      // Both Arabic-Indic digit blocks start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - 0x966))
      .replace(/٫|(?<=\d)·(?=\d)/g, '.')
      .replace(/[⁄∕]|(?<=\d)\\(?=\d)/g, '/')
      .replace(/[¹²³⁴-⁹]\/[₁-₉]/g, (text) => ` ${text.normalize('NFKC')}`)
      .replace(/[‐-―−]/g, '-')
      .replace(/[\u00ad\u200b\u200e\u200f\u2060]/g, '')
      .replace(/\s+/g, ' ')
      .trim()
  )
}
