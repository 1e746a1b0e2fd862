import { later, MINUTE_MS } from "@domain/utils/days"
import { CLAIM_MS, MOST_CRASHES, runJob } from "@functions/entry/dispatch/runJob"
import { WORKERS } from "@functions/entry/dispatch/workers"
import { type Job, jobRef, requestJob } from "@functions/platform/jobs/job"
import { markDueJobs } from "@functions/platform/jobs/markDueJobs"
import { World } from "./support/world"

jest.mock("firebase-functions/logger")

const job: Job = { uid: "owner", kind: "figures", targetId: "bakery" }
const worker = { run: jest.fn(), giveUp: jest.fn() }
let world: World

const stored = () => jobRef(world.store, job).get()
async function request(dueAt = world.time) {
  const batch = world.store.db.batch()
  requestJob(batch, world.store, job, dueAt)
  await batch.commit()
}

beforeEach(async () => {
  world = new World()
  await world.addOwner()
  worker.run.mockReset()
  worker.giveUp.mockReset()
  jest.spyOn(WORKERS, "figures").mockResolvedValue({ worker })
})
afterEach(() => world.close())

test("a job waits for its time, runs once and is then gone", async () => {
  await request(later(world.time, MINUTE_MS))
  await world.settle()
  expect(worker.run).not.toHaveBeenCalled()

  world.advance(MINUTE_MS)
  await world.settle()
  await world.settle()
  expect(worker.run.mock.calls).toEqual([[expect.anything(), job, expect.anything()]])
  expect((await stored()).exists).toBe(false)
})

test("of ten deliveries of one event, one does the work", async () => {
  await request()
  const event = await stored()
  await Promise.all(Array.from({ length: 10 }, () => runJob(world.runtime, event)))
  expect(worker.run).toHaveBeenCalledTimes(1)
})

test("an event that arrives only after the schedule's next mark still does the work", async () => {
  await request()
  const event = await stored()
  world.advance(MINUTE_MS)
  await markDueJobs(world.dependencies)
  await runJob(world.runtime, event)
  expect(worker.run).toHaveBeenCalledTimes(1)
})

test("a run asked for during a run follows it instead of overlapping it", async () => {
  const steps: string[] = []
  worker.run.mockImplementation(async () => void steps.push("second"))
  worker.run.mockImplementationOnce(async () => {
    await request()
    await runJob(world.runtime, await stored())
    steps.push("first")
    return later(world.time, 60 * MINUTE_MS)
  })
  await request()
  await world.settle()
  expect(steps).toEqual(["first", "second"])
})

test("the job of a process that died is picked up after its deadline", async () => {
  await request()
  const event = await stored()
  await new Promise((begun) => {
    worker.run.mockImplementationOnce(() => new Promise(() => begun(undefined)))
    void runJob(world.runtime, event)
  })

  world.advance(CLAIM_MS - 1)
  await world.settle()
  expect(worker.run).toHaveBeenCalledTimes(1)
  world.advance(1)
  await world.settle()
  expect(worker.run).toHaveBeenCalledTimes(2)
})

test("five crashes end a job, and its worker gets to say so", async () => {
  worker.run.mockRejectedValue(new Error("crash"))
  await request()
  for (let minute = 0; minute < 8; minute++) {
    await world.settle()
    world.advance(MINUTE_MS)
  }
  expect(worker.run).toHaveBeenCalledTimes(MOST_CRASHES)
  expect(worker.giveUp).toHaveBeenCalledTimes(1)
  expect((await stored()).exists).toBe(false)
})

test("a job is kept until its worker has been able to say that it gave up", async () => {
  worker.giveUp.mockRejectedValueOnce(new Error("crash"))
  await request()
  await jobRef(world.store, job).update({ attempts: MOST_CRASHES })
  await world.settle()
  expect(worker.giveUp).toHaveBeenCalledTimes(1)
  world.advance(MINUTE_MS)
  await world.settle()
  expect(worker.giveUp).toHaveBeenCalledTimes(2)
  expect((await stored()).exists).toBe(false)
})

test("no work is done for an account that is closing", async () => {
  await world.addOwner("owner", { status: "closing" })
  await request()
  await world.settle()
  expect(worker.run).not.toHaveBeenCalled()
  expect((await stored()).exists).toBe(false)
})
