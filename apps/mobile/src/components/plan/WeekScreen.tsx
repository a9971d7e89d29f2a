import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../theme/metrics'
import FloatingButton from '../FloatingButton'
import Screen from '../Screen'
import TabHeader from '../TabHeader'
import type { WeekSelection } from './useWeekSelection'
import WeekNavigator from './WeekNavigator'

interface Props {
  title: string
  actions: ReactNode
  selection: WeekSelection
  /** Scrolls by itself. */
  children: ReactNode
}

/** The frame of a tab that shows one week, with the ways to change it. */
const WeekScreen = ({ title, actions, selection, children }: Props) => {
  const { t } = useTranslation()
  return (
    <Screen
      isScrollable={false}
      header={<TabHeader title={title} actions={actions} />}
      overlay={
        !selection.isCurrentWeek && (
          <FloatingButton
            icon="today-outline"
            label={t('planner.week.current')}
            onPress={selection.selectCurrentWeek}
          />
        )
      }
    >
      <View style={styles.navigator}>
        <WeekNavigator
          weekStart={selection.weekStart}
          onChange={selection.selectWeek}
        />
      </View>
      {children}
    </Screen>
  )
}

export default WeekScreen

const styles = StyleSheet.create({
  navigator: { paddingHorizontal: SPACING.xs },
})
