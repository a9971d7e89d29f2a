import { Paths } from 'expo-file-system'
import { Image } from 'expo-image'

export interface TemporaryFileService {
  /** Deletes cached images, exports, picked files and queued crash reports. */
  deleteAll(): Promise<void>
}

/** Cache entries written by exports, expo-document-picker and Bugsnag. */
const ENTRY_NAME_PATTERN = /^(pennypot-|DocumentPicker$|bugsnag$)/

export const temporaryFiles: TemporaryFileService = {
  deleteAll: async () => {
    for (const entry of Paths.cache.list()) {
      if (ENTRY_NAME_PATTERN.test(entry.name)) entry.delete()
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
  },
}
