import Screen from '../../components/Screen'

const PlannerScreen = () => <Screen>{null}</Screen>

export default PlannerScreen
