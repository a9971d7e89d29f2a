import Row from '../../src/components/Row'
import RowGroup from '../../src/components/RowGroup'
import { useServices } from '../../src/services/ServicesContext'
import type { FakeEntitlements } from '../fakeEntitlements'

type Controls = Record<string, (store: FakeEntitlements) => void>

const PLAN_CONTROLS: Controls = {
  'No purchase': (store) => store.setPlan({ tier: 'free' }),
  Individual: (store) => store.setPlan({ tier: 'solo' }),
  Family: (store) => store.setPlan({ tier: 'family' }),
  'Family member': (store) =>
    store.setPlan({ tier: 'family', isFamilyMember: true }),
  Expired: (store) => store.setPlan({ tier: 'solo', active: false }),
}

const STORE_CONTROLS: Controls = {
  'Works normally': (store) => {
    store.setAvailability('available')
    store.setPurchaseOutcome('purchased')
  },
  Unavailable: (store) => store.setAvailability('failing'),
  'Purchases stay pending': (store) => store.setPurchaseOutcome('pending'),
  'Purchases are cancelled': (store) => store.setPurchaseOutcome('cancelled'),
  'Purchases fail': (store) => store.setPurchaseOutcome('failed'),
}

const PlusControls = ({ onDone }: { onDone: () => void }) => {
  const store = useServices().entitlements as FakeEntitlements

  const renderRows = (controls: Controls) =>
    Object.entries(controls).map(([title, applyControl]) => (
      <Row
        key={title}
        title={title}
        onPress={() => {
          applyControl(store)
          onDone()
        }}
      />
    ))

  return (
    <>
      <RowGroup title="Plan">{renderRows(PLAN_CONTROLS)}</RowGroup>
      <RowGroup title="Store">{renderRows(STORE_CONTROLS)}</RowGroup>
    </>
  )
}

export default PlusControls
