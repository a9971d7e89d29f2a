import { useNavigation } from '@react-navigation/native'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'react-redux'
import PreviewDialogHost from '../dev/preview/PreviewDialogHost'
import App from '../src/App'
import { openDatabase } from '../src/database/database'
import { startStampBook } from '../src/database/savings/stampBooks'
import { DEFAULT_PREFERENCES } from '../src/domain/preferences'
import { createTestServices } from './testServices'

const AppProbe = ({ onMount }) => {
  const store = useStore()
  const navigation = useNavigation()
  useEffect(() => onMount({ store, navigation }), [onMount, store, navigation])
  return null
}

/** Renders the app and returns at once; the probe fills in the result. */
export const mountApp = (services) => {
  const probe = {}
  render(
    <>
      <App services={services}>
        <AppProbe onMount={(values) => void Object.assign(probe, values)} />
      </App>
      <PreviewDialogHost />
    </>
  )
  return probe
}

const launchApp = async (services) => {
  const probe = mountApp(services)
  await waitFor(() => expect(probe.navigation?.isReady()).toBe(true))
  return {
    services,
    store: probe.store,
    navigate: (...args) => act(async () => probe.navigation.navigate(...args)),
    goBack: () => act(async () => probe.navigation.goBack()),
    getRouteNames: () =>
      probe.navigation.getRootState().routes.map(({ name }) => name),
    /** Kills the app and launches it again on the same storage. */
    restart: async (changeStorage = async (_services) => {}) => {
      await act(() => new Promise((resolve) => setTimeout(resolve, 50)))
      screen.unmount()
      await changeStorage(services)
      return launchApp(services)
    },
  }
}

/** Writes the fields of a persisted slice, as an earlier launch would have. */
export const storeSlice = (services, sliceName, fields) => {
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    JSON.stringify(value),
  ])
  const json = JSON.stringify(Object.fromEntries(entries))
  return services.keyValueStorage.setItem(`persist:${sliceName}`, json)
}

/**
 * Launches the real app on real SQL, onboarded unless `isOnboarded` is false.
 * `seed(transaction, { now, preferences })` writes records before the launch.
 */
export const renderApp = async ({
  services: providedServices = undefined,
  isOnboarded = true,
  preferences: preferenceChanges = {},
  seed = async (_transaction, _context) => {},
  ...serviceOptions
} = {}) => {
  const services =
    providedServices ?? (await createTestServices(serviceOptions))
  await storeSlice(services, 'preferences', preferenceChanges)

  if (isOnboarded) {
    const preferences = { ...DEFAULT_PREFERENCES, ...preferenceChanges }
    const { defaultBookSize: size, treatName } = preferences
    const now = services.clock.getNow()
    const database = await openDatabase(services.databaseFile.connection)
    await database.runTransaction(async (transaction) => {
      await startStampBook(transaction, { size, treatName }, now)
      await seed(transaction, { now, preferences })
    })
  }
  return launchApp(services)
}

/** Moves the app to `active`, `inactive` or `background`. */
export const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state
    for (const listener of [...globalThis.appStateListeners]) listener(state)
  })
