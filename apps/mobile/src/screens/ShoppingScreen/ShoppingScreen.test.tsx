import { screen } from '@testing-library/react-native'
import { insertPrices } from '../../../dev/sampleData/sampleRecipes'
import {
  fillField,
  findControl,
  findField,
  press,
  pressTwice,
} from '../../../test/actions'
import { expectNoText, expectText } from '../../../test/assertions'
import { dragSheetAway } from '../../../test/sheetActions'
import {
  MILK_OPTIONS,
  openShopping,
  RICE,
  seedList,
} from '../../../test/shopping'

const openEmptyList = () => openShopping(async () => {})

test('an empty list leads to the same week in the Planner', async () => {
  await openEmptyList()
  await press('Show the next week')
  await press('Plan meals')
  expect(await findControl('Add dinner, Monday, January 18')).toBeVisible()
})

test('an arrow shows the list of another week', async () => {
  await openShopping()
  await press('Show the next week')
  expect(await screen.findByText('Nothing to buy yet')).toBeVisible()
})

describe('checking', () => {
  test('the check mark shows before the write finishes', async () => {
    const { connection } = await openShopping()
    await findControl(RICE)
    connection.executeStatement = () => new Promise(() => {})
    await press(RICE)
    expect(await findControl(RICE)).toBeChecked()
  })

  test('a checked item moves to the basket', async () => {
    await openShopping()
    await press(RICE)
    expect(await screen.findByText('In the basket')).toBeVisible()
  })

  test('two presses within a frame leave the item checked', async () => {
    await openShopping()
    await pressTwice(RICE)
    await expectText('In the basket')
  })

  test('a check survives a restart', async () => {
    const app = await openShopping()
    await press(RICE)
    await app.restart()
    await press('Shopping')
    expect(await findControl(RICE)).toBeChecked()
  })

  test('a write that fails part-way takes the check back', async () => {
    const { connection } = await openShopping()
    connection.failWriteAfter(1)
    await press(RICE)
    await expectText("Couldn't save that")
    expect(await findControl(RICE)).not.toBeChecked()
  })

  test('planning more shows how much more is needed', async () => {
    await openShopping()
    await press(RICE)
    await press('Planner')
    await press('Add dinner, Friday, January 15')
    await press('Curry')
    await findControl(/^Curry, Dinner · Friday/)
    await press('Shopping')
    expect(
      await findControl(/^rice 400 g, 200 g more needed/)
    ).not.toBeChecked()
  })
})

describe('manual items', () => {
  test('a typed line is added once on a double tap', async () => {
    await openEmptyList()
    await fillField('Add an item', ' 6  eggs ')
    await pressTwice('Add to list')
    expect(await screen.findAllByText('eggs 6')).toHaveLength(1)
  })

  test('the field clears for the next item', async () => {
    await openEmptyList()
    await fillField('Add an item', 'soap')
    await press('Add to list')
    await screen.findByText('soap')
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('')
  })

  test('a failed write keeps the typed line', async () => {
    const { connection } = await openEmptyList()
    await fillField('Add an item', 'soap')
    connection.failWriteAfter(0)
    await press('Add to list')
    await expectText("Couldn't save that")
    expect(screen.getByLabelText('Add an item')).toHaveDisplayValue('soap')
  })

  test('a line over 120 characters is refused', async () => {
    await openEmptyList()
    await fillField('Add an item', 'a'.repeat(121))
    await press('Add to list')
    expect(await screen.findByText('Use 120 characters or fewer')).toBeVisible()
  })

  test('a line is edited', async () => {
    await openShopping()
    await press(MILK_OPTIONS)
    await fillField('Item', '1 l oat milk')
    await press('Save')
    expect(await findControl('oat milk 1 l')).toBeVisible()
  })

  test('dragging the sheet away saves an edit', async () => {
    await openShopping()
    await press(MILK_OPTIONS)
    await fillField('Item', '1 l oat milk')
    await dragSheetAway()
    expect(await findControl('oat milk 1 l')).toBeVisible()
  })

  test('an edit that fails as its sheet closes can be tried again', async () => {
    const { services } = await openShopping()
    await press(MILK_OPTIONS)
    await fillField('Item', '1 l oat milk')
    services.databaseFile.connection.failWriteAfter()
    await dragSheetAway()
    await press('Try again')
    expect(await findControl('oat milk 1 l')).toBeVisible()
  })

  test('pricing an edited item prices its new line', async () => {
    await openShopping()
    await press(MILK_OPTIONS)
    await fillField('Item', '3 l oat milk')
    await press(/^Add a price,/)
    await screen.findByText('Price of oat milk')
    expect(screen.getByLabelText('Amount bought')).toHaveDisplayValue('3')
  })

  test('a blank edit is refused', async () => {
    await openShopping()
    await press(MILK_OPTIONS)
    await fillField('Item', ' ')
    await press('Save')
    await expectText('Type what to buy')
  })

  test('a deletion can be undone', async () => {
    await openShopping()
    await press(MILK_OPTIONS)
    await press('Delete item')
    await expectNoText('milk 2 l')
    await press('Undo')
    expect(await screen.findAllByText('milk 2 l')).toHaveLength(1)
  })
})

describe('prices', () => {
  const seedPrices =
    (prices) =>
    async (transaction, { now }) => {
      await seedList(transaction)
      await insertPrices(transaction, prices, now)
    }

  test('a price on a checked item gives a partial total', async () => {
    await openShopping()
    await press(RICE)
    await press('Add a price for rice')
    await fillField('Amount bought', '1')
    await fillField('Unit', 'kg')
    await fillField('Price paid', '3')
    await press('Save price')
    expect(await findControl('At least $0.60, 1 of 3 priced')).toBeVisible()
  })

  test('the weight that a recipe uses is not prefilled as bought', async () => {
    await openShopping()
    await press(RICE)
    await press('Add a price for rice')
    expect(await screen.findByLabelText('Amount bought')).toHaveDisplayValue('')
  })

  test('a partial total offers the unpriced items', async () => {
    await openShopping(seedPrices({ '1 kg rice': 300, '1 l milk': 100 }))
    await press(/^At least/)
    await press('onion 1')
    expect(await findField('Price paid')).toBeVisible()
  })

  test('a fully priced list shows its total', async () => {
    await openShopping(
      seedPrices({ '1 kg rice': 300, '1 l milk': 100, '1 onion': 45 })
    )
    expect(await screen.findByText('About $3.05')).toBeVisible()
  })
})

describe('sharing', () => {
  test('the text lists what is left to buy, by aisle', async () => {
    const { services } = await openShopping()
    await press(/^onion 1/)
    await press('Share list')
    expect(services.sharing.shareText.mock.calls).toEqual([
      [
        'Shopping list · Jan 11–17\n\nDairy and chilled\n- 2 l milk\n\nPantry\n- rice 200 g',
      ],
    ])
  })

  test('a double tap shares the list once', async () => {
    const { services } = await openShopping()
    await findControl(RICE)
    await pressTwice('Share list')
    expect(services.sharing.shareText).toHaveBeenCalledTimes(1)
  })

  test('a failure is shown', async () => {
    const { services } = await openShopping()
    await findControl(RICE)
    services.sharing.shareText.mockRejectedValue(new Error('no activity'))
    await press('Share list')
    await expectText("Couldn't share that")
  })
})
