import { useNavigation } from '@react-navigation/native'
import type { Control } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import DishTile from '../../components/DishTile'
import IconBadge from '../../components/IconBadge'
import { usePreferenceLabels } from '../../components/plus/usePreferenceLabels'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import Text from '../../components/Text'
import type { AiFormValues, AiInput } from '../../domain/plus/aiRecipe'
import type { AiFailure } from '../../store/aiRecipe'
import CravingField from './CravingField'
import FailureNotice from './FailureNotice'
import IngredientsField from './IngredientsField'
import { styles } from './styles'

interface Props {
  control: Control<AiFormValues, unknown, AiInput>
  failure: AiFailure | null
  lastRecipeTitle: string | undefined
  onShowLastRecipe: () => void
  onSubmit: () => unknown
}

const FormView = ({
  control,
  failure,
  lastRecipeTitle,
  onShowLastRecipe,
  onSubmit,
}: Props) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const preferenceLabels = usePreferenceLabels()

  return (
    <Screen
      header={<ScreenHeader title={t('plus.ai.title')} />}
      footer={
        <>
          {failure && <FailureNotice failure={failure} />}
          <Button
            icon="sparkles"
            label={t('plus.ai.generate')}
            onPress={onSubmit}
          />
        </>
      }
    >
      <View style={styles.intro}>
        <Text role="heading" variant="amount">
          {t('plus.ai.heading')}
        </Text>
        <Text color="textMuted">{t('plus.ai.intro')}</Text>
      </View>
      <CravingField control={control} />
      <IngredientsField control={control} />
      <RowGroup>
        <Row
          isTitleStrong
          leading={<IconBadge name="options-outline" />}
          title={t('plus.ai.preferences')}
          subtitle={preferenceLabels.join(' · ')}
          onPress={() => navigation.navigate('Preferences')}
        />
        {lastRecipeTitle !== undefined && (
          <Row
            isTitleStrong
            leading={<DishTile title={lastRecipeTitle} size={36} />}
            title={lastRecipeTitle}
            subtitle={t('plus.ai.lastRecipe')}
            onPress={onShowLastRecipe}
          />
        )}
      </RowGroup>
    </Screen>
  )
}

export default FormView
