import { getStringAsync } from 'expo-clipboard'
import { useTranslation } from 'react-i18next'
import Button from './Button'
import { showToast } from './toast/showToast'

const PasteButton = ({ onPaste }: { onPaste: (text: string) => void }) => {
  const { t } = useTranslation()

  const pasteText = async (): Promise<void> => {
    const text = await getStringAsync().catch(() => '')
    if (text.trim()) onPaste(text)
    else
      showToast({
        tone: 'error',
        title: t('imports.clipboardEmpty.title'),
        message: t('imports.clipboardEmpty.message'),
      })
  }

  return (
    <Button
      label={t('imports.paste')}
      variant="secondary"
      isCompact
      onPress={pasteText}
    />
  )
}

export default PasteButton
