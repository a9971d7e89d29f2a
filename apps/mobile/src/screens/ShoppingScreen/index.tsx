import Screen from '../../components/Screen'

const ShoppingScreen = () => <Screen>{null}</Screen>

export default ShoppingScreen
