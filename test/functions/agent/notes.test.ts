import { MOST_NOTES } from "@domain/note"
import type { Place } from "@domain/place"
import { NOW } from "../../support/rows"
import { AgentWorld, OWNER, PLUMBER } from "./agentWorld"

let world: AgentWorld
let projectId: string

beforeEach(async () => {
  world = await AgentWorld.open()
  projectId = await world.addProject()
})
afterEach(() => world.close())

const save = (note, uid = OWNER) =>
  world.call(uid, "saveNote", { projectId, kind: "news", text: "Taps are £9", ...note })
const refusal = (details) => expect.objectContaining({ details: expect.objectContaining(details) })
async function start(place: Place = "facebook") {
  await world.addPlaces(projectId, place)
  await world.settle()
}

test("a note can be saved, changed and removed, but only by its owner", async () => {
  const { noteId } = await save({})
  expect(await save({})).toEqual({ noteId })
  await save({ noteId, kind: "rule", text: "Never say cheap", words: ["cheap"] })

  await world.addOwner("stranger")
  await expect(save({ noteId }, "stranger")).rejects.toEqual(refusal({ reason: "notFound" }))
  await world.call("stranger", "deleteNote", { noteId })
  await expect(save({ noteId: "unknown" })).rejects.toEqual(refusal({ reason: "notFound" }))
  await expect(save({ from: "2027-02-02", until: "2027-02-01" })).rejects.toEqual(
    refusal({ field: "until" }),
  )
  expect(await world.all("notes")).toMatchObject([{ id: noteId, kind: "rule", words: ["cheap"] }])

  await world.call(OWNER, "deleteNote", { noteId })
  expect(await world.all("notes")).toEqual([])
})

