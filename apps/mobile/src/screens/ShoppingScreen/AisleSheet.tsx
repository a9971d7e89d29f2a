import { useTranslation } from 'react-i18next'
import ChoiceRow from '../../components/ChoiceRow'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { AISLES, type Aisle } from '../../domain/shopping/aisle'
import type { ShoppingItem } from '../../domain/shopping/shoppingItem'
import { useSaveAisleCorrectionMutation } from '../../store/shopping'

interface Props {
  item: ShoppingItem
  onClose: () => void
}

const AisleSheet = ({ item, onClose }: Props) => {
  const { t } = useTranslation()
  const [saveAisleCorrection] = useSaveAisleCorrectionMutation()

  const saveAisle = async (aisle: Aisle): Promise<void> => {
    const write = saveAisleCorrection({ nameKey: item.nameKey, aisle })
    if (await awaitWrite(write)) onClose()
  }

  return (
    <Sheet
      title={t('shopping.item.aisleFor', { name: item.name })}
      onClose={onClose}
    >
      <RowGroup footer={t('shopping.item.aisleHint')}>
        {AISLES.map((aisle) => (
          <ChoiceRow
            key={aisle}
            title={t(`shopping.sections.${aisle}`)}
            isSelected={aisle === item.aisle}
            onPress={() => saveAisle(aisle)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

export default AisleSheet
