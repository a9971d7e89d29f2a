import { normalizeLine, removeListMarker } from './normalizeLine'

const MAX_HEADING_LENGTH = 80
const MARKED_HEADING_PATTERN =
  /^(?:#+ ?(.+)|(?:\*\*|__|[=-]{2,} ?)(.+?) ?(?:\*\*|__|[=-]{2,}):?|[[【<](.+)[\]】>])$/
const PURPOSE_HEADING_PATTERN =
  /^(?:for (?:the )?|für (?:den|die|das) |pour (?:le |la |les |l['’])|para (?:el|la|los|las|o|a) |per (?:il|la|i|le) |voor (?:de|het) |to (?=serve$|garnish$|finish$|decorate$))[^\d,:]+$/i

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase()
}

/**
 * Returns the group that `line` names, or null when it is an ingredient.
 * A line in capitals is a heading only when `nextLine` is not in capitals.
 */
export function readGroupHeading(line: string, nextLine = ''): string | null {
  if (line.length > MAX_HEADING_LENGTH) return null
  const marked = MARKED_HEADING_PATTERN.exec(normalizeLine(line))
  const text = normalizeLine(
    marked ? marked.slice(1).join('') : removeListMarker(line)
  )
  if (/^[\d¼-¾⅐-⅞]/.test(text) && !line.startsWith('# ')) return null
  const isCapitalized =
    isUpperCase(text) &&
    /^\D{4,}$/.test(text) &&
    nextLine !== '' &&
    !isUpperCase(nextLine)
  const isHeading =
    marked !== null ||
    text.endsWith(':') ||
    PURPOSE_HEADING_PATTERN.test(text) ||
    isCapitalized
  return (isHeading && text.replace(/ ?:$/, '')) || null
}
