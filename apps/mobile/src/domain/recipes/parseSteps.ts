import { parseStepLines } from '../imports/stepLines'
import { splitLines } from '../ingredients/normalizeLine'
import { splitStep } from './splitStep'

/** Parses typed or pasted text into steps that are short enough to store. */
export const parseSteps = (text: string): string[] =>
  parseStepLines(splitLines(text)).flatMap(splitStep)
