import { Query } from "firebase-admin/firestore"
import { decodeJwt } from "jose"
import { type ListName, LISTS } from "@domain/lists"
import { changesSchema, errorSchema, healthSchema } from "@domain/ownServer"
import { noteChange } from "@functions/accounts/changeVersions"
import { aPref, BAD_PREFS, BAD_TICKS, GOOD_PREFS, GOOD_TICKS } from "../../rules/writes"
import { aChannel, aDraft, aPlanItem, aProject, aTask, NOW, someStats } from "../../support/rows"
import { everything } from "../accounts/support"
import { World } from "../support/world"
import { type Api, PASSWORD, startApi } from "./support"

jest.mock("firebase-functions/logger")

const OWNER_ROUTES = [
  "GET /v1/changes",
  "GET /v1/lists/projects",
  "PATCH /v1/tasks/chore",
  "PUT /v1/devices/phone",
  "DELETE /v1/devices/phone",
  "POST /v1/operations/describeServer",
]

let world: World
let api: Api
let token: string

const stored = async (path: string) => (await world.store.db.doc(path).get()).data()

beforeEach(async () => {
  world = new World()
  api = await startApi(world)
  token = await api.tokenFor(await world.addOwner())
  await world.put("owner", "projects", aProject())
  await world.put("owner", "channels", aChannel())
  await world.put("owner", "drafts", aDraft())
  await world.put("owner", "tasks", aTask({ id: "chore" }))
})
afterEach(async () => {
  jest.restoreAllMocks()
  await Promise.all([api.close(), world.close()])
})

test("health names the service, its version and its site", async () => {
  world.settings.SITE_URL = "Nodpost.example"
  const siteUrl = "https://nodpost.example/"
  const { json } = await api.send("GET /health")
  expect(healthSchema.parse(json)).toEqual({ service: "nodpost", version: 1, siteUrl })
})

test.each([undefined, "off", "false"])("with OWN_SERVER set to %p, all is off", async (value) => {
  world.settings.OWN_SERVER = value
  const details = { reason: "notConfigured", setting: "OWN_SERVER" }
  for (const route of ["GET /health", "POST /token", ...OWNER_ROUTES]) {
    expect((await api.send(route, { token })).json).toMatchObject({ error: { details } })
  }
  const setting = world.call("owner", "setPassword", { password: PASSWORD })
  await expect(setting).rejects.toMatchObject({ details })
})

test("a browser's preflight is answered, and it may read a refusal", async () => {
  expect(await api.send("OPTIONS /v1/tasks/chore")).toMatchObject({
    outcome: "204",
    headers: {
      "access-control-allow-origin": "*",
      "access-control-allow-methods": expect.stringContaining("PATCH"),
      "access-control-allow-headers": expect.stringContaining("Authorization"),
    },
  })
  expect((await api.send("GET /v1/changes")).headers).toMatchObject({
    "access-control-allow-origin": "*",
    "cache-control": "no-store",
  })
})

test.each(OWNER_ROUTES)("%s needs a token and an active account", async (route) => {
  await world.addOwner("owner", { status: "closing" })
  expect(await api.outcome(route)).toBe("401 signedOut")
  expect(await api.outcome(route, { token })).toBe("403 noAccount")
  expect(await api.outcome(route, { token: await api.tokenFor("deleted") })).toBe("403 noAccount")
})

test("every list gives its descriptor's rows, and only the caller's", async () => {
  await world.put("owner", "stats", someStats())
  await world.put("owner", "planItems", aPlanItem())
  const neighbour = await api.tokenFor(await world.addOwner("neighbour"))
  const until = "2027-01-14T00:00:00.000Z"
  const params = { scope: "bakery", id: "dough", limit: 20, since: NOW, from: NOW, until }
  const query = new URLSearchParams({ ...params, limit: "20", uid: "owner" })

  for (const name of Object.keys(LISTS) as ListName[]) {
    const route = `GET /v1/lists/${name}?${query}`
    const rows = await world.store.list("owner", name, params)
    expect((await api.send(route, { token })).json).toEqual({ rows })
    expect((await api.send(route, { token: neighbour })).json).toEqual({ rows: [] })
  }
})

test("a malformed document is left out of its list", async () => {
  await world.put("owner", "drafts", { ...aDraft({ id: "broken" }), ...{ text: 5 } })
  const { json } = await api.send("GET /v1/lists/waiting?scope=all&limit=20", { token })
  expect(json).toEqual({ rows: [aDraft()] })
})

