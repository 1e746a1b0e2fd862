import { randomUUID } from "node:crypto"
import express from "express"
import { listen } from "@dev/standIns/listen"
import { spendAllowance } from "@functions/platform/limits/allowances"
import { aProject } from "../../support/rows"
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

describe("operations that make the server call out", () => {
  const connect = (fields: object) =>
    world.call("owner", "connectChannel", { projectId: "bakery", ...fields })
  beforeEach(() => world.put("owner", "projects", aProject({ channelIds: [] })))

  test("share one allowance, failed calls included, and call nobody once it is used up", async () => {
    const requests = jest.fn((_request, response) => response.sendStatus(404))
    const site = await listen(express().use(requests))
    const hook = {
      type: "webhook",
      name: "Blog",
      address: site.url,
      token: `whsec_${"A".repeat(32)}`,
    }
    await world.store.account("owner").update({ "allowances.outsideCallsPerDay": 3 })

    const connecting = await race(6, () => connect(hook))
    const others = await Promise.all(
      [
        world.call("owner", "previewWebsite", { website: site.url }),
        world.call("owner", "saveProject", {
          projectId: "bakery",
          name: "Bakery",
          description: "Bread",
          language: "en",
          timeZone: "UTC",
          website: site.url,
        }),
        world.call("owner", "saveStrategy", { projectId: "bakery" }),
        world.call("owner", "setProjectActive", { projectId: "bakery", active: true }),
        world.call("owner", "setProjectActive", { projectId: "bakery", active: false }),
      ].map(outcome),
    )
    await site.close()
    expect(connecting).toEqual({ channelRefused: 3, allowance: 3 })
    expect(others).toEqual(["allowance", "allowance", "allowance", "allowance", "ok"])
    expect(requests).toHaveBeenCalledTimes(3)
  })

  test("count a chat message only if it may hold a link", async () => {
    await world.store.account("owner").update({ "allowances.outsideCallsPerDay": 0 })
    const send = (text: string) =>
      outcome(
        world.call("owner", "sendMessage", {
          id: randomUUID(),
          projectId: "bakery",
          text,
          locale: "en",
          timeZone: "UTC",
        }),
      )
    expect(await send("Rye costs 3.50 from 14.2. on. Post that!")).toBe("ok")
    expect(await send("Post bakery.example/rye")).toBe("allowance")
  })

  test("let an owner add ten places at once", async () => {
    expect(await race(10, (n) => connect({ type: "manual", name: `Place ${n}` }))).toEqual({
      ok: 10,
    })
  })
})
