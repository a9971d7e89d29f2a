import { render, screen } from '@testing-library/react-native'
import { findControl, press, pressInAlert } from '../test/actions'
import { createBackupText } from '../test/backupFixtures'
import { mountApp } from '../test/renderApp'
import { createPickedFile, createTestServices } from '../test/testServices'
import App from './App'

const mountWithScript = async (script) => {
  const services = await createTestServices()
  await services.databaseFile.connection.executeScript(script)
  mountApp(services)
  await findControl('Try again')
  return services
}

const mountWithNewerDatabase = () =>
  mountWithScript('PRAGMA user_version = 999')

describe('recovery', () => {
  test('a newer database asks for an update', async () => {
    await mountWithNewerDatabase()
    expect(screen.getByText(/^Update Pennypot/)).toBeVisible()
  })

  test('a failed migration keeps the rows of the file', async () => {
    const { databaseFile } = await mountWithScript(
      "CREATE TABLE meals (name); INSERT INTO meals VALUES ('Dal')"
    )
    const { executeStatement } = databaseFile.connection
    expect(await executeStatement('SELECT * FROM meals', [])).toEqual([['Dal']])
  })

  test('trying again opens a database that failed once', async () => {
    const services = await createTestServices()
    services.databaseFile.open.mockRejectedValueOnce(new Error('locked'))
    mountApp(services)
    await press('Try again')
    expect(await findControl('Start saving')).toBeVisible()
  })

  test('the database file can be shared', async () => {
    const { databaseFile } = await mountWithNewerDatabase()
    await press('Share the database file')
    expect(databaseFile.share).toHaveBeenCalled()
  })

  test('starting fresh needs a confirmation', async () => {
    const { databaseFile } = await mountWithNewerDatabase()
    await press('Start fresh')
    await pressInAlert('Cancel')
    expect(databaseFile.archive).not.toHaveBeenCalled()
  })

  test('starting fresh leads to onboarding', async () => {
    await mountWithNewerDatabase()
    await press('Start fresh')
    await pressInAlert('Start fresh')
    expect(await findControl('Start saving')).toBeVisible()
  })

  test('a backup can be restored', async () => {
    const { filePicker } = await mountWithNewerDatabase()
    const file = createPickedFile('a.json', await createBackupText())
    filePicker.pickFile.mockResolvedValue(file)
    await press('Restore a backup')
    await pressInAlert('Restore')
    expect(await findControl(/\$196\.00/)).toBeVisible()
  })
})

describe('a render error', () => {
  const error = new Error('render failed')
  let isThrowing
  let services

  const ThrowingComponent = () => {
    if (isThrowing) throw error
    return null
  }

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {})
    isThrowing = true
    services = await createTestServices()
    render(
      <App services={services}>
        <ThrowingComponent />
      </App>
    )
    await screen.findByText('Something went wrong')
  })

  afterEach(() => console.error.mockRestore())

  test('is reported', () => {
    expect(services.crashReports.reportRenderError.mock.calls[0][0]).toBe(error)
  })

  test('can be retried', async () => {
    isThrowing = false
    await press('Try again')
    expect(await findControl('Start saving')).toBeVisible()
  })
})
