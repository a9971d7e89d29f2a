import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics'
import IconButton from './IconButton'
import Text from './Text'

interface Props {
  title?: string
  /** `close` suits a screen that slides up. */
  exit?: 'back' | 'close'
  /** Defaults to going back. */
  onExit?: () => unknown
  actions?: ReactNode
}

/** The header of a screen on the stack. */
const ScreenHeader = ({ title, exit = 'back', onExit, actions }: Props) => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  const goBack = (): void => {
    // A second tap arrives after the screen has lost focus.
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={exit === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${exit}`)}
          onPress={onExit ?? goBack}
        />
      </View>
      {!!title && (
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  )
}

export default ScreenHeader

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  // Equal sides centre a title that fits; a longer one extends to the left.
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
  },
  actions: {
    minWidth: 2 * MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  title: { flexShrink: 1 },
})
