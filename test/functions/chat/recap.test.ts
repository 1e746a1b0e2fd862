import { aDraft, someStats } from "../../support/rows"
import { AgentWorld, OWNER } from "../agent/agentWorld"

let world: AgentWorld
let projectId: string
beforeEach(async () => {
  world = await AgentWorld.open()
  projectId = await world.addProject()
  await world.addManual(projectId)
})
afterEach(() => world.close())

const post = (title, postedAt, fields = {}) =>
  aDraft({
    id: title.replace(" ", "-"),
    title,
    projectId,
    status: "posted",
    postedAt: `${postedAt}:00.000Z`,
    ...fields,
  })

async function recapOn(day) {
  world.time = new Date(`${day}T06:00:00Z`)
  await world.settle()
  return (await world.store.list(OWNER, "messages", { scope: projectId, limit: 1 }))[0]
}

test.each(["2027-01-11", "2027-01-12"])("the recap of %s covers Monday to Sunday", async (day) => {
  const visits = { "2026-12-28": 10, "2027-01-04": 12, "2027-01-10": 3, "2027-01-11": 99 }
  const visitorsDaily = Object.entries(visits).map(([date, count]) => ({ date, count }))
  await world.put(OWNER, "stats", someStats({ id: projectId, projectId, visitorsDaily }))
  await world.put(
    OWNER,
    "drafts",
    post("Sunday before", "2027-01-03T20:00"),
    post("Monday", "2027-01-04T09:00"),
    post("Sunday", "2027-01-10T20:00"),
    post("Monday after", "2027-01-11T01:00"),
  )
  const { text, cards } = await recapOn(day)
  expect(text).toMatch(
    /^Your week: you published 2 posts. Your website had 15 visitors. That is 50% more/,
  )
  expect(cards).toMatchObject([
    { refId: "visitors", value: 15 },
    { refId: "postsPublished", value: 2 },
  ])
})

test("without the visitor line, the post with the most reactions did best", async () => {
  await world.put(
    OWNER,
    "drafts",
    post("Taps", "2027-01-05T09:00", { reactions: 2 }),
    post("Boilers", "2027-01-06T09:00", { reactions: 7 }),
    post("A reply", "2027-01-06T10:00", { reactions: 9, kind: "reply" }),
  )
  expect((await recapOn("2027-01-11")).text).toMatch(
    /^Your week: you published 2 posts and 1 reply. “Boilers” on .* did best, with 7 reactions.\n/,
  )
})
