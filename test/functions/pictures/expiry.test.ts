import { attachmentsOf, type Picture } from "@domain/picture"
import { DAY_MS } from "@domain/utils/days"
import { markPicturesUsed } from "@functions/pictures/attachPictures"
import { jobsOf } from "@functions/platform/jobs/job"
import { aDraft, NOW } from "../../support/rows"
import { Gallery } from "./gallery"

const [KEPT, SMALL_ONLY, REMOVED] = [
  [200, 200],
  [410, 200],
  [404, 404],
]

let gallery: Gallery
let picture: Picture
beforeEach(async () => {
  gallery = await Gallery.open()
  picture = await gallery.add()
})
afterEach(() => gallery.close())

async function after(days: number) {
  gallery.advance(days * DAY_MS)
  await gallery.settle()
  return gallery.statuses(picture)
}

const putDraft = (fields = {}) =>
  gallery.put("owner", "drafts", aDraft({ ...attachmentsOf([picture]), ...fields }))

function markUsed() {
  const batch = gallery.store.db.batch()
  markPicturesUsed(batch, gallery.runtime, "owner", [picture.id])
  return batch.commit()
}

test("a picture that nothing uses is removed after a week, and can't be attached then", async () => {
  expect(await after(6.9)).toEqual(KEPT)
  expect(await after(0.2)).toEqual(REMOVED)
  await expect(markUsed()).rejects.toThrow("NOT_FOUND")
})

test("the week begins anew when a draft takes it", async () => {
  await after(6)
  await markUsed()
  expect(await after(6)).toEqual(KEPT)
  expect(await after(1)).toEqual(REMOVED)
})

test("a waiting draft keeps its picture for as long as it waits", async () => {
  await putDraft()
  expect(await after(400)).toEqual(KEPT)
  await putDraft({ status: "dropped", updatedAt: gallery.time.toISOString() })
  expect(await after(7)).toEqual(REMOVED)
})

test("90 days after its post, it keeps only its small copy and no longer counts", async () => {
  await gallery.allow(1)
  await putDraft({ status: "posted", postedAt: NOW })
  expect(await after(89)).toEqual(KEPT)
  await expect(gallery.add()).rejects.toMatchObject({ details: { reason: "allowance" } })
  expect(await after(1)).toEqual(SMALL_ONLY)
  await expect(gallery.add()).resolves.toBeDefined()
})

test("a failed post keeps it while it can be drafted again", async () => {
  await putDraft({ status: "failed", dismissed: false })
  expect(await after(200)).toEqual(KEPT)
  await putDraft({ status: "failed", dismissed: true })
  expect(await after(7)).toEqual(REMOVED)
})

test("a photo in the chat keeps its small copy", async () => {
  const message = {
    id: "hello",
    projectId: "all",
    role: "user",
    text: "Look",
    cards: [],
    sentAt: NOW,
    state: "sent",
  }
  await gallery.put("owner", "messages", { ...message, ...attachmentsOf([picture]) })
  expect(await after(7)).toEqual(SMALL_ONLY)
})

test("the library keeps a picture with no job running, until a week after it leaves", async () => {
  await gallery.call("owner", "updatePicture", { pictureId: picture.id, inLibrary: true })
  expect(await after(400)).toEqual(KEPT)
  expect((await jobsOf(gallery.store).get()).size).toBe(0)
  await gallery.call("owner", "updatePicture", { pictureId: picture.id, inLibrary: false })
  expect(await after(6)).toEqual(KEPT)
  expect(await after(1)).toEqual(REMOVED)
})
