import { render } from "@testing-library/react-native"
import { File } from "expo-file-system"
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network"
import { addNotificationResponseReceivedListener } from "expo-notifications"
import { AppRegistry } from "react-native"
import { turnApp } from "../test/app/appState"
import { settle, shows, tap, type } from "../test/app/screens"
import { phonePersistence } from "./services/hosted/persistence"
import { watchNetwork } from "./services/network/watchNetwork"
import { phoneSystem } from "./services/system/phoneSystem"

jest.mock("@react-native-community/datetimepicker", () => jest.fn())
jest.mock("expo-file-system", () => ({ File: jest.fn() }))
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}))
jest.mock("expo-notifications", () => jest.requireActual("../test/app/expoNotifications"))
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }))
jest.mock("./config", () => {
  // Whatever this computer's environment holds, the test must reach no real project.
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY
  return jest.requireActual("./config")
})

test("the entry listens for presses before it renders, and names a missing setting", async () => {
  const register = jest.spyOn(AppRegistry, "registerComponent").mockImplementation()
  jest.requireActual("./app")
  expect(addNotificationResponseReceivedListener).toHaveBeenCalled()

  const App = register.mock.lastCall[1]()
  render(<App />)
  await settle()
  await type("E-mail", "owner@example.com")
  await tap("Send code")
  expect(shows(/EXPO_PUBLIC_FIREBASE_API_KEY is missing/)).toBe(true)
})

test("Firebase has the lasting persistence for phones that its types leave out", () => {
  expect(phonePersistence().type).toBe("LOCAL")
})

test("a recording is deleted even when it can't be read", async () => {
  const file = { base64: () => Promise.reject(new Error("Unreadable")), delete: jest.fn() }
  jest.mocked(File).mockReturnValue(file)
  await expect(phoneSystem.takeRecording("file:///cache/take.m4a")).rejects.toThrow("Unreadable")
  expect(file.delete).toHaveBeenCalled()
})

test("a network with no way out counts, and one that returned in the background is noticed", async () => {
  const report = jest.fn()
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ isConnected: true, isInternetReachable: false })
  watchNetwork(report)
  await settle()
  jest.mocked(addNetworkStateListener).mock.lastCall[0]({ isConnected: false })
  await settle(() => turnApp("active"))
  expect(report.mock.calls.flat()).toEqual([true, false, true])
})
