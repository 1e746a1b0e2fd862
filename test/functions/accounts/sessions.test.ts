import { randomUUID } from "node:crypto"
import { type DocumentReference, Query } from "firebase-admin/firestore"
import { decodeJwt } from "jose"
import { type Mailbox, startMailbox } from "@dev/standIns/mailbox"
import type { OperationName } from "@domain/operations"
import { DAY_MS } from "@domain/utils/days"
import { type Caller, hostedCaller } from "@functions/accounts/owner"
import { listPushableDevices } from "@functions/accounts/sessions/devices"
import { MOST_SESSIONS } from "@functions/accounts/sessions/sessions"
import { runOperation } from "@functions/entry/dispatch/runOperation"
import { aPref } from "../../rules/writes"
import { type Api, PASSWORD, startApi } from "../ownServer/support"
import { everything, MailWorld, outcome } from "./support"

const OWNER = "owner@example.com"
let mailbox: Mailbox
let world: MailWorld
let api: Api

const callAs = (caller: Caller, name: OperationName = "describeServer", input = {}) =>
  outcome(runOperation(world.dependencies, name, caller, input))
const pushable = async () =>
  (await listPushableDevices(world.runtime, "owner")).map(({ id }) => id).sort()
const storedDevices = async () => (await world.store.find("owner", "devices")).map(({ id }) => id)

