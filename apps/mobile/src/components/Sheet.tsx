import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { Portal } from '@gorhom/portal'
import { createContext, useEffect, useRef, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native'
import Animated, { FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADII, SPACING } from '../theme/metrics'
import { createStyleHook } from '../theme/theme'
import Text from './Text'

export const IsInSheetContext = createContext(false)

interface Props {
  title: string
  /** Called after a drag, a backdrop tap or Android's back button closed it. */
  onClose: () => void
  /** Keeps a full height while the content changes, as in a search. */
  isTall?: boolean
  children: ReactNode
}

const TALL_SNAP_POINTS = ['100%']

const Backdrop = (props: BottomSheetBackdropProps) => {
  const { t } = useTranslation()
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
    />
  )
}

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().background]} />
)

const Handle = () => <View style={useStyles().handle} />

/**
 * A bottom sheet that is open while it is mounted. Its content renders in a
 * portal: the screen's context does not reach it, and props arrive one render
 * late, so a text input's state belongs in a component inside the sheet.
 */
const Sheet = ({ title, onClose, isTall, children }: Props) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const sheetRef = useRef<BottomSheet>(null)

  useEffect(() => Keyboard.dismiss(), [])

  useEffect(() => {
    if (Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        sheetRef.current?.close()
        return true
      }
    )
    return () => subscription.remove()
  }, [])

  // BottomSheetModal is not used: it stays tappable while it animates out, and
  // stays open for good when it unmounts before its first layout.
  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        exiting={FadeOut.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableBlurKeyboardOnGesture
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + SPACING.lg}
          keyboardBehavior={isTall ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              paddingBottom: insets.bottom + SPACING.lg,
            }}
          >
            <View style={styles.content}>
              <Text role="heading" variant="section">
                {title}
              </Text>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  )
}

export default Sheet

const useStyles = createStyleHook((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.largeCard,
    borderTopRightRadius: RADII.largeCard,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
}))
