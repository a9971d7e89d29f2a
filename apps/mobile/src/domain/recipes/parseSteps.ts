import { parseStepLines } from '../imports/stepLines'
import { splitStep } from './splitStep'

/** Parses typed or pasted text into steps that are short enough to store. */
export const parseSteps = (text: string): string[] =>
  parseStepLines(text.split(/\r\n?|\n/)).flatMap(splitStep)
