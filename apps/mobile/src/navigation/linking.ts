import type { LinkingOptions } from '@react-navigation/native'
import type { StackParamList } from './routes'

export const linking: LinkingOptions<StackParamList> | undefined = undefined
