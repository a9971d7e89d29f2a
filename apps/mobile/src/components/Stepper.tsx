import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import IconButton from './IconButton'
import Text from './Text'

interface Props {
  /** Names the quantity in the buttons' labels: "Increase Servings". */
  label: string
  value: number
  min: number
  max: number
  onChange: (value: number) => void
  valueText?: string
}

const Stepper = ({ label, value, min, max, onChange, valueText }: Props) => {
  const { t } = useTranslation()
  return (
    <View style={styles.stepper}>
      <IconButton
        isFilled
        icon="remove"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        isTabular
        style={styles.value}
      >
        {valueText ?? value}
      </Text>
      <IconButton
        isFilled
        icon="add"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  )
}

export default Stepper

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -4 },
  value: { minWidth: 32, paddingHorizontal: 4, flexShrink: 1 },
})
