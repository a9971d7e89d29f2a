import { useImperativeHandle, useRef, useState, type ReactNode } from 'react'
import {
  Pressable,
  View,
  type StyleProp,
  type TextInput as NativeTextInput,
  type ViewStyle,
} from 'react-native'
import { RADII, SPACING } from '../theme/metrics'
import { createStyleHook } from '../theme/theme'
import Text from './Text'
import TextInput, { type TextInputProps } from './TextInput'

export interface TextFieldProps extends Omit<TextInputProps, 'aria-label'> {
  label: string
  hint?: string
  error?: string
  trailing?: ReactNode
  containerStyle?: StyleProp<ViewStyle>
}

/** A card with a label, an input, and its hint or error. */
const TextField = ({
  label,
  hint,
  error,
  trailing,
  containerStyle,
  ref,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) => {
  const styles = useStyles()
  const inputRef = useRef<NativeTextInput>(null)
  const [isFocused, setIsFocused] = useState(false)
  useImperativeHandle(ref, () => inputRef.current as NativeTextInput)

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.field,
        isFocused && styles.focused,
        !!error && styles.invalid,
        containerStyle,
      ]}
    >
      <View style={styles.content}>
        <Text aria-hidden variant="caption" color="textMuted">
          {label}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
        {error ? (
          <Text
            role="alert"
            aria-live="polite"
            variant="caption"
            color="danger"
          >
            {error}
          </Text>
        ) : (
          !!hint && (
            <Text variant="caption" color="textMuted">
              {hint}
            </Text>
          )
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Pressable>
  )
}

export default TextField

const BORDER_WIDTH = 2

const useStyles = createStyleHook((colors) => ({
  field: {
    paddingHorizontal: SPACING.lg - BORDER_WIDTH,
    paddingVertical: SPACING.md - BORDER_WIDTH,
    flexDirection: 'row',
    gap: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  content: { flex: 1, gap: 2 },
  input: { minHeight: 26 },
  trailing: { justifyContent: 'center' },
}))
