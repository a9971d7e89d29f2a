import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useOnForeground } from '../../hooks/useOnForeground'
import { useServices } from '../../services/ServicesContext'

const getDayPart = (hour: number): 'morning' | 'afternoon' | 'evening' => {
  if (hour < 5 || hour >= 17) return 'evening'
  return hour < 12 ? 'morning' : 'afternoon'
}

/** Returns the greeting for the hour at which the screen was last shown. */
export const useGreeting = (): string => {
  const { t } = useTranslation()
  const { clock } = useServices()
  const [hour, setHour] = useState(() => clock.getNow().getHours())

  const refreshHour = useCallback(
    () => setHour(clock.getNow().getHours()),
    [clock]
  )
  useFocusEffect(refreshHour)
  useOnForeground(refreshHour)

  return t(`savings.home.greeting.${getDayPart(hour)}`)
}
