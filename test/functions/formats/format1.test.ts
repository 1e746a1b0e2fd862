import { draftStatusSchema } from "@domain/draft"
import { DAY_MS, HOUR_MS } from "@domain/utils/days"
import { CURRENT_FORMAT } from "@functions/platform/migrations/upgradeAccount"
import { OWNER } from "../agent/agentWorld"
import { startApi } from "../ownServer/support"
import { WriteFaults } from "../publishing/writeFaults"
import format1 from "./format1.json"
import { openFormat1 } from "./format1World"

// Owners' accounts hold this. If a test fails, add a migration and leave the fixture as it is.

jest.mock("firebase-functions/logger")

const PROJECT = format1.documents["users/owner/drafts/approved"].projectId
const UNCONFIRMED_PATH = "users/owner/drafts/unconfirmed"
const LESSON_IDS = [
  "topicWeight:Boilers",
  "topicWeight:Radiators",
  "time:Mastodon",
  "deletedHashtag:leeds",
  "droppedTopic:Friends and neighbours",
  "habit:friendlier",
  "shorter:25",
]

let saved: Awaited<ReturnType<typeof openFormat1>>
let world: (typeof saved)["world"]
beforeEach(async () => {
  saved = await openFormat1()
  world = saved.world
})
afterEach(() => saved.close())

const anyOperation = () => world.call(OWNER, "describeServer")
const storedFormat = async () => (await world.store.account(OWNER).get()).get("format")
const lessonIds = async () => (await world.project(PROJECT)).agent.lessons.map(({ id }) => id)

async function storedDocuments() {
  const { db } = world.store
  const stored = await db.getAll(...Object.keys(saved.documents).map((path) => db.doc(path)))
  return Object.fromEntries(stored.map((document) => [document.ref.path, document.data()]))
}

test("the first operation upgrades the account, and nothing is missing or revised", async () => {
  await anyOperation()
  const memory = `users/owner/agentMemory/${PROJECT}`
  const lessons = [
    "shorter:25",
    "habit:friendlier",
    "deletedHashtag:leeds",
    "droppedTopic:Friends and neighbours",
  ]
  const { failure: _, ...unconfirmed } = saved.documents[UNCONFIRMED_PATH]
  expect(await storedDocuments()).toMatchObject({
    ...saved.documents,
    [memory]: { ...saved.documents[memory], lessons },
    [UNCONFIRMED_PATH]: { ...unconfirmed, status: "approved" },
    "users/owner/tasks/seeFailure-unconfirmed": { done: true },
  })
  expect(await storedFormat()).toBe(CURRENT_FORMAT)
  expect(await lessonIds()).toEqual(LESSON_IDS)
  const statuses = (await world.all("drafts")).map(({ status }) => status)
  expect(statuses).toHaveLength(23)
  expect(new Set(statuses)).toEqual(new Set(draftStatusSchema.options))
})

test("its pending jobs upgrade it and run", async () => {
  await world.settle()
  expect(await storedFormat()).toBe(CURRENT_FORMAT)
  expect(await world.draft("rewriting")).toMatchObject({ status: "waiting", revision: 2 })
  const thread = await world.store.list(OWNER, "messages", { scope: PROJECT, limit: 9 })
  expect(thread.map(({ role }) => role)).toEqual(["agent", "user", "agent", "user"])
  // The third belonged to the project that was being deleted.
  expect(await world.all("stats")).toHaveLength(2)
})

test("its approved posts go out once, as approved, and nothing else does", async () => {
  for (const wait of [0, HOUR_MS, HOUR_MS, DAY_MS]) {
    world.advance(wait)
    await world.settle()
  }
  expect(world.mastodon.sent()).toMatchObject([
    { text: "A new boiler went in today.", pictures: [{ alt: "A new boiler" }] },
  ])
  expect(saved.webhook.sent()).toMatchObject([{ text: "A few words on approved-hook." }])
  expect(await world.draft("approved")).toMatchObject({ status: "posted", revision: 2 })
})

test("they don't go out again when it is restored over the newer data", async () => {
  for (let round = 0; round < 2; round++) {
    await saved.restore()
    for (const wait of [3 * HOUR_MS, HOUR_MS]) {
      world.advance(wait)
      await world.settle()
    }
    expect([...world.mastodon.sent(), ...saved.webhook.sent()]).toHaveLength(2)
  }
})

