const { withEntitlementsPlist } = require('expo/config-plugins')

/**
 * Removes the push entitlement that expo-notifications adds; timers use local
 * notifications only. Plugins run last to first, so app.json lists this first.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment']
    return entitlementsConfig
  })
