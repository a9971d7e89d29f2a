import { registerRootComponent } from 'expo'
import { Suspense, use } from 'react'
import App from '../src/App'
import { createDevServices } from './createDevServices'
import DevMenu from './menu/DevMenu'
import PreviewDialogHost from './preview/PreviewDialogHost'

const servicesPromise = createDevServices()

const DevApp = () => {
  const services = use(servicesPromise)
  return (
    <>
      <App services={services}>
        <DevMenu />
      </App>
      <PreviewDialogHost />
    </>
  )
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
))
