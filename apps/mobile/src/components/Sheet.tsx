import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet'
import { useIsFocused } from '@react-navigation/native'
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAndroidBack } from '../hooks/useAndroidBack'
import { RADII, SPACING } from '../theme/metrics'
import { createStyleHook } from '../theme/theme'
import { useModalRegistration } from './ModalHost'
import Portal from './Portal'
import Text from './Text'
import Touchable from './Touchable'

export const IsInSheetContext = createContext(false)

interface Props {
  title: string
  /** Called after a drag, a backdrop tap or Android's back button closed it. */
  onClose: () => void
  /** Keeps a full height, for `children` that end in a SheetList. */
  isTall?: boolean
  /** Buttons that stay in view while `children` scroll. */
  footer?: ReactNode
  children: ReactNode
}

const FooterContext = createContext<ReactNode>(null)

// The library's own tap handler would close the sheet on the second tap of the
// double tap that opened it.
const Backdrop = (props: BottomSheetBackdropProps) => {
  const { t } = useTranslation()
  const { close } = useBottomSheet()
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
    >
      <Touchable
        aria-label={t('common.close')}
        onPress={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  )
}

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, useStyles().background]} />
)

const Handle = () => <View style={useStyles().handle} />

const Footer = (props: BottomSheetFooterProps) => (
  <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>
)

/**
 * A bottom sheet that is open while it is mounted. Its content renders in a
 * portal: the screen's context does not reach it, and props arrive one render
 * late, so a text input's state belongs in a component inside the sheet.
 * It is hidden, with its state, while another screen covers its own.
 */
const Sheet = ({ title, onClose, isTall, footer, children }: Props) => {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const sheetRef = useRef<BottomSheet>(null)
  const [footerHeight, setFooterHeight] = useState(0)
  const isFocused = useIsFocused()
  useModalRegistration(isFocused)

  // The library ignores a move to position 0 after the window is resized, so
  // `maxHeight` keeps the sheet below the top of its container.
  const maxHeight = useWindowDimensions().height - insets.top - SPACING.lg
  const tallSnapPoints = useMemo(() => [maxHeight], [maxHeight])

  // The closing animation calls the callback that it started with.
  const onCloseRef = useRef(onClose)
  useEffect(() => {
    onCloseRef.current = onClose
  })
  const handleClose = useCallback(() => onCloseRef.current(), [])

  useEffect(() => Keyboard.dismiss(), [isFocused])

  useAndroidBack(isFocused, () => sheetRef.current?.close())

  const paddingBottom = SPACING.lg + (footer ? footerHeight : insets.bottom)
  const content = (
    <View
      style={[styles.content, isTall ? styles.tallContent : { paddingBottom }]}
    >
      <Text role="heading" variant="section">
        {title}
      </Text>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  )

  const footerBar = (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  )

  // BottomSheetModal is not used: it stays tappable while it animates out, and
  // stays open for good when it unmounts before its first layout.
  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-hidden={!isFocused}
        aria-label={title}
        onAccessibilityEscape={() => sheetRef.current?.close()}
        exiting={FadeOut.duration(150)}
        style={[StyleSheet.absoluteFill, !isFocused && styles.hidden]}
      >
        <FooterContext value={footerBar}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableBlurKeyboardOnGesture
            enableDynamicSizing={!isTall}
            snapPoints={isTall ? tallSnapPoints : undefined}
            maxDynamicContentSize={maxHeight}
            topInset={insets.top}
            keyboardBehavior={isTall ? 'extend' : 'interactive'}
            keyboardBlurBehavior="restore"
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            footerComponent={footer ? Footer : undefined}
            onClose={handleClose}
          >
            {isTall ? (
              content
            ) : (
              <BottomSheetScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
              >
                {content}
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </FooterContext>
      </Animated.View>
    </Portal>
  )
}

export default Sheet

const useStyles = createStyleHook((colors) => ({
  // Moved, not removed from layout, which would resize the sheet.
  hidden: { left: '-200%', right: '200%' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.largeCard,
    borderTopRightRadius: RADII.largeCard,
    backgroundColor: colors.background,
    // In the dark palette, the backdrop alone does not show the sheet's edge.
    boxShadow: `0 -1px 0 ${colors.separator}`,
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
  tallContent: { flex: 1 },
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
}))
