import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Chip from '../../components/Chip'
import ChipRow from '../../components/ChipRow'
import Text from '../../components/Text'
import TextField from '../../components/TextField'
import { MAX_AI_TEXT_LENGTH } from '../../domain/plus/aiRecipe'
import { joinDiet, splitDiet, type Diet } from '../../domain/plus/diet'
import { DIETARY_TAGS } from '../../domain/recipes/recipe'
import { toggleTag } from '../../domain/recipes/tags'
import { useAppDispatch } from '../../store/hooks'
import {
  preferencesChanged,
  useStoredPreferences,
} from '../../store/preferences'
import { SPACING } from '../../theme/metrics'

/** Each change is stored at once, so leaving mid-word loses no allergy. */
const DietSection = () => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { dietaryTags } = useStoredPreferences()
  const [diet, setDiet] = useState(() => splitDiet(dietaryTags))

  const changeDiet = (change: Partial<Diet>): void => {
    const nextDiet = { ...diet, ...change }
    setDiet(nextDiet)
    dispatch(preferencesChanged({ dietaryTags: joinDiet(nextDiet) }))
  }

  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textMuted">
        {t('plus.preferences.diet')}
      </Text>
      <ChipRow isWrapping>
        {DIETARY_TAGS.map((tag) => (
          <Chip
            key={tag}
            label={t(`common.dietaryTags.${tag}`)}
            isSelected={diet.knownTags.includes(tag)}
            onPress={() =>
              changeDiet({ knownTags: toggleTag(diet.knownTags, tag) })
            }
          />
        ))}
      </ChipRow>
      <TextField
        label={t('plus.preferences.otherNeeds')}
        placeholder={t('plus.preferences.otherNeedsPlaceholder')}
        hint={
          diet.otherText.length < MAX_AI_TEXT_LENGTH
            ? undefined
            : t('plus.preferences.otherNeedsLimit', {
                maxLength: MAX_AI_TEXT_LENGTH,
              })
        }
        value={diet.otherText}
        maxLength={MAX_AI_TEXT_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(otherText) => changeDiet({ otherText })}
      />
    </View>
  )
}

export default DietSection

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs, gap: SPACING.sm },
})
