import Screen from '../../components/Screen'

const IngredientPricesScreen = () => <Screen>{null}</Screen>

export default IngredientPricesScreen
