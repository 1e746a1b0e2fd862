import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import {
  isOpenOperation,
  OPERATION_NAMES,
  type OperationInput,
  type OperationName,
  OPERATIONS,
} from "@domain/operations"
import { Refusal } from "@domain/refusal"
import { aPref } from "../../rules/writes"
import { aChannel, aDraft, aPlanItem, aProject, aTask, NOW } from "../../support/rows"
import { everything } from "../accounts/support"
import { World } from "../support/world"
import { type Api, PASSWORD, startApi } from "./support"

const email = "owner@example.com"
const id = randomUUID()
const projectId = "bakery"
const timeZone = "Europe/Berlin"

/** A sound input for each operation, with every optional field. The tests spoil one at a time. */
const SOUND: { [Name in OperationName]: Required<OperationInput<Name>> } = {
  requestCode: { email, locale: "en", signUp: false, purpose: "deleteAccount" },
  endSession: { userId: "owner", sessionId: randomUUID(), deviceId: randomUUID() },
  stopDailyMail: { token: "owner.hash" },
  verifyCode: { email, code: "123456" },
  describeServer: {},
  setPassword: { password: PASSWORD },
  deleteAccount: { code: "123456" },
  signOutEverywhere: {},
  exportAccount: { cursor: "drafts/waiting" },
  setDailyMail: { enabled: true, locale: "en", timeZone },
  saveProject: {
    projectId,
    name: "Bakery",
    description: "Bread",
    language: "en",
    timeZone,
    website: "bakery.example",
    color: "#aa3300",
    country: "DE",
    region: "SN",
  },
  previewWebsite: { website: "bakery.example" },
  listRegions: { locale: "en", country: "DE" },
  setProjectActive: { projectId, active: false },
  deleteProject: { projectId },
  saveStrategy: {
    projectId,
    audience: "Neighbours",
    tone: "Warm",
    topics: ["Bread"],
    facts: [],
    hashtags: [],
    rhythms: [],
    factsBefore: [],
  },
  settleFactConflict: { projectId, conflictId: "price", keep: "own" },
  connectChannel: {
    projectId,
    channelId: "social",
    type: "mastodon",
    name: "Mastodon",
    audience: "social",
    address: "social.example",
    token: "token",
    id,
    place: "mastodon",
    feed: "forum.example",
  },
  addPlaces: { projectId, channels: [{ id, place: "instagram", name: "Instagram" }] },
  removeChannel: { channelId: "social" },
  approveDraft: { draftId: "waiting", revision: 1, text: "Fresh bread", now: true },
  rewriteDraft: {
    draftId: "waiting",
    revision: 1,
    text: "Fresh bread",
    wish: "shorter",
    siblings: [],
  },
  dropDraft: { draftId: "waiting", revision: 1, reason: "topic" },
  reviseDraft: {
    draftId: "waiting",
    revision: 1,
    text: "Fresh bread",
    scheduledAt: NOW,
    onApproval: true,
    pictureIds: [],
    alts: {},
    siblings: [],
  },
  editApproved: { draftId: "approved" },
  confirmNotPosted: { draftId: "approved" },
  dismissDraft: { draftId: "failed" },
  addStoryChannel: { draftId: "waiting", channelId: "social" },
  createPost: {
    id,
    projectId,
    channelIds: ["social"],
    text: "Fresh bread",
    scheduledAt: "2027-01-08T08:00:00.000Z",
    pictureIds: [],
    agentWrites: false,
  },
  draftReply: {
    id,
    projectId,
    channelId: "social",
    text: "Is it vegan?",
    author: "Jo",
    url: "forum.example/1",
  },
  writePlanItem: { planItemId: "planned" },
  skipPlanItem: { planItemId: "planned" },
  saveNote: {
    projectId,
    noteId: "cheap",
    kind: "rule",
    text: "Never say cheap",
    from: "2027-01-07",
    until: "2027-02-07",
    words: ["cheap"],
  },
  deleteNote: { noteId: "cheap" },
  addPicture: {
    projectId,
    data: readFileSync("dev/seed/pictures/loaf.jpg", "base64"),
    alt: "A loaf",
    inLibrary: true,
  },
  makePoster: { projectId, words: "Fresh bread", layout: "band" },
  updatePicture: { pictureId: "loaf", alt: "A loaf", inLibrary: true, agentMayUse: true },
  stopDraft: { draftId: "approved" },
  confirmPosted: { draftId: "approved" },
  draftAgain: { draftId: "failed" },
  sendMessage: {
    id,
    projectId,
    text: "Hello",
    locale: "en",
    timeZone,
    pictureIds: [],
    questionId: "chore",
  },
  transcribe: { audio: "AAAA", mimeType: "audio/webm", locale: "en" },
}

