import type { Channel } from "@domain/channel"
import { attachmentsOf } from "@domain/picture"
import { DAY_MS, later, MINUTE_MS } from "@domain/utils/days"
import { requestRecheck } from "@functions/drafts/requestRecheck"
import { NOW } from "../../support/rows"
import { Bakery, expectRefusal, OWNER } from "./bakery"

const FRIDAY = later(NOW, DAY_MS).toISOString()
const seen = (revision = 1) => ({ draftId: "bread", revision })

let bakery: Bakery
let channel: Channel
beforeEach(async () => {
  bakery = await Bakery.open()
  channel = await bakery.connect("mastodon")
  await setFacts("A rye loaf costs £4.")
})
afterEach(() => bakery.close())

async function recheck() {
  const batch = bakery.store.db.batch()
  requestRecheck(batch, bakery.runtime, OWNER, "bakery")
  await batch.commit()
  await bakery.settle()
}

async function setFacts(...facts) {
  const strategy = {
    audience: "All",
    tone: "Plain",
    topics: ["Rye"],
    hashtags: [],
    rhythms: [],
    facts,
  }
  await bakery.store.doc(OWNER, "projects", "bakery").update({ strategy })
  await recheck()
}

async function addNote(note) {
  bakery.advance(MINUTE_MS)
  await bakery.put(OWNER, "notes", {
    id: note.kind,
    projectId: "bakery",
    updatedAt: bakery.time.toISOString(),
    ...note,
  })
  await recheck()
}

const write = (text, fields = {}) => bakery.write(channel, { text, scheduledAt: FRIDAY, ...fields })
const flagged = async () => (await bakery.draft()).flags.map(({ type, text }) => `${type} ${text}`)

test("a changed fact flags a waiting draft as a new revision, and makes a task of an approved one, once", async () => {
  const text = "Our rye loaf is £4."
  await write(text)
  await bakery.approve(channel, { id: "approved", text, scheduledAt: FRIDAY })
  expect(await flagged()).toEqual([])

  await setFacts("A rye loaf costs £5.")
  const flags = [{ type: "price", text: "£4", nearest: "A rye loaf costs £5." }]
  expect(await bakery.draft()).toMatchObject({ revision: 2, flags })
  expect(await bakery.draft("approved")).toMatchObject({ status: "approved", revision: 1, flags })
  expect(await bakery.openTasks()).toMatchObject([
    { kind: "checkApproved" },
    { kind: "reviewPost" },
  ])

  await bakery.store.doc(OWNER, "tasks", "checkApproved-approved").update({ done: true })
  await recheck()
  expect((await bakery.draft()).revision).toBe(2)
  expect(await bakery.openTasks()).toHaveLength(1)
})

test("what the owner types is theirs, and what they leave standing is not", async () => {
  await write("Our rye loaf is £4. A cake is £9.")
  await bakery.ask("reviseDraft", {
    ...seen(),
    text: "Our fine rye loaf is £4. A big cake is £9. A bun is £1. Am 7. Februar gibt es ca. 20 Torten.",
  })
  expect(await flagged()).toEqual(["price £9"])
  await setFacts("A rye loaf costs £5.")
  expect(await flagged()).toEqual(["price £4", "price £9"])
})

test("a note outranks a fact, and supports a claim only while it holds", async () => {
  await write("Our rye loaf is £4.")
  await write("Our rye loaf is £3.", { id: "offer" })
  await addNote({ kind: "news", text: "The rye loaf is £3.", until: "2027-01-08" })
  expect(await flagged()).toEqual(["price £4"])
  expect((await bakery.draft("offer")).flags).toEqual([])
  await bakery.ask("reviseDraft", {
    draftId: "offer",
    revision: 1,
    scheduledAt: "2027-01-09T08:00:00Z",
  })
  expect((await bakery.draft("offer")).flags).toMatchObject([{ text: "£3" }])
})

test("Post now flags an offer that has not begun, instead of approving it", async () => {
  await addNote({ kind: "news", text: "The rye loaf is £3.", from: "2027-01-08" })
  await write("Our rye loaf is £3.")
  await expectRefusal(bakery.ask("approveDraft", { ...seen(), now: true }), { reason: "changed" })
  expect(await flagged()).toEqual(["price £3"])
})

test("a closure and a rule flag earlier drafts, but not what the owner then asks for", async () => {
  await write("Cheap bread for all.")
  await addNote({ kind: "closed", text: "New oven.", from: "2027-01-08", until: "2027-01-09" })
  await addNote({ kind: "rule", text: "Never say cheap.", words: ["cheap"] })
  expect(await flagged()).toEqual(["closed New oven.", "forbiddenWord Cheap"])
  expect((await write("We are off.", { id: "asked", askedFor: true })).flags).toEqual([])
})

