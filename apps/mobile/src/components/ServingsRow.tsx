import { useTranslation } from 'react-i18next'
import { MAX_RECIPE_SERVINGS } from '../domain/recipes/recipe'
import Row from './Row'
import Stepper from './Stepper'

interface Props {
  servings: number
  max?: number
  subtitle?: string
  onChange: (servings: number) => void
}

const ServingsRow = ({
  servings,
  max = MAX_RECIPE_SERVINGS,
  subtitle,
  onChange,
}: Props) => {
  const { t } = useTranslation()
  const label = t('common.servings')
  return (
    <Row
      title={label}
      subtitle={subtitle}
      trailing={
        <Stepper
          label={label}
          value={servings}
          min={1}
          max={max}
          onChange={onChange}
        />
      }
    />
  )
}

export default ServingsRow
