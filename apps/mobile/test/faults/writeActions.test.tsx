// Taps each listed control twice, and fails its write.
import { fillField, findControl, press, pressTwice } from '../actions'
import {
  expectControl,
  expectText,
  expectTextOutsideSheet,
} from '../assertions'
import { renderApp } from '../renderApp'
import { seedRecords } from './seedRecords'

const CURRY_ENTRY = /^Curry, Dinner · Wednesday/
const TO_MILK = ['Shopping', 'Options for milk 2 l']
const TO_RICE = ['Shopping', 'Options for rice 200 g']
const TO_RICE_PRICE = ['Settings', /^Ingredient prices/, /^rice/]

/** A second transaction applies a changed price to the recipes' costs. */
const PRICE_COMMIT_COUNT = 2

// A step of a path is a control to press, or a field's label and text.
const ACTIONS = [
  {
    name: 'saving an edited meal',
    path: [/^Pad thai, /, ['Home cost', '4']],
    control: 'Save changes',
    result: /^Saved by cooking, \$30\.00/,
  },
  {
    name: 'deleting a meal',
    path: [/^Pad thai, /],
    control: 'Delete meal',
    result: 'Undo',
  },
  {
    name: 'saving a treat name',
    path: ['Settings', 'Treat, Coffee', ['Treat', 'Gelato']],
    control: 'Save',
    result: 'Treat, Gelato',
  },
  {
    name: 'saving an edited recipe',
    path: [
      'Recipes',
      /^Curry/,
      'More actions',
      'Edit recipe',
      ['Total cost', '9'],
    ],
    control: 'Save recipe',
    result: 'More actions',
  },
  {
    name: 'deleting a price',
    path: TO_RICE_PRICE,
    control: 'Delete price',
    result: 'Undo',
    commitCount: PRICE_COMMIT_COUNT,
  },
  {
    name: 'planning a meal without a recipe',
    path: ['Planner', 'Add dinner, Friday, January 15'],
    control: 'Leftovers',
    result: /^Leftovers, Dinner · Friday/,
  },
  {
    name: 'planning a recipe',
    path: ['Planner', 'Add dinner, Friday, January 15'],
    control: 'Curry',
    result: /^Curry, Dinner · Friday/,
  },
  {
    name: 'moving a plan entry',
    path: ['Planner', CURRY_ENTRY, 'Move to another day', 'Lunch'],
    control: 'Move to Wednesday',
    result: /^Curry, Lunch/,
  },
  {
    name: 'removing a plan entry',
    path: ['Planner', CURRY_ENTRY],
    control: 'Remove from plan',
    result: 'Add dinner, Wednesday, January 13',
  },
  {
    name: 'copying a week',
    path: ['Planner', 'Show the next week'],
    control: 'Copy last week',
    result: /^Curry, Dinner · Wednesday, January 20/,
  },
  {
    name: 'changing a planned meal',
    path: ['Planner', CURRY_ENTRY, 'Change meal'],
    control: 'Leftovers',
    result: /^Leftovers, Dinner · Wednesday/,
  },
  {
    name: 'moving a missed meal',
    path: ['Move Stew', 'Lunch'],
    control: 'Move to Wednesday',
    result: /^Lunch today, Stew/,
  },
  {
    name: 'putting a skipped meal back',
    path: ['Skip Stew', 'Planner', /^Stew, Dinner/],
    control: 'Put back on the plan',
    result: 'Log as cooked',
  },
  {
    name: 'saving an edited shopping item',
    path: [...TO_MILK, ['Item', '1 l oat milk']],
    control: 'Save',
    result: 'oat milk 1 l',
  },
  {
    name: 'deleting a shopping item',
    path: TO_MILK,
    control: 'Delete item',
    result: 'Undo',
  },
  {
    name: 'choosing an aisle',
    path: [...TO_RICE, 'Aisle, Pantry'],
    control: 'Bakery',
    result: /^rice 200 g/,
  },
  {
    name: 'marking a staple',
    path: TO_RICE,
    control: /^I always have this/,
    result: 'Always have, 1 item',
  },
  {
    name: 'pricing a shopping item',
    path: [
      'Shopping',
      /^onion 1/,
      'Add a price for onion',
      ['Price paid', '0.40'],
    ],
    control: 'Save price',
    result: 'At least $0.88, 2 of 3 priced',
    commitCount: PRICE_COMMIT_COUNT,
  },
]

