import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import Row from '../../components/Row'
import Text from '../../components/Text'
import type { Meal } from '../../domain/savings/meal'
import { useFormat } from '../../hooks/useFormat'
import { useServices } from '../../services/ServicesContext'
import { useStyles } from './styles'
import { useMealDate } from './useMealDate'
import type { MealFormApi } from './useMealForm'

interface Props {
  form: MealFormApi
  storedMeal: Meal | null
}

const DateRow = ({ form, storedMeal }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { DatePicker, clock } = useServices()
  const { formatRelativeDay, formatTime } = useFormat()
  const { day, instant } = useMealDate(form, storedMeal)
  const {
    field: { onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'cookedAt' })

  const title = t('savings.form.date')
  const value = t('savings.form.dateValue', {
    day: formatRelativeDay(day),
    time: formatTime(instant),
  })
  const now = clock.getNow()

  return (
    <>
      <DatePicker
        value={instant}
        // After travel west, a stored meal's date can be later than now.
        maximumDate={instant > now ? instant : now}
        accessibilityLabel={title}
        onChange={(date) => onChange(date.toISOString())}
        renderRow={({ control, onPress }) =>
          control ? (
            <Row title={title} trailing={control} />
          ) : (
            <Row title={title} value={value} onPress={onPress} />
          )
        }
      />
      {error && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          style={styles.rowError}
        >
          {error.message}
        </Text>
      )}
    </>
  )
}

export default DateRow