/** Signs in as the app does, through the Auth emulator, and registers a device. */
async function hostedPhone(id: string) {
  const code = await world.requestCode(OWNER)
  const { token, sessionId } = await world.call(undefined, "verifyCode", { email: OWNER, code })
  const auth = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`
  const signedIn = await fetch(`${auth}/v1/accounts:signInWithCustomToken?key=emulator`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ token }),
  })
  await world.store.doc("owner", "devices", id).set({ ...aPref, sessionId })
  return hostedCaller(decodeJwt((await signedIn.json()).idToken), "127.0.0.1")
}

async function ownServerPhone(id: string) {
  const { accessToken: token, refreshToken } = await api.signIn(OWNER)
  await api.send(`PUT /v1/devices/${id}`, { token, body: aPref })
  await api.send("GET /v1/changes", { token })
  const routes = [
    "GET /v1/changes",
    "GET /v1/lists/projects",
    "DELETE /v1/devices/none",
    "POST /v1/operations/describeServer",
  ]
  return {
    revoke: () => api.send("POST /revoke", { body: { refreshToken } }),
    /** How the routes answer its access token. */
    answers: async () => [
      ...new Set(await Promise.all(routes.map((route) => api.outcome(route, { token })))),
    ],
  }
}

/** Neither its token nor its device names a session. */
async function format1Phone(id: string): Promise<Caller> {
  await world.store.doc("owner", "devices", id).set(aPref)
  return { uid: "owner", address: "127.0.0.1" }
}

beforeAll(async () => {
  mailbox = await startMailbox()
})
beforeEach(async () => {
  world = new MailWorld(mailbox)
  api = await startApi(world)
  await api.addOwnerWithPassword("owner")
})
afterEach(async () => {
  jest.restoreAllMocks()
  await Promise.all([api.close(), world.close()])
})
afterAll(() => mailbox.close())

describe("an own-server session ends at once, with its device,", () => {
  test("when it is revoked", async () => {
    const [lost, kept] = [await ownServerPhone("lost"), await ownServerPhone("kept")]
    await lost.revoke()
    expect(await kept.answers()).toEqual(["200"])
    expect(await lost.answers()).toEqual(["401 signedOut"])
    expect([await pushable(), await storedDevices()]).toEqual([["kept"], ["kept"]])
  })

  test("when the password is set, which spares hosted sessions", async () => {
    const [lost, hosted] = [await ownServerPhone("lost"), await hostedPhone("hosted")]
    await format1Phone("lost-earlier")
    await callAs(hosted, "setPassword", { password: "a new long password" })
    expect(await lost.answers()).toEqual(["401 signedOut"])
    expect(await callAs(hosted)).toBe("ok")
    expect(await pushable()).toEqual(["hosted"])
  })

  test("after 90 idle days", async () => {
    await ownServerPhone("idle")
    world.advance(90 * DAY_MS - 1)
    expect(await pushable()).toEqual(["idle"])
    world.advance(1)
    expect(await pushable()).toEqual([])
  })
})

test("a sign-in that a new password overtakes gets no session", async () => {
  const { db } = world.store
  const getAll = db.getAll.bind(db)
  const reading = jest.spyOn(db, "getAll").mockImplementation(async (...refs) => {
    if ((refs[0] as DocumentReference).path === "users/owner") {
      reading.mockRestore()
      await world.call("owner", "setPassword", { password: "a new long password" })
    }
    return getAll(...refs)
  })
  const body = { email: OWNER, password: PASSWORD }
  expect(await api.outcome("POST /token", { body })).toBe("401 wrongPassword")
  expect((await world.store.account("owner").get()).get("sessions")).toEqual({})
})

describe("a hosted sign-out", () => {
  const endSession = (ids: object) =>
    world.call(undefined, "endSession", { userId: "owner", ...ids })

  test("ends that session and its device alone", async () => {
    const [gone, kept] = [await hostedPhone("gone"), await hostedPhone("kept")]
    const older = await format1Phone("older")
    await endSession({ sessionId: gone.sessionId })
    expect([await callAs(gone), await callAs(kept), await callAs(older)]).toEqual([
      "signedOut",
      "ok",
      "ok",
    ])
    expect(await pushable()).toEqual(["kept", "older"])
  })

  test("of format 1 removes the device that it names", async () => {
    const deviceId = randomUUID()
    await Promise.all([format1Phone(deviceId), format1Phone("kept")])
    await endSession({ deviceId })
    expect(await pushable()).toEqual(["kept"])
  })

  test("changes nothing without the session's id", async () => {
    const deviceId = randomUUID()
    await hostedPhone(deviceId)
    const before = await everything(world.store.db)
    for (const ids of [{}, { deviceId }, { sessionId: randomUUID() }]) await endSession(ids)
    expect(await everything(world.store.db)).toEqual(before)
  })

  test("tells of a deleted account", async () => {
    await world.call("owner", "deleteAccount", { code: await world.requestCode(OWNER) })
    expect(await outcome(endSession({}))).toBe("noAccount")
  })
})

test("signing out everywhere ends every kind of session and device, and no neighbour's", async () => {
  const neighbour = await api.tokenFor(await world.addOwner("neighbour"))
  const [hosted, own] = [await hostedPhone("hosted"), await ownServerPhone("own")]
  const older = await format1Phone("older")
  expect(await pushable()).toEqual(["hosted", "older", "own"])

  expect(await callAs(hosted, "signOutEverywhere")).toBe("ok")
  expect([await callAs(hosted), await callAs(older)]).toEqual(["signedOut", "signedOut"])
  expect(await own.answers()).toEqual(["401 signedOut"])
  expect(await storedDevices()).toEqual([])
  expect(await api.outcome("GET /v1/changes", { token: neighbour })).toBe("200")

  await world.store
    .doc("owner", "devices", "in-flight")
    .set({ ...aPref, sessionId: hosted.sessionId })
  expect(await callAs(await hostedPhone("new"))).toBe("ok")
  expect(await pushable()).toEqual(["new"])
})

test("a sign-in beyond the most sessions ends the oldest", async () => {
  const oldest = await hostedPhone("oldest")
  world.advance(1)
  const record = { openedWith: "code", renewedAt: world.time.toISOString() }
  const others = Array.from({ length: MOST_SESSIONS - 1 }, (_, n) => [`sessions.s${n}`, record])
  await world.store.account("owner").update(Object.fromEntries(others))
  await hostedPhone("newest")
  expect([await callAs(oldest), await callAs({ ...oldest, sessionId: "s0" })]).toEqual([
    "signedOut",
    "ok",
  ])
  expect(await pushable()).toEqual(["newest"])
})

test("a session is checked with the one read of its account", async () => {
  const phone = await hostedPhone("phone")
  const [reads, queries] = [
    jest.spyOn(world.store.db, "getAll"),
    jest.spyOn(Query.prototype, "get"),
  ]
  await callAs(phone)
  expect(reads.mock.calls.flat().map((ref) => (ref as DocumentReference).path)).toEqual([
    "users/owner",
  ])
  expect(queries).not.toHaveBeenCalled()
})
