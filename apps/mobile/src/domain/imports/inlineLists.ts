import { readMeasure } from '../ingredients/measure'
import { removeStepMarker } from './stepLines'

/** Splits "2 eggs, 1 cup milk, salt", but not "2 eggs, beaten". */
export function splitInlineList(
  text: string,
  minAmountCount: number
): string[] {
  const items = text
    .replace(/\.$/, '')
    .split(/[,;] |、|(?<=\p{L}{2})[,;](?=\d)| [•·] /u)
  const amountCount = items.filter((item) => /^[\d¼-¾⅐-⅞]/.test(item)).length
  if (amountCount < minAmountCount || /\([^)]{0,200}[,;]/.test(text))
    return [text]
  const lines: string[] = []
  for (const item of items.flatMap((part) => part.split(/ and (?=\d)/))) {
    const isNote =
      lines.length > 0 &&
      (readMeasure(item)?.rest === '' ||
        /^(?:\w+ly |(?!(?:red|dried|mixed) )\w+ed$|beaten|to taste|for )/.test(
          item
        ))
    lines.push(isNote ? `${lines.pop()}, ${item}` : item.replace(/^and /, ''))
  }
  return lines
}

/** Splits a one-paragraph recipe: "Crêpes: 2 eggs, 1 cup milk. Whisk. Fry." */
export function splitParagraph(text: string): string[] {
  const [, label, list = '', method] =
    /^(?:([^:\d]{1,60}): )?([\d¼-¾⅐-⅞].*?)(?:\. (\p{Lu}.*))?$/u.exec(text) ?? []
  const items = splitInlineList(list, 2)
  if (items.length < 3 && !(items.length === 2 && method)) return [text]
  if (removeStepMarker(list) !== list) return [text]
  return [label && `${label}:`, ...items, method].filter(
    (line) => line !== undefined
  )
}
