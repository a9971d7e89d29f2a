import { Portal as UnkeyedPortal } from '@gorhom/portal'
import { Fragment, useId, type ReactNode } from 'react'

/**
 * Renders `children` above the screens. The library's host matches portals by
 * index, so without a key a sheet would inherit the state of the one before it.
 */
const Portal = ({ children }: { children: ReactNode }) => (
  <UnkeyedPortal>
    <Fragment key={useId()}>{children}</Fragment>
  </UnkeyedPortal>
)

export default Portal
