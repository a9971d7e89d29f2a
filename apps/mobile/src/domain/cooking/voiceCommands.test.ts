import {
  matchVoiceCommand,
  splitTranscript,
  VOICE_COMMANDS,
} from './voiceCommands'

const matchUtterance = (text) => matchVoiceCommand(splitTranscript(text), true)

test.each(VOICE_COMMANDS)('recognises "%s"', (command) => {
  expect(matchUtterance(command)).toBe(command)
})

test.each([
  [' Next Step.', 'next step'],
  ["OK, what's the next step?", 'next step'],
  ['Stop, please!', 'stop'],
  ['start the timer', 'start timer'],
  ['what are the ingredients', 'ingredients'],
])('recognises the variant "%s"', (text, command) => {
  expect(matchUtterance(text)).toBe(command)
})

test.each([
  'stop stirring',
  "don't stop",
  'repeat with the rest',
  'mix the dry ingredients',
  'the next steps',
  '',
])('ignores "%s"', (text) => {
  expect(matchUtterance(text)).toBeNull()
})

test('waits for the end of the utterance before "stop"', () => {
  expect(matchVoiceCommand(['stop'], false)).toBeNull()
})
