import {
  useCallback,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import SectionHeader from '../../components/SectionHeader'
import EditableRow, { type RowRenderer } from './EditableRow'
import { moveRow, replaceRow, type KeyedRow } from './rows'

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

/** A section of rows that open a sheet, or move while reordering is on. */
const EditableList = <Value,>({
  title,
  reorderLabel,
  rows,
  setRows,
  renderSheet,
  ...renderer
}: Props<Value>) => {
  const { t } = useTranslation()
  const [isReordering, setIsReordering] = useState(false)
  const [editedKey, setEditedKey] = useState<string | null>(null)
  const editedIndex = rows.findIndex(({ key }) => key === editedKey)
  const editedRow = rows[editedIndex]

  const handleMove = useCallback(
    (key: string, offset: -1 | 1) =>
      setRows((current) => moveRow(current, key, offset)),
    [setRows]
  )

  const closeSheet = (
    { key, value }: KeyedRow<Value>,
    values: Value[]
  ): void => {
    setEditedKey(null)
    const isUnchanged = values.length === 1 && values[0] === value
    if (!isUnchanged) setRows((current) => replaceRow(current, key, values))
  }

  return (
    <View>
      <SectionHeader
        title={title}
        trailing={
          rows.length > 1 && (
            <Button
              variant="plain"
              label={t(isReordering ? 'common.done' : 'recipes.editor.reorder')}
              accessibilityLabel={isReordering ? undefined : reorderLabel}
              onPress={() => setIsReordering(!isReordering)}
            />
          )
        }
      />
      {rows.map((row, index) => (
        <EditableRow
          key={row.key}
          row={row}
          index={index}
          isLast={index === rows.length - 1}
          isReordering={isReordering}
          onEdit={setEditedKey}
          onMove={handleMove}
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
