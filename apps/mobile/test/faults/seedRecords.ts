import { insertPrices } from '../../dev/sampleData/sampleRecipes'
import { logTestMeal } from '../mealFixtures'
import { addTestItem, planTestMeal, planTestRecipe } from '../planFixtures'

/** Writes a recipe planned today, a missed stew, an item, a price and a meal. */
export const seedRecords = async (transaction, { now }) => {
  await insertPrices(transaction, { '1 kg rice': 240 }, now)
  await planTestRecipe(transaction, {
    title: 'Curry',
    ingredients: ['200 g rice', '1 onion'],
    steps: ['Simmer for 10 minutes.'],
  })
  await planTestMeal(transaction, { freeText: 'Stew', date: '2027-01-12' })
  await addTestItem(transaction, '2 l milk')
  await logTestMeal(transaction, { day: '2027-01-11' })
}
