import { act, screen } from '@testing-library/react-native'
import { createDraft } from '../dev/sampleData/sampleRecipes'
import { saveRecipe } from '../src/database/recipes/writeRecipes'
import { renderApp } from './renderApp'

export const CURRY_ID = 'curry'

export const CURRY = {
  title: 'Curry',
  servings: 2,
  ingredients: ['1 onion', '400 ml coconut milk', '200 g rice'],
  steps: [
    'Chop the onion.',
    'Add the coconut milk and simmer for 10 minutes.',
    'Boil the rice for 12 to 15 minutes.',
  ],
}

/** Launches the app with one recipe and opens it in Cook Mode. */
export const openCookMode = async ({
  recipe = {},
  params = {},
  ...options
} = {}) => {
  const draft = createDraft({ ...CURRY, ...recipe })
  const app = await renderApp({
    ...options,
    seed: (transaction, { now }) =>
      saveRecipe(transaction, { id: CURRY_ID, draft }, now),
  })
  await app.navigate('CookMode', { recipeId: CURRY_ID, ...params })
  await screen.findByRole('heading', { name: draft.title })
  return app
}

export const advanceClock = ({ clock }, seconds) =>
  clock.setNow(clock.getNow().getTime() + seconds * 1000)

export const sayCommand = ({ speech }, command) =>
  act(async () => speech.emitCommand(command))
