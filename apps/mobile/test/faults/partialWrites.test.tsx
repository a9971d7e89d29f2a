import { createDraft } from '../../dev/sampleData/sampleRecipes'
import { getCurrentBook } from '../../src/database/savings/stampBooks'
import { getShoppingList } from '../../src/database/shopping/shoppingList'
import { databaseApi } from '../../src/store/databaseApi'
import '../../src/store/meals'
import { openStore } from '../../src/store/openStore'
import '../../src/store/planner'
import '../../src/store/prices'
import '../../src/store/recipes'
import '../../src/store/onboarding'
import '../../src/store/shopping'
import '../../src/store/stamps'
import { insertEveryKindOfRecord, readEveryTable } from '../backupFixtures'
import { buildMealInput } from '../mealFixtures'
import { TEST_WEEK_START } from '../planFixtures'
import { createTestServices } from '../testServices'

/** For each mutation, builds an argument that changes the seeded `records`. */
const ARGUMENT_BUILDERS = {
  startFirstBook: () => ({ size: 5, treatName: 'Coffee' }),
  saveMeal: () => buildMealInput(),
  deleteMeal: ({ meals }) => meals[0].id,
  restoreMeal: ({ meals }) => ({ ...meals[0], id: 'deleted' }),
  redeemBook: ({ currentBook }) => currentBook.id,
  renameCurrentTreat: () => 'Cinema',
  saveRecipe: ({ recipes }) => ({
    id: recipes[0].id,
    draft: createDraft({ ingredients: ['1 leek'], steps: ['Fry.'] }),
  }),
  setRecipeFavorite: ({ recipes }) => ({ id: recipes[0].id, isFavorite: true }),
  deleteRecipe: ({ recipes }) => recipes[0].id,
  savePrice: ({ ingredientPrices: [price] }) => ({
    price: { ...price, name: 'basmati' },
    replacedKey: price.key,
  }),
  deletePrice: ({ ingredientPrices }) => ingredientPrices[0].key,
  addPlanEntry: ({ planEntries }) => ({ ...planEntries[0], id: 'new' }),
  updatePlanEntry: ({ planEntries }) => ({
    id: planEntries[0].id,
    servings: 6,
  }),
  deletePlanEntries: ({ planEntries }) => [planEntries[0].id],
  restorePlanEntry: ({ planEntries }) => ({ ...planEntries[0], id: 'deleted' }),
  copyPreviousWeek: () => '2027-01-18',
  setItemChecked: ({ shoppingList }) => ({
    weekStart: TEST_WEEK_START,
    item: shoppingList.items.find(({ isChecked }) => !isChecked),
    isChecked: true,
  }),
  saveManualItem: ({ manualShoppingItems: [item] }) => ({
    ...item,
    line: 'soap',
  }),
  deleteManualItem: ({ manualShoppingItems }) => manualShoppingItems[0].id,
  saveAisleCorrection: () => ({ nameKey: 'rice', aisle: 'frozen' }),
  addStaple: () => ({ nameKey: 'rice', name: 'rice' }),
  deleteStaple: ({ staples }) => staples[0].nameKey,
}

/** Twelve meals leave a redeemed book of 5, a full one and 2 pending stamps. */
const seedRecords = async (transaction) => {
  await insertEveryKindOfRecord(transaction, { meals: Array(12).fill({}) })
  return {
    currentBook: await getCurrentBook(transaction),
    shoppingList: await getShoppingList(transaction, TEST_WEEK_START),
    ...(await readEveryTable(transaction)),
  }
}

test('every mutation of the database has a case', () => {
  const mutationNames = Object.entries(databaseApi.endpoints)
    .filter(([, endpoint]) => 'useMutation' in endpoint)
    .map(([name]) => name)
  expect(Object.keys(ARGUMENT_BUILDERS).sort()).toEqual(mutationNames.sort())
})

test.each(Object.entries(ARGUMENT_BUILDERS))(
  '%s changes no table until all of its statements succeed',
  async (name, buildArgument) => {
    const services = await createTestServices()
    const { connection } = services.databaseFile
    const store = await openStore(services)
    const { runTransaction } = store.dispatch(
      (_dispatch, _getState, { database }) => database
    )
    const argument = buildArgument(
      name === 'startFirstBook' ? {} : await runTransaction(seedRecords)
    )
    const initialTables = await runTransaction(readEveryTable)

    let failureCount = 0
    for (; ; failureCount += 1) {
      connection.failWriteAfter(failureCount)
      const { error } = await store.dispatch(
        databaseApi.endpoints[name].initiate(argument)
      )
      if (!error) break
      expect(error.message).toMatch('disk I/O error')
      expect(await runTransaction(readEveryTable)).toEqual(initialTables)
    }

    expect(failureCount).toBeGreaterThan(0)
    expect(await runTransaction(readEveryTable)).not.toEqual(initialTables)
  }
)
