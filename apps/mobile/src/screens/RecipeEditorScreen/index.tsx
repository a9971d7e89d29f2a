import Screen from '../../components/Screen'

const RecipeEditorScreen = () => <Screen>{null}</Screen>

export default RecipeEditorScreen
