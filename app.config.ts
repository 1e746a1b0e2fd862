import type { ExpoConfig } from "expo/config"
import { type ConfigPlugin, withAppBuildGradle, withInfoPlist } from "expo/config-plugins"

const BLACK = "#000000"
const APP_ID = process.env.APP_ID || "app.nodpost"

/** The stores take a build only if this is higher than the last one's. */
const BUILD_NUMBER = process.env.BUILD_NUMBER || "1"
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
  throw new Error(`BUILD_NUMBER must be a whole number from 1, not "${BUILD_NUMBER}"`)
}

const PERMISSION_TEXTS = {
  de: {
    NSMicrophoneUsageDescription: "Nodpost nimmt nur auf, während du etwas diktierst.",
    NSCameraUsageDescription:
      "Nodpost nutzt die Kamera, um ein Foto für deinen Beitrag aufzunehmen.",
    NSPhotoLibraryUsageDescription:
      "Nodpost fügt die Fotos, die du auswählst, deinem Beitrag hinzu.",
  },
  en: {
    NSMicrophoneUsageDescription: "Nodpost records only while you dictate.",
    NSCameraUsageDescription: "Nodpost uses the camera to take a photo for your post.",
    NSPhotoLibraryUsageDescription: "Nodpost adds the photos that you choose to your post.",
  },
}
const {
  NSMicrophoneUsageDescription: microphonePermission,
  NSCameraUsageDescription: cameraPermission,
  NSPhotoLibraryUsageDescription: photosPermission,
} = PERMISSION_TEXTS.en

/** expo-task-manager adds this mode, but only Android has a task, and Apple refuses unused modes. */
const withoutBackgroundFetch: ConfigPlugin = (base) =>
  withInfoPlist(base, (mod) => {
    const modes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== "fetch")
    if (modes?.length) mod.modResults.UIBackgroundModes = modes
    else delete mod.modResults.UIBackgroundModes
    return mod
  })

/** The template signs a release with its public debug key. This leaves it for the operator's key. */
const withUnsignedRelease: ConfigPlugin = (base) =>
  withAppBuildGradle(base, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(
      /(\brelease\s*\{[^}]*?)\s*signingConfig\s*=?\s*signingConfigs\.debug/,
      "$1",
    )
    return mod
  })

const config: ExpoConfig = {
  name: "Nodpost",
  slug: "nodpost",
  scheme: "nodpost",
  version: "0.1.0",
  platforms: ["ios", "android"],
  userInterfaceStyle: "dark",
  backgroundColor: BLACK,
  icon: "./assets/icon.png",
  locales: { de: { ios: PERMISSION_TEXTS.de }, en: { ios: PERMISSION_TEXTS.en } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    versionCode: Number(BUILD_NUMBER),
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BLACK },
    // A backup would carry the session and the saved drafts to another phone.
    allowBackup: false,
    // Without it, Android may show a reminder up to an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // WRITE_EXTERNAL_STORAGE stays, since the camera needs it before Android 10.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",

      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    // Built with the iOS 27 SDK, an app without a scene manifest crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-image",
    ["expo-image-picker", { cameraPermission, photosPermission, microphonePermission }],
    "@react-native-community/datetimepicker",
    ["expo-localization", { supportedLocales: ["de", "en"] }],
    ["expo-notifications", { icon: "./assets/notification-icon.png" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: BLACK },
    ],
  ],
}

export default withUnsignedRelease(withoutBackgroundFetch(config))
