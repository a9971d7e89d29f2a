import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import Icon from '../../components/Icon'
import LockBadge from '../../components/plus/LockBadge'
import Touchable from '../../components/Touchable'
import { useHasPlus } from '../../store/entitlement'
import { RADII } from '../../theme/metrics'
import { createStyleHook } from '../../theme/theme'
import { CONTROL_HEIGHT } from './styles'
import type { VoiceControl } from './useVoiceSession'

const MicrophoneButton = ({ voice }: { voice: VoiceControl }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const isOn = voice.activity !== null
  // A plan that lapses while the cook is on this screen does not lock voice.
  const isLocked = !useHasPlus() && !voice.hasEverStarted
  const label = t(isOn ? 'cook.voice.stop' : 'cook.voice.start')

  const handlePress = (): unknown => {
    if (isLocked) return navigation.navigate('Paywall')
    return isOn ? voice.stop() : voice.start()
  }

  return (
    <Touchable
      aria-label={isLocked ? t('plus.lockedLabel', { label }) : label}
      onPress={handlePress}
      style={[styles.button, isOn && styles.activeButton]}
    >
      <Icon
        name={isOn ? 'mic-off' : 'mic'}
        size={26}
        color={isOn ? 'text' : 'accent'}
      />
      {isLocked && <LockBadge isOverlay />}
    </Touchable>
  )
}

export default MicrophoneButton

const useStyles = createStyleHook((colors) => ({
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
  activeButton: { backgroundColor: colors.fill },
}))
