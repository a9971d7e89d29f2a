import Screen from '../../components/Screen'

const CookModeScreen = () => <Screen>{null}</Screen>

export default CookModeScreen
