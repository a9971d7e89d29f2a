import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../../components/Icon'
import IconButton from '../../components/IconButton'
import RowGroupItem from '../../components/RowGroupItem'
import Touchable from '../../components/Touchable'
import type { KeyedRow } from './rows'
import { styles } from './styles'

/** Pass stable functions: a new one renders every row again. */
export interface RowRenderer<Value> {
  /** Names the row in its buttons' labels. */
  getLabel: (value: Value, index: number) => string
  renderContent: (value: Value, index: number) => ReactNode
}

interface Props<Value> extends RowRenderer<Value> {
  row: KeyedRow<Value>
  index: number
  isLast: boolean
  isReordering: boolean
  onEdit: (key: string) => void
  onMove: (key: string, offset: -1 | 1) => void
}

const EditableRow = <Value,>({
  row,
  index,
  isLast,
  isReordering,
  getLabel,
  renderContent,
  onEdit,
  onMove,
}: Props<Value>) => {
  const { t } = useTranslation()
  const item = getLabel(row.value, index)
  const content = (
    <View style={styles.rowContent}>{renderContent(row.value, index)}</View>
  )

  return (
    <RowGroupItem isFirst={index === 0} isLast={isLast}>
      {isReordering ? (
        <View style={[styles.row, styles.reorderingRow]}>
          {content}
          <IconButton
            isFilled
            icon="arrow-up"
            label={t('recipes.editor.moveUp', { item })}
            isDisabled={index === 0}
            onPress={() => onMove(row.key, -1)}
          />
          <IconButton
            isFilled
            icon="arrow-down"
            label={t('recipes.editor.moveDown', { item })}
            isDisabled={isLast}
            onPress={() => onMove(row.key, 1)}
          />
        </View>
      ) : (
        <Touchable
          aria-label={t('recipes.editor.editItem', { item })}
          onPress={() => onEdit(row.key)}
          style={styles.row}
        >
          {content}
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Touchable>
      )}
    </RowGroupItem>
  )
}

export default memo(EditableRow) as typeof EditableRow
