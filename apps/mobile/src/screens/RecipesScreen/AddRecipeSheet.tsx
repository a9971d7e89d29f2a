import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { IconName } from '../../components/Icon'
import IconBadge from '../../components/IconBadge'
import IconButton from '../../components/IconButton'
import PasteButton from '../../components/PasteButton'
import LockBadge from '../../components/plus/LockBadge'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import Sheet from '../../components/Sheet'
import TextField from '../../components/TextField'
import { useHasPlus } from '../../store/entitlement'

const ADD_OPTIONS = [
  { key: 'import', icon: 'globe-outline', route: 'ImportRecipe' },
  { key: 'manual', icon: 'create-outline', route: 'RecipeEditor' },
  { key: 'text', icon: 'clipboard-outline', route: 'PasteRecipe' },
  { key: 'ai', icon: 'sparkles-outline', route: 'AiRecipe' },
  { key: 'collection', icon: 'albums-outline', route: 'CollectionImport' },
] as const satisfies { key: string; icon: IconName; route: string }[]

const LinkField = ({ onSubmit }: { onSubmit: (text: string) => void }) => {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  return (
    <TextField
      label={t('recipes.add.link')}
      placeholder={t('recipes.add.linkPlaceholder')}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => onSubmit(text)}
      inputMode="url"
      enterKeyHint="go"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        text === '' ? (
          <PasteButton onPaste={onSubmit} />
        ) : (
          <IconButton
            isFilled
            icon="arrow-forward"
            label={t('recipes.add.submit')}
            onPress={() => onSubmit(text)}
          />
        )
      }
    />
  )
}

const AddRecipeSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasPlus = useHasPlus()

  return (
    <Sheet title={t('recipes.add.title')} onClose={onClose}>
      <LinkField
        onSubmit={(url) => {
          onClose()
          navigation.navigate('ImportRecipe', { url })
        }}
      />
      <RowGroup>
        {ADD_OPTIONS.map(({ key, icon, route }) => {
          const title = t(`recipes.add.${key}`)
          const isLocked = key === 'ai' && !hasPlus
          return (
            <Row
              key={key}
              isTitleStrong
              title={title}
              subtitle={t(`recipes.add.${key}Hint`)}
              accessibilityLabel={
                isLocked ? t('plus.lockedLabel', { label: title }) : undefined
              }
              leading={<IconBadge name={icon} />}
              trailing={isLocked ? <LockBadge /> : undefined}
              onPress={() => {
                onClose()
                if (isLocked)
                  navigation.navigate('Paywall', { next: 'AiRecipe' })
                else navigation.navigate(route)
              }}
            />
          )
        })}
      </RowGroup>
    </Sheet>
  )
}

export default AddRecipeSheet
