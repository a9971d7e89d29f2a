import { useTranslation } from 'react-i18next'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { createStyleHook } from '../../theme/theme'
import Icon from '../Icon'
import Tag from '../Tag'

interface Props {
  /** Draws only the lock, over the top right corner of its parent. */
  isOverlay?: boolean
  style?: StyleProp<ViewStyle>
}

/** Marks a feature that needs Plus. The control around it carries the label. */
const LockBadge = ({ isOverlay, style }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View testID="lock-badge" style={[isOverlay && styles.overlay, style]}>
      {isOverlay ? (
        <Icon name="lock-closed" size={10} color="onAccent" />
      ) : (
        <Tag icon="lock-closed" label={t('plus.badge')} />
      )}
    </View>
  )
}

export default LockBadge

const OVERLAY_SIZE = 18

const useStyles = createStyleHook((colors) => ({
  overlay: {
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    right: 0,
    width: OVERLAY_SIZE,
    height: OVERLAY_SIZE,
    borderRadius: OVERLAY_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}))
