import { getDocumentAsync } from 'expo-document-picker'
import { File, FileMode } from 'expo-file-system'

export interface PickedFile {
  name: string
  byteCount: number
  /** Reads part of the file, so that a large one is never whole in memory. */
  readBytes(offset: number, length: number): Promise<Uint8Array>
  /** Deletes the app's temporary copy of the file. */
  release(): void
}

export interface FilePickerService {
  /** Resolves to null when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>
}

export const filePicker: FilePickerService = {
  pickFile: async () => {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    const asset = assets?.[0]
    if (!asset) return null

    const file = new File(asset.uri)
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: async (offset, length) => {
        // The default mode also writes, which fails on a copy of a read-only file.
        const handle = file.open(FileMode.ReadOnly)
        try {
          handle.offset = offset
          return handle.readBytes(length)
        } finally {
          handle.close()
        }
      },
      release: () => file.delete(),
    }
  },
}
