import AsyncStorage from "@react-native-async-storage/async-storage"
import { autorun } from "mobx"
import { DAY_MS, later } from "@domain/utils/days"
import { anAnnouncement } from "../../../test/app/announcement"
import { MemoryServer, refused } from "../../../test/app/MemoryServer"
import savedByVersion1 from "../../../test/app/savedByVersion1.json"
import { OWNER, TestPhone } from "../../../test/app/TestPhone"
import { aDraft, NOW } from "../../../test/support/rows"

const STORAGE_PREFIX = "nodpost/https%3A%2F%2Fhosted.example/owner/"
const WAITING = `${STORAGE_PREFIX}lists/waiting:all`

const savedDraft = (phone) => phone.workspace.server.lists.cache.find("drafts", "dough")

/** A loaded list, an edit, half a message and a tick that could not be sent. */
async function withUnsentWork() {
  const phone = await TestPhone.signedIn()
  phone.workspace.server.lists.follow("waiting", { scope: "all", limit: 20 })
  await jest.advanceTimersByTimeAsync(0)
  await phone.setNetwork(false)
  phone.state.edits.write(aDraft(), "My own dough")
  phone.state.outbox.type("all", "About the dough")
  phone.state.ticks.tick("reviewPost-dough", true)
  return phone
}

function expectUnsentWork({ state }) {
  expect(state.edits.of("dough")).toMatchObject({ text: "My own dough", revision: 1 })
  expect(state.outbox.typed.get("all")).toBe("About the dough")
  expect(state.ticks.pending).toEqual({ "reviewPost-dough": { done: true, doneAt: NOW } })
}

test("a restart with no network has the lists and all that is unsent", async () => {
  const phone = await withUnsentWork()
  await phone.start()
  expect(savedDraft(phone)).toEqual(aDraft())
  expectUnsentWork(phone)
})

test("an expired session keeps everything for the same owner, also over a restart", async () => {
  const phone = await withUnsentWork()
  await phone.expire()
  await phone.start()
  expect(phone.workspace).toBeUndefined()
  await phone.signIn()
  expect(savedDraft(phone)).toEqual(aDraft())
  expectUnsentWork(phone)
})

test("an expired session leaves no reminder scheduled", async () => {
  const phone = await TestPhone.signedIn()
  await phone.push.setReminders([{ ...anAnnouncement(), at: later(NOW, DAY_MS).toISOString() }])
  expect(phone.push.reminders).toHaveLength(1)
  await phone.expire()
  expect(phone.push.reminders).toEqual([])
})

test.each([
  ["another user", { userId: "neighbour" }],
  ["the same id on another server", { serverUrl: "https://hosted.example/owner" }],
])("%s never has any of it, not even for a moment", async (_name, other) => {
  const phone = await withUnsentWork()
  await phone.expire()
  await phone.push.press("open", anAnnouncement())
  await phone.push.show(anAnnouncement())

  const held: string[] = []
  autorun(() => {
    const { state, workspace, push } = phone
    const lists = workspace?.server.lists.cache.client.getQueriesData({})
    if (workspace) held.push(JSON.stringify([state, state.review.draftToOpen, lists, push.shown]))
  })
  phone.server = new MemoryServer()
  await phone.setNetwork(true)
  await phone.signIn({ ...OWNER, ...other })

  expect(held).not.toEqual([])
  expect(held.join()).not.toContain("dough")
  expect(phone.server.on.tick).not.toHaveBeenCalled()
})

test("signing out wipes storage and memory, and keeps only the language", async () => {
  const phone = await withUnsentWork()
  phone.state.language.choose("de")
  await phone.app.sessions.signOut()
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify([stored, phone.state])).not.toMatch(/dough|owner/)

  await phone.start()
  expect(phone.workspace).toBeUndefined()
  expect(phone.state.language.locale).toBe("de")
})

test.each([
  ["is live", false],
  ["had expired", true],
])("a phone whose session %s wipes what it saved of a deleted account", async (_name, expired) => {
  const phone = await withUnsentWork()
  await phone.push.show(anAnnouncement())
  if (expired) await phone.expire()
  phone.server.on.describeServer.mockReturnValue(refused({ reason: "noAccount" }))
  await phone.setNetwork(true)
  if (expired) await phone.start()

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  expect(JSON.stringify([stored, phone.state])).not.toMatch(/dough|owner/)
  expect([phone.workspace, phone.push.shown.size]).toEqual([undefined, 0])
  expect(phone.state.session.accountDeleted).toBe(true)
})

test("signing out clears the notifications and unregisters the phone", async () => {
  const phone = await TestPhone.signedIn()
  phone.state.notifications.enable("this-phone")
  await phone.start()
  await phone.push.receive(anAnnouncement())
  expect(phone.server.rows("devices")).toHaveLength(1)

  await phone.app.sessions.signOut()
  await jest.advanceTimersByTimeAsync(0)
  expect(phone.server.rows("devices")).toEqual([])
  expect(phone.server.connection.signOut).toHaveBeenCalled()
  expect([phone.push.registered, phone.push.shown.size]).toEqual([false, 0])
})

test.each([
  ["cut short", '{"version":1,"data":{"key":["wai'],
  ["null", "null"],
  ["of a later format", '{"version":2,"data":{"key":["waiting","all"],"rows":[],"loadedAt":1}}'],
  ["with a bad row", '{"version":1,"data":{"key":["waiting","all"],"rows":[{}],"loadedAt":1}}'],
])("a saved list that is %s is dropped, and takes nothing with it", async (_name, damaged) => {
  const phone = await withUnsentWork()
  await AsyncStorage.setItem(WAITING, damaged)
  await phone.start()
  expect(phone.workspace.server.lists.cache.client.getQueryData(["waiting", "all"])).toBeUndefined()
  expect(await AsyncStorage.getItem(WAITING)).toBeNull()
  expectUnsentWork(phone)
})

test("a value that the system can't read doesn't keep the app from starting", async () => {
  const phone = await withUnsentWork()
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("Row too big"))
  await phone.start()
  await phone.signIn()
  expectUnsentWork(phone)
})

test("a live draft wins over a saved one after the clock was set back", async () => {
  const phone = await withUnsentWork()
  phone.state.edits.forget("dough")
  phone.server.put("drafts", { id: "dough", revision: 2 })
  jest.setSystemTime(later(NOW, -DAY_MS))
  await phone.start()
  phone.workspace.server.lists.follow("draft", { id: "dough" })
  await phone.setNetwork(true)
  expect(savedDraft(phone).revision).toBe(2)
})

test("the edit of a draft that was handled elsewhere is forgotten", async () => {
  const phone = await withUnsentWork()
  phone.server.put("drafts", { id: "dough", status: "dropped" })
  await phone.setNetwork(true)
  expect(phone.state.edits.draftIds).toEqual([])
})

// Phones hold this. If the test fails, migrate the data and leave the fixture as it is.
test("what version 1 saved still opens", async () => {
  await AsyncStorage.multiSet(
    Object.entries(savedByVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  )
  const phone = new TestPhone()
  await phone.setNetwork(false)
  await phone.start()

  expect(phone.workspace.identity).toEqual(OWNER)
  expect(savedDraft(phone)).toMatchObject({ text: "Our dough rested all night.", revision: 1 })
  expectUnsentWork(phone)
  expect(phone.state.outbox.messages).toMatchObject({ lost: { text: "Hello", state: "failed" } })
  expect(JSON.parse(JSON.stringify(phone.state))).toMatchObject({
    language: { locale: "de" },
    review: { scope: "bakery" },
    notifications: { deviceId: "this-phone", enabled: true, approveInline: true },
  })
})
