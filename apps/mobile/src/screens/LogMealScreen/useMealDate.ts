import { useWatch } from 'react-hook-form'
import {
  combineDayAndTime,
  getCalendarDay,
  type CalendarDay,
} from '../../domain/calendar'
import type { Meal } from '../../domain/savings/meal'
import { useServices } from '../../services/ServicesContext'
import { useToday } from '../../store/device'
import type { MealFormApi } from './useMealForm'

/** Returns the date that the form shows. In any zone, a meal keeps its day. */
export const useMealDate = (
  form: MealFormApi,
  storedMeal: Meal | null
): { day: CalendarDay; instant: Date } => {
  const { clock } = useServices()
  const today = useToday()
  const cookedAt = useWatch({ control: form.control, name: 'cookedAt' })

  if (cookedAt !== null) {
    const instant = new Date(cookedAt)
    return { day: getCalendarDay(instant), instant }
  }
  const day = storedMeal?.day ?? today
  const time = storedMeal ? new Date(storedMeal.cookedAt) : clock.getNow()
  return { day, instant: combineDayAndTime(day, time) }
}
