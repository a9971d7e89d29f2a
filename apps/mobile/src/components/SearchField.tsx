import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics'
import { createStyleHook } from '../theme/theme'
import Icon from './Icon'
import IconButton from './IconButton'
import TextInput from './TextInput'

interface Props {
  label: string
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
}

const MAX_QUERY_LENGTH = 100

const SearchField = ({ label, ...inputProps }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  )
}

export default SearchField

const useStyles = createStyleHook((colors) => ({
  field: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
}))
