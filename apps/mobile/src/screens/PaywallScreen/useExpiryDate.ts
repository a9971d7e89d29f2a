import { getCalendarDay } from '../../domain/calendar'
import { useFormat } from '../../hooks/useFormat'
import { useEntitlement } from '../../store/entitlement'

/** Returns the formatted day on which the paid period ends, if it is known. */
export const useExpiryDate = (): string | null => {
  const { formatDay } = useFormat()
  const expiresAt = useEntitlement()?.expiresAt
  return expiresAt
    ? formatDay(getCalendarDay(new Date(expiresAt)), 'dayMonth')
    : null
}