test("a post that it had delayed may be out, so the owner is asked", async () => {
  await world.store.doc(OWNER, "drafts", "approved-hook").update({ delayedSince: format1.savedAt })
  world.advance(3 * HOUR_MS)
  await world.settle()
  expect(saved.webhook.sent()).toEqual([])
  expect(await world.draft("approved-hook")).toHaveProperty("unconfirmedAt")
})

test("a post that it could not confirm is asked about, and not sent again", async () => {
  await world.settle()
  expect(await world.store.list(OWNER, "openTasks", {})).toContainEqual(
    expect.objectContaining({ title: "Did it go out? Check Town forum for “unconfirmed”" }),
  )
  await world.call(OWNER, "confirmPosted", { draftId: "unconfirmed" })
  expect((await world.draft("unconfirmed")).status).toBe("posted")
  expect(saved.webhook.sent()).toEqual([])
})

test("one that the owner has drafted again stays failed", async () => {
  await world.store.db.doc(UNCONFIRMED_PATH).update({ redraftedAs: "rewriting" })
  await world.settle()
  expect((await world.draft("unconfirmed")).status).toBe("failed")
})

test("its drafts are stories that today's lists and operations take", async () => {
  const handedOver = await world.draft("handed-over")
  const { channelId } = handedOver
  const { draftId } = await world.call(OWNER, "addStoryChannel", { draftId: "approved", channelId })
  const { mediaUrls, media } = await world.draft("approved")
  expect(await world.draft(draftId)).toMatchObject({ storyId: "approved", mediaUrls, media })
  const unpublished = await world.store.list(OWNER, "unpublished", { scope: PROJECT, limit: 9 })
  expect(unpublished.map(({ id }) => id)).toEqual(["rejected"])
})

test("the agent goes on planning, and tells no lesson again", async () => {
  const before = await world.plan()
  await world.wakeUp()
  await world.wakeUp()
  expect((await world.plan()).at(-1).at > before.at(-1).at).toBe(true)
  expect(await lessonIds()).toEqual(LESSON_IDS)
  expect(await world.feed(/^You (like|deleted|dropped)/)).toHaveLength(4)
})

test("its password, its session and its mailed code still work", async () => {
  const api = await startApi(world)
  const renewed = await api.send("POST /token", { body: { refreshToken: format1.refreshToken } })
  const listed = await api.send("GET /v1/lists/projects", { token: renewed.json.accessToken })
  const signedIn = await api.signIn("owner@example.com", format1.password)
  await api.close()
  expect(listed.json.rows).toHaveLength(2)
  expect(signedIn.userId).toBe(OWNER)
  const verified = world.call(undefined, "verifyCode", {
    email: "owner@example.com",
    code: format1.code,
  })
  await expect(verified).resolves.toHaveProperty("token")
})

test("an upgrade that crashes at any write is finished by the next caller", async () => {
  await anyOperation()
  const upgraded = await storedDocuments()
  const faults = new WriteFaults()
  let write = 0
  for (let crashed = true; crashed;) {
    await saved.restore()
    await faults.run({ kind: "dies", write: ++write, landed: false }, anyOperation)
    crashed = (await storedFormat()) !== CURRENT_FORMAT
    await anyOperation()
    expect(await storedDocuments()).toEqual(upgraded)
  }
  faults.end()
  expect(write).toBeGreaterThan(3)
})

test("racing callers upgrade it alike, also when it is restored from a backup later", async () => {
  await anyOperation()
  const upgraded = await storedDocuments()
  await saved.restore()
  await Promise.all(Array.from({ length: 5 }, anyOperation))
  expect(await storedDocuments()).toEqual(upgraded)
})

test("an account of a later format is refused and left as it is", async () => {
  await world.store.account(OWNER).update({ format: CURRENT_FORMAT + 1 })
  await expect(anyOperation()).rejects.toThrow("only a newer server")
  world.advance(HOUR_MS)
  await world.settle()
  expect(world.mastodon.sent()).toEqual([])
  expect((await world.draft("approved")).status).toBe("approved")
})
