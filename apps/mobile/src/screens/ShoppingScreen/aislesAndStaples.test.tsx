import { act, fireEvent, screen } from '@testing-library/react-native'
import { Switch } from 'react-native'
import { findControl, findField, press } from '../../../test/actions'
import {
  expectNoText,
  expectText,
  expectTextOutsideSheet,
} from '../../../test/assertions'
import { planTestRecipe } from '../../../test/planFixtures'
import { openShopping, RICE, RICE_OPTIONS } from '../../../test/shopping'

test('an item moves to the chosen aisle', async () => {
  await openShopping()
  await press(RICE_OPTIONS)
  await press('Aisle, Pantry')
  await press('Bakery')
  await expectNoText('Pantry')
  expect(screen.getByRole('heading', { name: 'Bakery' })).toBeVisible()
})

test('marking a staple can be undone', async () => {
  await openShopping()
  await press(RICE_OPTIONS)
  await press(/^I always have this/)
  await expectNoText('rice 200 g')
  await press('Undo')
  expect(await findControl(RICE)).toBeVisible()
})

test('a staple is switched off later', async () => {
  await openShopping()
  await press(RICE_OPTIONS)
  await press(/^I always have this/)
  await press('Always have, 1 item')
  const toggle = await screen.findByLabelText('rice')
  await act(async () => fireEvent(toggle, 'valueChange', false))
  await expectTextOutsideSheet('rice 200 g')
})

test('a staple stays on when switching it off fails', async () => {
  const { connection } = await openShopping()
  await press(RICE_OPTIONS)
  await press(/^I always have this/)
  await press('Always have, 1 item')
  connection.failWriteAfter(0)
  const toggle = await findField('rice')
  await act(async () => fireEvent(toggle, 'valueChange', false))
  await expectTextOutsideSheet("Couldn't save that")
  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true)
})

test('a canned staple is named as canned', async () => {
  await openShopping((transaction) =>
    planTestRecipe(transaction, { ingredients: ['1 can tomatoes'] })
  )
  await press('Options for tomatoes 1 can')
  await press(/^I always have this/)
  await expectText('Left tomatoes (canned) off your lists')
})
