import { randomUUID } from "node:crypto"
import { forgetTodaysReading } from "@dev/desk/agentWork"
import { DAY_MS, later } from "@domain/utils/days"
import { AgentWorld, OWNER, PLUMBER } from "./agentWorld"
import { startBlog } from "./blog"

jest.mock("firebase-functions/logger")

let world: AgentWorld
let blog: Awaited<ReturnType<typeof startBlog>>
let projectId: string

const entry = (slug, fields = {}) => ({
  slug,
  title: `All about ${slug}`,
  text: `We fit ${slug} for £340. Ask us.`,
  ...fields,
})
const articleTitles = async () =>
  (await world.all("drafts"))
    .map(({ title }) => title)
    .filter((title) => title.startsWith("All about"))
    .sort()

async function readFeedAgain() {
  await forgetTodaysReading(world.runtime, OWNER, projectId)
  await world.run("plan", projectId)
}

beforeEach(async () => {
  world = await AgentWorld.open()
  blog = await startBlog(entry("drains", { id: "1" }), entry("taps", { id: "2" }))
  projectId = await world.addProject({ ...PLUMBER, website: blog.url })
  await world.addPlaces(projectId, "facebook")
  await world.settle()
})
afterEach(() => Promise.all([world.close(), blog.close()]))

test("a new entry is read, and becomes one story with its link and picture", async () => {
  blog.entries.unshift(entry("showers"))
  world.model.script("post", { text: "We fit showers for £340, and baths for £500." })
  await world.wakeUp()
  await world.wakeUp()

  const [draft, ...others] = (await world.waiting()).filter(({ title }) =>
    title.startsWith("All about"),
  )
  expect(others).toEqual([])
  expect(draft).toMatchObject({
    text: `We fit showers for £340, and baths for £500.\n\n${blog.url}/showers?np=${draft.linkTag}`,
    flags: [{ text: "£500" }],
    media: [{ alt: "Our work", pictureId: expect.any(String) }],
  })
})

test("if the model fails, the headline and the link make the story", async () => {
  blog.entries.unshift(entry("showers"))
  world.model.script("post", "", "")
  await readFeedAgain()
  expect((await world.waiting()).map(({ text }) => text.split("?")[0])).toContain(
    `All about showers\n\n${blog.url}/showers`,
  )
})

test("a value that the post states twice is supported by both of its sentences", async () => {
  const text = "Version 2.4 gives every boiler a timer."
  blog.entries.unshift(
    entry("app", { title: "All about Heat 2.4", text: `${text} It took 9 months.` }),
  )
  world.model.script("post", { text: `All about Heat 2.4! ${text}` })
  await readFeedAgain()

  const draft = (await world.waiting()).find(({ title }) => title === "All about Heat 2.4")
  expect(draft).toMatchObject({ flags: [], sources: [`${blog.url}/app`, draft.title, text] })
})

test("an entry's “tomorrow” counts from its own day, and its story goes out in time", async () => {
  const title = "Open workshop tomorrow"
  blog.entries.unshift(entry("workshop", { title, at: later(world.time, -DAY_MS) }))
  world.model.script("post", { text: `${title}!` }, { text: "Today we announce a workshop." })
  await readFeedAgain()

  expect(world.briefs("post").at(-1).articleDay).toBe("Wednesday 2027-01-06")
  expect((await world.waiting()).find((draft) => draft.title === title)).toMatchObject({
    text: expect.stringMatching(/^Open workshop Thursday,? 7 January\n/),
    scheduledAt: expect.stringMatching(/^2027-01-07/),
    flags: [],
  })
})

test("old, edited and renumbered entries make none, and new ones at most two a day", async () => {
  Object.assign(blog.entries[0], { slug: "gutters", title: "All about gutters" })
  Object.assign(blog.entries[1], { slug: "p-7", id: "7" })
  blog.entries.push(entry("lead", { at: new Date("2020-01-01") }))
  await world.wakeUp()
  expect(await articleTitles()).toEqual([])

  blog.entries.unshift(entry("c"), entry("b"), entry("a"))
  blog.entries.forEach((one, index) => (one.id = String(index + 1)))
  await world.wakeUp()
  expect(await articleTitles()).toEqual(["All about a", "All about b"])
  await world.wakeUp()
  expect(await articleTitles()).toEqual(["All about a", "All about b", "All about c"])
})

test("a link to the owner's site in chat or New post is read before the post is written", async () => {
  const { channelIds } = await world.project(projectId)
  await world.call(OWNER, "createPost", {
    id: randomUUID(),
    projectId,
    channelIds,
    text: `${blog.url}/taps`,
    agentWrites: true,
  })
  await world.settle()
  await world.tell(projectId, `Post about ${blog.url}/drains`, {
    stories: [{ title: "Drains", text: "Look at this page." }],
  })

  expect(world.briefs("news").map(({ article }) => article)).toEqual(
    ["taps", "drains"].map((slug) => expect.stringContaining(`We fit ${slug} for £340.`)),
  )
})
