import { DAY_MS, HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import { jobsOf } from "@functions/platform/jobs/job"
import { sendRecordRef } from "@functions/publishing/sendRecords"
import { NOW } from "../../support/rows"
import { Bakery, OWNER, UNCONFIRMED } from "./bakery"

let bakery: Bakery
beforeEach(async () => void (bakery = await Bakery.open()))
afterEach(() => bakery.close())

/** Like Firestore's import, restoring overwrites the saved documents and leaves newer ones alone. */
async function backUp() {
  const { store } = bakery
  const saved = await Promise.all([store.collection(OWNER, "drafts").get(), jobsOf(store).get()])
  return () => Promise.all(saved.flatMap(({ docs }) => docs.map((doc) => doc.ref.set(doc.data()))))
}

test.each([
  ["mastodon", { status: "posted" }],
  ["webhook", UNCONFIRMED],
] as const)("a restored approval sends no second post to %s", async (type, ending) => {
  await bakery.approve(await bakery.connect(type))
  const restore = await backUp()
  await bakery.settle()
  await restore()
  await bakery.wait(2 * HOUR_MS)
  expect(bakery.sentTexts()).toHaveLength(1)
  expect(await bakery.draft()).toMatchObject(ending)
})

test.each([HOUR_MS, 2 * DAY_MS])(
  "in an empty database, %i ms later, only what isn't on Mastodon yet is sent",
  async (downtime) => {
    const channel = await bakery.connect("mastodon")
    await bakery.approve(channel)
    await bakery.approve(channel, {
      id: "cake",
      scheduledAt: later(NOW, downtime - 30 * MINUTE_MS),
    })
    const restore = await backUp()
    await bakery.settle()
    await sendRecordRef(bakery.store, OWNER, "bread").delete()
    await restore()
    await bakery.wait(downtime)
    expect(bakery.sentTexts().sort()).toEqual(["Fresh bread loaves.", "Fresh cake loaves."])
    expect((await bakery.draft()).status).toBe("posted")
  },
)

test("a restored approval stays stopped, so only its correction goes out", async () => {
  await bakery.approve(await bakery.connect("webhook"), { scheduledAt: later(NOW, HOUR_MS) })
  const restore = await backUp()
  const edited = await bakery.ask("editApproved", { draftId: "bread" })
  await bakery.ask("approveDraft", { ...edited, revision: 1, text: "No typo." })
  await restore()
  await bakery.wait(HOUR_MS)
  expect(bakery.sentTexts()).toEqual(["No typo."])
  expect((await bakery.draft()).failure.reason).toBe("stopped")
  expect(await bakery.ask("draftAgain", { draftId: "bread" })).toEqual(edited)
})

test("a draft that is restored as waiting can be approved after its Stop", async () => {
  await bakery.write(await bakery.connect("webhook"))
  const restore = await backUp()
  const approve = () => bakery.ask("approveDraft", { draftId: "bread", revision: 1 })
  await approve()
  await bakery.ask("stopDraft", { draftId: "bread" })
  await restore()
  bakery.advance(MINUTE_MS)
  await approve()
  await bakery.settle()
  expect(bakery.sentTexts()).toHaveLength(1)
})