const BAD_IDS = ["", ".", "..", "a/b", "../owner/drafts/waiting", "bakery/x/y", "__name__"]
const OVERSIZED = "A".repeat(100_000)
const OVERSIZED_FILES: Record<string, string> = {
  audio: "A".repeat(6_000_000),
  data: "A".repeat(12_000_000),
}
const PAID_OR_ROLE = { uid: "owner", role: "admin", plan: "premium", allowances: { projects: 99 } }

function spoilings(field: string, sound: unknown) {
  const mistyped = ["text", 7, true].filter((value) => typeof value !== typeof sound)
  return [
    ...mistyped,
    "a\ud800b",
    0.5,
    [sound],
    { $gt: "" },
    OVERSIZED_FILES[field] ?? OVERSIZED,
    ...(/id$/i.test(field) ? BAD_IDS : []),
  ]
}

/** The details of a refusal that blames this field, or a part of it. */
const blaming = (field: string) => ({
  reason: expect.stringMatching(/^(invalid|tooLong)$/),
  field: expect.stringMatching(`^${field}(\\.|$)`),
})

let world: World
let api: Api
let token: string
let untouched: unknown
const tokens: Record<string, string> = {}

/** A well-formed call counts against its caller's allowance, also when it is then refused. */
const allButCounters = async () =>
  Object.fromEntries(
    Object.entries(await everything(world.store.db)).filter(
      ([path]) => !path.startsWith("counters/"),
    ),
  )

beforeAll(async () => {
  world = new World()
  api = await startApi(world)
  token = tokens.owner = await api.tokenFor(await world.addOwner())
  await world.put("owner", "projects", aProject())
  await world.put("owner", "channels", aChannel())
  await world.put("owner", "tasks", aTask({ id: "chore" }))
  for (const status of ["waiting", "approved", "failed"] as const) {
    await world.put("owner", "drafts", aDraft({ id: status, status, channelType: "manual" }))
  }
  await world.put(await world.addOwner("neighbour"), "projects", aProject({ id: "florist" }))
  await world.addOwner("leaver", { status: "closing" })
  for (const uid of ["neighbour", "leaver", "stranger"]) tokens[uid] = await api.tokenFor(uid)
  await world.put("owner", "planItems", aPlanItem({ id: "planned" }))
  await world.put("owner", "notes", { id: "cheap", ...SOUND.saveNote, updatedAt: NOW })
  SOUND.updatePicture.pictureId = (
    await world.call("owner", "addPicture", SOUND.addPicture)
  ).pictureId
  untouched = await allButCounters()
})

afterAll(() => Promise.all([api.close(), world.close()]))

/** Sends the input as a callable and through the API, which must refuse it alike. */
async function refusalOf(uid: string | undefined, name: OperationName, body: unknown) {
  const details = await world.call(uid, name, body).then(
    () => ({ accepted: body }),
    (error) => (error instanceof Refusal ? error.details : Promise.reject(error)),
  )
  if (name !== "verifyCode") {
    const sent = { token: uid && tokens[uid], body }
    expect((await api.send(`POST /v1/operations/${name}`, sent)).json.error?.details).toEqual(
      details,
    )
  }
  return details
}

