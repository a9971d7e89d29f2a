import Screen from '../../components/Screen'

const PaywallScreen = () => <Screen>{null}</Screen>

export default PaywallScreen
