import { View } from 'react-native'
import { useTheme } from '../theme/theme'
import Icon, { type IconName } from './Icon'

interface Props {
  name: IconName
  tone?: 'accent' | 'savings' | 'danger'
  size?: number
}

/** An icon on a tinted circle. */
const IconBadge = ({ name, tone = 'accent', size = 36 }: Props) => {
  const { colors } = useTheme()
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colors[`${tone}Soft`],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={tone} />
    </View>
  )
}

export default IconBadge
