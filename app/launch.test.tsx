import { show, shows } from "../test/app/screens"
import { TestPhone } from "../test/app/TestPhone"
import { aTask } from "../test/support/rows"
import { Sessions } from "./services/workspace/Sessions"

/** A restart that has not painted yet. */
async function restarted() {
  const phone = await TestPhone.signedIn()
  const connect = jest.spyOn(phone.hosted, "connect")
  jest.spyOn(Sessions.prototype, "goLive").mockResolvedValueOnce()
  await phone.start()
  return { phone, connect }
}

test("a restart has the saved tasks at once, and connects when Today has shown", async () => {
  const { phone, connect } = await restarted()
  expect(phone.workspace.server.lists.cache.find("tasks", aTask().id)).toEqual(aTask())
  expect(connect).not.toHaveBeenCalled()

  phone.server.put("tasks", aTask({ id: "new", title: "Came overnight" }))
  await show(phone)
  expect(connect).toHaveBeenCalledTimes(1)
  expect(shows("Came overnight")).toBe(true)
})

test("a sign-out ahead of that still reaches the server", async () => {
  const { phone } = await restarted()
  await phone.app.sessions.signOut()
  expect(phone.server.connection.signOut).toHaveBeenCalledTimes(1)
  expect(phone.workspace).toBeUndefined()
})
