import { press } from '../actions'
import { expectText } from '../assertions'
import { expectHome, logMeal, typeMeal } from '../mealActions'
import { listPastDays, seedMeals } from '../mealFixtures'
import { renderApp } from '../renderApp'

test('AC01 onboarding leads to a total of 0, a 0/10 book and the empty message', async () => {
  await renderApp({ isOnboarded: false })

  await press('Start saving')

  await expectHome({ total: '$0.00', stamps: '0/10' })
  await expectText('Cook your first meal to start saving')
})

test('AC02 a meal of 6 against 34 saves 28 and earns a stamp', async () => {
  await renderApp()

  await logMeal({ homeCost: '6', outsidePrice: '34' })

  await expectText('You saved $28.00')
  await expectHome({ total: '$28.00', stamps: '1/10' })
})

test('AC03 a meal of 20 against 15 saves 0, earns no stamp and shows the hint', async () => {
  await renderApp()

  await typeMeal({ homeCost: '20', outsidePrice: '15' })
  await expectText('No saving on this one')
  await press('Save meal')

  await expectText('Today · no saving')
  await expectHome({ total: '$0.00', stamps: '0/10' })
})

test('AC04 deleting the first of two meals leaves a total of 30 and 1 stamp', async () => {
  await renderApp({
    seed: seedMeals([
      { name: 'Pad thai', homeCost: 600, outsidePrice: 3400 },
      { name: 'Risotto', homeCost: 1000, outsidePrice: 4000 },
    ]),
  })

  await press('History')
  await press(/^Pad thai, Today/)
  await press('Delete meal')
  await press('Back')

  await expectHome({ total: '$30.00', stamps: '1/10' })
})

test('AC05 the fifth stamp fills a book of 5, and Redeem starts a 0/5 book', async () => {
  await renderApp({
    preferences: { defaultBookSize: 5 },
    seed: seedMeals(listPastDays(4).map((day) => ({ day }))),
  })

  await logMeal()
  await press(/^5\/5 stamps/)
  await expectText('Book full · 5/5')
  await press('Redeem treat')
  await press('Enjoy my treat')

  await expectText('Today · 5 meals')
  await expectText('0/5 stamps')
})
