import Screen from '../../components/Screen'

const StampBookScreen = () => <Screen>{null}</Screen>

export default StampBookScreen
