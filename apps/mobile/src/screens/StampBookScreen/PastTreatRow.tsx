import { useTranslation } from 'react-i18next'
import IconBadge from '../../components/IconBadge'
import SavingsRow from '../../components/savings/SavingsRow'
import { getCalendarDay } from '../../domain/calendar'
import type { RedeemedBook } from '../../domain/savings/stamps'
import { useFormat } from '../../hooks/useFormat'

const PastTreatRow = ({ book }: { book: RedeemedBook }) => {
  const { t } = useTranslation()
  const { formatMoney, formatRelativeDay } = useFormat()
  const day = formatRelativeDay(getCalendarDay(new Date(book.redeemedAt)))
  return (
    <SavingsRow
      leading={<IconBadge name="gift-outline" size={40} />}
      title={book.treatName}
      subtitle={t('savings.book.pastTreatDetail', { day, count: book.size })}
      amount={formatMoney(book.savings)}
    />
  )
}

export default PastTreatRow
