import Screen from '../../components/Screen'

const HistoryScreen = () => <Screen>{null}</Screen>

export default HistoryScreen
