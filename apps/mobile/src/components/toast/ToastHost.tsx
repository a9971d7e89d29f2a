import { Pressable, View } from 'react-native'
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
} from 'react-native-flash-message'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADII, SPACING } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'
import Button from '../Button'
import IconBadge from '../IconBadge'
import Text from '../Text'
import type { ToastMessage } from './showToast'

const ToastCard = ({ message }: MessageComponentProps) => {
  const styles = useStyles()
  const { top } = useSafeAreaInsets()
  const {
    title,
    message: detail,
    tone,
    action,
  } = (message as ToastMessage).toast

  return (
    <Pressable
      testID="toast"
      accessible={false}
      tabIndex={-1}
      onPress={() => hideMessage()}
      style={[styles.card, { marginTop: top + SPACING.xs }]}
    >
      {tone === 'error' ? (
        <IconBadge name="alert" tone="danger" />
      ) : (
        <IconBadge name="checkmark" tone="savings" />
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            hideMessage()
            return action.onPress()
          }}
        />
      )}
    </Pressable>
  )
}

const ToastHost = () => (
  <FlashMessage
    position="top"
    animated={!useReducedMotion()}
    MessageComponent={ToastCard}
  />
)

export default ToastHost

const useStyles = createStyleHook((colors) => ({
  card: {
    minHeight: 60,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
  },
  text: { flex: 1 },
}))
