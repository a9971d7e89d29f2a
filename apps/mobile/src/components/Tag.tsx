import { StyleSheet, View } from 'react-native'
import { RADII, SPACING } from '../theme/metrics'
import { useTheme } from '../theme/theme'
import Icon, { type IconName } from './Icon'
import Text from './Text'

interface Props {
  label: string
  tone?: 'accent' | 'savings'
  icon?: IconName
}

const Tag = ({ label, tone = 'accent', icon }: Props) => {
  const { colors } = useTheme()
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="tag" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

export default Tag

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
})
