export * from './planner'
export * from './recipes'
export * from './restoredPreferences'
export * from './savings'
