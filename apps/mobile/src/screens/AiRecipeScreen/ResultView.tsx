import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import IconBadge from '../../components/IconBadge'
import Row from '../../components/Row'
import RowGroup from '../../components/RowGroup'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import type { AiFailure } from '../../store/aiRecipe'
import FailureNotice from './FailureNotice'
import RecipePreview from './RecipePreview'
import { styles } from './styles'
import type { GeneratedDraft } from './useRecipeGeneration'

interface Props {
  recipe: GeneratedDraft
  failure: AiFailure | null
  onSave: () => unknown
  onEdit: () => void
  onRegenerate: () => void
  onChangeRequest: () => void
}

const ResultView = ({
  recipe,
  failure,
  onSave,
  onEdit,
  onRegenerate,
  onChangeRequest,
}: Props) => {
  const { t } = useTranslation()
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('plus.ai.title')}
          actions={
            <Button
              variant="plain"
              label={t('common.edit')}
              onPress={onEdit}
              style={styles.editButton}
            />
          }
        />
      }
      footer={
        <>
          {failure && <FailureNotice failure={failure} />}
          <View style={styles.resultActions}>
            <Button
              variant="secondary"
              icon="refresh"
              isCompact
              label={t('plus.ai.result.regenerate')}
              onPress={onRegenerate}
              style={styles.resultAction}
            />
            <Button
              label={t('common.save')}
              onPress={onSave}
              style={styles.resultAction}
            />
          </View>
        </>
      }
    >
      <RowGroup>
        <Row
          leading={<IconBadge name="sparkles" />}
          title={recipe.input.craving}
          subtitle={t('plus.ai.result.changeRequest')}
          onPress={onChangeRequest}
        />
      </RowGroup>
      <RecipePreview draft={recipe.draft} />
    </Screen>
  )
}

export default ResultView
