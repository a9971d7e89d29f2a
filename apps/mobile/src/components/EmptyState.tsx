import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../theme/metrics'
import type { IconName } from './Icon'
import IconBadge from './IconBadge'
import Text from './Text'

interface Props {
  icon: IconName
  title: string
  message?: string
  tone?: 'accent' | 'savings' | 'danger'
  /** The buttons that offer the next action. */
  children?: ReactNode
}

const EmptyState = ({ icon, title, message, tone, children }: Props) => (
  <View style={styles.container}>
    <IconBadge name={icon} tone={tone} size={72} />
    <Text role="heading" variant="section" align="center" style={styles.title}>
      {title}
    </Text>
    {!!message && (
      <Text color="textMuted" align="center">
        {message}
      </Text>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </View>
)

export default EmptyState

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: { marginTop: SPACING.sm },
  actions: { alignSelf: 'stretch', marginTop: SPACING.md, gap: SPACING.sm },
})
