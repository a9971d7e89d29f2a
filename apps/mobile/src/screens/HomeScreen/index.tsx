import Screen from '../../components/Screen'

const HomeScreen = () => <Screen>{null}</Screen>

export default HomeScreen
