import { AccessibilityInfo } from 'react-native'
import { showMessage, type MessageOptions } from 'react-native-flash-message'
import { i18n } from '../../locales/i18n'

export interface Toast {
  title: string
  message?: string
  tone?: 'success' | 'error'
  action?: { label: string; onPress: () => unknown }
}

export interface ToastMessage extends MessageOptions {
  toast: Toast
}

const SHORT_DURATION_MS = 3000
const LONG_DURATION_MS = 6000

export const showToast = (toast: Toast): void => {
  const needsAttention = toast.action !== undefined || toast.tone === 'error'
  const message: ToastMessage = {
    message: toast.title,
    duration: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    toast,
  }
  showMessage(message)
  AccessibilityInfo.announceForAccessibility(
    [toast.title, toast.message].filter(Boolean).join('. ')
  )
}

export const showFailureToast = (kind: 'saveFailed' | 'shareFailed'): void =>
  showToast({
    tone: 'error',
    title: i18n.t(`common.${kind}.title`),
    message: i18n.t(`common.${kind}.message`),
  })
