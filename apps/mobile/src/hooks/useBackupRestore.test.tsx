import { screen } from '@testing-library/react-native'
import { findControl, press, pressInAlert } from '../../test/actions'
import { createBackupText } from '../../test/backupFixtures'
import { logTestMeal } from '../../test/mealFixtures'
import { renderApp } from '../../test/renderApp'
import { createPickedFile } from '../../test/testServices'
import { MAX_BACKUP_BYTES } from '../database/backup/backupFormat'
import { parseBackup } from '../database/backup/parseBackup'
import { writeBackup } from '../database/backup/writeBackup'

const RESTORED_TOTAL = /¥196/
const ORIGINAL_TOTAL = /Saved by cooking.*€28\.00/i

let backupText
beforeAll(async () => {
  backupText = await createBackupText({ currency: 'JPY' })
})

const pickInSettings = async (file) => {
  const app = await renderApp({
    preferences: { currency: 'EUR' },
    seed: (transaction) => logTestMeal(transaction),
  })
  app.services.filePicker.pickFile.mockResolvedValue(file)
  await press('Settings')
  await press('Restore a backup')
  return app
}

const pickBackup = () => pickInSettings(createPickedFile('a.json', backupText))

test('the question says what the backup holds', async () => {
  await pickBackup()
  expect(
    await screen.findByText(
      /Jan 13, 2027, with 7 meals, 1 recipe and ¥196 saved/
    )
  ).toBeVisible()
})

test('a confirmed restore replaces records and preferences', async () => {
  await pickBackup()
  await pressInAlert('Restore')
  await screen.findByText('Backup restored')
  await press('Home')
  expect(await findControl(RESTORED_TOTAL)).toBeVisible()
})

test('a cancelled restore changes nothing', async () => {
  const app = await pickBackup()
  await pressInAlert('Cancel')
  await app.restart()
  expect(await findControl(ORIGINAL_TOTAL)).toBeVisible()
})

test('a failed write changes nothing', async () => {
  const app = await pickBackup()
  app.services.databaseFile.connection.failWriteAfter(20)
  await pressInAlert('Restore')
  await screen.findByText(/couldn't be saved on this phone/)
  await app.restart()
  expect(await findControl(ORIGINAL_TOTAL)).toBeVisible()
})

test('a fault after the commit is not reported as a failed restore', async () => {
  const { services, store } = await pickBackup()
  const { connection } = services.databaseFile
  const { executeStatement } = connection
  connection.executeStatement = (sql, parameters) => {
    // This is the last statement of the restore's transaction.
    if (sql.startsWith('insert into "restored_preferences"')) {
      connection.setReadsFailing(true)
    }
    return executeStatement(sql, parameters)
  }
  await pressInAlert('Restore')
  await screen.findByText('Backup restored')
  expect(store.getState().preferences.currency).toBe('JPY')
})

test('a truncated backup changes nothing', async () => {
  const half = backupText.slice(0, backupText.length / 2)
  const app = await pickInSettings(createPickedFile('a.json', half))
  await screen.findByText(/cut short or damaged/)
  await app.restart()
  expect(await findControl(ORIGINAL_TOTAL)).toBeVisible()
})

test('an oversized file is refused unread', async () => {
  const file = {
    byteCount: MAX_BACKUP_BYTES + 1,
    readBytes: jest.fn(),
    release: jest.fn(),
  }
  await pickInSettings(file)
  await screen.findByText(/over the 200 MB limit/)
  expect(file.readBytes).not.toHaveBeenCalled()
})

test('onboarding can restore a backup', async () => {
  const { services } = await renderApp({ isOnboarded: false })
  services.filePicker.pickFile.mockResolvedValue(
    createPickedFile('a.json', backupText)
  )
  await press('Restore a backup')
  await pressInAlert('Restore')
  expect(await findControl(RESTORED_TOTAL)).toBeVisible()
})

test('preferences of a restore that was killed after its commit apply at launch', async () => {
  const { backup } = await parseBackup(Buffer.from(backupText))
  await renderApp({ seed: (transaction) => writeBackup(transaction, backup) })
  expect(await findControl(RESTORED_TOTAL)).toBeVisible()
})
