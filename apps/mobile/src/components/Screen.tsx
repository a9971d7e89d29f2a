import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import { useContext, useState, type ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '../theme/metrics'
import { createStyleHook } from '../theme/theme'

interface Props {
  /** A ScreenHeader or TabHeader. */
  header?: ReactNode
  /** Pinned to the bottom, and above the keyboard while that is open. */
  footer?: ReactNode
  /** Defaults to true while the content is taller than the screen. */
  hasFooterDivider?: boolean
  /** Drawn over the content: a FloatingButton. */
  overlay?: ReactNode
  /** False when `children` scroll by themselves; they then get no padding. */
  isScrollable?: boolean
  contentStyle?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Room under the caret for a field's hint or error. */
const FIELD_CLEARANCE = 48

/** Returns the bottom safe-area inset, or 0 where the tab bar covers it. */
export const useBottomInset = (): number => {
  const { bottom } = useSafeAreaInsets()
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0
}

/** The frame of every screen: safe areas, gutters and keyboard avoidance. */
const Screen = ({
  header,
  footer,
  hasFooterDivider,
  overlay,
  isScrollable = true,
  contentStyle,
  children,
}: Props) => {
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  const bottom = useBottomInset()
  const [footerHeight, setFooterHeight] = useState(0)
  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  const isOverflowing = contentHeight - viewportHeight > SPACING.lg

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={(footer ? footerHeight - bottom : 0) + FIELD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onLayout={(event) =>
            setViewportHeight(event.nativeEvent.layout.height)
          }
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.lg + (footer ? 0 : bottom) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={[
              styles.footer,
              (hasFooterDivider ?? isOverflowing) && styles.footerDivider,
              { paddingBottom: bottom + SPACING.md },
            ]}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {overlay}
    </View>
  )
}

export default Screen

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.md,
  },
  fixedContent: { flex: 1 },
  footer: {
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.background,
    backgroundColor: colors.background,
  },
  footerDivider: { borderTopColor: colors.separator },
}))
