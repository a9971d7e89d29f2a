import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { isOpenEntry, type PlannedMeal } from '../../domain/planner/planEntry'
import { useFormat } from '../../hooks/useFormat'
import { useToday } from '../../store/device'
import { useGetDayPlanQuery } from '../../store/planner'
import { useCurrentWeekStart } from '../../store/preferences'
import { SPACING } from '../../theme/metrics'
import Button from '../Button'
import Card from '../Card'
import DishTile from '../DishTile'
import Icon from '../Icon'
import Row from '../Row'
import RowGroup from '../RowGroup'
import Text from '../Text'
import Touchable from '../Touchable'
import { useEntryNavigation } from './useEntryNavigation'

interface OpenEntryCardProps {
  entry: PlannedMeal
  onOpenPlanner: () => void
}

const OpenEntryCard = ({ entry, onOpenPlanner }: OpenEntryCardProps) => {
  const { t } = useTranslation()
  const { formatRoundedMoney } = useFormat()
  const { openCookMode, openLogMeal } = useEntryNavigation()
  const { title, recipeId, expectedSavings } = entry

  const slotName = t(`planner.today.slots.${entry.slot}`)
  const detail = expectedSavings
    ? t('planner.entry.expectedSavings', {
        amount: formatRoundedMoney(expectedSavings),
      })
    : t('common.servingCount', { count: entry.servings })

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[slotName, title, detail].join(', ')}
        onPress={onOpenPlanner}
        style={styles.dish}
      >
        <DishTile title={title} imageUrl={entry.imageUrl} size={48} />
        <View style={styles.text}>
          <Text variant="label" color="textMuted">
            {slotName}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
      </Touchable>
      <View style={styles.actions}>
        <Button
          isCompact
          variant={recipeId ? 'plain' : 'secondary'}
          label={t('planner.today.log')}
          accessibilityLabel={t('planner.today.logMeal', { title })}
          onPress={() => openLogMeal(entry)}
        />
        {recipeId && (
          <Button
            isCompact
            variant="secondary"
            label={t('planner.today.cook')}
            accessibilityLabel={t('planner.today.cookMeal', { title })}
            onPress={() => openCookMode(entry, recipeId)}
          />
        )}
      </View>
    </Card>
  )
}

/** Today's next open entry, or a link to the Planner when there is none. */
const TodayPlanCard = () => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: entries, isError, refetch } = useGetDayPlanQuery(useToday())
  const weekStart = useCurrentWeekStart()

  const openPlanner = (): void =>
    navigation.navigate('Tabs', { screen: 'Planner', params: { weekStart } })

  if (isError) {
    return (
      <RowGroup>
        <Row
          title={t('planner.today.loadFailed')}
          subtitle={t('common.retry')}
          leading={<Icon name="alert-circle-outline" color="danger" />}
          onPress={refetch}
        />
      </RowGroup>
    )
  }
  if (!entries) return null

  const entry = entries.find(isOpenEntry)
  if (entry) return <OpenEntryCard entry={entry} onOpenPlanner={openPlanner} />

  const isCooked = entries.some(({ loggedMeal }) => loggedMeal)
  return (
    <RowGroup>
      <Row
        title={t(isCooked ? 'planner.today.allCooked' : 'planner.today.empty')}
        leading={
          isCooked ? (
            <Icon name="checkmark-circle" color="savings" />
          ) : (
            <Icon name="calendar-outline" color="accent" />
          )
        }
        onPress={openPlanner}
      />
    </RowGroup>
  )
}

export default TodayPlanCard

const styles = StyleSheet.create({
  // The buttons wrap below the dish when its text would get too narrow.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  dish: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.xs },
})
