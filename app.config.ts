import type { ExpoConfig } from "expo/config"

const BLACK = "#000000"
const APP_ID = process.env.APP_ID ?? "app.nodpost"

const MICROPHONE_REASON = {
  de: "Nodpost nimmt nur auf, während du eine Frage oder einen Wunsch diktierst.",
  en: "Nodpost records only while you dictate a question or a wish.",
}

const config: ExpoConfig = {
  name: "Nodpost",
  slug: "nodpost",
  scheme: "nodpost",
  version: "0.1.0",
  platforms: ["ios", "android"],
  userInterfaceStyle: "dark",
  backgroundColor: BLACK,
  icon: "./assets/icon.png",
  locales: {
    de: { ios: { NSMicrophoneUsageDescription: MICROPHONE_REASON.de } },
    en: { ios: { NSMicrophoneUsageDescription: MICROPHONE_REASON.en } },
  },
  ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BLACK },
    // A backup would carry the session and the saved drafts to another phone.
    allowBackup: false,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-audio", { microphonePermission: MICROPHONE_REASON.en, enableBackgroundPlayback: false }],
    ["expo-localization", { supportedLocales: ["de", "en"] }],
    ["expo-notifications", { icon: "./assets/notification-icon.png" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 160, backgroundColor: BLACK },
    ],
  ],
}

export default config
