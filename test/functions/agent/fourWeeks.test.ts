import { isLate } from "@domain/approval"
import { dayIn, daysFrom, instantAt } from "@domain/utils/days"
import { runJob } from "@functions/entry/dispatch/runJob"
import { jobsOf } from "@functions/platform/jobs/job"
import { markDueJobs } from "@functions/platform/jobs/markDueJobs"
import { AgentWorld, BAKERY, OWNER, PLUMBER } from "./agentWorld"

jest.mock("firebase-functions/logger")

// The clocks change on the 28th.
const DAYS = daysFrom("2027-03-08", 28)
const AWAY = DAYS.slice(9, 16)
const GOOD_FRIDAY = "2027-03-26"
const OUTAGE = DAYS.slice(20, 22)
/** The first day brings the strategy, and the days after a gap bring what piled up. */
const UNUSUAL = [DAYS[0], ...AWAY, DAYS[16], DAYS[22]]

let world: AgentWorld
const projectIds = []
const approved = new Map()
const decisions = []
const mornings = []

async function at(day, time) {
  world.time = instantAt(day, time, PLUMBER.timeZone)
  await markDueJobs(world.dependencies)
  // Every event arrives twice at once, and then a third time.
  const { docs } = await jobsOf(world.store).get()
  for (const job of docs)
    await Promise.all([runJob(world.runtime, job), runJob(world.runtime, job)])
  await world.settle()
}

function strangersPost(day, index) {
  const say = (name, text) => world.mastodon.addStrangerPost({ handle: `${name}${index}`, text })
  world.time = instantAt(day, "05:00", PLUMBER.timeZone)
  if (index % 4 === 1) for (const name of "abcd") say(name, "Who services boilers? #Leeds")
  if (index % 3 === 1) say("anna", "@hartley Do you fit radiators?")
  if (index % 5 === 2) say("bernd", "@lindner Habt ihr auch Kuchen?")
}

async function ownerDecides() {
  for (const draft of await world.waiting()) {
    const { id: draftId, revision, text } = draft
    const decision = ["approve", "edit", "approve", "drop", "approve", "rewrite", "approve"][
      decisions.length % 7
    ]
    decisions.push(decision)
    if (decision === "drop") await world.call(OWNER, "dropDraft", { draftId })
    else if (decision === "rewrite")
      await world.call(OWNER, "rewriteDraft", { draftId, revision, wish: "Friendlier" })
    else {
      approved.set(draftId, decision === "edit" ? `${text} ✔` : text)
      await world.call(OWNER, "approveDraft", {
        draftId,
        revision,
        text: approved.get(draftId),
        now: isLate(draft, world.time),
      })
    }
  }
  for (const { id, handedOverAt } of await world.store.list(OWNER, "scheduled", {
    scope: "all",
  })) {
    if (handedOverAt) await world.call(OWNER, "confirmPosted", { draftId: id })
  }
}

beforeAll(async () => {
  world = await AgentWorld.open()
  world.time = instantAt(DAYS[0], "04:00", PLUMBER.timeZone)
  projectIds.push(await world.addProject(PLUMBER), await world.addProject(BAKERY))
  await world.addMastodon(projectIds[0], "hartley")
  await world.addMastodon(projectIds[1], "lindner")
  await world.addManual(projectIds[1], "Stadtteilforum", "community")

  for (const [index, day] of DAYS.entries()) {
    world.model.down = OUTAGE.includes(day)
    strangersPost(day, index)
    await at(day, "06:00")
    if (index % 7 === 3) await world.run("plan", projectIds[0])
    if (!AWAY.includes(day)) await ownerDecides()
    await at(day, "09:00")

    const [projects, plan, tasks, waiting] = await Promise.all([
      world.all("projects"),
      world.plan(),
      world.store.find(OWNER, "tasks", { filters: [["dueDate", "==", day]] }),
      world.waiting(),
    ])
    for (const project of projects) {
      const own = (rows) => rows.filter(({ projectId }) => projectId === project.id)
      mornings.push({ day, project, plan: own(plan), tasks: own(tasks), waiting: own(waiting) })
    }
  }
}, 300_000)
afterAll(() => world.close())

const repeated = (values) => values.filter((value, index) => values.indexOf(value) !== index)

test("exactly what was approved is published, once", async () => {
  const drafts = await world.all("drafts")
  const due = drafts.filter(
    ({ id, channelType, scheduledAt }) =>
      approved.has(id) && channelType === "mastodon" && new Date(scheduledAt) <= world.time,
  )
  expect(due.length).toBeGreaterThan(30)
  expect(
    world.mastodon
      .sent()
      .map(({ text }) => text)
      .sort(),
  ).toEqual(due.map(({ id }) => approved.get(id)).sort())
  expect(drafts.filter(({ id, status }) => status === "posted" && !approved.has(id))).toEqual([])
})

test("no text, title, slot or source post comes twice, and no topic twice in a row", async () => {
  const drafts = await world.all("drafts")
  expect(repeated(drafts.map(({ text, agentText }) => agentText ?? text))).toEqual([])
  expect(repeated(drafts.flatMap(({ sourcePost }) => sourcePost?.url ?? []))).toEqual([])
  for (const { plan } of mornings.slice(-2)) {
    expect(repeated(plan.map(({ title }) => title))).toEqual([])
  }
  for (const { day, plan } of mornings) {
    const ahead = plan.filter(({ date }) => date > day)
    expect(repeated(ahead.map(({ channelId, date }) => channelId + date))).toEqual([])
    expect(ahead.filter(({ topic }, index) => topic === ahead[index - 1]?.topic)).toEqual([])
  }
})

test("the plan is seven days long on every day, the outage and the absence included", () => {
  for (const { day, project, plan } of mornings) {
    const week = daysFrom(day, 7)
    const wanted = project.strategy.rhythms.flatMap(({ channelId, weekdays }) =>
      week
        .filter((date) => date !== GOOD_FRIDAY && weekdays.includes(new Date(date).getUTCDay()))
        .map((date) => `${date} ${channelId}`),
    )
    expect(wanted.length).toBeGreaterThanOrEqual(week.includes(GOOD_FRIDAY) ? 3 : 4)
    expect(plan.map(({ at, channelId }) => `${dayIn(at, project.timeZone)} ${channelId}`)).toEqual(
      expect.arrayContaining(wanted),
    )
    expect(plan.filter(({ date }) => date > week[6])).toEqual([])
  }
})

test("an ordinary day takes at most ten minutes for each project", () => {
  const minutes = mornings
    .filter(({ day }) => !UNUSUAL.includes(day))
    .map(({ tasks }) => tasks.reduce((sum, task) => sum + task.minutes, 0))
  expect(Math.max(...minutes)).toBeGreaterThan(5)
  expect(Math.max(...minutes)).toBeLessThanOrEqual(10)
})

test("a week away leaves seven posts at most", () => {
  const posts = mornings.map(({ waiting }) => waiting.filter(({ kind }) => kind !== "reply").length)
  expect(Math.max(...mornings.map(({ waiting }) => waiting.length))).toBeGreaterThanOrEqual(7)
  expect(Math.max(...posts)).toBeLessThanOrEqual(7)
})

test("each project's feed tells of the outage once", async () => {
  const told = (await world.all("activity")).filter(({ translations }) =>
    translations.en.includes("can't be reached"),
  )
  expect(told.map(({ projectId }) => projectId).sort()).toEqual([...projectIds].sort())
})
