import { aDraft, NOW } from "../test/support/rows"
import { approvableAtAGlance, dueTime, isLate } from "./approval"
import { HOUR_MS, later } from "./utils/days"

const now = new Date(NOW)
const ago = (milliseconds: number) => later(now, -milliseconds).toISOString()

test("a draft is late once its time is more than an hour ago", () => {
  expect(isLate({ scheduledAt: ago(HOUR_MS) }, now)).toBe(false)
  expect(isLate({ scheduledAt: ago(HOUR_MS + 1) }, now)).toBe(true)
  expect(isLate({}, now)).toBe(false)
})

test("a draft is due at its time or on its approval, whichever is later", () => {
  expect(dueTime({ scheduledAt: NOW, approvedAt: ago(HOUR_MS) })).toEqual(now)
  expect(dueTime({ scheduledAt: ago(HOUR_MS), approvedAt: NOW })).toEqual(now)
  expect(dueTime({ approvedAt: NOW })).toEqual(now)
})

test.each([
  ["an ordinary post", {}, true],
  ["a community post", { kind: "community" }, true],
  ["300 characters", { text: "👩🏽‍🍳".repeat(300) }, true],
  ["301 characters", { text: "a".repeat(301) }, false],
  ["a link that the preview would cut", { text: "https://example.com/".padEnd(301, "x") }, false],
  ["a reply", { kind: "reply" }, false],
  ["a flagged draft", { flags: [{ type: "price", text: "3 €" }] }, false],
  ["a late draft", { scheduledAt: ago(2 * HOUR_MS) }, false],
  ["an emptied text", { text: " " }, false],
  ["more than the channel takes", { lengthRule: { limit: 10 } }, false],
  ["a draft that is being rewritten", { status: "rewriting" }, false],
])("approvable at a glance: %s", (_name, fields, expected) => {
  expect(approvableAtAGlance(aDraft(fields), now)).toBe(expected)
})
