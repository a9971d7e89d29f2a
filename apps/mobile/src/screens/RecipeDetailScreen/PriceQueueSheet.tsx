import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import PriceForm from '../../components/recipes/PriceForm'
import Sheet from '../../components/Sheet'
import SheetSubtitle from '../../components/SheetSubtitle'
import { formatIngredientLine } from '../../domain/ingredients/formatIngredient'
import type { Ingredient } from '../../domain/recipes/recipe'

interface Props {
  lines: Ingredient[]
  onClose: () => void
}

/** Asks for the price of each line in turn, and saves each at once. */
const PriceQueueSheet = ({ lines, onClose }: Props) => {
  const { t } = useTranslation()
  const [index, setIndex] = useState(0)

  const showNextLine = (): void => {
    if (index + 1 < lines.length) setIndex(index + 1)
    else onClose()
  }

  const line = lines[index]
  if (line === undefined) return null

  return (
    <Sheet title={t('prices.priceOf', { name: line.name })} onClose={onClose}>
      <SheetSubtitle
        text={t('prices.needed', {
          number: index + 1,
          count: lines.length,
          line: formatIngredientLine({ ...line, preparation: null }),
        })}
      />
      <PriceForm key={index} ingredient={line} onSaved={showNextLine}>
        <Button
          variant="plain"
          label={t('prices.skip')}
          onPress={showNextLine}
        />
      </PriceForm>
    </Sheet>
  )
}

export default PriceQueueSheet
