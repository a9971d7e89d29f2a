import Screen from '../../components/Screen'

const SettingsScreen = () => <Screen>{null}</Screen>

export default SettingsScreen
