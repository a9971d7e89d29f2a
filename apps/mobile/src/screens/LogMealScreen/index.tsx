import Screen from '../../components/Screen'

const LogMealScreen = () => <Screen>{null}</Screen>

export default LogMealScreen
