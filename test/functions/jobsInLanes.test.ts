import { setTimeout as pause } from "node:timers/promises"
import { DAY_MS, later, MINUTE_MS } from "@domain/utils/days"
import { runUnattendedJob } from "@functions/entry/dispatch/runUnattendedJob"
import { WORKERS } from "@functions/entry/dispatch/workers"
import { type Job, jobRef, jobsOf, requestJob } from "@functions/platform/jobs/job"
import type { JobKind } from "@functions/platform/jobs/kinds"
import { markDueJobs, MOST_MARKS } from "@functions/platform/jobs/markDueJobs"
import { World } from "./support/world"

jest.mock("firebase-functions/logger")

let world: World
let begun: string[]
/** Jobs that need the model run until the test ends them. */
let end: Record<string, () => void>

beforeEach(async () => {
  world = new World()
  await world.addOwner()
  begun = []
  end = {}
  async function run(_: unknown, { kind, targetId }: Job) {
    begun.push(targetId)
    if (kind !== "plan" && kind !== "replies") return undefined
    await new Promise<void>((resolve) => (end[targetId] = resolve))
    return later(world.time, DAY_MS)
  }
  for (const kind of ["plan", "replies", "figures", "publish"] as const) {
    jest.spyOn(WORKERS, kind).mockResolvedValue({ worker: { run, giveUp: run } })
  }
})
afterEach(() => world.close())

const aJob = (kind: JobKind, targetId: string): Job => ({ uid: "owner", kind, targetId })

async function request(jobs: Job[], dueAt = world.time) {
  const batch = world.store.db.batch()
  for (const job of jobs) requestJob(batch, world.store, job, dueAt)
  await batch.commit()
}

async function untilBegun(count: number) {
  while (begun.length < count) await pause(5)
  return begun.slice(count - 1)
}

test("two mornings use the model at once; a first plan goes before the rest, and figures wait for none", async () => {
  const running: Promise<void>[] = []
  async function deliver(job: Job) {
    await request([job])
    running.push(runUnattendedJob(world.runtime, await jobRef(world.store, job).get()))
  }
  await deliver(aJob("plan", "a"))
  await deliver(aJob("replies", "b"))
  await untilBegun(2)
  await deliver(aJob("plan", "c"))
  await deliver({ ...aJob("plan", "new"), awaited: true })
  expect(await untilBegun(3)).toEqual(["new"])
  await deliver({ ...aJob("plan", "newer"), awaited: true })
  await deliver(aJob("figures", "visited"))
  expect(await untilBegun(4)).toEqual(["visited"])

  end.a()
  expect(await untilBegun(5)).toEqual(["newer"])
  end.new()
  end.newer()
  expect(await untilBegun(6)).toEqual(["c"])
  end.b()
  end.c()
  await Promise.all(running)
  expect((await jobRef(world.store, aJob("plan", "new")).get()).data()).not.toHaveProperty(
    "awaited",
  )
})

test("behind any number of mornings and a malformed job, a post and a first plan are marked", async () => {
  const mornings = Array.from({ length: MOST_MARKS.model + 5 }, (_, at) => aJob("plan", `p${at}`))
  await request(mornings, later(world.time, -MINUTE_MS))
  await request([aJob("plan", "waited-longest")], later(world.time, -DAY_MS))
  await world.store.db.doc("lanes/attended/jobs/broken").set({ dueAt: "2020", kind: "nothing" })
  await request([
    aJob("publish", "post"),
    aJob("figures", "visited"),
    { ...aJob("plan", "new"), awaited: true },
  ])
  await markDueJobs(world.dependencies)

  const { docs } = await jobsOf(world.store).get()
  const marked = docs.filter((job) => job.get("markedAt")).map((job) => job.get("targetId"))
  expect(marked).toEqual(expect.arrayContaining(["post", "visited", "new", "waited-longest"]))
  expect(marked).toHaveLength(MOST_MARKS.model + 2)
})

test("a job of format 1 keeps its time, and runs once also where its lane has the same job", async () => {
  const job = aJob("publish", "post")
  const dueAt = later(world.time, MINUTE_MS)
  await world.store.db.doc("jobs/owner.publish.post").set({ ...job, dueAt: dueAt.toISOString() })
  await request([job], dueAt)
  await world.settle()
  expect(begun).toEqual([])
  world.advance(MINUTE_MS)
  await world.settle()
  expect(begun).toEqual(["post"])
  expect((await jobsOf(world.store).get()).size).toBe(0)
})
