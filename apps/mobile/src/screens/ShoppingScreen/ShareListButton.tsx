import { useTranslation } from 'react-i18next'
import IconButton from '../../components/IconButton'
import { useWeekLabel } from '../../components/plan/useWeekLabel'
import { showFailureToast } from '../../components/toast/showToast'
import type { CalendarDay } from '../../domain/calendar'
import { groupItems } from '../../domain/shopping/sections'
import {
  formatItem,
  getExtraQuantity,
  type ShoppingItem,
} from '../../domain/shopping/shoppingItem'
import { useServices } from '../../services/ServicesContext'

interface Props {
  weekStart: CalendarDay
  items: ShoppingItem[]
}

const formatLine = (item: ShoppingItem): string =>
  item.source === 'manual'
    ? `- ${item.record.line}`
    : `- ${formatItem(item, getExtraQuantity(item) ?? item.quantity)}`

/** Shares what is left to buy as text, by aisle. */
const ShareListButton = ({ weekStart, items }: Props) => {
  const { t } = useTranslation()
  const { sharing } = useServices()
  const { range } = useWeekLabel(weekStart)
  const uncheckedItems = items.filter(({ isChecked }) => !isChecked)

  const shareList = (): Promise<void> => {
    const paragraphs = groupItems(uncheckedItems).map((section) =>
      [
        t(`shopping.sections.${section.name}`),
        ...section.items.map(formatLine),
      ].join('\n')
    )
    const title = t('shopping.share.title', { range })
    return sharing
      .shareText([title, ...paragraphs].join('\n\n'))
      .catch(() => showFailureToast('shareFailed'))
  }

  return (
    <IconButton
      isFilled
      icon="share-outline"
      label={t('shopping.share.action')}
      isDisabled={uncheckedItems.length === 0}
      onPress={shareList}
    />
  )
}

export default ShareListButton
