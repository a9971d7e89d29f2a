import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import AmountField from '../../components/AmountField'
import { fitTextStyle } from '../../components/savings/fitTextStyle'
import { useFormat } from '../../hooks/useFormat'
import { SPACING } from '../../theme/metrics'
import type { PriceFieldName } from './formValues'
import type { MealFormController } from './useMealForm'

interface Props extends Pick<MealFormController, 'form' | 'amountInput'> {
  name: PriceFieldName
  label: string
  width: number
}

const PriceField = ({ form, amountInput, name, label, width }: Props) => {
  const { t } = useTranslation()
  const { formatMoney, formatComputedMoney } = useFormat()
  const { fontScale } = useWindowDimensions()
  const { control } = form
  const basisName = `${name}Basis` as const
  const [servings, basis] = useWatch({ control, name: ['servings', basisName] })
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name })

  const { amount } = amountInput.parseAmount(value)
  const hints = [
    amount === undefined
      ? t('savings.form.wholeMeal')
      : t('savings.form.perServing', {
          amount: formatComputedMoney(amount / servings),
        }),
    basis && t(`savings.form.priceSource.${basis.source}`),
  ]

  return (
    <AmountField
      ref={ref}
      label={label}
      testID="fitted-text"
      variant="amount"
      returnKeyType="done"
      amountInput={amountInput}
      value={value}
      hint={hints.filter(Boolean).join('\n')}
      error={error?.message}
      onChangeText={(text) => {
        form.setValue(basisName, null)
        form.clearErrors(name)
        onChange(text)
      }}
      // A blank price is an error only once the cook saves.
      onBlur={() => value !== '' && void form.trigger(name)}
      containerStyle={{ width }}
      style={fitTextStyle(
        'amount',
        formatMoney(amount ?? 0),
        width - 2 * SPACING.lg,
        fontScale
      )}
    />
  )
}

export default PriceField
