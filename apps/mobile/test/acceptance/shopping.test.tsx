import { screen } from '@testing-library/react-native'
import { findControl, press } from '../actions'
import { insertTestRecipe } from '../planFixtures'
import { renderApp } from '../renderApp'

test('AC11 two planned recipes with 200 g rice give one item, rice 400 g', async () => {
  await renderApp({
    seed: async (transaction) => {
      for (const title of ['Curry', 'Stir fry']) {
        await insertTestRecipe(transaction, {
          title,
          ingredients: ['200 g rice'],
        })
      }
    },
  })

  await press('Planner')
  await press('Add dinner, Thursday, January 14')
  await press('Curry')
  await press('Add dinner, Friday, January 15')
  await press('Stir fry')
  await findControl(/^Stir fry, Dinner/)
  await press(/^Shopping list/)

  expect(await screen.findByText('rice 400 g')).toBeVisible()
  expect(screen.getAllByRole('checkbox')).toHaveLength(1)
})
