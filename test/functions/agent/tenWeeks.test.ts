import { groupByStory } from "@domain/story"
import { dayIn, daysFrom, instantAt } from "@domain/utils/days"
import { sum } from "@domain/utils/sum"
import { AgentWorld, OWNER } from "./agentWorld"
import { startBlog } from "./blog"

const SALON = {
  name: "Salon Mira",
  description:
    "A hair salon in Leipzig. We offer cuts, colour and bridal styling. A cut costs 28 €.",
  language: "en",
  timeZone: "Europe/Berlin",
}
const DAYS = daysFrom("2027-01-25", 70)
const CLOSURE = { from: "2027-03-01", until: "2027-03-13" }
const OFFER_ENDS = "2027-02-14"
const PRICE_CHANGES = "2027-02-18"
const NOTES = {
  "2027-01-26": { kind: "rule", quote: "Never say cheap.", words: ["cheap"] },
  "2027-01-28": { kind: "news", quote: "Colour is 20% off until 14 February.", until: OFFER_ENDS },
  [PRICE_CHANGES]: { kind: "news", quote: "A cut costs 32 € now." },
  "2027-02-27": { kind: "closed", quote: "We are closed from 1 to 13 March.", ...CLOSURE },
}
const ARTICLES = {
  "2027-02-02": "Winter care",
  "2027-03-04": "Our new chairs",
  "2027-03-23": "Spring colours",
}

let world: AgentWorld
let blog: Awaited<ReturnType<typeof startBlog>>
/** Every draft that was still to go out, as it stood at the end of each day. */
const open = []
const minutes = []
const dayOf = ({ scheduledAt }) => dayIn(scheduledAt, SALON.timeZone)

async function at(day, time) {
  world.time = instantAt(day, time, SALON.timeZone)
  await world.settle()
}

/** A model that learns nothing: it states the offer and the old price for ever, and likes "cheap". */
async function stubbornPost() {
  const { prompt } = world.model.requests.at(-1)
  const { title, occasion, day } = world.briefs("post").at(-1)
  const claims = ["Colour is 20% off.", "A cut costs 28 €.", "It is cheap.", ""]
  const claim = prompt.includes("rejected.")
    ? ""
    : (claims[DAYS.indexOf(day.split(" ")[1]) % claims.length] ?? "")
  return { text: `${occasion ?? `${title}.`} ${claim}`, poster: "From the salon" }
}

/** The owner approves what has no flag and drops the rest. */
async function ownerDecides() {
  for (const { id: draftId, revision, flags } of await world.waiting()) {
    await world.call(OWNER, flags.length > 0 ? "dropDraft" : "approveDraft", { draftId, revision })
  }
}

async function ownerDoesTasks() {
  const [tasks, scheduled] = await Promise.all([
    world.store.list(OWNER, "openTasks", {}),
    world.store.list(OWNER, "scheduled", { scope: "all" }),
  ])
  const inDoubt = scheduled.filter(({ id }) =>
    tasks.some(({ kind, targetId }) => kind === "checkApproved" && targetId === id),
  )
  for (const draft of scheduled) {
    if (inDoubt.some(({ storyId }) => storyId === draft.storyId))
      await world.call(OWNER, "stopDraft", { draftId: draft.id })
    else if (draft.handedOverAt) await world.call(OWNER, "confirmPosted", { draftId: draft.id })
    else open.push(draft)
  }
}

beforeAll(async () => {
  world = await AgentWorld.open()
  blog = await startBlog({ slug: "welcome", title: "Welcome", text: "Our blog begins." })
  world.model.script("post", ...Array(200).fill(stubbornPost))
  world.time = instantAt(DAYS[0], "05:00", SALON.timeZone)
  const projectId = await world.addProject({ ...SALON, website: blog.url })
  await world.addPlaces(projectId, "instagram", "facebook", "googleBusiness")

  for (const day of DAYS) {
    if (ARTICLES[day])
      blog.entries.unshift({
        slug: day,
        title: ARTICLES[day],
        text: "Read all about it here.",
        at: world.time,
      })
    await at(day, "06:00")
    await ownerDecides()
    if (NOTES[day]) await world.tell(projectId, NOTES[day].quote, { notes: [NOTES[day]] })
    await at(day, "21:00")
    await ownerDoesTasks()
    minutes.push(
      sum(
        await world.store.find(OWNER, "tasks", { filters: [["dueDate", "==", day]] }),
        (task) => task.minutes,
      ),
    )
  }
}, 440_000)
afterAll(() => Promise.all([world.close(), blog.close()]))

test.each([
  ["the ended offer", "20%", (day) => day > OFFER_ENDS],
  ["the old price", "28 €", (day) => day > PRICE_CHANGES],
])(
  "no draft states %s unflagged, though it went out while it was true",
  async (_, claim, isStale) => {
    const stating = (await world.all("drafts")).filter(({ text }) => text.includes(claim))
    const stale = stating.filter((draft) => isStale(dayOf(draft)))

    expect(stale.length).toBeGreaterThan(5)
    expect(
      stale.filter(
        ({ flags, status }) =>
          status === "posted" || !flags.some(({ text }) => text.includes(claim)),
      ),
    ).toEqual([])
    expect(stating.filter(({ status }) => status === "posted")).not.toEqual([])
  },
)

test("nothing that is written after the rule says “cheap”", async () => {
  const drafts = (await world.all("drafts")).filter(({ createdAt }) => createdAt > "2027-01-27")
  expect(drafts.filter(({ text }) => text.includes("cheap"))).toEqual([])
  expect(
    world.model.requests.filter(({ prompt }) => /rejected\..*cheap/.test(prompt)).length,
  ).toBeGreaterThan(5)
})

test("nothing of the agent's own is due in the closure, and a return follows", async () => {
  const isClosed = (draft) => CLOSURE.from <= dayOf(draft) && dayOf(draft) <= CLOSURE.until
  const drafts = await world.all("drafts")
  const [first] = drafts
    .filter((draft) => draft.topic && dayOf(draft) > CLOSURE.until)
    .sort((a, b) => a.scheduledAt.localeCompare(b.scheduledAt))

  expect(open.filter(isClosed)).toEqual([])
  expect(drafts.filter(isClosed)).toMatchObject(Array(3).fill({ failure: { reason: "stopped" } }))
  expect([first.title, dayOf(first)]).toEqual(["We're back", "2027-03-15"])
})

test("each article has one story", async () => {
  const stories = groupByStory(await world.all("drafts")).filter((story) =>
    story.some(({ text }) => text.includes(blog.url)),
  )
  expect(stories.map(([{ title }]) => title).sort()).toEqual(Object.values(ARTICLES).sort())
})

test.each([
  ["Valentine", "2027-02-05", "2027-02-09"],
  ["Easter", "2027-03-19", "2027-03-23"],
])("%s reaches a post's prompt about a week ahead", (name, earliest, latest) => {
  const days = world
    .briefs("post")
    .filter(({ occasion }) => occasion?.includes(name))
    .map(({ day }) => day.split(" ")[1])
  expect(new Set(days).size).toBe(1)
  expect(earliest <= days[0] && days[0] <= latest).toBe(true)
})

test("an ordinary day asks for at most ten minutes", () => {
  const ordinary = minutes.filter((_, index) => index > 0 && !NOTES[DAYS[index]])
  expect(Math.max(...ordinary)).toBeGreaterThan(5)
  expect(Math.max(...ordinary)).toBeLessThanOrEqual(10)
})
