import { useTranslation } from 'react-i18next'
import Button from '../../components/Button'
import PriceForm from '../../components/recipes/PriceForm'
import Sheet from '../../components/Sheet'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { createUndoAction } from '../../components/toast/createUndoAction'
import { showToast } from '../../components/toast/showToast'
import type { StoredPrice } from '../../database/prices/prices'
import {
  useDeletePriceMutation,
  useSavePriceMutation,
} from '../../store/prices'

interface Props {
  /** Undefined adds a price. */
  storedPrice: StoredPrice | undefined
  defaultName: string
  onClose: () => void
}

const PriceEditorSheet = ({ storedPrice, defaultName, onClose }: Props) => {
  const { t } = useTranslation()
  const [deletePrice] = useDeletePriceMutation()
  const [savePrice] = useSavePriceMutation()

  const deleteWithUndo = async (price: StoredPrice): Promise<void> => {
    if (!(await awaitWrite(deletePrice(price.key)))) return
    onClose()
    showToast({
      title: t('prices.deleted'),
      action: createUndoAction(() => savePrice({ price })),
    })
  }

  return (
    <Sheet
      title={t(storedPrice ? 'prices.edit' : 'prices.add')}
      onClose={onClose}
    >
      <PriceForm
        storedPrice={storedPrice}
        defaultName={defaultName}
        onSaved={onClose}
      >
        {storedPrice && (
          <Button
            variant="danger"
            label={t('prices.delete')}
            onPress={() => deleteWithUndo(storedPrice)}
          />
        )}
      </PriceForm>
    </Sheet>
  )
}

export default PriceEditorSheet
