import { turnApp } from "../../../test/app/appState"
import { refused, UNREACHABLE } from "../../../test/app/MemoryServer"
import { TestPhone } from "../../../test/app/TestPhone"
import { aTask, NOW } from "../../../test/support/rows"
import { ok } from "../server/outcome"

const TASK = aTask().id
const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds)

describe("the tick queue", () => {
  test("survives a restart, sends only each task's last tick, and none that was taken back", async () => {
    const phone = await TestPhone.signedIn()
    await phone.setNetwork(false)
    for (const done of [true, false, true]) phone.state.ticks.tick(TASK, done)
    for (const done of [true, false]) phone.state.ticks.tick("other", done)
    await phone.start()
    await phone.setNetwork(true)

    expect(phone.server.on.tick.mock.calls).toEqual([[TASK, { done: true, doneAt: NOW }]])
    expect(phone.state.ticks.pending).toEqual({})
  })

  test("sends a tick that was taken back while it was under way", async () => {
    const phone = await TestPhone.signedIn()
    phone.server.on.tick.mockReturnValueOnce(
      new Promise((answer) => setTimeout(answer, 500, ok({}))),
    )
    phone.state.ticks.tick(TASK, true)
    phone.state.ticks.tick(TASK, false)
    await pass(500)
    expect(phone.server.on.tick.mock.calls.map(([, { done }]) => done)).toEqual([true, false])
    expect(phone.state.ticks.pending).toEqual({})
  })

  test("sends a tick again whose answer was lost, and says nothing", async () => {
    const phone = await TestPhone.signedIn()
    phone.server.on.tick.mockReturnValueOnce(UNREACHABLE)
    phone.state.ticks.tick(TASK, true)
    await pass(5000)
    expect(phone.server.rows("tasks")).toMatchObject([{ done: true }])
    expect(phone.state.toast.message).toBeUndefined()
  })

  test("keeps a tick that met an expired session for the next sign-in", async () => {
    const phone = await TestPhone.signedIn()
    phone.server.on.tick.mockReturnValueOnce({ kind: "expired" })
    phone.state.ticks.tick(TASK, true)
    await pass()
    expect(phone.workspace).toBeUndefined()
    await phone.signIn()
    expect(phone.server.rows("tasks")).toMatchObject([{ done: true }])
  })

  test("goes on after a refused tick", async () => {
    const phone = await TestPhone.signedIn()
    phone.server.on.tick.mockReturnValueOnce(refused({ reason: "notFound" }))
    phone.state.ticks.tick("gone", true)
    phone.state.ticks.tick(TASK, true)
    await pass()
    expect(phone.server.rows("tasks")).toMatchObject([{ done: true }])
    expect(phone.state.ticks.pending).toEqual({})
  })
})

describe("a server that is away while the phone has a network", () => {
  async function cutOff() {
    const phone = await TestPhone.signedIn()
    phone.server.reachable = false
    phone.workspace.server.lists.follow("task", { id: TASK })
    await pass(60_000)
    expect(phone.workspace.server.online).toBe(false)
    return phone
  }

  test("is found again by itself, and its listeners reopen", async () => {
    const phone = await cutOff()
    phone.server.reachable = true
    await pass(10_000)
    expect(phone.workspace.server.online).toBe(true)
    expect(phone.workspace.server.lists.cache.find("tasks", TASK)).toEqual(aTask())
  })

  test("is left alone in the background, and tried at once on return", async () => {
    const phone = await cutOff()
    turnApp("background")
    phone.server.reachable = true
    await pass(60_000)
    expect(phone.workspace.server.online).toBe(false)
    turnApp("active")
    await pass()
    expect(phone.workspace.server.online).toBe(true)
  })
})

test("an account that was deleted on the web leads back to Sign-in", async () => {
  const phone = await TestPhone.signedIn()
  phone.server.on.describeServer.mockReturnValueOnce(refused({ reason: "noAccount" }))
  await phone.start()
  expect(phone.workspace).toBeUndefined()
})
