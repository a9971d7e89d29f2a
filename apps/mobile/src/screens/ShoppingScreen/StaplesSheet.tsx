import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import SwitchRow from '../../components/SwitchRow'
import Text from '../../components/Text'
import { awaitWrite } from '../../components/toast/awaitWrite'
import type { Staple } from '../../database/shopping/shoppingList'
import {
  useAddStapleMutation,
  useDeleteStapleMutation,
} from '../../store/shopping'

interface Props {
  staples: Staple[]
  onClose: () => void
}

const StaplesSheet = ({ staples, onClose }: Props) => {
  const { t } = useTranslation()
  const [addStaple] = useAddStapleMutation()
  const [deleteStaple] = useDeleteStapleMutation()
  // A row that is switched off stays until the sheet closes, to allow undoing.
  const [rows] = useState(staples)

  return (
    <Sheet title={t('shopping.staples.title')} onClose={onClose}>
      <Text color="textMuted">{t('shopping.staples.message')}</Text>
      <RowGroup>
        {rows.map((staple) => (
          <SwitchRow
            key={staple.nameKey}
            title={staple.name}
            isOn={staples.some(({ nameKey }) => nameKey === staple.nameKey)}
            onChange={(isOn) =>
              awaitWrite(
                isOn ? addStaple(staple) : deleteStaple(staple.nameKey)
              )
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}

export default StaplesSheet
