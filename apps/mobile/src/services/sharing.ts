import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

export interface SharedFile {
  name: string
  type: keyof typeof FILE_TYPES
  text: string
}

export interface SharingService {
  shareText(text: string): Promise<void>
  shareFile(file: SharedFile): Promise<void>
}

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
}

export const sharing: SharingService = {
  shareText: async (text) => {
    await Share.share({ message: text })
  },

  shareFile: async ({ name, type, text }) => {
    // The receiving app may read the file later, so it stays in the cache.
    const file = new File(Paths.cache, name)
    file.create({ overwrite: true })
    file.write(text)
    await shareAsync(file.uri, FILE_TYPES[type])
  },
}
