import { useState } from 'react'
import { showFailureToast } from '../../components/toast/showToast'
import type { ProgressListener } from '../../database/backup/backupFormat'
import { useAppDispatch } from '../../store/hooks'
import type { AppThunk } from '../../store/store'

/** Runs a thunk that builds and shares a file, and tracks its progress. */
export const useShareProgress = (
  createThunk: (onProgress: ProgressListener) => AppThunk<Promise<void>>
): { startSharing(): Promise<void>; progress: number | null } => {
  const dispatch = useAppDispatch()
  const [progress, setProgress] = useState<number | null>(null)

  const startSharing = async (): Promise<void> => {
    setProgress(0)
    await dispatch(createThunk(setProgress)).catch(() =>
      showFailureToast('shareFailed')
    )
    setProgress(null)
  }

  return { startSharing, progress }
}
