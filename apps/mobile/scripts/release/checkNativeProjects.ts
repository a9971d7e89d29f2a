import assert from 'node:assert/strict'
import { execSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'

const LOCAL_MODULES = {
  apple: ['on-device-speech', 'store-billing'],
  android: ['exact-alarms', 'on-device-speech', 'store-billing'],
}

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins']

const IOS_PURPOSE_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
]

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // offline detection
  'INTERNET', // import, AI recipes and recipe photos
  'MODIFY_AUDIO_SETTINGS', // timer sound
  'POST_NOTIFICATIONS', // timers
  'RECEIVE_BOOT_COMPLETED', // timers that outlast a reboot
  'RECORD_AUDIO', // voice commands
  'SCHEDULE_EXACT_ALARM', // timers
  'VIBRATE', // haptics and timers
]

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[]
}

interface ReactNativeModules {
  dependencies: Record<
    string,
    { platforms: { android?: { sourceDir: string } } }
  >
}

const runAutolinking = <Result>(command: string, platform: string): Result =>
  JSON.parse(
    execSync(
      `npx expo-modules-autolinking ${command} --platform ${platform} --json`
    ).toString()
  )

const checkAutolinking = (): void => {
  for (const [platform, names] of Object.entries(LOCAL_MODULES)) {
    const { modules } = runAutolinking<ExpoModules>('resolve', platform)
    for (const name of names) {
      assert.ok(
        modules.some(({ packageName }) => packageName === name),
        `Autolinking does not find ${name} on ${platform}`
      )
    }
  }
}

const checkIosProject = (projectDirectory: string): void => {
  const readAppFile = (name: string): string =>
    readFileSync(join(projectDirectory, 'ios/Pennypot', name), 'utf8')

  const infoPlist = readAppFile('Info.plist')
  const purposes = [
    ...infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*)</g),
  ]
  assert.deepEqual(purposes.map(([, key]) => key).sort(), IOS_PURPOSE_KEYS)
  for (const [, key, text = ''] of purposes) {
    assert.match(text, /^Pennypot /, `${key} has a library's default text`)
  }
  assert.match(infoPlist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/)
  // Without it, an app built with Xcode 27 stops at launch.
  assert.match(infoPlist, /UIApplicationSceneManifest/)
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/)
  assert.doesNotMatch(readAppFile('Pennypot.entitlements'), /aps-environment/)
}

/** Gradle merges these manifests into the app's own. */
const listLibraryManifests = (): string[] => {
  const { modules } = runAutolinking<ExpoModules>('resolve', 'android')
  const { dependencies } = runAutolinking<ReactNativeModules>(
    'react-native-config',
    'android'
  )
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(
      ({ platforms }) => platforms.android ?? []
    ),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
}

const checkAndroidProject = (projectDirectory: string): void => {
  const elements = [
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    ...listLibraryManifests(),
  ].flatMap(
    (path) => readFileSync(path, 'utf8').match(/<uses-permission[^>]+>/g) ?? []
  )

  const getName = (element: string): string | undefined =>
    /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)?.[1]
  const removedNames = elements
    .filter((element) => element.includes('tools:node="remove"'))
    .map(getName)
  const names = elements
    .map(getName)
    .filter((name) => !removedNames.includes(name))

  assert.deepEqual([...new Set(names)].sort(), ANDROID_PERMISSIONS)
}

/** Generates the native projects and checks their modules and permissions. */
export const checkNativeProjects = (): void => {
  checkAutolinking()

  // A copy leaves a developer's own ios/ and android/ untouched. It lies in
  // the app's directory so that it resolves the same packages.
  const projectDirectory = mkdtempSync('prebuild-')
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(name, join(projectDirectory, name), { recursive: true })
    }
    execSync(`npx expo prebuild ${projectDirectory} --no-install`)
    checkIosProject(projectDirectory)
    checkAndroidProject(projectDirectory)
  } finally {
    rmSync(projectDirectory, { recursive: true })
  }
  console.log('Native projects: modules and permissions are as expected')
}
