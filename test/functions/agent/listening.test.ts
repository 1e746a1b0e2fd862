import { type ForumStandIn, startForum } from "@dev/standIns/forum"
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from "@domain/utils/days"
import { AgentWorld, OWNER } from "./agentWorld"

const HELP = { reason: "We can help.", canHelp: true, text: "Bleed the radiator first." }

let world: AgentWorld
let forum: ForumStandIn
let projectId: string
beforeEach(async () => {
  world = await AgentWorld.open()
  forum = await startForum({}, () => world.time)
  projectId = await world.addProject()
  const channel = { projectId, type: "manual", name: "Leeds DIY", audience: "community" }
  await world.call(OWNER, "connectChannel", { ...channel, feed: forum.boardUrl("diy") })
  await world.settle()
})
afterEach(() => Promise.all([world.close(), forum.close()]))

async function repliesAfter(milliseconds: number) {
  world.advance(milliseconds)
  await world.run("replies", projectId)
  return (await world.all("drafts")).filter(({ kind }) => kind === "reply")
}

test("a new question gets one reply that says who is writing, from hourly conditional requests", async () => {
  const { url } = forum.ask("diy", { author: "Anna M.", title: "Cold radiator", text: "Any tips?" })
  forum.ask("diy", { author: "Ben", text: "My shed is finished." })
  forum.ask("diy", { author: "Cem", text: "Who fits taps?", at: later(world.time, -3 * DAY_MS) })
  world.model.script("reply", HELP)
  expect(await repliesAfter(59 * MINUTE_MS)).toEqual([])
  await repliesAfter(MINUTE_MS)
  expect(await repliesAfter(HOUR_MS)).toMatchObject([
    {
      text: `${HELP.text}\n\n– Hartley Plumbing`,
      sourcePost: { author: "Anna M.", text: "Cold radiator\n\nAny tips?", url },
      flags: [],
    },
  ])
  expect(world.briefs("reply")).toHaveLength(1)
  expect(forum.feedAnswers.slice(1)).toEqual([200, 200, 304])
})

test("a question for which the day has no room waits for the next, though the feed is unchanged", async () => {
  for (const author of "ab") forum.ask("diy", { author, text: "Who fits radiators?" })
  world.model.script("reply", HELP, HELP)
  // The first day's two posts leave time for one.
  expect(await repliesAfter(HOUR_MS)).toHaveLength(1)
  expect(await repliesAfter(DAY_MS)).toHaveLength(2)
  expect(forum.feedAnswers.at(-1)).toBe(304)
})

test("the owner hears once of a feed that stays broken, and not of a short outage", async () => {
  forum.down = true
  await repliesAfter(HOUR_MS)
  forum.down = false
  await repliesAfter(DAY_MS)
  forum.down = true
  await repliesAfter(HOUR_MS)
  expect(await world.feed(/feed of Leeds DIY/)).toEqual([])
  await repliesAfter(DAY_MS)
  await repliesAfter(DAY_MS)
  expect(await world.feed(/feed of Leeds DIY/)).toHaveLength(1)
})