test("a project holds 100 notes, and one that has ended makes room", async () => {
  const notes = Array.from({ length: MOST_NOTES }, (_, index) => ({
    id: `n${index}`,
    projectId,
    kind: "news",
    text: `${index}`,
    updatedAt: NOW,
    until: index === 5 ? "2027-01-06" : undefined,
  }))
  await world.put(OWNER, "notes", ...notes)
  await save({})
  await expect(save({ text: "More" })).rejects.toEqual(refusal({ reason: "tooLong", limit: 100 }))
  const answer = await world.tell(projectId, "We sell pipes", {
    notes: [{ kind: "news", quote: "We sell pipes" }],
  })

  expect(answer.text).toMatch(/^I couldn't note that: a project holds 100 notes/)
  const ids = (await world.all("notes")).map(({ id }) => id)
  expect([ids.length, ids.includes("n5")]).toEqual([100, false])
})

test("posts, rewrites and chat get the notes that hold on their day, in the place of older facts", async () => {
  await save({ text: "Taps cost £9", until: "2027-01-08" })
  await save({ text: "A call-out costs £95 now" })
  await save({ kind: "rule", text: "Never say cheap", words: ["cheap"] })
  world.model.script(
    "post",
    { text: "Our cheapest taps cost £9." },
    { text: "Taps cost £9." },
    { text: "Good to know for the kitchen: new taps cost £9 here." },
  )
  await start()

  const [friday, , saturday] = world.briefs("post")
  expect(friday.notes.sort()).toEqual([
    "A call-out costs £95 now",
    "Taps cost £9 (until Friday 2027-01-08)",
  ])
  expect(saturday).toMatchObject({
    day: "Saturday 2027-01-09",
    notes: ["A call-out costs £95 now"],
    ownerRules: ["Never say cheap"],
  })
  expect(JSON.stringify(saturday)).not.toContain("£80")
  const drafts = await world.waiting()
  expect(drafts).toMatchObject([{ text: "Taps cost £9.", flags: [] }, { flags: [{ text: "£9" }] }])

  await world.call(OWNER, "rewriteDraft", { draftId: drafts[1].id, revision: 1, wish: "shorter" })
  await world.tell(projectId, "What does a call-out cost?", {})
  expect(world.briefs("rewrite")[0]).toMatchObject({
    notes: saturday.notes,
    ownerRules: saturday.ownerRules,
  })
  expect(world.model.requests.find(({ name }) => name === "chat").prompt).toMatch(
    /"ownerRules":\["Never say cheap"\],"notes":\["A call-out costs £95 now".*"facts":\["(?![^\]]*£80)/,
  )
})

test("a rule takes the hashtags with its word out of the prompt and the post", async () => {
  await start("instagram")
  await world.store
    .doc(OWNER, "projects", projectId)
    .update({ "strategy.hashtags": ["Cheap", "CheapTaps", "Leeds"] })
  await save({ kind: "rule", text: "never say cheap" })
  world.model.script("post", { text: "New taps are in.\n\n#Cheap #CheapTaps #Leeds" })
  world.time = new Date("2027-01-09T05:00:00Z")
  await world.settle()

  expect(world.briefs("post").at(-1).hashtags).toEqual(["Leeds"])
  expect((await world.waiting()).at(-1).text).toBe("New taps are in.\n\n#Leeds")
})

test("a rewrite takes away a hashtag that a new rule forbids", async () => {
  world.model.script("post", { text: "New taps are in.\n\n#CheapTaps" })
  await start("instagram")
  await save({ kind: "rule", text: "never say cheap" })
  await world.settle()
  const [{ id: draftId, revision, flags }] = await world.waiting()
  expect(flags).toMatchObject([{ type: "forbiddenWord", text: "Cheap" }])

  world.model.script("rewrite", { text: "New taps!\n\n#CheapTaps" })
  await world.call(OWNER, "rewriteDraft", { draftId, revision, wish: "shorter" })
  await world.settle()
  expect(await world.draft(draftId)).toMatchObject({ text: "New taps!", flags: [] })
})

test("a new rule flags its word on a poster too", async () => {
  await world.addPlaces(projectId, "instagram")
  const stories = [{ title: "Cheap taps", text: "New taps are in." }]
  const { cards } = await world.tell(projectId, "post about our taps", { stories })
  world.advance(1000)
  await save({ kind: "rule", text: "never say cheap" })
  await world.settle()

  expect(await world.draft(cards[0].refId)).toMatchObject({
    media: [{ poster: { words: "Cheap taps" } }],
    flags: [{ type: "poster", text: "Cheap" }],
  })
})

test("a closure empties its days, flags what is drafted, and is followed by a return", async () => {
  await start()
  const [friday, saturday] = await world.waiting()
  const { noteId } = await save({
    kind: "closed",
    text: "We are closed from 9 to 12 January",
    from: "2027-01-09",
    until: "2027-01-12",
  })
  await world.settle()
  const planned = async () => (await world.plan()).slice(2).map(({ date, title }) => [date, title])

  expect(await planned()).toEqual([["2027-01-13", "We're back"]])
  expect(await world.waiting()).toMatchObject([
    { id: friday.id, flags: [] },
    { id: saturday.id, revision: 2, flags: [{ type: "closed" }] },
  ])

  await world.call(OWNER, "deleteNote", { noteId })
  await world.settle()
  expect(await planned()).toEqual(
    ["2027-01-11", "2027-01-13"].map((date) => [date, expect.not.stringContaining("back")]),
  )
  expect((await world.draft(saturday.id)).flags).toEqual([])
})

test.each([
  ["23", []],
  ["24", ["24 January"]],
])("a closure in other words supports the days that it names: until %s", async (last, flagged) => {
  await start()
  const quote = "refit 11-23 jan"
  const notes = [{ kind: "closed", quote, from: "2027-01-11", until: `2027-01-${last}` }]
  const stories = [{ title: "Closed", text: `We are closed from 11 January to ${last} January.` }]
  const { cards } = await world.tell(projectId, quote, { notes, stories })
  expect((await world.draft(cards[0].refId)).flags.map(({ text }) => text)).toEqual(flagged)
})

test.each([
  ["we're closed from 11 january", "2027-01-11", "from Mon 11 January on"],
  ["ab montag geschlossen", "2027-01-11", "from Mon 11 January on"],
  ["we're closed until further notice", "", "from Thu 7 January on"],
  ["closed on monday from 2pm", "2027-01-11", "on Mon 11 January"],
])("%j, with no last day from the model, is noted as it was said", async (quote, from, days) => {
  const { noted } = await world.tell(projectId, quote, { notes: [{ kind: "closed", quote, from }] })
  expect(noted).toMatchObject([{ summary: `Noted: closed ${days}` }])
})

test("a weekly day off until further notice is no closure", async () => {
  const quote = "closed on mondays until further notice"
  await world.tell(projectId, quote, { notes: [{ kind: "closed", quote }] })
  expect(await world.all("notes")).toMatchObject([{ kind: "news" }])
})

test("a closure needs a day, and one with no last day brings a task each week", async () => {
  const closed = { kind: "closed", text: "Closed until further notice" }
  await expect(save(closed)).rejects.toEqual(refusal({ reason: "invalid", field: "from" }))
  await save({ ...closed, from: "2027-01-07" })
  await start()

  const reminded = []
  for (const day of ["10", "16", "17"]) {
    world.time = new Date(`2027-01-${day}T05:00:00Z`)
    await world.settle()
    reminded.push(
      (await world.all("tasks")).find(({ title }) => title.includes("still closed"))?.dueDate,
    )
  }
  expect(reminded).toEqual(["2027-01-10", "2027-01-10", "2027-01-17"])
})

describe("the calendar", () => {
  test("lists countries and regions in the owner's language", async () => {
    expect(await world.call(OWNER, "listRegions", { locale: "de", country: "de" })).toMatchObject({
      countries: { AT: "Österreich" },
      regions: { SN: "Sachsen" },
    })
    expect(
      (await world.call(OWNER, "listRegions", { locale: "en", country: "ZZ" })).regions,
    ).toEqual({})
  })

  test("gives a British project its Mother's Day a week ahead, with the day, season and town", async () => {
    world.time = new Date("2027-02-25T08:00:00Z")
    projectId = await world.addProject({ ...PLUMBER, timeZone: "Europe/London" })
    const text = "Mother’s Day is on Sunday 7 March. Run her a bath."
    world.model.script("occasions", {
      ideas: [{ topic: "Mother's Day", title: "A bath for mum", reason: "It suits." }],
    })
    world.model.script("post", { text })
    await start()

    expect((await world.project(projectId)).country).toBe("GB")
    expect(world.briefs("occasions")[0].occasions.join()).not.toContain("Good Friday")
    expect(world.briefs("ideas")[0]).toMatchObject({
      day: "Friday 2027-02-26",
      season: "winter",
      town: "Leeds",
    })
    expect(world.briefs("post").map(({ occasion }) => occasion)).toEqual([
      "Mother’s Day is on Sunday 7 March.",
      undefined,
    ])
    expect((await world.waiting())[0]).toMatchObject({ title: "A bath for mum", text, flags: [] })
  })

  test("plans nothing for a day of mourning, and promises no hours on a holiday", async () => {
    world.time = new Date("2027-03-25T08:00:00Z")
    world.model.script(
      "post",
      { text: "We are open on Monday as usual." },
      { text: "We wish you a happy Easter." },
    )
    await start()
    expect((await world.plan()).map(({ date }) => date)).toEqual([
      "2027-03-27",
      "2027-03-29",
      "2027-03-31",
    ])
    expect(await world.waiting()).toMatchObject([{ text: "We wish you a happy Easter." }])
  })
})

describe("the question of the week", () => {
  const questions = async () =>
    (await world.all("tasks")).filter(({ kind }) => kind === "answerQuestion")
  async function askedOn(day) {
    world.time = new Date(`${day}T05:00:00Z`)
    await world.settle()
    return (await questions()).filter(({ done }) => !done)
  }
  beforeEach(start)

  test("comes once a week, lapses if it is ignored, and asks about a coming holiday", async () => {
    expect(await questions()).toEqual([])
    expect(await askedOn("2027-01-10")).toMatchObject([
      { minutes: 2, targetType: "plan", question: { en: expect.stringMatching(/^What's new/) } },
    ])
    expect(await askedOn("2027-01-12")).toHaveLength(1)
    expect(await askedOn("2027-01-14")).toEqual([])
    expect(await askedOn("2027-03-14")).toMatchObject([
      { question: { en: "Are you open on Good Friday, Friday 26 March?" } },
    ])
    expect(await askedOn("2027-03-23")).toMatchObject([
      { question: { en: "Are you open on Easter Monday, Monday 29 March?" } },
    ])
  })

  test("about a holiday can be answered with a mere no, which supports that day alone", async () => {
    const [{ id: questionId }] = await askedOn("2027-03-18")
    const stories = ["Good Friday, 26 March", "Thursday, 25 March"].map((day) => ({
      title: "Closed",
      text: `We are closed on ${day}.`,
    }))
    const notes = [{ kind: "closed", quote: "No", from: "2027-03-26" }]
    const { cards } = await world.tell(projectId, "No", { notes, stories }, { questionId })
    const drafts = await Promise.all(cards.map(({ refId }) => world.draft(refId)))
    expect(drafts.map(({ flags }) => flags.length)).toEqual([0, 1])
  })

  test("stays with a note that doesn't name its day, also for the model and after a change", async () => {
    const [{ id: questionId, question }] = await askedOn("2027-03-18")
    const quotes = ["Yes.", "Taps are half price until 26 March."]
    const notes = quotes.map((quote) => ({ kind: "news", quote, until: "2027-03-26" }))
    const { noted } = await world.tell(projectId, quotes.join(" "), { notes }, { questionId })
    const changed = { projectId, kind: "news", text: "Yes, all day.", until: "2027-03-26" }
    await world.call(OWNER, "saveNote", { ...changed, noteId: noted[0].noteId })
    await askedOn("2027-03-21")

    expect(world.briefs("post").at(-1).notes.sort()).toEqual([
      `${question.en} Yes, all day. (until Friday 2027-03-26)`,
      `${quotes[1]} (until Friday 2027-03-26)`,
    ])
  })

  test("for a photo puts the answer into the planned story", async () => {
    await askedOn("2027-01-10")
    const [{ id: questionId, targetId, question }] = await askedOn("2027-01-17")
    const item = await world.store.require(OWNER, "planItems", targetId)
    const picture = await world.addPhoto(projectId)
    const answer = await world.tell("all", "", {}, { questionId, pictureIds: [picture.id] })

    expect(question.en).toContain(item.title)
    expect(await questions()).toMatchObject([{ done: true }])
    expect(await world.draft(answer.cards[0].refId)).toMatchObject({
      planItemId: item.id,
      scheduledAt: item.at,
      media: [{ pictureId: picture.id, alt: item.title }],
    })
  })
})
