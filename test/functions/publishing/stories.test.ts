import { createHash } from "node:crypto"
import type { Channel } from "@domain/channel"
import { fitText } from "@domain/fitText"
import { DAY_MS, later, MINUTE_MS } from "@domain/utils/days"
import { NOW } from "../../support/rows"
import { Bakery, expectRefusal, LINDNER, OWNER } from "./bakery"

const TOMORROW = later(NOW, DAY_MS).toISOString()
const LINK = "https://lindner.example/?np=any"
const seen = (draftId, revision = 1) => ({ draftId, revision })
const forAll = { ...seen("toot"), siblings: [seen("book"), seen("gram")] }

let bakery: Bakery
let channels: Record<string, Channel>
beforeEach(async () => {
  bakery = await Bakery.open()
  await bakery.put(OWNER, "projects", { ...bakery.project, website: "https://lindner.example/" })
  channels = {
    book: await bakery.connect("webhook", { ...bakery.access("webhook"), place: "facebook" }),
    gram: await bakery.connect("manual", { place: "instagram" }),
    toot: await bakery.connect("mastodon"),
  }
  const text = { body: "Out of the oven.", links: [LINK], hashtags: ["#rye"] }
  await bakery.writeStory({
    parts: Object.entries(channels).map(([id, channel]) => ({
      id,
      linkTag: id,
      channel,
      text: fitText(text, channel),
      scheduledAt: TOMORROW,
    })),
  })
})
afterEach(() => bakery.close())

const story = () => bakery.store.list(OWNER, "story", { id: "story" })
const unpublished = () => bakery.store.list(OWNER, "unpublished", { scope: "bakery", limit: 20 })

test("a story has one task, which follows what still waits", async () => {
  expect(await bakery.openTasks()).toMatchObject([{ targetId: "gram", channelCount: 3 }])
  await Promise.all(["gram", "toot"].map((id) => bakery.ask("dropDraft", seen(id))))
  await bakery.settle()
  expect(await bakery.openTasks()).toMatchObject([{ targetId: "book" }])
  await bakery.ask("approveDraft", seen("book"))
  await bakery.settle()
  expect(await bakery.openTasks()).toEqual([])
})

test("an edit for all is fitted to each place, and must be read before it is approved", async () => {
  const text = "Still warm. https://lindner.example/?np=toot #rye"
  expect(await bakery.ask("reviseDraft", { ...forAll, text })).toEqual({ revision: 2 })
  expect(await story()).toMatchObject([
    { revision: 2, flags: [], text: "Still warm.\n\nhttps://lindner.example/?np=book" },
    { revision: 2, flags: [], text: "Still warm.\n\n#rye" },
    { revision: 2, flags: [], text },
  ])
  await expectRefusal(bakery.ask("approveDraft", seen("book")), { reason: "changed" })
  await expectRefusal(bakery.ask("dropDraft", seen("book")), { reason: "changed" })
})

test.each([
  ["reviseDraft", { text: "For all." }],
  ["rewriteDraft", { wish: "shorter" }],
])("%s leaves alone a sibling that has changed, is approved or is none", async (name, fields) => {
  await bakery.ask("reviseDraft", { ...seen("gram"), text: "From another phone." })
  await bakery.ask("approveDraft", seen("book"))
  await bakery.write(channels.toot, { id: "other" })
  const others = () => Promise.all(["book", "gram", "other"].map((id) => bakery.draft(id)))
  const before = await others()
  const siblings = [...forAll.siblings, seen("other")]
  const { skipped } = await bakery.ask(name, { ...forAll, siblings, ...fields })
  expect(skipped).toEqual(["book", "gram", "other"])
  expect(await others()).toEqual(before)
})

