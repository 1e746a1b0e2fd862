import * as SecureStore from "expo-secure-store"
import { turnApp } from "../../../test/app/appState"
import { aTask } from "../../../test/support/rows"
import { ListCache } from "../lists/ListCache"
import { ok } from "../server/outcome"
import { Server } from "../server/Server"
import { secureTokenStorage } from "../storage/tokenStorage"
import { ownServerService } from "./ownServerService"

const ADDRESS = "https://agent.example.com:8443/nodpost"
const NO_ANSWER = []
const pass = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds)
const refusal = (status, reason) => [status, { error: { message: "No", details: { reason } } }]
const tokens = (accessToken) => ({
  userId: "owner",
  email: "",
  accessToken,
  refreshToken: "lasting",
})

let mockKeychain: string | null
let requests
let routes
let validToken
let service

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
  getItemAsync: jest.fn(async () => mockKeychain),
  setItemAsync: jest.fn(async (_key, value) => void (mockKeychain = value)),
  deleteItemAsync: async () => void (mockKeychain = null),
}))

// The real apisauce, with only its wire replaced.
jest.mock("apisauce", () => ({
  create: (config) => jest.requireActual("apisauce").create({ ...config, adapter: mockWire }),
}))

async function mockWire(config) {
  requests.push(config)
  const signed =
    !config.url.startsWith("/v1") || config.headers.Authorization === `Bearer ${validToken}`
  const [status, data] = signed ? routes[config.url]() : refusal(401, "signedOut")
  const response = status && { status, data, config, headers: {} }
  if (status === 200) return response
  throw Object.assign(new Error(status ? "Refused" : "Network Error"), { config, response })
}

beforeEach(() => {
  mockKeychain = null
  requests = []
  validToken = "first"
  routes = {
    "/health": () => [200, { service: "nodpost", version: 1, siteUrl: "https://site.example" }],
    "/token": () => [200, tokens(validToken)],
    "/revoke": () => [200, {}],
    "/v1/changes": () => [200, { versions: { tasks: "1" } }],
    "/v1/lists/openTasks": () => [200, { rows: [aTask(), { id: "malformed" }] }],
    "/v1/operations/dropDraft": () => [200, {}],
    "/v1/operations/describeServer": () => [200, { pushes: false, ownServer: true }],
    "/v1/devices/phone": () => [200, {}],
  }
  service = ownServerService(secureTokenStorage())
})

const signIn = () => service.signIn(ADDRESS, "owner@example.com", "a long password")
const asked = () => requests.map(({ url }) => url)
const drop = (connection) => connection.call("dropDraft", { draftId: "dough" })

async function connect(other = {}) {
  const { value: identity } = await signIn()
  requests = []
  return service.connect({ ...identity, ...other })
}

describe("signing in", () => {
  test("keeps the tokens where a locked phone can read them, and nowhere else", async () => {
    expect(await signIn()).toEqual(
      ok({
        mode: "self",
        serverUrl: ADDRESS,
        userId: "owner",
        email: "owner@example.com",
        siteUrl: "https://site.example",
      }),
    )
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^[\w.-]+$/),
      expect.not.stringContaining("a long password"),
      { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    )
  })

  test.each([
    ["no answer", NO_ANSWER, "unreachable"],
    ["a proxy with nothing behind it", [502, "Bad gateway"], "unreachable"],
    ["a web page", [200, "<html></html>"], "notNodpost"],
    ["no such page", [404, "Not found"], "notNodpost"],
    ["a login wall", [401, ""], "notNodpost"],
  ])("sends no password after %s", async (_name, answer, kind) => {
    routes["/health"] = () => answer
    expect(await signIn()).toEqual({ kind })
    expect(asked()).toEqual(["/health"])
  })

  test("tells a wrong password apart, and stores nothing", async () => {
    routes["/token"] = () => refusal(401, "wrongPassword")
    expect(await signIn()).toEqual({ kind: "wrongPassword" })
    expect(mockKeychain).toBeNull()
  })
})

describe("tokens", () => {
  test("are refreshed once for concurrent 401s, and kept", async () => {
    const connection = await connect()
    validToken = "second"
    const outcomes = await Promise.all([drop(connection), drop(connection), drop(connection)])
    expect(outcomes).toEqual([ok({}), ok({}), ok({})])
    expect(asked().filter((url) => url === "/token")).toHaveLength(1)
    expect(mockKeychain).toContain("second")
  })

  test.each([
    ["a 401", refusal(401, "signedOut"), "expired"],
    ["another no", refusal(400, "invalid"), "expired"],
    ["no network", NO_ANSWER, "unreachable"],
    ["a crash", [500, ""], "unreachable"],
    ["a rate limit", refusal(429, "tooManyTries"), "unreachable"],
  ])("whose refresh meets %s", async (_name, answer, kind) => {
    const connection = await connect()
    validToken = "second"
    routes["/token"] = () => answer
    expect(await drop(connection)).toEqual({ kind })
    expect(asked()).toEqual(["/v1/operations/dropDraft", "/token"])
  })

  test("go to no server but their own", async () => {
    const connection = await connect({ serverUrl: "https://other.example.com" })
    expect(await drop(connection)).toEqual({ kind: "expired" })
    expect(asked()).toEqual([])
  })

  test("that the keystore can no longer read end the session", async () => {
    const connection = await connect()
    jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("Could not decrypt"))
    expect(await drop(connection)).toEqual({ kind: "expired" })
  })

  test("are erased and revoked on sign-out", async () => {
    await (await connect()).signOut()
    await pass(0)
    expect(mockKeychain).toBeNull()
    expect(requests).toMatchObject([{ url: "/revoke", data: '{"refreshToken":"lasting"}' }])
  })

  test("of a deleted account say so, rather than that they expired", async () => {
    const connection = await connect()
    validToken = "second"
    routes["/token"] = () => refusal(403, "noAccount")
    expect(await drop(connection)).toEqual({ kind: "refused", details: { reason: "noAccount" } })
  })
})

