import { spendAllowance } from "@functions/platform/limits/allowances"
import { World } from "../support/world"
import { outcome, race } from "./support"

const allowances = { projects: 1, modelCallsPerDay: 3, transcriptionsPerDay: 1 }
let world: World

const callModel = (uid = "owner") => spendAllowance(world.runtime, uid, "modelCallsPerDay")

beforeEach(async () => {
  world = new World()
  await world.addOwner("owner", { allowances })
})
afterEach(() => world.close())

test("racing calls get exactly the allowance, and the refusal names it", async () => {
  expect(await race(10, () => callModel())).toEqual({ ok: 3, allowance: 7 })
  await expect(callModel()).rejects.toMatchObject({
    details: { reason: "allowance", allowance: "modelCallsPerDay", limit: 3 },
  })
})

test("each allowance and each account counts for itself", async () => {
  await world.addOwner("neighbour", { allowances })
  await race(3, () => callModel())
  expect(await outcome(callModel("neighbour"))).toBe("ok")
  expect(await outcome(spendAllowance(world.runtime, "owner", "transcriptionsPerDay"))).toBe("ok")
})

test("an allowance is whole again at midnight UTC", async () => {
  await race(3, () => callModel())
  world.time = new Date("2027-01-07T23:59:59.999Z")
  expect(await outcome(callModel())).toBe("allowance")
  world.advance(1)
  expect(await race(4, () => callModel())).toEqual({ ok: 3, allowance: 1 })
})

test("a raised allowance holds at once, and refused calls took none of it", async () => {
  await race(8, () => callModel())
  await world.store.account("owner").update({ "allowances.modelCallsPerDay": 5 })
  expect(await race(3, () => callModel())).toEqual({ ok: 2, allowance: 1 })
})

test("an account that is closing has none", async () => {
  await world.addOwner("owner", { status: "closing" })
  expect(await outcome(callModel())).toBe("allowance")
})
