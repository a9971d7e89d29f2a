import { memo, useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon, { type IconName } from '../../components/Icon'
import RowGroupItem from '../../components/RowGroupItem'
import Touchable from '../../components/Touchable'
import { RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'
import type { KeyedRow } from './rows'

/** Pass stable functions: a new one renders every row again. */
export interface RowRenderer<Value> {
  /** Names the row in its accessibility label. */
  getLabel: (value: Value, index: number) => string
  renderContent: (value: Value, index: number) => ReactNode
}

const ACTION_ICONS = {
  edit: 'chevron-forward',
  select: 'swap-vertical',
  deselect: 'close',
  moveAbove: 'arrow-up',
  moveBelow: 'arrow-down',
} satisfies Record<string, IconName>

/** What a press on the row does. */
export type RowAction = keyof typeof ACTION_ICONS

interface Props<Value> extends RowRenderer<Value> {
  row: KeyedRow<Value>
  index: number
  isLast: boolean
  action: RowAction
  onPress: (key: string) => void
}

const EditableRow = <Value,>({
  row: { key, value },
  index,
  isLast,
  action,
  getLabel,
  renderContent,
  onPress,
}: Props<Value>) => {
  const { t } = useTranslation()
  const styles = useStyles()
  // Reordering changes the action of every row, but not its content.
  const item = useMemo(() => getLabel(value, index), [getLabel, value, index])
  const content = useMemo(
    () => <View style={styles.content}>{renderContent(value, index)}</View>,
    [renderContent, styles, value, index]
  )

  return (
    <RowGroupItem isFirst={index === 0} isLast={isLast}>
      <Touchable
        aria-label={t(`recipes.editor.rowActions.${action}`, { item })}
        onPress={() => onPress(key)}
        style={[styles.row, action === 'deselect' && styles.selectedRow]}
      >
        {content}
        <Icon
          name={ACTION_ICONS[action]}
          size={18}
          color={action === 'edit' ? 'textMuted' : 'accent'}
        />
      </Touchable>
    </RowGroupItem>
  )
}

export default memo(EditableRow) as typeof EditableRow

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: 48,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  selectedRow: { borderRadius: RADII.card, backgroundColor: colors.accentSoft },
  content: {
    flex: 1,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
}))