test("a sign-out offline is finished after a restart, and spares the next session", async () => {
  const connection = await connect()
  const { "/revoke": revoke } = routes
  routes["/revoke"] = () => NO_ANSWER
  await connection.signOut("phone")
  await pass(0)
  expect(await drop(connection)).toEqual({ kind: "expired" })

  jest.clearAllTimers()
  service = ownServerService(secureTokenStorage())
  routes["/token"] = () => [200, { ...tokens(validToken), refreshToken: "next" }]
  const next = await connect()
  await pass(5000)
  requests = []
  routes["/revoke"] = revoke
  await pass(60_000)
  expect(requests).toMatchObject([
    { url: "/token" },
    { url: "/v1/devices/phone", method: "delete" },
    { url: "/revoke", data: '{"refreshToken":"lasting"}' },
  ])
  expect(JSON.parse(mockKeychain)).toMatchObject({ refreshToken: "next", signOuts: [] })
  expect(await drop(next)).toEqual(ok({}))
})

describe("an older server", () => {
  test("is sent no operation or field that it hasn't named, until it is updated", async () => {
    const connection = await connect()
    const dropWith = (reason) => connection.call("dropDraft", { draftId: "dough", reason })
    expect(await connection.call("dismissDraft", { draftId: "dough" })).toEqual({
      kind: "unsupported",
    })
    expect(await dropWith("topic")).toEqual({ kind: "unsupported" })
    expect(new Set(asked())).toEqual(new Set(["/v1/operations/describeServer"]))
    expect(await dropWith(undefined)).toEqual(ok({}))

    const operations = { dropDraft: ["draftId", "reason"] }
    routes["/v1/operations/describeServer"] = () => [
      200,
      { pushes: false, ownServer: true, operations },
    ]
    expect(await dropWith("topic")).toEqual(ok({}))
  })

  test("that lacks a list doesn't count as offline", async () => {
    routes["/v1/lists/notes"] = () => refusal(404, "notFound")
    const server = new Server(await connect(), new ListCache(), () => () => {}, jest.fn())
    server.lists.follow("notes", { scope: "all" })
    await pass(10_000)
    expect([server.online, server.lists.isUnsupported("notes")]).toEqual([true, true])
    expect(asked().filter((url) => url === "/v1/lists/notes")).toHaveLength(1)
    server.close()
  })

  test("gets the device without its time zone", async () => {
    const pref = { enabled: true, approveInline: false, deviceToken: "token" }
    const unknown = { error: { message: "No", details: { reason: "invalid", field: "timeZone" } } }
    routes["/v1/devices/phone"] = () =>
      requests.at(-1).data.includes("timeZone") ? [400, unknown] : [200, {}]
    const connection = await connect()
    expect(await connection.saveDevice("phone", { ...pref, timeZone: "UTC" })).toEqual(ok({}))
    expect(JSON.parse(requests.at(-1).data)).toEqual(pref)
  })
})

describe("polling", () => {
  async function watching() {
    const report = jest.fn()
    const stop = (await connect()).watch("openTasks", {}, report)
    await pass(10_000)
    expect(report.mock.calls).toEqual([[ok([aTask()])]])
    requests = []
    return { report, stop }
  }

  function finishTheTask() {
    routes["/v1/changes"] = () => [200, { versions: { tasks: "2" } }]
    routes["/v1/lists/openTasks"] = () => [200, { rows: [] }]
  }

  test("costs one small request, and shows a change within 5 s", async () => {
    const { report } = await watching()
    await pass(3000)
    expect(asked()).toEqual(["/v1/changes"])
    finishTheTask()
    await pass(5000)
    expect(report).toHaveBeenLastCalledWith(ok([]))
  })

  test("stops in the background, and catches up at once on return", async () => {
    const { report } = await watching()
    turnApp("background")
    finishTheTask()
    await pass(60_000)
    expect(asked()).toEqual([])
    turnApp("active")
    await pass(0)
    expect(report).toHaveBeenLastCalledWith(ok([]))
  })

  test("ends with its last list", async () => {
    const { stop } = await watching()
    stop()
    turnApp("active")
    await pass(60_000)
    expect(asked()).toEqual([])
  })
})
