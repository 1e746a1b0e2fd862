import { execFileSync } from "node:child_process"
import { EXPO_ENVIRONMENT } from "@dev/stack/web"
import appConfig from "../../app.config"

function introspect(BUILD_NUMBER: string) {
  const printed = execFileSync(
    "node_modules/.bin/expo",
    ["config", "--type", "introspect", "--json"],
    {
      env: { ...process.env, ...EXPO_ENVIRONMENT, BUILD_NUMBER },
      encoding: "utf8",
      stdio: "pipe",
    },
  )
  return JSON.parse(printed)
}

const config = introspect("42")
const { ios, android } = config._internal.modResults

test("iOS has a scene manifest, and no background mode", () => {
  expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toContain("SceneDelegate")
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined()
})

test("iOS asks for camera, microphone and photos, in our words and in both languages", () => {
  const asked = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith("UsageDescription"))
    .sort()
  expect(asked).toEqual([
    "NSCameraUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ])
  expect(ios.infoPlist).toMatchObject(config.locales.en.ios)
  expect(Object.keys(config.locales.de.ios).sort()).toEqual(asked)
})

test("Android keeps the camera and the microphone, and blocks reading storage and overlays", () => {
  const permissions = android.manifest.manifest["uses-permission"].map(({ $ }) => $)
  const names = (blocked: boolean) =>
    permissions
      .filter((one) => (one["tools:node"] === "remove") === blocked)
      .map((one) => one["android:name"].replace("android.permission.", ""))
  expect(names(true).sort()).toEqual(["READ_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"])
  expect(names(false)).toContain("RECORD_AUDIO")
})

test("both builds get the operator's number, and a malformed one is refused", () => {
  expect([ios.infoPlist.CFBundleVersion, config.android.versionCode]).toEqual(["42", 42])
  expect(() => introspect("1.2")).toThrow()
})

// Introspection leaves Gradle's files out.
test("only the debug build is signed with the debug key", async () => {
  const contents = execFileSync(
    "tar",
    ["-xzOf", "node_modules/expo/template.tgz", "package/android/app/build.gradle"],
    { encoding: "utf8" },
  )
  const { modResults } = await appConfig.mods.android.appBuildGradle({
    ...appConfig,
    modRequest: {},
    modResults: { contents },
  })
  const signedWithDebugKey = (gradle: string) =>
    [...gradle.matchAll(/(\w+) \{[^{}]*signingConfigs\.debug/g)].map(([, type]) => type)
  expect(signedWithDebugKey(contents)).toEqual(["debug", "release"])
  expect(signedWithDebugKey(modResults.contents)).toEqual(["debug"])
})
