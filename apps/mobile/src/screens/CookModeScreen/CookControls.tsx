import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from '../../components/Icon'
import Text from '../../components/Text'
import Touchable from '../../components/Touchable'
import { RADII, SPACING } from '../../theme/metrics'
import { useTheme } from '../../theme/theme'
import MicrophoneButton from './MicrophoneButton'
import { CONTROL_HEIGHT } from './styles'
import type { VoiceControl } from './useVoiceSession'

interface StepButtonProps {
  label: string
  leadingIcon?: IconName
  trailingIcon?: IconName
  isProminent?: boolean
  isDisabled?: boolean
  onPress: () => unknown
}

/** Taller than a Button, to be hit with a knuckle. */
const StepButton = ({
  label,
  leadingIcon,
  trailingIcon,
  isProminent,
  isDisabled,
  onPress,
}: StepButtonProps) => {
  const { colors } = useTheme()
  const color = isProminent ? 'background' : 'text'
  const backgroundColor = isProminent ? colors.text : colors.fill
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={20} color={color} />}
      <Text
        variant="headline"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  )
}

interface Props {
  stepIndex: number
  stepCount: number
  voice: VoiceControl
  onMove: (offset: 1 | -1) => unknown
}

const CookControls = ({ stepIndex, stepCount, voice, onMove }: Props) => {
  const { t } = useTranslation()
  const isFinished = stepIndex === stepCount
  const isOnLastStep = stepIndex >= stepCount - 1
  return (
    <View style={styles.row}>
      <StepButton
        label={t('common.back')}
        leadingIcon="chevron-back"
        isDisabled={stepIndex === 0}
        onPress={() => onMove(-1)}
      />
      <MicrophoneButton voice={voice} />
      <StepButton
        isProminent={!isFinished}
        isDisabled={isFinished}
        label={t(isOnLastStep ? 'cook.finish' : 'cook.next')}
        trailingIcon={isOnLastStep ? 'checkmark' : 'chevron-forward'}
        onPress={() => onMove(1)}
      />
    </View>
  )
}

export default CookControls

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  button: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
})
