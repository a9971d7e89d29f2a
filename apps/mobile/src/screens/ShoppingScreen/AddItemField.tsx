import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import Icon from '../../components/Icon'
import IconButton from '../../components/IconButton'
import Text from '../../components/Text'
import TextInput from '../../components/TextInput'
import { awaitWrite } from '../../components/toast/awaitWrite'
import { showToast } from '../../components/toast/showToast'
import { generateId } from '../../database/generateId'
import type { CalendarDay } from '../../domain/calendar'
import { getManualItemDate } from '../../domain/shopping/manualItems'
import { useServices } from '../../services/ServicesContext'
import { useToday } from '../../store/device'
import { useSaveManualItemMutation } from '../../store/shopping'
import { useStyles } from './styles'
import { useItemLineField } from './useItemLineField'

/** Adds a typed line, and keeps the keyboard open for the next one. */
const AddItemField = ({ weekStart }: { weekStart: CalendarDay }) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const { clock } = useServices()
  const today = useToday()
  const [saveManualItem] = useSaveManualItemMutation()
  const [isFocused, setIsFocused] = useState(false)

  const field = useItemLineField('', async (line) => {
    const write = saveManualItem({
      id: generateId(),
      date: getManualItemDate(weekStart, today),
      line,
      isChecked: false,
      createdAt: clock.getNow().toISOString(),
    })
    if (!(await awaitWrite(write))) return false
    // The item's aisle may be off screen or behind the keyboard.
    showToast({ title: t('shopping.add.added', { line }) })
    return true
  })
  const isBlank = field.text.trim() === ''

  return (
    <>
      <View style={styles.addField}>
        <Icon name="add" size={24} color="accent" />
        <TextInput
          aria-label={t('shopping.add.label')}
          placeholder={t(`shopping.add.${isFocused ? 'example' : 'label'}`)}
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior="submit"
          value={field.text}
          onChangeText={field.changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={isBlank ? Keyboard.dismiss : field.submitLine}
          style={styles.addInput}
        />
        {!isBlank && (
          <IconButton
            icon="arrow-up-circle"
            label={t('shopping.add.submit')}
            onPress={field.submitLine}
          />
        )}
      </View>
      {field.error && !isBlank && (
        <Text
          role="alert"
          variant="caption"
          color="danger"
          style={styles.addError}
        >
          {field.error}
        </Text>
      )}
    </>
  )
}

export default AddItemField
