import { DAY_MS, MINUTE_MS } from "@domain/utils/days"
import { jobsOf } from "@functions/platform/jobs/job"
import { AgentWorld, OWNER } from "./agent/agentWorld"

jest.mock("firebase-functions/logger")

let world: AgentWorld
let projectId: string
beforeEach(async () => {
  world = await AgentWorld.open()
  projectId = await world.begin()
})
afterEach(() => world.close())

/** The due jobs meet a malformed document, as after a slip in the console, which is then undone. */
async function runWhileDamaged(name, id) {
  const ref = world.store.doc(OWNER, name, id)
  const intact = (await ref.get()).data()
  await ref.update({ createdAt: "yesterday" })
  await world.settle()
  await ref.set(intact)
  world.advance(MINUTE_MS)
  await world.settle()
}

test("a project's recurring jobs outlast its being malformed", async () => {
  world.advance(DAY_MS)
  await runWhileDamaged("projects", projectId)
  const { docs } = await jobsOf(world.store).get()
  expect(docs.map((job) => job.get("kind"))).toEqual(["figures", "plan", "replies"])
})

test.each([
  ["drafts", "id"],
  ["projects", "projectId"],
  ["channels", "channelId"],
])("an approved post outlasts a malformed document among the %s", async (name, field) => {
  const [draft] = await world.waiting()
  await world.call(OWNER, "approveDraft", { draftId: draft.id, revision: 1, now: true })
  await runWhileDamaged(name, draft[field])
  expect(world.mastodon.sent()).toMatchObject([{ text: draft.text }])
})

test("a rewrite outlasts its draft's being malformed", async () => {
  const [{ id }] = await world.waiting()
  await world.call(OWNER, "rewriteDraft", { draftId: id, revision: 1, wish: "Shorter" })
  await runWhileDamaged("drafts", id)
  expect(await world.draft(id)).toMatchObject({ status: "waiting", revision: 2 })
})
