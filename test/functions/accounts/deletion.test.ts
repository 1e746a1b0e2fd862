import { readFileSync } from "node:fs"
import { getAuth } from "firebase-admin/auth"
import { Timestamp } from "firebase-admin/firestore"
import { type Mailbox, startMailbox } from "@dev/standIns/mailbox"
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/utils/days"
import { readChanges } from "@functions/accounts/changeVersions"
import { createAccount } from "@functions/accounts/createAccount"
import { SECOND_PASS_AFTER_MS } from "@functions/accounts/deletion/deletion"
import { storePassword } from "@functions/accounts/sessions/passwords"
import { openSession } from "@functions/accounts/sessions/sessions"
import { saveToken } from "@functions/channels/credentials"
import { MOST_CRASHES } from "@functions/entry/dispatch/runJob"
import { registerSite } from "@functions/figures/sites"
import { recordVisit } from "@functions/figures/visits"
import { fieldOverrides } from "../../../firestore.indexes.json"
import { aChannel, aDraft, aPlanItem, aProject, aTask, NOW } from "../../support/rows"
import { everything, MailWorld, outcome } from "./support"

jest.mock("firebase-functions/logger")

const OWNER = "owner@example.com"
let mailbox: Mailbox
let world: MailWorld

/** A project with documents of many kinds, each named after it. */
async function addProject(uid: string, id: string) {
  const { store, runtime } = world
  const own = { id, projectId: id }
  const project = aProject({ id, siteKey: `${uid}-${id}`, channelIds: [id] })
  const batch = store.db
    .batch()
    .set(store.doc(uid, "projects", id), project)
    .set(store.doc(uid, "channels", id), aChannel(own))
    .set(store.doc(uid, "drafts", id), aDraft({ ...own, status: "posted", postedAt: NOW }))
    .set(store.doc(uid, "tasks", id), aTask(own))
    .set(store.doc(uid, "planItems", id), aPlanItem(own))
  for (const name of ["activity", "messages", "notes", "rewriteRequests", "agentMemory"]) {
    batch.set(store.account(uid).collection(name).doc(id), own)
  }
  registerSite(batch, runtime, uid, project, true)
  saveToken(batch, runtime, uid, own, "a channel's token")
  await batch.commit()
  const view = { address: "192.0.2.1", userAgent: "Firefox", source: "direct" } as const
  await recordVisit(runtime, project.siteKey, { day: "2027-01-07", value: "salt" }, view)
}

async function addPicture(projectId: string) {
  const data = readFileSync("dev/seed/pictures/loaf.jpg", "base64")
  await world.call("owner", "addPicture", { projectId, data, inLibrary: true })
}

/** The paths of the documents that mention the name anywhere. */
async function tracesOf(name: string) {
  const stored = Object.entries(await everything(world.store.db))
  const word = new RegExp(`\\b${name}\\b`)
  return stored.flatMap((entry) => (word.test(JSON.stringify(entry)) ? entry[0] : [])).sort()
}

const outsideJobs = (paths: string[]) => paths.filter((path) => !path.startsWith("lanes/"))

async function settleAfter(milliseconds: number) {
  world.advance(milliseconds)
  await world.settle()
}

async function deleteAccount() {
  await world.call("owner", "deleteAccount", {
    code: await world.requestCode(OWNER, { purpose: "deleteAccount" }),
  })
}

beforeAll(async () => {
  mailbox = await startMailbox()
})
beforeEach(async () => {
  world = new MailWorld(mailbox)
  await createAccount(world.runtime, OWNER, "owner")
  await addProject("owner", "plumber")
  await addProject("owner", "florist")
})
afterEach(() => world.close())
afterAll(() => mailbox.close())

describe("deleting a project", () => {
  const deleteProject = () => world.call("owner", "deleteProject", { projectId: "plumber" })

  test("takes it and its channels at once, then all the rest, and nothing else", async () => {
    const many = Array.from({ length: 450 }, (_, n) => aTask({ id: `t${n}`, projectId: "plumber" }))
    await world.put("owner", "tasks", ...many)
    await addPicture("plumber")
    const florist = await tracesOf("florist")
    await deleteProject()
    expect(await world.store.find("owner", "projects")).toMatchObject([{ id: "florist" }])
    expect(await world.store.find("owner", "channels")).toMatchObject([{ id: "florist" }])

    await world.settle()
    expect(outsideJobs(await tracesOf("plumber"))).toEqual([])
    expect(await tracesOf("pictures|pictureFiles")).toEqual(["users/owner"])
    expect(outsideJobs(florist).length).toBeGreaterThan(12)
    expect(await tracesOf("florist")).toEqual(expect.arrayContaining(outsideJobs(florist)))
  })

  test("resumes after a crash, and catches a write that was in flight", async () => {
    jest.spyOn(world.store.db, "recursiveDelete").mockRejectedValueOnce(new Error("crash"))
    await deleteProject()
    await world.settle()
    await settleAfter(MINUTE_MS)
    await world.put("owner", "tasks", aTask({ projectId: "plumber" }))
    await settleAfter(DAY_MS)
    expect(await tracesOf("plumber")).toEqual([])
  })
})

