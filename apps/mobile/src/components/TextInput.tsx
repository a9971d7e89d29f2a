import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useContext, type Ref } from 'react'
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native'
import { useTheme } from '../theme/theme'
import {
  getMaxFontScale,
  TEXT_STYLES,
  type TextVariant,
} from '../theme/typography'
import { IsInSheetContext } from './Sheet'

export interface TextInputProps extends NativeTextInputProps {
  'aria-label': string
  variant?: TextVariant
  ref?: Ref<NativeTextInput>
}

/** A themed input with no frame. In a sheet, it keeps the sheet above the keyboard. */
const TextInput = ({ variant = 'body', style, ...props }: TextInputProps) => {
  const { colors, scheme } = useTheme()
  const Input = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof NativeTextInput)
    : NativeTextInput
  const { fontFamily, fontSize } = TEXT_STYLES[variant]

  return (
    <Input
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS makes the highlight translucent; Android draws the colour as given.
      selectionColor={
        Platform.OS === 'android' ? `${colors.accent}55` : colors.accent
      }
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // No line height: it shifts a single-line input's text on iOS.
      style={[
        { fontFamily, fontSize, color: colors.text, padding: 0, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  )
}

export default TextInput
