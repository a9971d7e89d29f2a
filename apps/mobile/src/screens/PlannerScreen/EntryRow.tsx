import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import DishTile from '../../components/DishTile'
import { usePositionLabel } from '../../components/plan/usePositionLabel'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import type { PlannedMeal } from '../../domain/planner/planEntry'
import { useStyles } from './styles'
import { useEntryStatus } from './useEntryStatus'

interface Props {
  entry: PlannedMeal
  showsSlot: boolean
  isFocusable: boolean
  onPress: () => void
}

const EntryRow = ({ entry, showsSlot, isFocusable, onPress }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const formatPosition = usePositionLabel()
  const status = useEntryStatus(entry)
  const isSkipped = entry.isSkipped && !entry.loggedMeal

  return (
    <Touchable
      aria-label={[entry.title, formatPosition(entry), status]
        .filter(Boolean)
        .join(', ')}
      tabIndex={isFocusable ? 0 : -1}
      onPress={onPress}
      style={styles.entry}
    >
      <View style={styles.text}>
        {showsSlot && (
          <Text variant="tag" color="textMuted" style={styles.slotName}>
            {t(`planner.slots.${entry.slot}`)}
          </Text>
        )}
        <Text
          variant="bodyStrong"
          color={isSkipped ? 'textMuted' : 'text'}
          numberOfLines={2}
          style={isSkipped && styles.skippedTitle}
        >
          {entry.title}
        </Text>
        {status !== '' && (
          <Text
            variant="caption"
            color={entry.loggedMeal ? 'savings' : 'textMuted'}
          >
            {status}
          </Text>
        )}
      </View>
      {entry.recipeId !== null && (
        <DishTile title={entry.title} imageUrl={entry.imageUrl} size={44} />
      )}
    </Touchable>
  )
}

export default EntryRow
