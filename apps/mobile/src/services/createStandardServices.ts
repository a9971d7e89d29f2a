import AsyncStorage from '@react-native-async-storage/async-storage'
import { clock } from './clock'
import { databaseFile } from './databaseFile'
import DatePicker from './DatePicker'
import { dialogs } from './dialogs'
import { filePicker } from './filePicker'
import { haptics } from './haptics'
import { locale } from './locale'
import { createNetworkService } from './network'
import type { Services } from './services'
import { sharing } from './sharing'
import { systemAppearance } from './systemAppearance'
import { temporaryFiles } from './temporaryFiles'

/** Creates the services that need no setting and no custom native module. */
export const createStandardServices = () =>
  ({
    clock,
    databaseFile,
    DatePicker,
    dialogs,
    filePicker,
    haptics,
    keyValueStorage: AsyncStorage,
    locale,
    network: createNetworkService(),
    sharing,
    systemAppearance,
    temporaryFiles,
  }) satisfies Partial<Services>
