import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { StoredPrice } from '../../database/prices/prices'
import { getPluralUnit, isContainerUnit } from '../../domain/ingredients/units'
import type { CostableLine } from '../../domain/prices/ingredientPrice'
import { useAmountInput } from '../../hooks/useAmountInput'
import { useSavePriceMutation } from '../../store/prices'
import Button from '../Button'
import Chip from '../Chip'
import ChipRow from '../ChipRow'
import ControlledField from '../ControlledField'
import FieldRow from '../FieldRow'
import Text from '../Text'
import { awaitWrite } from '../toast/awaitWrite'
import { createPriceSchema, getMeasuredDimension } from './priceSchema'

interface Props {
  /** The line to price. Its name, package size and dimension are fixed. */
  ingredient?: CostableLine
  /** Prefills the amount bought. A weight or a volume otherwise starts blank. */
  purchasedQuantity?: number | null
  /** The remembered price to edit. */
  storedPrice?: StoredPrice
  defaultName?: string
  onSaved: () => void
  /** Buttons below Save. */
  children?: ReactNode
}

const SUGGESTED_UNITS = {
  weight: ['g', 'kg', 'oz', 'lb'],
  volume: ['ml', 'l', 'fl oz', 'cup', 'tbsp', 'tsp'],
  any: ['', 'g', 'kg', 'lb', 'ml', 'l'],
}

/** Asks for an amount bought and its price, and remembers them. */
const PriceForm = ({
  ingredient,
  purchasedQuantity,
  storedPrice,
  defaultName = '',
  onSaved,
  children,
}: Props) => {
  const { t } = useTranslation()
  const amountInput = useAmountInput(storedPrice?.price)
  const [savePrice] = useSavePriceMutation()
  const dimension = ingredient ? getMeasuredDimension(ingredient.unit) : null
  const isUnitFixed = ingredient !== undefined && dimension === null

  const line: CostableLine | undefined = storedPrice ?? ingredient
  // A jar's price typed beside a recipe's "2 tsp" would inflate every cost.
  const quantity =
    storedPrice?.quantity ?? purchasedQuantity ?? (dimension ? null : 1)
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(createPriceSchema(t, amountInput, dimension)),
    defaultValues: {
      name: line?.name ?? defaultName,
      packageSize: line?.packageSize ?? '',
      quantity: quantity === null ? '' : String(Number(quantity.toFixed(3))),
      unit: line?.unit ?? '',
      price: storedPrice ? amountInput.formatInput(storedPrice.price) : '',
    },
  })
  const unit = useWatch({ control, name: 'unit' })

  const submitPrice = handleSubmit(async (price) => {
    const change = { price, replacedKey: storedPrice?.key }
    if (await awaitWrite(savePrice(change))) onSaved()
  })

  return (
    <>
      {!ingredient && (
        <ControlledField
          control={control}
          name="name"
          label={t('prices.name')}
          placeholder={t('prices.namePlaceholder')}
        />
      )}
      <FieldRow>
        <ControlledField
          control={control}
          name="quantity"
          label={t('prices.quantity')}
          inputMode="decimal"
          selectTextOnFocus
          trailing={
            isUnitFixed && (
              <Text color="textMuted">
                {getPluralUnit(unit) || t('prices.unitPlaceholder')}
              </Text>
            )
          }
        />
        {!isUnitFixed && (
          <ControlledField
            control={control}
            name="unit"
            label={t('prices.unit')}
            placeholder={dimension ? undefined : t('prices.unitPlaceholder')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </FieldRow>
      {!isUnitFixed && (
        <ChipRow isWrapping>
          {SUGGESTED_UNITS[dimension ?? 'any'].map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion || t('prices.items')}
              isSelected={suggestion === unit}
              onPress={() =>
                setValue('unit', suggestion, {
                  shouldValidate: formState.isSubmitted,
                })
              }
            />
          ))}
        </ChipRow>
      )}
      {!ingredient && (isContainerUnit(unit) || !!line?.packageSize) && (
        <ControlledField
          control={control}
          name="packageSize"
          label={t('prices.packageSize')}
          placeholder={t('prices.packageSizePlaceholder')}
          autoCapitalize="none"
        />
      )}
      <ControlledField
        control={control}
        name="price"
        label={t('prices.price')}
        hint={t('prices.hint')}
        amountInput={amountInput}
      />
      <Button label={t('prices.save')} onPress={submitPrice} />
      {children}
    </>
  )
}

export default PriceForm
