import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../../components/Button'
import Chip from '../../components/Chip'
import ChipRow from '../../components/ChipRow'
import RowGroup from '../../components/RowGroup'
import MealRow from '../../components/savings/MealRow'
import SectionHeader from '../../components/SectionHeader'
import type { MealSummary, RecentDish } from '../../domain/savings/meal'
import { useStyles } from './styles'

interface Props {
  meals: MealSummary[]
  dishes: RecentDish[]
}

/** Chips that log a recent dish again, above the latest meals. */
const RecentMeals = ({ meals, dishes }: Props) => {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()

  return (
    <View>
      <SectionHeader title={t('savings.home.logAgain')} />
      <ChipRow>
        {dishes.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            trailingIcon="add"
            accessibilityLabel={t('savings.home.logAgainLabel', { name })}
            onPress={() => navigation.navigate('LogMeal', { repeatMealId: id })}
          />
        ))}
      </ChipRow>
      <View style={styles.recentHeader}>
        <SectionHeader
          title={t('savings.home.recent')}
          trailing={
            <Button
              variant="plain"
              label={t('history.title')}
              onPress={() => navigation.navigate('History')}
              style={styles.historyButton}
            />
          }
        />
      </View>
      <RowGroup>
        {meals.map((meal) => (
          <MealRow key={meal.id} meal={meal} />
        ))}
      </RowGroup>
    </View>
  )
}

export default RecentMeals
