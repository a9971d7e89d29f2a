import type { Match } from './ingredient'

const FRUIT_PART =
  '(?:finely |freshly )?(?:grated |squeezed )?(?:juice|zest|rind|peel)'
const OTHER_PART =
  'seeds|leaves|kernels|flesh|yolks?|whites?|(?:lemon|lime|orange) (?:juice|zest)'
const FOREIGN_PART = 'saft|abrieb|schale|jus|zestes?|zumo|jugo|succo|suco|sap'
const LINE_LABEL =
  'optional|garnish|to serve|for (?:the )?[a-z ]{1,20}|topping|filling|dressing|marinade|glaze|sauce'
/** "Juice of 2 limes" buys limes, so what precedes the amount is a note. */
const NOTE_BEFORE_AMOUNT_PATTERN = new RegExp(
  `^(?:${[
    `(?:the )?(${FRUIT_PART}(?: (?:and|&) ${FRUIT_PART})?)(?: only)? (?:of |from |(?=[\\d¼-¾]))`,
    `(?:the )?(${OTHER_PART}) (?:of|from) `,
    `(?:le |el |il )?(${FOREIGN_PART}) (?:von |van |de |di |d['’]|(?=eine))`,
    `((?:optional )?(?:${LINE_LABEL}))(?: ?:| -) ?`,
    '\\(?(optional)\\)? (?=[\\d¼-¾])',
    '(?:and|plus) (?=[\\d¼-¾])',
  ].join('|')})`,
  'i'
)

/** Reads what may precede the amount of a line, as a lower-case note. */
export function readLeadingNote(text: string): Match<string> | null {
  const match = NOTE_BEFORE_AMOUNT_PATTERN.exec(text)
  return (
    match && {
      value: match.slice(1).join('').toLowerCase(),
      rest: text.slice(match[0].length),
    }
  )
}