describe("deleting an account", () => {
  test("needs a fresh code that was sent to that account", async () => {
    await createAccount(world.runtime, "neighbour@example.com")
    const attempt = (code?: string) => outcome(world.call("owner", "deleteAccount", { code }))

    const used = await world.requestCode(OWNER)
    await world.verifyCode(OWNER, used)
    expect(await attempt(used)).toBe("wrongCode")
    const stale = await world.requestCode(OWNER)
    expect(await attempt(await world.requestCode("neighbour@example.com"))).toBe("wrongCode")
    world.advance(10 * MINUTE_MS)
    expect(await attempt(stale)).toBe("wrongCode")
    expect(await outcome(world.call("owner", "describeServer"))).toBe("ok")
  })

  test.each([
    ["en", "deletes your Nodpost account"],
    ["de", "löscht dein Nodpost-Konto"],
  ])(
    "has a mail that says in %s what its code does, and that code signs nobody in",
    async (locale, words) => {
      const code = await world.requestCode(OWNER, { purpose: "deleteAccount", locale })
      const said = expect.stringContaining(words)
      expect(mailbox.mails).toMatchObject([{ subject: said, text: said }])
      expect(await outcome(world.verifyCode(OWNER, code))).toBe("wrongCode")
    },
  )

  test("shuts it before anything is removed", async () => {
    const caller = { uid: "owner", sessionId: "phone", address: "127.0.0.1" }
    await openSession(world.runtime, caller, "password")
    await readChanges(world.runtime, caller)
    await deleteAccount()
    expect(await world.store.find("owner", "projects")).toHaveLength(2)
    expect(await outcome(world.call("owner", "describeServer"))).toBe("noAccount")
    expect(await outcome(readChanges(world.runtime, caller))).toBe("noAccount")
    expect(await world.requestCode(OWNER)).toBeUndefined()
  })

  test("leaves no trace of it, and other accounts as they were", async () => {
    await addProject(await world.addOwner("neighbour"), "plumber")
    await getAuth(world.app).createUser({ uid: "owner" })
    await addPicture("plumber")
    await world.call("owner", "setDailyMail", { enabled: true, locale: "en", timeZone: "UTC" })
    await storePassword(world.store, "owner", "a long password")
    await world.call("owner", "deleteProject", { projectId: "florist" })
    const neighbours = await tracesOf("neighbour")

    await deleteAccount()
    await world.settle()
    expect(await tracesOf("owner")).toEqual(["lanes/unattended/jobs/owner.closeAccount.owner"])
    expect((await getAuth(world.app).listUsers()).users).toEqual([])

    await world.put("owner", "tasks", aTask({ id: "written-in-flight" }))
    await settleAfter(SECOND_PASS_AFTER_MS)
    expect(await tracesOf("owner")).toEqual([])
    expect(await tracesOf("neighbour")).toEqual(neighbours)
  })

  test("leaves only nameless records that expire", async () => {
    await deleteAccount()
    await world.settle()
    await settleAfter(SECOND_PASS_AFTER_MS)
    const left = Object.entries(await everything(world.store.db))
    expect(left).not.toEqual([])
    for (const [path, fields] of left) {
      const policy = { collectionGroup: path.split("/")[0], fieldPath: "expiresAt", ttl: true }
      expect(fields).toMatchObject({ expiresAt: expect.any(Timestamp) })
      expect(fieldOverrides).toContainEqual(expect.objectContaining(policy))
    }
  })

  test("resumes, however often it crashes", async () => {
    const erasing = jest.spyOn(world.store.db, "recursiveDelete")
    erasing.mockRejectedValue(new Error("crash"))
    await deleteAccount()
    for (let run = 0; run <= MOST_CRASHES; run++) await settleAfter(MINUTE_MS)
    expect(await tracesOf("owner")).toContain("users/owner")

    erasing.mockRestore()
    await settleAfter(HOUR_MS)
    expect(outsideJobs(await tracesOf("owner"))).toEqual([])
  })

  test("frees its address for a new account, which the removal spares", async () => {
    world.settings.SIGN_UP = "all"
    await deleteAccount()
    const uid = await world.verifyCode(OWNER, await world.requestCode(OWNER, { signUp: true }))
    await world.settle()
    expect(uid).not.toBe("owner")
    expect(await world.verifyCode(OWNER, await world.requestCode(OWNER))).toBe(uid)
  })
})
