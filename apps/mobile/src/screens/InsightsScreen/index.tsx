import Screen from '../../components/Screen'

const InsightsScreen = () => <Screen>{null}</Screen>

export default InsightsScreen