describe.each(OPERATION_NAMES)("%s", (name) => {
  const sound: Record<string, unknown> = SOUND[name]
  const schema = OPERATIONS[name].input

  test("refuses missing, mistyped, oversized and unknown fields by name", async () => {
    const refusalWith = (fields: object) => refusalOf("owner", name, { ...sound, ...fields })
    expect(Object.keys(schema.parse(sound)).sort()).toEqual(Object.keys(schema.shape).sort())

    for (const [field, rule] of Object.entries(schema.shape)) {
      const missing = rule.safeParse(undefined).success ? [] : [undefined, null]
      for (const value of [...missing, ...spoilings(field, sound[field])]) {
        expect(await refusalWith({ [field]: value })).toMatchObject(blaming(field))
      }
    }
    for (const [field, value] of Object.entries(PAID_OR_ROLE)) {
      expect(await refusalWith({ [field]: value })).toMatchObject(blaming(field))
    }
    expect(await refusalOf("owner", name, [sound])).toMatchObject({ reason: "invalid" })
  })

  if (isOpenOperation(name)) return
  test("refuses everyone but the owner", async () => {
    expect(await refusalOf(undefined, name, sound)).toEqual({ reason: "signedOut" })
    expect(await refusalOf("stranger", name, sound)).toEqual({ reason: "noAccount" })
    expect(await refusalOf("leaver", name, sound)).toEqual({ reason: "noAccount" })
    if (name === "deleteNote") {
      // It is safe to repeat, so it finds nothing to refuse.
      await world.call("neighbour", name, sound)
      expect(await world.store.read("owner", "notes", "cheap")).toBeDefined()
    } else if (Object.keys(sound).some((field) => field.endsWith("Id"))) {
      expect(await refusalOf("neighbour", name, sound)).toEqual({ reason: "notFound" })
    }
  })
})

test("another owner's channel can't be reconnected into one's own project", async () => {
  const input = { ...SOUND.connectChannel, projectId: "florist" }
  expect(await refusalOf("neighbour", "connectChannel", input)).toEqual({ reason: "notFound" })
})

test.each([
  ["POST /token", { email, password: PASSWORD }],
  ["POST /token", { refreshToken: "owner.secret" }],
  ["POST /revoke", { refreshToken: "owner.secret" }],
  ["PATCH /v1/tasks/chore", { done: true, doneAt: NOW }],
  ["PUT /v1/devices/phone", { ...aPref, platform: "ios", language: "en" }],
])("%s refuses every spoiling of %j", async (route, sound) => {
  for (const [field, soundValue] of Object.entries(sound)) {
    for (const value of spoilings(field, soundValue)) {
      const { json } = await api.send(route, { token, body: { ...sound, [field]: value } })
      expect(json).toMatchObject({ error: { details: blaming(field) } })
    }
  }
  for (const body of [undefined, {}, [sound], { ...sound, ...PAID_OR_ROLE }]) {
    expect(await api.outcome(route, { token, body })).toBe("400 invalid")
  }
  const headers = { "content-type": "text/plain" }
  expect(await api.outcome(route, { token, body: sound, headers })).toBe("400 invalid")
})

test.each([
  ["PATCH /v1/tasks/", { done: true }],
  ["PUT /v1/devices/", aPref],
  ["DELETE /v1/devices/", undefined],
  ["GET /v1/lists/draft?id=", undefined],
  ["GET /v1/lists/channels?scope=", undefined],
])("%s refuses an id that could leave its collection", async (route, body) => {
  const ids = [...BAD_IDS, "../tasks/chore", "x".repeat(129)]
  for (const id of [...ids, ...ids.map(encodeURIComponent), "%2e%2e", "%00", "%E0%A4%A"]) {
    expect(await api.outcome(route + id, { token, body })).toMatch(/^(400 invalid|404 notFound)$/)
  }
})

test.each([
  ["GET /v1/lists/waiting", "400 invalid"],
  ["GET /v1/lists/waiting?scope=all&limit=many", "400 invalid"],
  ["GET /v1/lists/waiting?scope=all&limit=0", "400 invalid"],
  ["GET /v1/lists/waiting?scope=all&limit=10001", "400 tooLong"],
  ["GET /v1/lists/waiting?scope=all&scope=bakery&limit=1", "400 invalid"],
  ["GET /v1/lists/doneTasks?since=yesterday", "400 invalid"],
  ["GET /v1/lists/passwords", "404 notFound"],
  ["GET /v1/lists/constructor", "404 notFound"],
  ["POST /v1/operations/__proto__", "404 notFound"],
  ["GET /v1/operations/describeServer", "404 notFound"],
  ["PATCH /v1/drafts/waiting", "404 notFound"],
  ["DELETE /v1/tasks/chore", "404 notFound"],
  ["GET /v2/changes", "404 notFound"],
])("%s is refused with %s", async (route, outcome) => {
  expect(await api.outcome(route, { token })).toBe(outcome)
})

test("none of the calls above has changed anything", async () => {
  expect(await allButCounters()).toEqual(untouched)
})
