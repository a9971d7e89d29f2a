import { skipToken } from '@reduxjs/toolkit/query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import Button from '../../components/Button'
import DishTile from '../../components/DishTile'
import IconButton from '../../components/IconButton'
import PasteButton from '../../components/PasteButton'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import TextField from '../../components/TextField'
import { findLink, type LinkError } from '../../domain/imports/link'
import { EMPTY_RECIPE_DRAFT } from '../../domain/recipes/recipe'
import type { StackScreenProps } from '../../navigation/routes'
import { useFindRecipeBySourceUrlQuery } from '../../store/recipes'
import ImportFailure from './ImportFailure'
import ImportProgress from './ImportProgress'
import ImportTips from './ImportTips'
import { useRecipeImport } from './useRecipeImport'

const findUrl = (text: string): string | null => {
  const link = findLink(text)
  return 'url' in link ? link.url : null
}

const ImportRecipeScreen = ({
  navigation,
  route,
}: StackScreenProps<'ImportRecipe'>) => {
  const { t } = useTranslation()
  const sharedText = route.params?.url ?? ''
  const [text, setText] = useState(() => findUrl(sharedText) ?? sharedText)
  const [linkError, setLinkError] = useState<LinkError | null>(null)
  const { state, startImport, resetImport } = useRecipeImport((draft) =>
    navigation.replace('RecipeEditor', { draft })
  )
  const { currentData: savedRecipe } = useFindRecipeBySourceUrlQuery(
    findUrl(text) ?? skipToken
  )

  const changeText = (newText: string): void => {
    setText(newText)
    setLinkError(null)
    resetImport()
  }

  const submitLink = (): void => {
    const link = findLink(text)
    if ('error' in link) {
      setLinkError(link.error)
      return
    }
    Keyboard.dismiss()
    void startImport(link.url)
  }

  const footer = state.status === 'idle' && (
    <Button
      label={t(
        savedRecipe ? 'imports.link.submitAgain' : 'imports.link.submit'
      )}
      onPress={submitLink}
    />
  )

  return (
    <Screen
      header={<ScreenHeader title={t('imports.link.title')} />}
      footer={footer}
    >
      <TextField
        label={t('imports.link.label')}
        placeholder={t('imports.link.placeholder')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitLink}
        error={linkError ? t(`imports.link.errors.${linkError}`) : undefined}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          text === '' ? (
            <PasteButton
              onPaste={(pastedText) =>
                changeText(findUrl(pastedText) ?? pastedText)
              }
            />
          ) : (
            <IconButton
              icon="close-circle"
              color="textMuted"
              label={t('imports.link.clear')}
              onPress={() => changeText('')}
            />
          )
        }
      />
      {state.status === 'idle' && savedRecipe && (
        <RowGroup title={t('imports.link.alreadyImported')}>
          <Row
            title={savedRecipe.title}
            isTitleStrong
            leading={<DishTile title={savedRecipe.title} />}
            onPress={() =>
              navigation.navigate('RecipeDetail', { recipeId: savedRecipe.id })
            }
          />
        </RowGroup>
      )}
      {state.status === 'idle' && <ImportTips />}
      {state.status === 'reading' && (
        <ImportProgress url={state.url} onCancel={resetImport} />
      )}
      {state.status === 'failed' && (
        <ImportFailure
          cause={state.cause}
          onRetry={submitLink}
          onCreateManually={() =>
            navigation.replace('RecipeEditor', {
              draft: { ...EMPTY_RECIPE_DRAFT, sourceUrl: state.url },
            })
          }
          onPasteText={() =>
            navigation.replace('PasteRecipe', { sourceUrl: state.url })
          }
        />
      )}
    </Screen>
  )
}

export default ImportRecipeScreen
