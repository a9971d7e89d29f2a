import { useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import Button from '../../components/Button'
import PasteButton from '../../components/PasteButton'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import TextField from '../../components/TextField'
import {
  MAX_PASTED_TEXT_LENGTH,
  parsePastedRecipe,
} from '../../domain/imports/pastedRecipe'
import { useDiscardGuard } from '../../hooks/useDiscardGuard'
import type { StackScreenProps } from '../../navigation/routes'
import PastePreview from './PastePreview'

/** Leaves the field's error and the Paste button in view on a small phone. */
const INPUT_HEIGHT_RATIO = 0.36

const PasteRecipeScreen = ({
  navigation,
  route,
}: StackScreenProps<'PasteRecipe'>) => {
  const { t } = useTranslation()
  const { height: windowHeight } = useWindowDimensions()
  const [text, setText] = useState(route.params?.text ?? '')
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const previewText = useDeferredValue(text)
  const isBlank = text.trim() === ''
  const isTooLong = text.length > MAX_PASTED_TEXT_LENGTH
  const allowLeaving = useDiscardGuard(!isBlank)

  const openDraft = (): void => {
    setWasSubmitted(true)
    if (isBlank || isTooLong) return
    const draft = parsePastedRecipe(text)
    const sourceUrl = route.params?.sourceUrl ?? draft.sourceUrl
    allowLeaving()
    navigation.replace('RecipeEditor', { draft: { ...draft, sourceUrl } })
  }

  const openImport = (url: string): void => {
    allowLeaving()
    navigation.replace('ImportRecipe', { url })
  }

  const getError = (): string | undefined => {
    if (isTooLong)
      return t('imports.text.errors.tooLong', {
        limit: MAX_PASTED_TEXT_LENGTH / 1000,
      })
    return wasSubmitted && isBlank ? t('imports.text.errors.empty') : undefined
  }

  return (
    <Screen
      header={<ScreenHeader title={t('imports.text.title')} />}
      footer={<Button label={t('imports.text.submit')} onPress={openDraft} />}
    >
      <TextField
        label={t('imports.text.label')}
        placeholder={t('imports.text.placeholder')}
        hint={t('imports.text.hint')}
        error={getError()}
        value={text}
        onChangeText={setText}
        multiline
        style={{ height: windowHeight * INPUT_HEIGHT_RATIO, lineHeight: 22 }}
      />
      {isBlank ? (
        <PasteButton onPaste={setText} />
      ) : (
        <PastePreview text={previewText} onImportLink={openImport} />
      )}
    </Screen>
  )
}

export default PasteRecipeScreen