test("a task takes the ticks that the rules take, and no others", async () => {
  const tick = (body: object) => api.outcome("PATCH /v1/tasks/chore", { token, body })
  for (const body of BAD_TICKS) expect(await tick(body)).toBe("400 invalid")
  expect(await stored("users/owner/tasks/chore")).toEqual(aTask({ id: "chore" }))
  for (const body of GOOD_TICKS) {
    expect(await tick(body)).toBe("200")
    expect(await stored("users/owner/tasks/chore")).toMatchObject({ minutes: 5, ...body })
  }
  await tick({ done: true, doneAt: NOW.replace("Z", `${"0".repeat(5000)}Z`) })
  expect(await stored("users/owner/tasks/chore")).toMatchObject({ doneAt: NOW })
})

test("a device takes what the rules take, and nothing else", async () => {
  const save = (body: object) => api.outcome("PUT /v1/devices/phone", { token, body })
  for (const body of GOOD_PREFS) {
    expect(await save(body)).toBe("200")
    expect(await stored("users/owner/devices/phone")).toEqual({
      ...body,
      sessionId: decodeJwt(token).sid,
    })
  }
  expect(await api.outcome("DELETE /v1/devices/phone", { token })).toBe("200")
  for (const body of BAD_PREFS) expect(await save(body)).toMatch(/^400 (invalid|tooLong)$/)
  expect(await stored("users/owner/devices/phone")).toBeUndefined()
})

test("another owner's task and device are out of reach", async () => {
  await api.send("PUT /v1/devices/phone", { token, body: aPref })
  const neighbour = { token: await api.tokenFor(await world.addOwner("neighbour")) }
  const before = await everything(world.store.db)
  const ticking = api.outcome("PATCH /v1/tasks/chore", { ...neighbour, body: { done: true } })
  expect(await ticking).toBe("404 notFound")
  await api.send("DELETE /v1/devices/phone", neighbour)
  expect(await everything(world.store.db)).toEqual(before)
})

test("an operation gives its result, or its refusal under the callable's status", async () => {
  const approve = () =>
    api.send("POST /v1/operations/approveDraft", { token, body: { draftId: "dough", revision: 1 } })
  expect((await approve()).json).toEqual({ goesOutAt: aDraft().scheduledAt })
  const again = await approve()
  expect(again.outcome).toBe("409 handled")
  expect(errorSchema.parse(again.json).error.details.status).toBe("approved")
})

test("the operation that gives a Firebase token isn't served", async () => {
  const body = { email: "owner@example.com", code: "123456" }
  expect(await api.outcome("POST /v1/operations/verifyCode", { token, body })).toBe("404 notFound")
})

test("a crash is a 500 that gives nothing away", async () => {
  jest.spyOn(world.store, "list").mockRejectedValue(new Error("an inner detail"))
  const { outcome, json } = await api.send("GET /v1/lists/projects", { token })
  expect([outcome, json]).toEqual(["500", { error: { message: "The server failed" } }])
})

describe("the check for changes", () => {
  const versions = async () =>
    changesSchema.parse((await api.send("GET /v1/changes", { token })).json).versions
  const written = (collection: string, uid = "owner") =>
    noteChange(world.runtime, { params: { uid, collection } })

  test("has a new mark after each write, for that collection alone", async () => {
    const first = await versions()
    await written("drafts")
    const second = await versions()
    await written("drafts")
    expect(new Set([first.drafts, second.drafts, (await versions()).drafts]).size).toBe(3)
    expect(second).toEqual({ ...first, drafts: second.drafts })
  })

  test("costs one document read", async () => {
    await versions()
    const [reads, queries] = [
      jest.spyOn(world.store.db, "getAll"),
      jest.spyOn(Query.prototype, "get"),
    ]
    await versions()
    expect(reads.mock.calls.flat()).toHaveLength(1)
    expect(queries).not.toHaveBeenCalled()
  })

  test("costs no write for hidden data, for an owner who never checks, or while off", async () => {
    await versions()
    await world.addOwner("neighbour")
    const before = await everything(world.store.db)
    await written("sessions")
    await written("drafts", "neighbour")
    delete world.settings.OWN_SERVER
    await written("drafts")
    expect(await everything(world.store.db)).toEqual(before)
  })
})
