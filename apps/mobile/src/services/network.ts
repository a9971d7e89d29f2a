import NetInfo from '@react-native-community/netinfo'

export interface NetworkService {
  fetch(request: Request): Promise<Response>
  /** False only when the phone is known to have no connection. */
  isOnline(): boolean
}

export const createNetworkService = (): NetworkService => {
  // The default reachability check would contact a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  let isConnected = true
  NetInfo.addEventListener((state) => {
    isConnected = state.isConnected !== false
  })
  return { fetch: (request) => fetch(request), isOnline: () => isConnected }
}
