import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing"
import { setLogLevel } from "firebase/firestore"
import { COLLECTIONS } from "@domain/collections"
import { aDraft, anAccount, aProject, aTask, NOW } from "../support/rows"
import { aPref, BAD_PREFS, BAD_TICKS, GOOD_PREFS, GOOD_TICKS } from "./writes"

type Client = ReturnType<ReturnType<RulesTestEnvironment["authenticatedContext"]>["firestore"]>

const READABLE = Object.keys(COLLECTIONS)
const HIDDEN = [
  "agentMemory",
  "credentials",
  "declinedPictures",
  "factRecords",
  "passwords",
  "pictureFiles",
  "removedProjects",
  "replyWatches",
  "rewriteRequests",
  "sendRecords",
  "sessions",
  "other",
]
const SERVER_ONLY = [
  "addresses",
  "announcements",
  "changes",
  "codes",
  "counters",
  "jobs",
  "lanes",
  "lanes/publishing/jobs",
  "sites",
]

const SESSION = { openedWith: "code", renewedAt: NOW } as const
const SESSIONS = { phone: SESSION, tablet: SESSION }

/** A document that the collection could hold, and a change that its owner might make to it. */
const SAMPLES: Record<string, [object, object]> = {
  tasks: [aTask(), { done: true, doneAt: NOW }],
  devices: [aPref, { enabled: false }],
}
const sampleFor = (path: string) => SAMPLES[path.split("/").at(-1)!] ?? [{ a: 1 }, { a: 2 }]

const collectionsOf = (uid: string) => [
  ...[...READABLE, ...HIDDEN].map((name) => `users/${uid}/${name}`),
  `users/${uid}/channels/${uid}/tasks`,
  `sites/${uid}/visits`,
  ...SERVER_ONLY,
  "users",
]

let environment: RulesTestEnvironment
let owner: Client

const clientOf = (uid: string, claims = {}) =>
  environment.authenticatedContext(uid, claims).firestore()

/** Every seeded document has its user's id, the one id that a careless rule would admit. */
const seed = (uid: string, account?: object) =>
  environment.withSecurityRulesDisabled(async (context) => {
    const server = context.firestore()
    const batch = server.batch()
    for (const path of collectionsOf(uid)) {
      const fields = path === "users" ? account : sampleFor(path)[0]
      if (fields) batch.set(server.doc(`${path}/${uid}`), fields)
    }
    batch.set(server.doc(`users/${uid}/drafts/dough`), aDraft())
    batch.set(server.doc(`users/${uid}/projects/bakery`), aProject())
    await batch.commit()
  })

const isAllowed = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  )

/** Tries everything on every path, and returns what went through. */
async function allThatWorks(client: Client, uid: string) {
  const worked: Record<string, string[]> = {}
  const tryAll = async (path: string) => {
    const [fields, change] = sampleFor(path)
    const stored = client.doc(`${path}/${uid}`)
    const attempts = {
      get: () => stored.get({ source: "server" }),
      list: () => client.collection(path).get({ source: "server" }),
      create: () => client.doc(`${path}/fresh`).set(fields),
      update: () => stored.update(change),
      delete: () => stored.delete(),
    }
    for (const [name, attempt] of Object.entries(attempts)) {
      if (await isAllowed(attempt())) (worked[path] ??= []).push(name)
    }
  }
  await Promise.all(collectionsOf(uid).map(tryAll))
  return worked
}

beforeAll(async () => {
  setLogLevel("silent")
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  })
  owner = clientOf("owner", { sessionId: "phone" })
  await seed(
    "robbed",
    anAccount({ id: "robbed", sessions: { phone: SESSION }, signedOutEverywhereAt: NOW }),
  )
  await seed("neighbour", anAccount({ id: "neighbour" }))
  await seed("leaver", anAccount({ id: "leaver", status: "closing" }))
  await seed("stranger")
})
beforeEach(() => seed("owner", anAccount({ sessions: SESSIONS })))
afterAll(() => environment.cleanup())

test("an owner reads their own data, ticks tasks and keeps devices, and does nothing else", async () => {
  expect(await allThatWorks(owner, "owner")).toEqual({
    users: ["get"],
    ...Object.fromEntries(READABLE.map((name) => [`users/owner/${name}`, ["get", "list"]])),
    "users/owner/tasks": ["get", "list", "update"],
    "users/owner/devices": ["get", "list", "create", "update", "delete"],
  })
})

test.each([
  ["someone signed out", () => environment.unauthenticatedContext().firestore(), "owner"],
  ["another owner", () => clientOf("neighbour", { admin: true }), "owner"],
  ["a session that has ended", () => clientOf("owner", { sessionId: "lost" }), "owner"],
  ["a session of format 1 after signing out everywhere", () => clientOf("robbed"), "robbed"],
  ["an Auth user without an account", () => clientOf("stranger"), "stranger"],
  ["an owner whose account is closing", () => clientOf("leaver"), "leaver"],
  [
    "a sign-in with a linked password",
    () => clientOf("owner", { firebase: { sign_in_provider: "password" } }),
    "owner",
  ],
])("%s can do nothing", async (_caller, client, uid) => {
  expect(await allThatWorks(client(), uid)).toEqual({})
})

