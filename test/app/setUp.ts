import AsyncStorage from "@react-native-async-storage/async-storage"
import { getLocales } from "expo-localization"
import "react-native-gesture-handler/jestSetup"
import { NOW } from "../support/rows"
import { resetAppState } from "./appState"

// Hermes has none of these, so code that leans on one must fail here too.
for (const missing of ["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat"]) {
  Reflect.deleteProperty(Intl, missing)
}

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"))
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)
jest.mock("expo-audio", () => jest.requireActual("./microphone").expoAudio)
jest.mock("expo-clipboard", () => ({
  setStringAsync: jest.fn(async () => true),
  getStringAsync: jest.fn(async () => ""),
}))
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"))
jest.mock("expo-font", () => ({ loadAsync: async () => {}, useFonts: () => [true, null] }))
jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => []),
  getCalendars: () => [Intl.DateTimeFormat().resolvedOptions()],
}))

const errors = jest.spyOn(console, "error").mockImplementation()
jest.spyOn(console, "warn").mockImplementation()

beforeEach(async () => {
  setTimeZone("Europe/Berlin")
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ["nextTick", "queueMicrotask"] })
  jest.clearAllMocks()
  jest.mocked(getLocales).mockReturnValue([{ languageCode: "en" }])
  resetAppState()
  await AsyncStorage.clear()
})

afterEach(() => expect(errors.mock.calls).toEqual([]))
