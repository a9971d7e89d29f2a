import { TextInput } from 'react-native'
import type { Services } from '../../src/services/services'
import { devOptions } from '../devOptions'
import { browserFilePicker, browserSharing } from './browserFiles'
import PreviewDatePicker from './PreviewDatePicker'
import { previewDatabaseFile } from './previewDatabaseFile'
import { previewDialogs } from './PreviewDialogHost'

/** As on a phone: no focus outline, growing inputs and a white switch thumb. */
const PHONE_LIKE_CSS = `
  input, textarea { outline: none }
  textarea { field-sizing: content }
  div:has(+ input[role='switch']) { background-color: white !important }
`

/** Replaces the services that a browser cannot provide. */
export const createPreviewServices = (services: Services): Services => {
  // BottomSheetTextInput calls this on blur; react-native-web lacks it.
  TextInput.State.currentlyFocusedInput ??= () =>
    TextInput.State.currentlyFocusedField() as never

  document.head.insertAdjacentHTML(
    'beforeend',
    `<style>${PHONE_LIKE_CSS}</style>`
  )

  return {
    ...services,
    databaseFile: previewDatabaseFile,
    DatePicker: PreviewDatePicker,
    dialogs: previewDialogs,
    filePicker: browserFilePicker,
    haptics: { play: () => undefined },
    locale: {
      getLocale: () => ({
        ...services.locale.getLocale(),
        ...devOptions.locale,
      }),
    },
    sharing: browserSharing,
    systemAppearance: { apply: () => undefined },
    temporaryFiles: { deleteAll: async () => undefined },
  }
}
