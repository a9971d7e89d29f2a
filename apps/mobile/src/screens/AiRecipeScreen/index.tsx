import Screen from '../../components/Screen'

const AiRecipeScreen = () => <Screen>{null}</Screen>

export default AiRecipeScreen
