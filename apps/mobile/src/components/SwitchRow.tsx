import { Switch } from 'react-native'
import { useTheme } from '../theme/theme'
import Row from './Row'

interface Props {
  title: string
  subtitle?: string
  isOn: boolean
  onChange: (isOn: boolean) => void
}

const SwitchRow = ({ title, subtitle, isOn, onChange }: Props) => {
  const { colors } = useTheme()
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.accent, false: colors.outline }}
          thumbColor={colors.onSavingsCard}
        />
      }
    />
  )
}

export default SwitchRow
