export const useIncomingShares = (): void => {}
