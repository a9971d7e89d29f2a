import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import DishTile from '../../components/DishTile'
import Icon from '../../components/Icon'
import ActionRow from '../../components/ActionRow'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { createUndoAction } from '../../components/toast/createUndoAction'
import {
  runWriteWithRetry,
  type StartWrite,
} from '../../components/toast/runWriteWithRetry'
import { showToast } from '../../components/toast/showToast'
import { isCanUnit } from '../../domain/ingredients/units'
import { getPricedAmount } from '../../domain/shopping/itemCost'
import {
  formatItem,
  type ManualItemRecord,
  type ShoppingItem,
} from '../../domain/shopping/shoppingItem'
import { collapseWhitespace } from '../../domain/text'
import { useFormat } from '../../hooks/useFormat'
import {
  useAddStapleMutation,
  useDeleteManualItemMutation,
  useDeleteStapleMutation,
  useSaveManualItemMutation,
} from '../../store/shopping'
import ManualItemForm from './ManualItemForm'

interface Props {
  item: ShoppingItem
  onChooseAisle: () => void
  onSetPrice: () => void
  onClose: () => void
}

const ItemSheet = ({ item, onChooseAisle, onSetPrice, onClose }: Props) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatComputedMoney } = useFormat()
  const [addStaple] = useAddStapleMutation()
  const [deleteStaple] = useDeleteStapleMutation()
  const [saveManualItem] = useSaveManualItemMutation()
  const [deleteManualItem] = useDeleteManualItemMutation()
  const { name, nameKey, cost } = item
  const typedLineRef = useRef('')

  /** Saves an edit of a manual item's line, which leaving the sheet would lose. */
  const saveLineAndLeave = async (leaveSheet: () => void): Promise<void> => {
    const line = collapseWhitespace(typedLineRef.current)
    if (item.source === 'manual' && line !== '') {
      await runWriteWithRetry(() => saveManualItem({ ...item.record, line }), {
        failure: t('common.saveFailed.title'),
      })
    }
    leaveSheet()
  }

  const closeWithUndo = (title: string, startUndo: StartWrite): void => {
    onClose()
    showToast({ title, action: createUndoAction(startUndo) })
  }

  const markAsStaple = async (): Promise<void> => {
    // The canned and the fresh form are separate staples with one `name`.
    const staple = {
      nameKey,
      name: isCanUnit(item.unit)
        ? t('shopping.staples.canned', { name })
        : name,
    }
    if (!(await awaitWrite(addStaple(staple)))) return
    closeWithUndo(t('shopping.staples.added', { name: staple.name }), () =>
      deleteStaple(nameKey)
    )
  }

  const deleteItem = async (record: ManualItemRecord): Promise<void> => {
    if (!(await awaitWrite(deleteManualItem(record.id)))) return
    closeWithUndo(t('shopping.item.deleted', { name }), () =>
      saveManualItem(record)
    )
  }

  const openRecipe = (recipeId: string): void => {
    onClose()
    navigation.navigate('RecipeDetail', { recipeId })
  }

  return (
    <Sheet title={formatItem(item)} onClose={() => saveLineAndLeave(onClose)}>
      {item.source === 'manual' && (
        <ManualItemForm
          record={item.record}
          onChangeText={(text) => {
            typedLineRef.current = text
          }}
          onSaved={onClose}
        />
      )}
      <RowGroup>
        <Row
          title={t('shopping.item.aisle')}
          value={t(`shopping.sections.${item.aisle}`)}
          leading={<Icon name="storefront-outline" color="accent" />}
          onPress={() => saveLineAndLeave(onChooseAisle)}
        />
        {getPricedAmount(item).quantity !== null && (
          <ActionRow
            icon="pricetag-outline"
            title={t(`shopping.item.${cost === null ? 'add' : 'change'}Price`)}
            subtitle={
              cost === null
                ? t('shopping.item.priceHint')
                : t('shopping.item.cost', { amount: formatComputedMoney(cost) })
            }
            onPress={() => saveLineAndLeave(onSetPrice)}
          />
        )}
        {item.source === 'plan' ? (
          <ActionRow
            icon="home-outline"
            title={t('shopping.staples.add')}
            subtitle={t('shopping.staples.addHint')}
            onPress={markAsStaple}
          />
        ) : (
          <ActionRow
            isDestructive
            icon="trash-outline"
            title={t('shopping.item.delete')}
            onPress={() => deleteItem(item.record)}
          />
        )}
      </RowGroup>
      {item.source === 'plan' && (
        <RowGroup title={t('shopping.item.usedIn')}>
          {item.recipes.map(({ id, title }) => (
            <Row
              key={id}
              title={title}
              leading={<DishTile title={title} size={32} />}
              onPress={() => openRecipe(id)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  )
}

export default ItemSheet