describe("“tomorrow”", () => {
  beforeEach(() => write("See you tomorrow!", { ownWords: true }))

  test("is flagged by a move, and no longer once the move is undone", async () => {
    await bakery.ask("reviseDraft", { ...seen(), scheduledAt: "2027-01-09T08:00:00Z" })
    expect(await flagged()).toEqual(["relativeDay tomorrow"])
    await bakery.ask("reviseDraft", { ...seen(2), scheduledAt: FRIDAY })
    expect(await flagged()).toEqual([])
  })

  test("is flagged by waiting past its day", async () => {
    await bakery.wait(DAY_MS)
    expect(await flagged()).toEqual([])
    await bakery.wait(DAY_MS)
    expect(await flagged()).toEqual(["relativeDay tomorrow"])
  })

  test("is flagged instead of approved by Post now on an earlier day", async () => {
    await expectRefusal(bakery.ask("approveDraft", { ...seen(), now: true }), {
      reason: "changed",
      cause: "wrongDay",
    })
    expect(await flagged()).toEqual(["relativeDay tomorrow"])
    await bakery.ask("approveDraft", { ...seen(2), now: true })
    await bakery.settle()
    expect(bakery.sentTexts()).toEqual(["See you tomorrow!"])
  })
})

test("an edit that leaves the poster with another price flags the draft", async () => {
  const { picture } = await bakery.ask("makePoster", { projectId: "bakery", words: "Rye loaf £4" })
  await write("Our rye loaf is £4.", { attachments: attachmentsOf([picture]) })
  expect(await flagged()).toEqual([])
  await bakery.ask("reviseDraft", { ...seen(), text: "Our rye loaf is £3." })
  expect(await flagged()).toEqual(["poster £4"])
})

test("such an edit is flagged instead of approved where it comes with the approval", async () => {
  const { picture } = await bakery.ask("makePoster", { projectId: "bakery", words: "Rye loaf £4" })
  await write("Our rye loaf is £4.", { attachments: attachmentsOf([picture]) })
  const text = "Our rye loaf is £3."
  await expectRefusal(bakery.ask("approveDraft", { ...seen(), text }), {
    reason: "changed",
    cause: "wrongPoster",
  })
  expect(await bakery.draft()).toMatchObject({ status: "waiting", text, scheduledAt: FRIDAY })
  expect(await flagged()).toEqual(["poster £4"])
  await bakery.ask("approveDraft", { ...seen(2), text })
})

test("a long menu that the owner types in one edit is all theirs", async () => {
  await write("Our menu.")
  const text = Array.from({ length: 35 }, (_, at) => `Cake £${at + 10}.`).join("\n")
  await bakery.ask("reviseDraft", { ...seen(), text })
  expect(await flagged()).toEqual([])
})

test("an offer is flagged once its draft has waited past the offer's end", async () => {
  await addNote({ kind: "news", text: "The rye loaf is £3.", until: "2027-01-08" })
  await write("Our rye loaf is £3.")
  await bakery.wait(DAY_MS)
  expect(await flagged()).toEqual([])
  await bakery.wait(DAY_MS)
  expect(await flagged()).toEqual(["price £3"])
})

describe("an approved post that later notes put in doubt", () => {
  const bread = { draftId: "bread" }
  beforeEach(async () => {
    await write("Our cheap rye loaf is £4.", { ownWords: true, askedFor: true })
    await bakery.ask("approveDraft", seen())
    await addNote({ kind: "news", text: "The rye loaf is £5." })
    await addNote({ kind: "rule", text: "Never say cheap.", words: ["cheap"] })
    expect(await flagged()).toEqual(["forbiddenWord cheap", "price £4"])
    bakery.advance(MINUTE_MS)
  })

  test("passes its flags on to a copy, and to a copy of that", async () => {
    const { id: channelId } = await bakery.connect("manual")
    const edited = await bakery.ask("editApproved", bread)
    const added = await bakery.ask("addStoryChannel", { ...edited, channelId })
    const { flags } = await bakery.draft()
    for (const { draftId } of [edited, added])
      expect((await bakery.draft(draftId)).flags).toEqual(flags)
  })

  test("loses its flags and its task when the notes are undone", async () => {
    for (const id of ["news", "rule"]) await bakery.store.doc(OWNER, "notes", id).delete()
    await recheck()
    expect(await bakery.draft()).toMatchObject({ status: "approved", revision: 1, flags: [] })
    expect(await bakery.openTasks()).toEqual([])
  })
})

test("“today”, typed along with Post now, puts no by-hand post in doubt", async () => {
  await bakery.write(await bakery.connect("manual"), { scheduledAt: FRIDAY })
  await bakery.ask("approveDraft", { ...seen(), text: "Fresh loaves today.", now: true })
  await bakery.settle()
  expect(await bakery.openTasks()).toMatchObject([{ kind: "postByHand" }])
})

test("a story in doubt has one task, which follows what is still approved", async () => {
  const shared = { text: "Our rye loaf is £4.", scheduledAt: FRIDAY }
  const parts = [
    { id: "hand", channel: await bakery.connect("manual"), ...shared },
    { id: "toot", channel, ...shared },
  ]
  await bakery.writeStory({ parts })
  for (const { id } of parts) await bakery.ask("approveDraft", { draftId: id, revision: 1 })
  await setFacts("A rye loaf costs £5.")
  expect(await bakery.openTasks()).toMatchObject([{ id: "checkApproved-story", channelCount: 2 }])
  for (const [draftId, left] of [
    ["hand", [{ targetId: "toot" }]],
    ["toot", []],
  ] as const) {
    await bakery.ask("stopDraft", { draftId })
    await bakery.settle()
    expect(await bakery.openTasks()).toMatchObject(left)
  }
})
