import { HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import { CLAIM_MS, MOST_CRASHES, runJob } from "@functions/entry/dispatch/runJob"
import { jobRef } from "@functions/platform/jobs/job"
import { worker } from "@functions/publishing/publishJob"
import { Bakery, LINDNER, OWNER, SENDING_TYPES, UNCONFIRMED } from "./bakery"
import { type WriteFault, WriteFaults } from "./writeFaults"

jest.mock("firebase-functions/logger")

/** A run first writes its claim, then these. */
const [SENDING_BEGAN, ANSWER] = [2, 3]
const JOB = { uid: OWNER, kind: "publish", targetId: "bread" } as const
const TEXT = "Fresh bread loaves."

let bakery: Bakery
let writeFaults: WriteFaults
beforeEach(async () => {
  bakery = await Bakery.open()
  writeFaults = new WriteFaults()
})
afterEach(() => {
  writeFaults.end()
  return bakery.close()
})

async function work(writeFault?: WriteFault, targetId = "bread") {
  const job = await jobRef(bakery.store, { uid: OWNER, kind: "publish", targetId }).get()
  await writeFaults.run(writeFault, () => runJob(bakery.runtime, job))
}

test.each(SENDING_TYPES)(
  "%s accepts, then our next write fails: one post, and posted",
  async (type) => {
    await bakery.approve(await bakery.connect(type))
    await work({ kind: "errs", write: ANSWER, landed: false })
    await bakery.wait(CLAIM_MS)
    expect(bakery.sentTexts()).toEqual([TEXT])
    expect((await bakery.draft()).status).toBe("posted")
  },
)

test.each([
  ["mastodon", { status: "posted" }],
  ["webhook", UNCONFIRMED],
] as const)("%s accepts, then the process dies: one post", async (type, ending) => {
  await bakery.approve(await bakery.connect(type))
  await work({ kind: "dies", write: ANSWER, landed: false })
  expect((await bakery.draft()).status).toBe("approved")
  await bakery.wait(CLAIM_MS)
  expect(bakery.sentTexts()).toEqual([TEXT])
  expect(await bakery.draft()).toMatchObject(ending)
})

test("nothing is sent unless its beginning is recorded, and five crashes end it visibly", async () => {
  await bakery.approve(await bakery.connect("mastodon"))
  for (let crash = 0; crash < MOST_CRASHES; crash++) {
    await work({ kind: "errs", write: SENDING_BEGAN, landed: false })
    bakery.advance(MINUTE_MS)
  }
  await bakery.settle()
  expect(bakery.sentTexts()).toEqual([])
  expect((await bakery.draft()).failure?.reason).toBe("crashed")
  expect(await bakery.openTasks()).toMatchObject([{ id: "seeFailure-bread" }])
})

test("Stop wins against a run that is about to send", async () => {
  await bakery.approve(await bakery.connect("mastodon"))
  await work({ kind: "stalls", write: SENDING_BEGAN, landed: false })
  await bakery.ask("stopDraft", { draftId: "bread" })
  await writeFaults.resumeStalled()
  expect(bakery.sentTexts()).toEqual([])
})

test("a run that outlives its claim doesn't send after its successor", async () => {
  await bakery.approve(await bakery.connect("webhook"))
  await work({ kind: "stalls", write: SENDING_BEGAN, landed: false })
  await bakery.wait(CLAIM_MS)
  await writeFaults.resumeStalled()
  expect(bakery.sentTexts()).toEqual([TEXT])
})

test("a channel that hangs delays no other", async () => {
  await bakery.approve(await bakery.connect("mastodon"))
  await bakery.approve(await bakery.connect("mastodon", bakery.access("mastodon", "other")), {
    id: "cake",
  })
  bakery.mastodon.setFault(LINDNER, "hangs")
  const hanging = work()
  await work(undefined, "cake")
  expect(bakery.sentTexts()).toEqual(["Fresh cake loaves."])

  bakery.mastodon.setFault(LINDNER)
  await hanging
  await bakery.wait(MINUTE_MS)
  expect(bakery.sentTexts()).toEqual([TEXT, "Fresh cake loaves."])
})

test("nothing goes out, and nothing is written, for a project that was deleted", async () => {
  await bakery.approve(await bakery.connect("mastodon"))
  await bakery.store.doc(OWNER, "projects", "bakery").delete()
  await work()
  expect(bakery.sentTexts()).toEqual([])
  expect(await bakery.feed()).toEqual([])
  expect(await bakery.jobs()).toEqual([])
})

test("a job that runs early sends nothing before the approved time", async () => {
  const scheduledAt = later(bakery.time, HOUR_MS)
  await bakery.approve(await bakery.connect("mastodon"), { scheduledAt })
  expect(await worker.run(bakery.runtime, JOB)).toEqual(scheduledAt)
  expect(bakery.sentTexts()).toEqual([])
})

test("a job that gives up after sending began doesn't report the post as unsent", async () => {
  await bakery.approve(await bakery.connect("webhook"))
  await work({ kind: "dies", write: ANSWER, landed: false })
  await worker.giveUp(bakery.runtime, JOB)
  expect(await bakery.draft()).toMatchObject(UNCONFIRMED)
})

test("a job that runs again hands no post over a second time", async () => {
  await bakery.publish(await bakery.connect("manual"))
  const [task] = await bakery.openTasks()
  await bakery.store.doc(OWNER, "tasks", task.id).update({ done: true })
  await worker.run(bakery.runtime, JOB)
  expect(await bakery.openTasks()).toEqual([])
})
