import Screen from '../../components/Screen'

const RecipesScreen = () => <Screen>{null}</Screen>

export default RecipesScreen