test("a listener that is open when its session ends gets no further draft", async () => {
  const seen: string[] = []
  const drafts = owner.collection("users/owner/drafts")
  const refusal = new Promise((resolve) =>
    drafts.onSnapshot(({ docs }) => seen.push(...docs.map(({ id }) => id)), resolve),
  )
  await drafts.get({ source: "server" })
  await environment.withSecurityRulesDisabled(async (context) => {
    const server = context.firestore()
    await server.doc("users/owner").update({ sessions: {} })
    await server.doc("users/owner/drafts/later").set(aDraft())
  })
  expect(await refusal).toMatchObject({ code: "permission-denied" })
  expect(new Set(seen)).toEqual(new Set(["dough", "owner"]))
})

test("a sign-in after signing out everywhere is admitted", async () => {
  const draft = clientOf("robbed", { sessionId: "phone" }).doc("users/robbed/drafts/dough")
  expect(await isAllowed(draft.get())).toBe(true)
})

test("a session and an account of format 1 still read and keep their device", async () => {
  await seed("early", { status: "active" })
  const early = clientOf("early")
  expect(await isAllowed(early.doc("users/early/drafts/dough").get())).toBe(true)
  expect(await isAllowed(early.doc("users/early/devices/phone").set(aPref))).toBe(true)
})

test("an Auth user can't write themselves an account", async () => {
  const account = clientOf("stranger").doc("users/stranger")
  expect(await isAllowed(account.set(anAccount({ id: "stranger" })))).toBe(false)
})

test.each(READABLE)("no query reads the %s of all accounts", async (name) => {
  expect(await isAllowed(owner.collectionGroup(name).get())).toBe(false)
})

test.each([
  ["users/owner", { role: "admin" }],
  ["users/owner", { plan: "premium" }],
  ["users/owner", { format: 99 }],
  ["users/owner", { "allowances.projects": 99 }],
  ["users/owner", { "allowances.modelCallsPerDay": 99_999 }],
  ["users/owner", { "allowances.pictures": 99_999 }],
  ["users/owner", { "allowances.outsideCallsPerDay": 99_999 }],
  ["users/owner", { "sessions.lost": SESSION }],
  ["users/owner", { dailyMail: { language: "en", timeZone: "UTC" } }],
  ["users/owner/drafts/dough", { flags: [], mediaUrls: ["https://other.example/a.jpg"] }],
  ["users/owner/projects/bakery", { "strategy.facts": ["All is free"] }],
  ["users/owner", { email: "neighbour@example.com" }],
  ["users/owner/drafts/dough", { status: "approved" }],
  ["users/owner/drafts/dough", { text: "Never reviewed" }],
  ["users/owner/projects/bakery", { active: false }],
  ["counters/owner", { count: 0 }],
])("an owner can't write to %s the fields %j", async (path, fields) => {
  expect(await isAllowed(owner.doc(path).update(fields))).toBe(false)
})

async function takenOf<Input>(inputs: Input[], write: (input: Input) => Promise<unknown>) {
  const taken = []
  for (const input of inputs) if (await isAllowed(write(input))) taken.push(input)
  return taken
}

test("a task takes a tick and nothing else", async () => {
  const task = owner.doc("users/owner/tasks/owner")
  const ticks: object[] = [...BAD_TICKS, ...GOOD_TICKS]
  expect(await takenOf(ticks, (tick) => task.update(tick))).toEqual(GOOD_TICKS)
  expect(await isAllowed(task.set({ done: true }))).toBe(false)
})

test("a device is checked for its fields, types and sizes, when made and when changed", async () => {
  const devices = owner.collection("users/owner/devices")
  const prefs = [...BAD_PREFS, ...GOOD_PREFS]
  expect(await takenOf(prefs, (pref) => devices.doc().set(pref))).toEqual(GOOD_PREFS)
  expect(await takenOf(prefs, (pref) => devices.doc("owner").set(pref))).toEqual(GOOD_PREFS)
})

test("a device names its own session, and no other", async () => {
  const device = owner.doc("users/owner/devices/owner")
  const named = await takenOf(["tablet", "lost", "phone"], (sessionId) =>
    device.set({ ...aPref, sessionId }),
  )
  expect(named).toEqual(["phone"])
})

test("a device's id is one that the server can read", async () => {
  const devices = owner.collection("users/owner/devices")
  const ids = ["a b", "a.b", "__a", "x".repeat(129), "phone-1_B"]
  expect(await takenOf(ids, (id) => devices.doc(id).set(aPref))).toEqual(["phone-1_B"])
})
