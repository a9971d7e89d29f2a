import { useTranslation } from 'react-i18next'
import ActionRow from '../../components/ActionRow'
import { useWeekLabel } from '../../components/plan/useWeekLabel'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import SwitchRow from '../../components/SwitchRow'
import type { CalendarDay } from '../../domain/calendar'
import { useAppDispatch } from '../../store/hooks'
import {
  preferencesChanged,
  useStoredPreferences,
} from '../../store/preferences'
import { useCopyLastWeek } from './useCopyLastWeek'

interface Props {
  weekStart: CalendarDay
  onClose: () => void
}

const OptionsSheet = ({ weekStart, onClose }: Props) => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { showsBreakfast, showsLunch } = useStoredPreferences()
  const { range } = useWeekLabel(weekStart)
  const copyLastWeek = useCopyLastWeek(weekStart)

  return (
    <Sheet title={t('planner.options.title')} onClose={onClose}>
      <RowGroup
        title={t('planner.options.slots')}
        footer={t('planner.options.slotsFooter')}
      >
        <SwitchRow
          title={t('planner.slots.breakfast')}
          isOn={showsBreakfast}
          onChange={(isOn) =>
            dispatch(preferencesChanged({ showsBreakfast: isOn }))
          }
        />
        <SwitchRow
          title={t('planner.slots.lunch')}
          isOn={showsLunch}
          onChange={(isOn) =>
            dispatch(preferencesChanged({ showsLunch: isOn }))
          }
        />
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon="copy-outline"
          title={t('planner.copy.action')}
          subtitle={t('planner.copy.hint', { range })}
          onPress={() => copyLastWeek().then(onClose)}
        />
      </RowGroup>
    </Sheet>
  )
}

export default OptionsSheet
