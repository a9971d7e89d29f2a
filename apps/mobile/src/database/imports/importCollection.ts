import {
  readCollectionFile,
  type CollectionEntry,
  type CollectionFile,
  type ReadOutcome,
} from '../../domain/imports/collectionFile'
import {
  parseCollectionRecipe,
  type EntryError,
} from '../../domain/imports/collectionRecipe'
import type { RecipeDraft } from '../../domain/recipes/recipe'
import { foldText } from '../../domain/text'
import type { Database, Transaction } from '../database'
import { hasDuplicateRecipe } from '../recipes/readRecipe'
import { insertRecipes } from '../recipes/writeRecipes'

export interface EntryFailure {
  name: string
  error: EntryError
}

export interface CollectionReport {
  outcome: ReadOutcome | 'readFailed' | 'writeFailed'
  importedCount: number
  duplicateCount: number
  failures: EntryFailure[]
}

export interface CollectionProgress {
  /** The part of the entries that has been read, from 0 to 1. */
  fraction: number
  importedCount: number
}

export interface CollectionImportOptions {
  now: Date
  signal?: AbortSignal
  /** The import waits for a returned promise, which lets the screen update. */
  onProgress?(progress: CollectionProgress): Promise<void> | void
}

/** Recipes a transaction. A batch holds their text only, never their photos. */
const BATCH_SIZE = 25

/** "Recipes/Dal.melarecipe" is shown as "Dal". */
const getEntryTitle = (name: string): string =>
  name.slice(name.lastIndexOf('/') + 1).replace(/\.\w+$/, '') || name

/** Returns the number of `drafts` that were not duplicates and were saved. */
const saveNewRecipes = async (
  transaction: Transaction,
  drafts: RecipeDraft[],
  now: Date
): Promise<number> => {
  const newDrafts = []
  for (const draft of drafts) {
    if (!(await hasDuplicateRecipe(transaction, draft))) newDrafts.push(draft)
  }
  await insertRecipes(transaction, newDrafts, now)
  return newDrafts.length
}

/** True when the file held something other than foreign JSON. */
const hasRecipeEntry = (report: CollectionReport): boolean =>
  report.importedCount + report.duplicateCount > 0 ||
  report.failures.some(({ error }) => error !== 'notRecipe')

/**
 * Saves the new recipes of a Paprika or Mela export, one transaction a batch,
 * so whatever ends the import keeps the batches before it. It never rejects.
 */
export const importCollection = async (
  database: Database,
  file: CollectionFile,
  { now, signal, onProgress }: CollectionImportOptions
): Promise<CollectionReport> => {
  const report: CollectionReport = {
    outcome: 'complete',
    importedCount: 0,
    duplicateCount: 0,
    failures: [],
  }
  const batchByTitle = new Map<string, RecipeDraft>()
  let hasWriteFailed = false

  const saveBatch = async (): Promise<void> => {
    const drafts = [...batchByTitle.values()]
    batchByTitle.clear()
    if (drafts.length === 0 || hasWriteFailed) return
    try {
      const savedCount = await database.runTransaction((transaction) =>
        saveNewRecipes(transaction, drafts, now)
      )
      report.importedCount += savedCount
      report.duplicateCount += drafts.length - savedCount
    } catch {
      hasWriteFailed = true
    }
  }

  const importEntry = async (entry: CollectionEntry): Promise<void> => {
    const result = 'bytes' in entry ? parseCollectionRecipe(entry.bytes) : entry
    if ('error' in result) {
      report.failures.push({
        name: getEntryTitle(entry.name),
        error: result.error,
      })
      return
    }
    // The duplicate check sees saved rows only, so equal titles never share a batch.
    const titleKey = foldText(result.draft.title)
    if (batchByTitle.has(titleKey) || batchByTitle.size === BATCH_SIZE)
      await saveBatch()
    batchByTitle.set(titleKey, result.draft)
  }

  report.outcome = await readCollectionFile(file, {
    onEntry: importEntry,
    onProgress: async (fraction) => {
      await onProgress?.({ fraction, importedCount: report.importedCount })
      return !signal?.aborted && !hasWriteFailed
    },
  }).catch(() => 'readFailed' as const)
  await saveBatch()

  if (hasWriteFailed) return { ...report, outcome: 'writeFailed' }
  if (report.outcome === 'complete' && !hasRecipeEntry(report)) {
    return { ...report, outcome: 'unknownFormat', failures: [] }
  }
  return report
}
