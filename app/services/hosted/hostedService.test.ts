import { randomUUID } from "expo-crypto"
import { FirebaseError } from "firebase/app"
import { signInWithCustomToken, signOut } from "firebase/auth"
import { hostedService } from "./hostedService"

jest.mock("firebase/auth", () => ({
  signInWithCustomToken: jest.fn(async () => ({ user: { uid: "owner" } })),
  signOut: jest.fn(async () => {}),
}))
jest.mock("firebase/firestore", () => ({}))
jest.mock("firebase/functions", () => ({
  httpsCallable: (_functions, name) => (input) => mockCall(name, input),
}))

const sessionId = randomUUID()
let online: boolean
let received: [name: string, input: object][]

async function mockCall(name, input) {
  if (!online) throw new FirebaseError("functions/internal", "No connection")
  received.push([name, input])
  return { data: { token: "custom token", sessionId } }
}

const startApp = () => hostedService(() => ({ functionsUrl: "https://hosted.example" }))
const signIn = (service) => service.signIn("owner@example.com", "123456")

beforeEach(() => {
  online = true
  received = []
})

test("a code whose sign-in lost the connection works at the next try", async () => {
  const service = startApp()
  const lost = new FirebaseError("auth/network-request-failed", "No connection")
  jest.mocked(signInWithCustomToken).mockRejectedValueOnce(lost)
  expect(await signIn(service)).toEqual({ kind: "unreachable" })
  expect(await signIn(service)).toMatchObject({ value: { userId: "owner", sessionId } })
  expect(received.map(([name]) => name)).toEqual(["verifyCode"])
})

test("signing out offline drops the tokens at once, and tells the server later, once", async () => {
  const service = startApp()
  const { value: identity } = await signIn(service)
  const deviceId = randomUUID()
  online = false
  await service.connect(identity).signOut(deviceId)
  await jest.advanceTimersByTimeAsync(0)
  expect(signOut).toHaveBeenCalled()

  for (const hasNetwork of [false, true]) {
    jest.clearAllTimers()
    online = hasNetwork
    startApp()
    await jest.advanceTimersByTimeAsync(60_000)
    online = true
    await jest.advanceTimersByTimeAsync(60_000)
    expect(received.slice(1)).toEqual([["endSession", { userId: "owner", sessionId, deviceId }]])
  }
})
