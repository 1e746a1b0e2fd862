import { DAY_MS, MINUTE_MS } from "@domain/days"
import { jobsOf } from "@functions/jobs/job"
import { Agency, OWNER } from "./agent/agency"

jest.mock("firebase-functions/logger")

let agency: Agency
let projectId: string
beforeEach(async () => {
  agency = await Agency.open()
  projectId = await agency.begin()
})
afterEach(() => agency.close())

/** The due jobs meet a malformed document, as after a slip in the console, which is then undone. */
async function runWhileDamaged(name, id) {
  const ref = agency.store.doc(OWNER, name, id)
  const intact = (await ref.get()).data()
  await ref.update({ createdAt: "yesterday" })
  await agency.settle()
  await ref.set(intact)
  agency.advance(MINUTE_MS)
  await agency.settle()
}

test("a project's recurring jobs outlast its being malformed", async () => {
  agency.advance(DAY_MS)
  await runWhileDamaged("projects", projectId)
  const { docs } = await jobsOf(agency.store).get()
  expect(docs.map((job) => job.get("kind"))).toEqual(["figures", "plan", "replies"])
})

test.each([
  ["drafts", "id"],
  ["projects", "projectId"],
  ["channels", "channelId"],
])("an approved post outlasts a malformed document among the %s", async (name, field) => {
  const [draft] = await agency.waiting()
  await agency.call(OWNER, "approveDraft", { draftId: draft.id, revision: 1, now: true })
  await runWhileDamaged(name, draft[field])
  expect(agency.mastodon.sent()).toMatchObject([{ text: draft.text }])
})

test("a rewrite outlasts its draft's being malformed", async () => {
  const [{ id }] = await agency.waiting()
  await agency.call(OWNER, "rewriteDraft", { draftId: id, revision: 1, wish: "Shorter" })
  await runWhileDamaged("drafts", id)
  expect(await agency.draft(id)).toMatchObject({ status: "waiting", revision: 2 })
})
