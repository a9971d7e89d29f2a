import Screen from '../../components/Screen'

const PreferencesScreen = () => <Screen>{null}</Screen>

export default PreferencesScreen