const UNDO_ACTIONS = [
  {
    name: 'undoing a logged meal',
    path: ['Log Pad thai again', 'Save meal'],
    result: /^Saved by cooking, \$28\.00/,
  },
  {
    name: 'undoing a deleted meal',
    path: [/^Pad thai, /, 'Delete meal'],
    result: /^Saved by cooking, \$28\.00/,
  },
  {
    name: 'undoing a deleted price',
    path: [...TO_RICE_PRICE, 'Delete price'],
    result: 'rice, 1 kg, $2.40',
    commitCount: PRICE_COMMIT_COUNT,
  },
  {
    name: 'undoing a removed plan entry',
    path: ['Planner', CURRY_ENTRY, 'Remove from plan'],
    result: CURRY_ENTRY,
  },
  {
    name: 'undoing a copied week',
    path: ['Planner', 'Show the next week', 'Copy last week'],
    result: 'Add dinner, Wednesday, January 20',
  },
  { name: 'undoing a skip', path: ['Skip Stew'], result: 'Skip Stew' },
  {
    name: 'undoing a deleted shopping item',
    path: [...TO_MILK, 'Delete item'],
    result: 'milk 2 l',
  },
  {
    name: 'undoing a staple',
    path: [...TO_RICE, /^I always have this/],
    result: /^rice 200 g/,
  },
].map((action) => ({ ...action, control: 'Undo' }))

/** Launches the app, follows `path` and returns the database connection. */
const followPath = async (path) => {
  const { services } = await renderApp({ seed: seedRecords })
  for (const step of path) {
    await (Array.isArray(step) ? fillField(...step) : press(step))
  }
  return services.databaseFile.connection
}

/** Returns a function that counts the commits of writes from now on. */
const trackCommittedWrites = (connection) => {
  const { executeScript, executeStatement } = connection
  let commitCount = 0
  let hasWrite = false
  connection.executeStatement = (sql, parameters) => {
    hasWrite ||= /^\s*(insert|update|delete)/i.test(sql)
    return executeStatement(sql, parameters)
  }
  connection.executeScript = (script) => {
    if (script === 'COMMIT' && hasWrite) commitCount += 1
    hasWrite = false
    return executeScript(script)
  }
  return () => commitCount
}

test.each([...ACTIONS, ...UNDO_ACTIONS])(
  'a double tap writes once when $name',
  async ({ path, control, result, commitCount = 1 }) => {
    const getCommitCount = trackCommittedWrites(await followPath(path))
    await pressTwice(control)
    await expectControl(result)
    expect(getCommitCount()).toBe(commitCount)
  }
)

test.each(ACTIONS)(
  'a failure in $name is shown, and the same control retries it',
  async ({ path, control, result, commitCount = 1 }) => {
    const connection = await followPath(path)
    const getCommitCount = trackCommittedWrites(connection)
    connection.failWriteAfter(0)
    await press(control)
    await expectTextOutsideSheet("Couldn't save that")
    await press(control)
    await expectControl(result)
    expect(getCommitCount()).toBe(commitCount)
  }
)

test.each(UNDO_ACTIONS)(
  'a failure in $name offers a retry',
  async ({ path, result }) => {
    const connection = await followPath(path)
    await findControl('Undo')
    connection.failWriteAfter(0)
    await press('Undo')
    await expectText("Couldn't undo that")
    await press('Try again')
    await expectControl(result)
  }
)
