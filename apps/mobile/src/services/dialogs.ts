import { Alert } from 'react-native'

export interface DialogAction<Value extends string> {
  value: Value
  label: string
  isDestructive?: boolean
}

export interface DialogRequest<Value extends string> {
  title: string
  message?: string
  cancelLabel: string
  /** At most two: an Android alert has three buttons, with cancel. */
  actions: DialogAction<Value>[]
}

export interface DialogService {
  /** Resolves to the chosen action's value, or null when cancelled. */
  show<Value extends string>(
    request: DialogRequest<Value>
  ): Promise<Value | null>
}

export const dialogs: DialogService = {
  show: ({ title, message, cancelLabel, actions }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) },
          ...actions.map(({ value, label, isDestructive }) => ({
            text: label,
            style: isDestructive ? ('destructive' as const) : undefined,
            onPress: () => resolve(value),
          })),
        ],
        { cancelable: true, onDismiss: () => resolve(null) }
      )
    }),
}
