import { randomUUID } from "node:crypto"
import { MINUTE_MS } from "@domain/utils/days"
import { worker } from "@functions/agent/chat/answerJob"
import { ANSWER_DUE_MS } from "@functions/operations/sendMessage"
import { Store } from "@functions/platform/store/store"
import { ChatWorld } from "./chatWorld"

jest.mock("firebase-functions/logger")

const QUESTION = "What is waiting?"
const jobFor = (targetId: string) => ({ uid: "owner", kind: "answer", targetId }) as const

function crashOnTasks(uid, name, shape) {
  if (name === "tasks") return Promise.reject(new Error("crash"))
  return Store.prototype.find.call(world.store, uid, name, shape)
}

let world: ChatWorld
beforeEach(async () => {
  world = await new ChatWorld().open()
})
afterEach(() => world.close())

test("a message is stored at once, and its answer follows from one model call", async () => {
  await world.send(` ${QUESTION}\n`)
  expect(await world.thread()).toMatchObject([
    {
      text: QUESTION,
      state: "sent",
      answer: { state: "pending", dueBy: "2027-01-07T08:02:00.000Z" },
    },
  ])
  expect(world.model.requests).toHaveLength(0)

  await world.settle()
  expect(await world.thread()).toMatchObject([{ answer: { state: "given" } }, { role: "agent" }])
  expect(await world.thread("all")).toEqual([])
  expect(world.model.requests).toHaveLength(1)
})

test("messages keep their order though the clock stands still or steps back", async () => {
  await world.ask("Hello")
  await world.send(QUESTION)
  const [, , question] = await world.thread()
  world.advance(-MINUTE_MS)
  await worker.run(world.runtime, jobFor(question.id))
  expect((await world.thread()).map(({ role }) => role)).toEqual(["user", "agent", "user", "agent"])
})

test("the same id sent again and again gets one answer", async () => {
  const id = randomUUID()
  await Promise.all([world.send(QUESTION, { id }), world.send(QUESTION, { id })])
  await world.settle()
  await world.ask("Something else", { id })
  expect(await world.thread()).toMatchObject([{ text: QUESTION }, { role: "agent" }])
  expect(world.model.requests).toHaveLength(1)
})

test("two workers on one message write one answer", async () => {
  const job = jobFor(await world.send(QUESTION))
  await Promise.all([worker.run(world.runtime, job), worker.run(world.runtime, job)])
  expect(await world.thread()).toHaveLength(2)
})

test("when the model is down the thread says so, and a retry gets the answer", async () => {
  world.model.down = true
  const { id, answer } = await world.ask(QUESTION)
  expect(answer).toMatchObject({
    state: "failed",
    problem: { de: expect.stringContaining("Sprachmodell") },
  })

  world.model.down = false
  await world.ask(QUESTION, { id })
  const thread = await world.thread()
  expect(thread).toMatchObject([{ id, answer: { state: "given" } }, { role: "agent" }])
  expect(thread[0].answer?.problem).toBeUndefined()
})

test.each([
  ["gave nothing usable", () => world.model.script("chat", '{"text": "Three dra')],
  ["gave nothing usable", () => world.model.script("chat", { text: " " })],
  ["went wrong", () => jest.spyOn(world.store, "find").mockImplementation(crashOnTasks)],
  ["MODEL_URL", () => delete world.settings.MODEL_URL],
  ["allowance", () => world.store.account("owner").update("allowances.modelCallsPerDay", 0)],
])("a failure ends the wait with its cause: %s", async (cause, arrange) => {
  await arrange()
  expect((await world.ask(QUESTION)).answer).toMatchObject({
    state: "failed",
    problem: { en: expect.stringContaining(cause) },
  })
})

test("an overdue answer can be retried, and a job that keeps crashing fails it", async () => {
  const id = await world.send(QUESTION)
  world.advance(ANSWER_DUE_MS)
  await world.send(QUESTION, { id })
  expect(await world.thread()).toMatchObject([{ answer: { dueBy: "2027-01-07T08:04:00.000Z" } }])

  await worker.giveUp(world.runtime, jobFor(id))
  expect(await world.thread()).toMatchObject([{ answer: { state: "failed" } }])
})

test("nothing is written back for a thread that was deleted while the model worked", async () => {
  const id = await world.send(QUESTION)
  const list = world.store.list.bind(world.store)
  jest.spyOn(world.store, "list").mockImplementationOnce(async (...query) => {
    await world.store.doc("owner", "messages", id).delete()
    return list(...query)
  })
  await world.settle()
  expect(world.model.requests).toHaveLength(1)
  expect(await world.thread()).toEqual([])
})

test.each([
  [{ text: "a".repeat(4001) }, { reason: "tooLong", field: "text", limit: 4000 }],
  [{ text: " \n" }, { reason: "invalid", field: "text" }],
  [{ id: "../drafts/dough" }, { reason: "invalid", field: "id" }],
  [{ timeZone: "Mars/Olympus" }, { reason: "invalid", field: "timeZone" }],
  [{ projectId: "someone-elses" }, { reason: "notFound" }],
])("bad input %# is refused with the reason", async (fields, details) => {
  await expect(world.send(QUESTION, fields)).rejects.toMatchObject({ details })
  expect(await world.store.find("owner", "messages")).toEqual([])
})
