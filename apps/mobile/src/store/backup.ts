import type { ProgressListener } from '../database/backup/backupFormat'
import { createBackup } from '../database/backup/createBackup'
import type { Backup } from '../database/backup/parseBackup'
import {
  deleteRestoredPreferences,
  getRestoredPreferences,
  writeBackup,
} from '../database/backup/writeBackup'
import { openDatabase } from '../database/database'
import type { PortablePreferences } from '../domain/preferences'
import type { Services } from '../services/services'
import { databaseApi } from './databaseApi'
import { backupRestored } from './lifecycle'
import { preferencesChanged } from './preferences'
import type { AppThunk } from './store'

export const shareBackup =
  (onProgress: ProgressListener): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { database, services }) => {
    const { preferences, device } = getState()
    const context = { preferences, now: services.clock.getNow() }
    const text = await database.runTransaction((transaction) =>
      createBackup(transaction, context, onProgress)
    )
    const name = `pennypot-backup-${device.today}.json`
    await services.sharing.shareFile({ name, type: 'json', text })
  }

/** Runs after a backup's records are committed, so it never rejects. */
const applyRestoredPreferences =
  (preferences: PortablePreferences): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database, flushPersistedState }) => {
    dispatch(preferencesChanged(preferences))
    dispatch(backupRestored())
    await flushPersistedState()
    // If this fails the row stays, and the next launch applies it again.
    await database
      .runTransaction(deleteRestoredPreferences)
      .catch(() => undefined)
  }

/** Completes a restore if the app was killed just after its commit. */
export const finishRestore =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    const preferences = await database.runTransaction(getRestoredPreferences)
    if (preferences) await dispatch(applyRestoredPreferences(preferences))
  }

/** Replaces all data with `backup`. If the write fails, nothing changes. */
export const restoreBackup =
  (backup: Backup, onProgress: ProgressListener): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database }) => {
    await database.runTransaction((transaction) =>
      writeBackup(transaction, backup, onProgress)
    )
    await dispatch(applyRestoredPreferences(backup.preferences))
    dispatch(databaseApi.util.resetApiState())
  }

/** Replaces a database that cannot be opened. If the write fails, it stays. */
export const restoreIntoNewDatabase = (
  { databaseFile }: Services,
  backup: Backup,
  onProgress: ProgressListener
): Promise<void> =>
  databaseFile.replace(async (connection) => {
    const database = await openDatabase(connection)
    await database.runTransaction((transaction) =>
      writeBackup(transaction, backup, onProgress)
    )
  })
