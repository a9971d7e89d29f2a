import { useTranslation } from 'react-i18next'
import type { CostableLine } from '../../domain/prices/ingredientPrice'
import Sheet from '../Sheet'
import PriceForm from './PriceForm'

interface Props {
  ingredient: CostableLine
  /** Called after a save too. */
  onClose: () => void
}

const PriceSheet = ({ ingredient, onClose }: Props) => {
  const { t } = useTranslation()
  return (
    <Sheet
      title={t('prices.priceOf', { name: ingredient.name })}
      onClose={onClose}
    >
      <PriceForm ingredient={ingredient} onSaved={onClose} />
    </Sheet>
  )
}

export default PriceSheet
