import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'react-redux'
import Icon from '../../src/components/Icon'
import Row from '../../src/components/Row'
import RowGroup from '../../src/components/RowGroup'
import Sheet from '../../src/components/Sheet'
import Touchable from '../../src/components/Touchable'
import { useServices } from '../../src/services/ServicesContext'
import { deleteAllData } from '../../src/store/deleteAllData'
import type { AppStore, AppThunk } from '../../src/store/store'
import { loadSampleData } from '../sampleData/loadSampleData'
import type { SampleSet } from '../sampleData/sampleContext'
import { exposeToTests } from '../testHandle'
import PlusControls from './PlusControls'
import VoiceControls from './VoiceControls'

/** A tab on the screen's edge that opens the development controls. */
const DevMenu = () => {
  const store = useStore() as AppStore
  const services = useServices()
  const navigation = useNavigation()
  const [isOpen, setIsOpen] = useState(false)
  const closeMenu = (): void => setIsOpen(false)

  useEffect(() => {
    exposeToTests({
      store,
      services,
      navigation,
      loadSampleData: (sampleSet: SampleSet) =>
        store.dispatch(loadSampleData(sampleSet)),
    })
  }, [store, services, navigation])

  const runThunk = async (thunk: AppThunk<Promise<void>>): Promise<void> => {
    await store.dispatch(thunk)
    closeMenu()
  }

  return (
    <>
      <Touchable
        testID="dev-menu"
        aria-label="Dev menu"
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="code-slash" size={12} color="onSavingsCard" />
      </Touchable>
      {isOpen && (
        <Sheet title="Dev menu" onClose={closeMenu}>
          <RowGroup title="Replace all data">
            <Row
              title="Load sample data"
              onPress={() => runThunk(loadSampleData('typical'))}
            />
            <Row
              title="Load long names and large amounts"
              onPress={() => runThunk(loadSampleData('long'))}
            />
            <Row title="Reset" onPress={() => runThunk(deleteAllData())} />
          </RowGroup>
          <PlusControls onDone={closeMenu} />
          <VoiceControls onDone={closeMenu} />
        </Sheet>
      )}
    </>
  )
}

export default DevMenu

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: 'rgba(31, 29, 26, 0.55)',
  },
})
