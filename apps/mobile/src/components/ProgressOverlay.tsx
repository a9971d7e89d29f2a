import { StyleSheet, View } from 'react-native'
import { useAndroidBack } from '../hooks/useAndroidBack'
import { SPACING } from '../theme/metrics'
import Card from './Card'
import { useModalRegistration } from './ModalHost'
import Portal from './Portal'
import ProgressBar from './ProgressBar'
import Text from './Text'

interface Props {
  title: string
  /** From 0 to 1, or null to show nothing. */
  progress: number | null
}

/** Blocks the screen while bulk work that cannot be cancelled runs. */
const ProgressOverlay = ({ title, progress }: Props) => {
  useModalRegistration(progress !== null)
  useAndroidBack(progress !== null)
  if (progress === null) return null
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <Card style={styles.card}>
          <Text variant="headline">{title}</Text>
          <ProgressBar label={title} progress={progress} />
        </Card>
      </View>
    </Portal>
  )
}

export default ProgressOverlay

const styles = StyleSheet.create({
  backdrop: {
    padding: SPACING.xxl,
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  card: { padding: SPACING.xl, gap: SPACING.lg },
})
