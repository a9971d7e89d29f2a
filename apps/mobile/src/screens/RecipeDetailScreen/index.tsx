import Screen from '../../components/Screen'

const RecipeDetailScreen = () => <Screen>{null}</Screen>

export default RecipeDetailScreen
