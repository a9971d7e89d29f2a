import { act, fireEvent, screen } from '@testing-library/react-native'
import { fillField, findControl, press } from '../../../test/actions'
import { expectText } from '../../../test/assertions'
import { renderApp } from '../../../test/renderApp'

const OTHER_NEEDS = 'Other diets, allergies or dislikes'

const openPreferences = async (preferences = {}) => {
  const app = await renderApp({ preferences })
  await app.navigate('Preferences')
  return () => app.store.getState().preferences
}

const toggleConsent = async (isOn) => {
  const toggle = await screen.findByLabelText('AI consent')
  await act(async () => fireEvent(toggle, 'valueChange', isOn))
}

test('shows the stored diet', async () => {
  await openPreferences({ dietaryTags: ['halal', 'no okra'] })
  expect(await findControl('Halal')).toBeChecked()
  expect(screen.getByLabelText(OTHER_NEEDS)).toHaveDisplayValue('no okra')
})

test('chips add and remove dietary tags', async () => {
  const getPreferences = await openPreferences({ dietaryTags: ['halal'] })
  await press('Vegan')
  await press('Halal')
  expect(getPreferences().dietaryTags).toEqual(['vegan'])
})

test('typed text is stored whole', async () => {
  const getPreferences = await openPreferences({ dietaryTags: ['vegan'] })
  await fillField(OTHER_NEEDS, ' no soy,  sesame or okra ')
  expect(getPreferences().dietaryTags).toEqual([
    'vegan',
    'no soy, sesame or okra',
  ])
})

test('typing through the name of a known tag does not select it', async () => {
  const getPreferences = await openPreferences()
  await fillField(OTHER_NEEDS, 'vegan')
  await fillField(OTHER_NEEDS, 'vegan on Mondays')
  expect(getPreferences().dietaryTags).toEqual(['vegan on Mondays'])
})

test('the skill level can be changed', async () => {
  const getPreferences = await openPreferences()
  await press(/^Advanced/)
  expect(getPreferences().skill).toBe('advanced')
})

test('consent is recorded only after agreeing on the sheet', async () => {
  const getPreferences = await openPreferences()
  await toggleConsent(true)
  expect(getPreferences().aiConsent).toBe(false)

  await press('Agree')

  expect(getPreferences().aiConsent).toBe(true)
  await expectText('Agreed on Jan 13, 2027')
})

test('consent can be revoked without a plan', async () => {
  const getPreferences = await openPreferences({
    aiConsent: true,
    aiConsentAt: '2026-12-01T12:00:00Z',
  })
  await toggleConsent(false)
  expect(getPreferences()).toMatchObject({
    aiConsent: false,
    aiConsentAt: null,
  })
})
