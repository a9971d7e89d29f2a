const { withMainActivity } = require('expo/config-plugins')

const BACK_HANDLER_PATTERN =
  /override fun invokeDefaultOnBackPressed\(\) \{\n[\s\S]*?\n {2}\}/

const BACK_HANDLER = `override fun invokeDefaultOnBackPressed() {
    moveTaskToBack(true)
  }`

/**
 * Makes the last Back press move the task to the background. From Android 12,
 * it would destroy an activity that a share or a link started, while JavaScript
 * keeps running: the next share would be lost, and expo-speech would shut down
 * its engine for the rest of the process.
 */
module.exports = (config) =>
  withMainActivity(config, (activityConfig) => {
    const { modResults } = activityConfig
    if (!BACK_HANDLER_PATTERN.test(modResults.contents)) {
      throw new Error('MainActivity has no invokeDefaultOnBackPressed override')
    }
    modResults.contents = modResults.contents.replace(
      BACK_HANDLER_PATTERN,
      BACK_HANDLER
    )
    return activityConfig
  })
