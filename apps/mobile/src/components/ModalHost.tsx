import { PortalProvider } from '@gorhom/portal'
import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  type ReactNode,
} from 'react'
import { StyleSheet, View } from 'react-native'

const ChangeModalCountContext = createContext<(change: number) => void>(
  () => undefined
)

/** Counts the caller as a modal over the screens while `isOpen`. */
export const useModalRegistration = (isOpen: boolean): void => {
  const changeModalCount = useContext(ChangeModalCountContext)
  useEffect(() => {
    if (!isOpen) return
    changeModalCount(1)
    return () => changeModalCount(-1)
  }, [changeModalCount, isOpen])
}

/**
 * Hosts portals above `children`, and hides `children` from screen readers while
 * a modal is open. `aria-modal` would do that only on iOS, and would also hide
 * toasts and finished timers.
 */
const ModalHost = ({ children }: { children: ReactNode }) => {
  const [modalCount, changeModalCount] = useReducer(
    (count: number, change: number) => count + change,
    0
  )
  return (
    <ChangeModalCountContext value={changeModalCount}>
      <PortalProvider>
        <View
          testID="screens"
          collapsable={false}
          accessibilityElementsHidden={modalCount > 0}
          importantForAccessibility={
            modalCount > 0 ? 'no-hide-descendants' : 'auto'
          }
          style={styles.screens}
        >
          {children}
        </View>
      </PortalProvider>
    </ChangeModalCountContext>
  )
}

export default ModalHost

const styles = StyleSheet.create({ screens: { flex: 1 } })
