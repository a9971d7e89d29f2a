import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import Sheet from '../../components/Sheet'
import { styles } from './styles'

interface Props {
  title: string
  /**
   * Applies the fields and closes the sheet, or else calls `onInvalid`. It must
   * read the form when called: a dismissed sheet calls an earlier render's.
   */
  onSubmit: (onInvalid?: () => void) => unknown
  onRemove: () => void
  children: ReactNode
}

/**
 * Edits one row. Dragging it away applies the fields like Done, so nothing typed
 * is lost; while a field is invalid, it opens again with the error.
 */
const RowSheet = ({ title, onSubmit, onRemove, children }: Props) => {
  const { t } = useTranslation()
  const [openCount, setOpenCount] = useState(1)
  return (
    <Sheet
      key={openCount}
      title={title}
      onClose={() => onSubmit(() => setOpenCount((count) => count + 1))}
    >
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
          onPress={() => onSubmit()}
          style={styles.sheetButton}
        />
      </View>
    </Sheet>
  )
}

export default RowSheet
