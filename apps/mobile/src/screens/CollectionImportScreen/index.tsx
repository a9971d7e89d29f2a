import Screen from '../../components/Screen'

const CollectionImportScreen = () => <Screen>{null}</Screen>

export default CollectionImportScreen
