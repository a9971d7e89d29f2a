import { memo, useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import ControlledField from '../../components/ControlledField'
import IngredientText from '../../components/recipes/IngredientText'
import Text from '../../components/Text'
import { formatIngredientLine } from '../../domain/ingredients/formatIngredient'
import {
  getLineCost,
  getPriceKey,
  tallyCosts,
  type PricesByKey,
} from '../../domain/prices/ingredientPrice'
import {
  parseEntries,
  type IngredientEntry,
} from '../../domain/recipes/ingredientEntries'
import { resolveRecipeCost } from '../../domain/recipes/recipeCost'
import type { AmountInput } from '../../hooks/useAmountInput'
import { useFormat } from '../../hooks/useFormat'
import { useRecipeFormat } from '../../hooks/useRecipeFormat'
import { useGetPricesQuery } from '../../store/prices'
import EditableList, {
  type RowSheetProps,
  type RowsProps,
} from './EditableList'
import IngredientSheet from './IngredientSheet'
import PendingField from './PendingField'
import type { RecipeControl } from './recipeSchema'
import { createRows } from './rows'
import { styles } from './styles'
import TextSheet from './TextSheet'

interface Props extends RowsProps<IngredientEntry> {
  control: RecipeControl
  amountInput: AmountInput
}

const NO_PRICES: PricesByKey = {}

const IngredientSection = ({ control, amountInput, rows, setRows }: Props) => {
  const { t } = useTranslation()
  const { formatComputedMoney } = useFormat()
  const { formatPartialCost } = useRecipeFormat()

  const lines = useMemo(
    () =>
      rows.flatMap(({ value }) => (value.kind === 'line' ? value.line : [])),
    [rows]
  )
  // Sorted, so that moving a line does not read the prices again.
  const priceKeys = useMemo(() => lines.map(getPriceKey).sort(), [lines])
  const { data: prices = NO_PRICES } = useGetPricesQuery(priceKeys)
  const cost = resolveRecipeCost(null, tallyCosts(lines, prices))

  const getLabel = useCallback(
    (entry: IngredientEntry) =>
      entry.kind === 'line'
        ? formatIngredientLine(entry.line)
        : t('recipes.editor.groupLabel', {
            name: entry.name ?? t('recipes.editor.noGroup'),
          }),
    [t]
  )

  const renderContent = useCallback(
    (entry: IngredientEntry) => {
      if (entry.kind === 'group') {
        return (
          <Text variant="label" color="accent" style={styles.groupName}>
            {entry.name ?? t('recipes.editor.noGroup')}
          </Text>
        )
      }
      const lineCost = getLineCost(entry.line, prices)
      return (
        <>
          <IngredientText ingredient={entry.line} />
          {lineCost !== null && (
            <Text variant="caption" color="textMuted" isTabular>
              {formatComputedMoney(lineCost)}
            </Text>
          )}
        </>
      )
    },
    [t, prices, formatComputedMoney]
  )

  const renderSheet = ({ value, onClose }: RowSheetProps<IngredientEntry>) => {
    if (value.kind === 'line') {
      return (
        <IngredientSheet
          value={value}
          rememberedCost={getLineCost({ ...value.line, cost: null }, prices)}
          onClose={onClose}
        />
      )
    }
    const initialName = value.name ?? t('recipes.editor.noGroup')
    return (
      <TextSheet
        title={t('recipes.editor.group')}
        label={t('recipes.editor.groupName')}
        hint={t('recipes.editor.groupHint')}
        initialText={initialName}
        onClose={(name) => {
          if (name === initialName) onClose([value])
          else onClose(name === '' ? [] : [{ kind: 'group', name }])
        }}
      />
    )
  }

  const getTotalHint = (): string => {
    if (cost.total !== null) {
      return t('recipes.editor.totalCostSumHint', {
        amount: formatComputedMoney(cost.total),
      })
    }
    return cost.pricedCount > 0
      ? t('recipes.editor.totalCostPartialHint', {
          tally: formatPartialCost(cost),
        })
      : t('recipes.editor.totalCostHint')
  }

  return (
    <>
      <EditableList
        title={t('recipes.ingredients')}
        reorderLabel={t('recipes.editor.reorderIngredients')}
        rows={rows}
        setRows={setRows}
        getLabel={getLabel}
        renderContent={renderContent}
        renderSheet={renderSheet}
      />
      <PendingField
        control={control}
        name="pendingIngredients"
        label={t('recipes.editor.ingredientLines')}
        placeholder={t('recipes.editor.ingredientPlaceholder')}
        hint={t('recipes.editor.ingredientHint')}
        addLabel={t('recipes.editor.addIngredientLines')}
        multiline
        autoCapitalize="none"
        onAdd={(text) =>
          setRows((current) => [...current, ...createRows(parseEntries(text))])
        }
      />
      <ControlledField
        control={control}
        name="costEstimate"
        amountInput={amountInput}
        label={t('recipes.editor.totalCost')}
        placeholder={
          cost.total === null
            ? t('recipes.editor.optional')
            : formatComputedMoney(cost.total)
        }
        hint={getTotalHint()}
      />
    </>
  )
}

export default memo(IngredientSection)
