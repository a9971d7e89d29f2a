import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import Sheet from '../../components/Sheet'
import { styles } from './styles'

interface Props {
  title: string
  onDone: () => unknown
  onDismiss: () => unknown
  onRemove: () => void
  children: ReactNode
}

/** Edits one row. Dragging it away applies the fields too, so none is lost. */
const RowSheet = ({ title, onDone, onDismiss, onRemove, children }: Props) => {
  const { t } = useTranslation()
  return (
    <Sheet title={title} onClose={onDismiss}>
      {children}
      <View style={styles.sheetButtons}>
        <Button
          variant="danger"
          label={t('recipes.editor.remove')}
          onPress={onRemove}
          style={styles.sheetButton}
        />
        <Button
          label={t('common.done')}
          onPress={onDone}
          style={styles.sheetButton}
        />
      </View>
    </Sheet>
  )
}

export default RowSheet
