import { screen } from '@testing-library/react-native'
import { findControl, press } from '../../../test/actions'
import { logTestMeal } from '../../../test/mealFixtures'
import { renderApp } from '../../../test/renderApp'

const MEALS = [
  { day: '2026-11-20', outsidePrice: 1600 },
  { day: '2027-01-05', outsidePrice: 2600, name: 'Dal' },
  { day: '2027-01-06', outsidePrice: 3600, comparison: 'delivery' },
]

const openInsights = async (meals) => {
  await renderApp({
    seed: async (transaction) => {
      for (const meal of meals) await logTestMeal(transaction, meal)
    },
  })
  await press(/Saved by cooking/i)
}

test('Insights opens on the total that Home shows', async () => {
  await openInsights(MEALS)
  await screen.findByText('Meals cooked')
  expect(screen.getByText('$60.00')).toBeVisible()
})

test('the month scope counts this month only', async () => {
  await openInsights(MEALS)
  await press('Month')
  expect(await screen.findByText('$50.00')).toBeVisible()
})

test('a month without meals says so', async () => {
  await openInsights(MEALS)
  await press('Month')
  await press('Previous month')
  expect(await screen.findByText('No meals in December 2026')).toBeVisible()
})

test('paging stops at the year of the first meal', async () => {
  await openInsights(MEALS)
  await press('Year')
  await press('Previous year')
  expect(await findControl('Previous year')).toBeDisabled()
})
