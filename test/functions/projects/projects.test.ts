import { randomUUID } from "node:crypto"
import { siteRef } from "@functions/figures/sites"
import { jobsOf } from "@functions/platform/jobs/job"
import { aProject, NOW } from "../../support/rows"
import { outcome, race } from "../accounts/support"
import { World } from "../support/world"

const details = {
  name: "Rohr & Söhne",
  description: "We mend pipes in Halle.",
  language: "de",
  timeZone: "Europe/Berlin",
}
let world: World

async function save(fields = {}) {
  const { projectId } = await world.call("owner", "saveProject", { ...details, ...fields })
  return world.store.require("owner", "projects", projectId)
}
const saveAnother = () => save({ name: randomUUID() })
const site = async (siteKey: string) => (await siteRef(world.store, siteKey).get()).data()
const jobs = async () => (await jobsOf(world.store).get()).docs.map((job) => job.data())

beforeEach(async () => {
  world = new World()
  await world.addOwner()
})
afterEach(() => world.close())

test("a new project is active, and has Stats and a site key of its own", async () => {
  const project = await save({ name: ` ${details.name} `, timeZone: "europe/berlin" })
  expect(project).toMatchObject({ ...details, active: true, channelIds: [], createdAt: NOW })
  expect(await world.store.read("owner", "stats", project.id)).toBeDefined()
  expect(await site(project.siteKey)).toMatchObject({ uid: "owner", projectId: project.id })
  expect((await saveAnother()).siteKey).not.toBe(project.siteKey)
})

test.each([
  ["example.com", "https://example.com/"],
  ["https://www.example.com/", "https://www.example.com/"],
  [" WWW.Example.com/Shop ", "https://www.example.com/Shop"],
  ["bäckerei.example", "https://xn--bckerei-5wa.example/"],
  ["", undefined],
  ["  ", undefined],
  [null, undefined],
])("the website %p is saved as %p", async (website, saved) => {
  expect((await save({ website })).website).toBe(saved)
})

test.each([
  ["name", " "],
  ["description", ""],
  ["timeZone", "Europe/Leipzig"],
  ["color", "green"],
  ["country", "XX"],
  ["region", "Kent"],
  ["website", "bakery"],
  ["website", "my bakery.com"],
  ["website", "info@example.com"],
  ["website", "ftp://example.com"],
  ["website", "javascript:alert(1)"],
])("a refusal names the %s when it is %p", async (field, value) => {
  await expect(save({ [field]: value })).rejects.toMatchObject({
    details: { reason: "invalid", field },
  })
})

test("editing keeps the strategy, the channels, the pause and the site key", async () => {
  const before = aProject({
    active: false,
    strategy: {
      audience: "Locals",
      tone: "Warm",
      topics: ["Rye"],
      facts: [],
      hashtags: [],
      rhythms: [],
    },
  })
  await world.put("owner", "projects", before)

  const website = "https://example.com/"
  expect(await save({ projectId: "bakery", website })).toEqual({ ...before, ...details, website })
  expect(await site(before.siteKey)).toMatchObject({ website })
  expect(await save({ projectId: "bakery", website: "" })).toEqual({ ...before, ...details })
  expect(await site(before.siteKey)).not.toHaveProperty("website")
})

test("an edit has the agent look at the project at once", async () => {
  await world.put("owner", "projects", aProject())
  await save({ projectId: "bakery" })
  expect(await jobs()).toContainEqual({
    uid: "owner",
    kind: "plan",
    targetId: "bakery",
    dueAt: NOW,
    awaited: true,
  })
})

test("saving a new project twice, as after a lost answer, makes one", async () => {
  expect((await save()).id).toBe((await save()).id)
  expect(await world.store.list("owner", "projects", {})).toHaveLength(1)
})

test("the allowance holds against racing saves, and a deletion frees a place", async () => {
  await world.store.account("owner").update({ "allowances.projects": 2 })
  const { id: projectId } = await save()
  expect(await race(3, saveAnother)).toEqual({ ok: 1, allowance: 2 })
  await expect(saveAnother()).rejects.toMatchObject({
    details: { allowance: "projects", limit: 2 },
  })

  expect(await outcome(save({ projectId }))).toBe("ok")
  await world.call("owner", "deleteProject", { projectId })
  expect(await outcome(save())).toBe("ok")
})

test("pausing ends the agent's jobs, and resuming starts the agent at once", async () => {
  await world.put("owner", "projects", aProject())
  await world.call("owner", "setProjectActive", { projectId: "bakery", active: false })
  expect(await world.store.read("owner", "projects", "bakery")).toEqual(aProject({ active: false }))
  await world.settle()
  expect(await jobs()).toEqual([])

  await world.call("owner", "setProjectActive", { projectId: "bakery", active: true })
  expect(await jobs()).toMatchObject([
    { kind: "plan", targetId: "bakery", dueAt: NOW },
    { kind: "replies", targetId: "bakery", dueAt: NOW },
  ])
})

test("colour, country and region stay unless given, and a region ends with its country", async () => {
  const { id: projectId, country } = await save({ color: "#0F766E" })
  expect(country).toBe("DE")
  await save({ projectId, region: "sn" })
  expect(await save({ projectId })).toMatchObject({ color: "#0f766e", country: "DE", region: "SN" })
  expect(await save({ projectId, country: "AT" })).not.toHaveProperty("region")
  await save({ projectId, country: "DE", region: "BY" })
  expect(await save({ projectId, region: "" })).not.toHaveProperty("region")
})

test("another website has not been reporting, but the same one under www has", async () => {
  const { id: projectId } = await save({ website: "example.com" })
  await world.store.doc("owner", "stats", projectId).update({ firstVisitAt: NOW })
  const reportsSince = async (website: string) => {
    await save({ projectId, website })
    return (await world.store.require("owner", "stats", projectId)).firstVisitAt
  }
  expect(await reportsSince("www.example.com/shop")).toBe(NOW)
  expect(await reportsSince("other.example")).toBeUndefined()
})