test("a revision that changes nothing is none, and of two at once one is refused", async () => {
  expect(await bakery.ask("reviseDraft", { ...seen("toot"), scheduledAt: TOMORROW })).toEqual({
    revision: 1,
  })
  const racing = await Promise.allSettled(
    ["One.", "Two."].map((text) => bakery.ask("reviseDraft", { ...forAll, text })),
  )
  expect(racing.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"])
  expect(new Set((await story()).map(({ text }) => text.slice(0, 4))).size).toBe(1)
})

test("a move takes the plan along, and the post goes out at the new time", async () => {
  await bakery.ask("reviseDraft", { ...forAll, scheduledAt: "2027-02-07T17:30:00+01:00" })
  const moved = { date: "2027-02-07", time: "17:30", storyId: "story" }
  expect(await bakery.store.find(OWNER, "planItems")).toMatchObject([moved, moved, moved])
  await bakery.ask("approveDraft", seen("toot", 2))
  await bakery.wait(Date.parse("2027-02-07T16:30Z") - bakery.time.getTime() - 1)
  expect(bakery.sentTexts()).toEqual([])
  await bakery.wait(1)
  expect(bakery.sentTexts()).toHaveLength(1)
})

test.each([
  ["timePassed", -2 * MINUTE_MS],
  ["timeTooFar", 367 * DAY_MS],
])("a move is refused with the cause %s", async (cause, shift) => {
  const scheduledAt = later(NOW, shift).toISOString()
  await expectRefusal(bakery.ask("reviseDraft", { ...forAll, scheduledAt }), {
    field: "scheduledAt",
    cause,
  })
})

test("pictures are added, described and removed as revisions, and the approved bytes go out", async () => {
  const [kept, removed] = [await bakery.addPhoto(), await bakery.addPhoto("#48c")]
  await bakery.ask("reviseDraft", { ...forAll, pictureIds: [removed.id, kept.id] })
  await bakery.ask("reviseDraft", { ...seen("toot", 2), alts: { [kept.id]: " Rye " } })
  await bakery.ask("reviseDraft", { ...seen("toot", 3), pictureIds: [kept.id] })
  for (const approved of [seen("toot", 4), seen("book", 2), seen("gram", 2)]) {
    await bakery.ask("approveDraft", { ...approved, now: true })
  }
  await bakery.settle()

  const [{ pictures }] = bakery.mastodon.sent()
  const bytes = Buffer.from(await (await fetch(pictures[0].url)).arrayBuffer())
  expect(pictures).toMatchObject([{ alt: "Rye" }])
  expect(createHash("sha256").update(bytes).digest("hex")).toBe(kept.sha256)
  expect(bakery.webhook.sent()).toMatchObject([
    { pictures: [{ url: removed.url }, { url: kept.url }] },
  ])
})

test("describing a picture for all leaves each sibling its own pictures", async () => {
  const [shared, own] = [await bakery.addPhoto(), await bakery.addPhoto("#48c")]
  await bakery.ask("reviseDraft", { ...seen("toot"), pictureIds: [shared.id] })
  await bakery.ask("reviseDraft", { ...seen("gram"), pictureIds: [own.id, shared.id] })
  const siblings = [seen("book"), seen("gram", 2)]
  await bakery.ask("reviseDraft", { ...seen("toot", 2), siblings, alts: { [shared.id]: "Rye" } })
  const alts = (await story()).map(({ media }) => media.map(({ alt }) => alt))
  expect(alts).toEqual([[], ["A loaf", "Rye"], ["Rye"]])
})

test("nobody attaches another owner's picture", async () => {
  await bakery.put(await bakery.addOwner("stranger"), "projects", bakery.project)
  const { id } = await bakery.addPhoto("#000", "stranger")
  await expectRefusal(bakery.ask("reviseDraft", { ...forAll, pictureIds: [id] }), {
    reason: "notFound",
  })
})

test("Also post on… fits the story to the new channel, once", async () => {
  const { id: channelId } = await bakery.connect("manual", { place: "threads" })
  const add = () => bakery.ask("addStoryChannel", { draftId: "gram", channelId })
  const [{ draftId }, again] = await Promise.all([add(), add()])
  const added = await bakery.draft(draftId)
  expect(again).toEqual({ draftId })
  expect(added).toMatchObject({
    status: "waiting",
    storyId: "story",
    scheduledAt: TOMORROW,
    text: `Out of the oven.\n\nhttps://lindner.example/?np=${added.linkTag}\n\n#rye`,
  })
})

test("Edit stops an approved post, and only its successor goes out", async () => {
  await bakery.ask("reviseDraft", { ...seen("toot"), pictureIds: [(await bakery.addPhoto()).id] })
  await bakery.ask("approveDraft", seen("toot", 2))
  const { text, media } = await bakery.draft("toot")
  const { draftId } = await bakery.ask("editApproved", { draftId: "toot" })
  expect(await bakery.ask("editApproved", { draftId: "toot" })).toEqual({ draftId })
  expect(await bakery.draft(draftId)).toMatchObject({
    status: "waiting",
    text,
    media,
    scheduledAt: TOMORROW,
  })
  expect(await unpublished()).toEqual([])

  await bakery.ask("approveDraft", { ...seen(draftId), text: "No typo." })
  await bakery.wait(DAY_MS)
  expect(bakery.sentTexts()).toEqual(["No typo."])
})

test.each(["draftAgain", "dismissDraft"])(
  "a stopped or failed draft is listed until %s",
  async (name) => {
    bakery.mastodon.setFault(LINDNER, "rejects")
    await bakery.ask("approveDraft", { ...seen("toot"), now: true })
    await bakery.ask("approveDraft", seen("book"))
    await bakery.ask("stopDraft", { draftId: "book" })
    await bakery.wait(MINUTE_MS)
    expect(await unpublished()).toMatchObject([{ id: "toot" }, { id: "book" }])
    await bakery.ask(name, { draftId: "toot" })
    expect(await unpublished()).toMatchObject([{ id: "book" }])
    expect(await bakery.openTasks()).toMatchObject([{ kind: "reviewPost" }])
  },
)
