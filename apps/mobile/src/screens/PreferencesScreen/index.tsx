import { useTranslation } from 'react-i18next'
import ChoiceRow from '../../components/ChoiceRow'
import RowGroup from '../../components/RowGroup'
import Screen from '../../components/Screen'
import ScreenHeader from '../../components/ScreenHeader'
import Text from '../../components/Text'
import { SKILL_LEVELS } from '../../domain/recipes/recipe'
import { useAppDispatch } from '../../store/hooks'
import {
  preferencesChanged,
  useStoredPreferences,
} from '../../store/preferences'
import ConsentSection from './ConsentSection'
import DietSection from './DietSection'

const PreferencesScreen = () => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const preferences = useStoredPreferences()

  return (
    <Screen header={<ScreenHeader title={t('plus.preferences.title')} />}>
      <Text color="textMuted">{t('plus.preferences.intro')}</Text>
      <DietSection />
      <RowGroup title={t('plus.preferences.skill')}>
        {SKILL_LEVELS.map((skill) => (
          <ChoiceRow
            key={skill}
            title={t(`common.skillLevels.${skill}`)}
            subtitle={t(`plus.preferences.skillDescriptions.${skill}`)}
            isSelected={skill === preferences.skill}
            onPress={() => dispatch(preferencesChanged({ skill }))}
          />
        ))}
      </RowGroup>
      <ConsentSection />
    </Screen>
  )
}

export default PreferencesScreen
