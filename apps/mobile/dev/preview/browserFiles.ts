import { getDocumentAsync } from 'expo-document-picker'
import type { FilePickerService } from '../../src/services/filePicker'
import type { SharingService } from '../../src/services/sharing'

const downloadText = (name: string, text: string): void => {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text]))
  link.download = name
  link.click()
}

/** Downloads what a phone would offer in its share sheet. */
export const browserSharing: SharingService = {
  shareText: async (text) => downloadText('shared.txt', text),
  shareFile: async ({ name, text }) => downloadText(name, text),
}

export const browserFilePicker: FilePickerService = {
  pickFile: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file
    if (!file) return null
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      release: () => undefined,
    }
  },
}
