import { applicationId } from 'expo-application'
import { Linking, Platform } from 'react-native'
import type { EntitlementService } from '.'
import { requireStoreBilling } from '../../../modules/store-billing'
import { createAppStoreService } from './appStore'
import { createGooglePlayService } from './googlePlay'

export const createEntitlementService = (): EntitlementService =>
  Platform.OS === 'ios'
    ? createAppStoreService(requireStoreBilling())
    : createGooglePlayService(requireStoreBilling(), {
        applicationId: applicationId ?? '',
        openUrl: (url) => Linking.openURL(url),
      })
