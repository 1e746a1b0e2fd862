import { aTask } from "../test/support/rows"
import { minutesLeft, todaysTasks } from "./todaysTasks"

const MIDNIGHT = "2027-01-06T23:00:00.000Z"
const idsOf = (tasks, scope = "all", sortedAsDone = {}) =>
  todaysTasks(tasks.map(aTask), scope, "2027-01-07", MIDNIGHT, sortedAsDone).map(({ id }) => id)

test.each([
  ["due today", {}, true],
  ["left over", { dueDate: "2026-12-24" }, true],
  ["due tomorrow", { dueDate: "2027-01-08" }, false],
  ["ticked at midnight", { done: true, doneAt: MIDNIGHT, dueDate: "2027-01-01" }, true],
  ["ticked before midnight", { done: true, doneAt: "2027-01-06T22:59:59.999Z" }, false],
  ["done at no known time", { done: true }, false],
])("a task that is %s", (_name, fields, shown) => {
  expect(idsOf([fields])).toHaveLength(shown ? 1 : 0)
})

test("what is urgent comes first, then the longest due", () => {
  const tasks = [
    { id: "b" },
    { id: "a" },
    { id: "c", dueDate: "2027-01-06" },
    { id: "z", kind: "postByHand" },
    { id: "seeFailure-old" },
  ]
  expect(idsOf(tasks)).toEqual(["seeFailure-old", "z", "c", "a", "b"])
})

test("a done task comes last, unless it is held in its place", () => {
  const tasks = [{ id: "a", kind: "postByHand", done: true, doneAt: MIDNIGHT }, { id: "b" }]
  expect(idsOf(tasks)).toEqual(["b", "a"])
  expect(idsOf(tasks, "all", { a: false })).toEqual(["a", "b"])
})

test("a project shows only its own tasks", () => {
  expect(idsOf([{ id: "a" }, { id: "b", projectId: "bikes" }], "bikes")).toEqual(["b"])
})

test("only undone tasks count towards the minutes", () => {
  expect(
    minutesLeft([{ minutes: 5 }, { minutes: 10, done: true }, { minutes: 5 }].map(aTask)),
  ).toBe(10)
})
