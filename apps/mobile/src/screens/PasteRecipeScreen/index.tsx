import Screen from '../../components/Screen'

const PasteRecipeScreen = () => <Screen>{null}</Screen>

export default PasteRecipeScreen
