import type { Transaction } from '../../src/database/database'
import { savePrices } from '../../src/database/prices/prices'
import { insertRecipes } from '../../src/database/recipes/writeRecipes'
import {
  parseIngredientLine,
  parseIngredientLines,
} from '../../src/domain/ingredients/parseIngredient'
import { derivePrice } from '../../src/domain/prices/ingredientPrice'
import {
  EMPTY_RECIPE_DRAFT,
  type RecipeDraft,
} from '../../src/domain/recipes/recipe'
import type { SampleContext } from './sampleContext'
import {
  LONG_RECIPE,
  SAMPLE_PRICES,
  TYPICAL_RECIPES,
  type RecipeText,
} from './sampleRecipeTexts'

const WEEK_MS = 7 * 24 * 60 * 60 * 1000

/** Builds a draft from ingredient lines and any other fields. */
export const createDraft = ({
  ingredients = [],
  ...fields
}: Partial<RecipeText>): RecipeDraft => ({
  ...EMPTY_RECIPE_DRAFT,
  title: 'Soup',
  ...fields,
  ingredients: parseIngredientLines(ingredients.join('\n')).map((line) => ({
    ...line,
    cost: null,
  })),
})

/** Remembers prices given as `{ '1 kg rice': 240 }`. */
export const insertPrices = (
  transaction: Transaction,
  pricesByLine: Record<string, number>,
  now: Date
): Promise<void> =>
  savePrices(
    transaction,
    Object.entries(pricesByLine).flatMap(
      ([line, cost]) =>
        derivePrice({ ...parseIngredientLine(line), cost }) ?? []
    ),
    now
  )

export const insertSampleRecipes = async (
  transaction: Transaction,
  {
    sampleSet,
    now,
    exchangeRate = 1,
  }: Pick<SampleContext, 'sampleSet' | 'now'> & Partial<SampleContext>
): Promise<void> => {
  const prices = Object.entries(SAMPLE_PRICES).map(([line, cost]) => [
    line,
    cost * exchangeRate,
  ])
  await insertPrices(transaction, Object.fromEntries(prices), now)
  const texts =
    sampleSet === 'long' ? [LONG_RECIPE, ...TYPICAL_RECIPES] : TYPICAL_RECIPES
  for (const [index, text] of texts.entries()) {
    const createdAt = new Date(now.getTime() - (index + 1) * WEEK_MS)
    const costEstimate = text.costEstimate
      ? text.costEstimate * exchangeRate
      : null
    const draft = createDraft({ ...text, costEstimate })
    await insertRecipes(transaction, [draft], createdAt)
  }
}
