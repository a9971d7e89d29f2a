import {
  preferencesSchema,
  DEFAULT_PREFERENCES,
} from '../../src/domain/preferences'
import { openStore } from '../../src/store/openStore'
import { press } from '../actions'
import { expectControl } from '../assertions'
import { CURRY_ID, openCookMode } from '../cooking'
import { expectHome } from '../mealActions'
import { seedMeals } from '../mealFixtures'
import { renderApp, storeSlice } from '../renderApp'
import { createTestServices } from '../testServices'

const CORRUPT_VALUE = { corrupt: true }

/** Each value differs from its default. */
const STORED_PREFERENCES = {
  currency: 'JPY',
  defaultBookSize: 7,
  treatName: 'Gelato',
  firstWeekday: 6,
  appearance: 'dark',
  showsBreakfast: true,
  showsLunch: true,
  cookTextScale: 1.2,
  dietaryTags: ['vegan'],
  skill: 'advanced',
  aiConsent: true,
  aiConsentAt: '2026-12-01T12:00:00Z',
}

test.each(Object.keys(preferencesSchema.shape))(
  'a corrupt %s is the only preference that is reset',
  async (name) => {
    const services = await createTestServices()
    await storeSlice(services, 'preferences', {
      ...STORED_PREFERENCES,
      [name]: CORRUPT_VALUE,
    })
    const store = await openStore(services)
    expect(store.getState().preferences).toMatchObject({
      ...STORED_PREFERENCES,
      [name]: DEFAULT_PREFERENCES[name],
    })
  }
)

test.each(['preferences', 'entitlement', 'cookSession', 'timers'])(
  'the app opens with its meals when the %s slice is truncated',
  async (sliceName) => {
    const app = await renderApp({ seed: seedMeals([{}]) })
    await app.restart(({ keyValueStorage }) =>
      keyValueStorage.setItem(`persist:${sliceName}`, '{"items":"[{')
    )
    await expectHome({ total: '$28.00', stamps: '1/10' })
  }
)

test('a corrupt timer is dropped, and can be started again', async () => {
  const services = await createTestServices()
  await storeSlice(services, 'timers', {
    items: [{ id: `${CURRY_ID}-1-600`, status: 'running', endsAt: 'soon' }],
  })
  await openCookMode({ services })
  await press('Next')
  await expectControl('Start 10 min timer')
})
