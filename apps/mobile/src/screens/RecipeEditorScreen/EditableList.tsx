import {
  startTransition,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import SectionHeader from '../../components/SectionHeader'
import Text from '../../components/Text'
import { useServices } from '../../services/ServicesContext'
import EditableRow, { type RowAction, type RowRenderer } from './EditableRow'
import { moveRow, replaceRow, type KeyedRow } from './rows'
import { styles } from './styles'

export interface RowsProps<Value> {
  rows: KeyedRow<Value>[]
  setRows: Dispatch<SetStateAction<KeyedRow<Value>[]>>
}

export interface RowSheetProps<Value> {
  value: Value
  /** Closes the sheet with the row's new values; none remove the row. */
  onClose: (values: Value[]) => void
}

interface Props<Value> extends RowsProps<Value>, RowRenderer<Value> {
  title: string
  reorderLabel: string
  renderSheet: (props: RowSheetProps<Value>, index: number) => ReactNode
}

/**
 * A section of rows that open a sheet. While reordering is on, one press
 * selects a row and the next moves it to the index of the pressed row.
 */
const EditableList = <Value,>({
  title,
  reorderLabel,
  rows,
  setRows,
  renderSheet,
  ...renderer
}: Props<Value>) => {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const [isReordering, setIsReordering] = useState(false)
  const [selectedKey, setSelectedKey] = useState<string | null>(null)
  const [editedKey, setEditedKey] = useState<string | null>(null)
  const selectedIndex = rows.findIndex(({ key }) => key === selectedKey)
  const editedIndex = rows.findIndex(({ key }) => key === editedKey)
  const editedRow = rows[editedIndex]

  const getAction = (index: number): RowAction => {
    if (!isReordering) return 'edit'
    if (selectedKey === null) return 'select'
    if (index === selectedIndex) return 'deselect'
    return index < selectedIndex ? 'moveAbove' : 'moveBelow'
  }

  // Selecting and toggling change the action of every row. As transitions, they
  // render in slices that do not block a frame.
  const selectOrMoveRow = (pressedKey: string): void => {
    haptics.play('selection')
    if (selectedKey === null) {
      return startTransition(() => setSelectedKey(pressedKey))
    }
    setRows((current) => moveRow(current, selectedKey, pressedKey))
    setSelectedKey(null)
  }

  const toggleReordering = (): void =>
    startTransition(() => {
      setIsReordering(!isReordering)
      setSelectedKey(null)
    })

  const closeSheet = (
    { key, value }: KeyedRow<Value>,
    values: Value[]
  ): void => {
    setEditedKey(null)
    const isUnchanged = values.length === 1 && values[0] === value
    if (!isUnchanged) setRows((current) => replaceRow(current, key, values))
  }

  return (
    <View style={rows.length === 0 && styles.emptyList}>
      <SectionHeader
        title={title}
        trailing={
          rows.length > 1 && (
            <Button
              variant="plain"
              label={t(isReordering ? 'common.done' : 'recipes.editor.reorder')}
              accessibilityLabel={isReordering ? undefined : reorderLabel}
              onPress={toggleReordering}
            />
          )
        }
      />
      {isReordering && (
        <Text variant="caption" color="textMuted" style={styles.reorderHint}>
          {t('recipes.editor.reorderHint')}
        </Text>
      )}
      {rows.map((row, index) => (
        <EditableRow
          key={row.key}
          row={row}
          index={index}
          isLast={index === rows.length - 1}
          action={getAction(index)}
          onPress={isReordering ? selectOrMoveRow : setEditedKey}
          {...renderer}
        />
      ))}
      {editedRow &&
        renderSheet(
          {
            value: editedRow.value,
            onClose: (values) => closeSheet(editedRow, values),
          },
          editedIndex
        )}
    </View>
  )
}

export default EditableList
