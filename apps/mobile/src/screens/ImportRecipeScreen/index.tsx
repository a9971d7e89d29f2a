import Screen from '../../components/Screen'

const ImportRecipeScreen = () => <Screen>{null}</Screen>

export default ImportRecipeScreen
