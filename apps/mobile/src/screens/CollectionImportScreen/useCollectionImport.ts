import { useEffect, useRef, useState } from 'react'
import type {
  CollectionProgress,
  CollectionReport,
} from '../../database/imports/importCollection'
import { createProgressReporter } from '../../hooks/createProgressReporter'
import { useServices } from '../../services/ServicesContext'
import { useAppDispatch } from '../../store/hooks'
import { importCollectionFile } from '../../store/imports'

const UNREADABLE_FILE_REPORT: CollectionReport = {
  outcome: 'readFailed',
  importedCount: 0,
  duplicateCount: 0,
  failures: [],
}

type CollectionImportState =
  | { status: 'idle' }
  | { status: 'importing'; progress: CollectionProgress }
  | { status: 'finished'; report: CollectionReport }

interface CollectionImport {
  state: CollectionImportState
  chooseFile(): Promise<void>
  stopImport(): void
}

export const useCollectionImport = (): CollectionImport => {
  const dispatch = useAppDispatch()
  const { filePicker } = useServices()
  const [state, setState] = useState<CollectionImportState>({ status: 'idle' })
  const controllerRef = useRef<AbortController | null>(null)

  const stopImport = (): void => controllerRef.current?.abort()
  useEffect(() => stopImport, [])

  const importPickedFile = async (
    signal: AbortSignal
  ): Promise<CollectionReport | null> => {
    const file = await filePicker.pickFile()
    if (!file) return null

    const showProgress = createProgressReporter(
      (progress: CollectionProgress) =>
        setState({ status: 'importing', progress })
    )

    await showProgress({ fraction: 0, importedCount: 0 })
    const report = await dispatch(
      importCollectionFile(file, { signal, onProgress: showProgress })
    )
    try {
      file.release()
    } catch {
      // The recipes are saved, and the system clears the cache directory.
    }
    return report
  }

  const chooseFile = async (): Promise<void> => {
    controllerRef.current = new AbortController()
    const report = await importPickedFile(controllerRef.current.signal).catch(
      () => UNREADABLE_FILE_REPORT
    )
    if (report) setState({ status: 'finished', report })
  }

  return { state, chooseFile, stopImport }
}
