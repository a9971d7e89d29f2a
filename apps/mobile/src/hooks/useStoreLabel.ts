import { useTranslation } from 'react-i18next'
import { useServices } from '../services/ServicesContext'

/** Returns the phone's store as a sentence names it: "the App Store". */
export const useStoreLabel = (): string => {
  const { t } = useTranslation()
  return t(`plus.stores.${useServices().entitlements.storeName}`)
}
