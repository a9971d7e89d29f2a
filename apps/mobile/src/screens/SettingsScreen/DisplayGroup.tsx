import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import IconBadge from '../../components/IconBadge'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import { getWeekStart, type Weekday } from '../../domain/calendar'
import { APPEARANCES } from '../../domain/preferences'
import { useFormat } from '../../hooks/useFormat'
import { useDeviceLocale, useToday } from '../../store/device'
import { useAppDispatch } from '../../store/hooks'
import {
  preferencesChanged,
  useStoredPreferences,
} from '../../store/preferences'
import OptionSheet from '../../components/OptionSheet'

const WEEKDAYS_FROM_MONDAY: Weekday[] = [1, 2, 3, 4, 5, 6, 0]

const DisplayGroup = () => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { formatDay } = useFormat()
  const today = useToday()
  const regionWeekday = useDeviceLocale().firstWeekday
  const { firstWeekday, appearance } = useStoredPreferences()
  const [openSheet, setOpenSheet] = useState<'weekday' | 'appearance'>()
  const closeSheet = (): void => setOpenSheet(undefined)

  const getWeekdayName = (weekday: Weekday): string =>
    formatDay(getWeekStart(today, weekday), 'weekdayLong')

  return (
    <>
      <RowGroup title={t('settings.groups.display')}>
        <Row
          leading={<IconBadge name="calendar-outline" />}
          title={t('settings.firstWeekday')}
          value={getWeekdayName(firstWeekday ?? regionWeekday)}
          onPress={() => setOpenSheet('weekday')}
        />
        <Row
          leading={<IconBadge name="contrast-outline" />}
          title={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
      </RowGroup>
      {openSheet === 'weekday' && (
        <OptionSheet
          title={t('settings.firstWeekday')}
          options={[
            {
              value: null,
              label: t('settings.regionDefault', {
                weekday: getWeekdayName(regionWeekday),
              }),
            },
            ...WEEKDAYS_FROM_MONDAY.map((weekday) => ({
              value: weekday,
              label: getWeekdayName(weekday),
            })),
          ]}
          value={firstWeekday}
          onChange={(value) =>
            dispatch(preferencesChanged({ firstWeekday: value }))
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onChange={(value) =>
            dispatch(preferencesChanged({ appearance: value }))
          }
          onClose={closeSheet}
        />
      )}
    </>
  )
}

export default DisplayGroup
