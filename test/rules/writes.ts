import { NOW } from "../support/rows"

/** The rules and the own-server API are both held to these, so that neither takes more. */

export const aPref = { enabled: true, approveInline: false, deviceToken: "token" }

export const GOOD_TICKS = [
  { done: true, doneAt: NOW },
  { done: false, doneAt: null },
  { done: true },
]

export const BAD_TICKS = [
  { done: "yes" },
  { done: 1 },
  { done: null },
  { done: true, doneAt: 5 },
  { done: true, doneAt: "today" },
  { done: true, doneAt: "2027-13-45T25:61:00.000Z" },
  { done: true, doneAt: "2027-01-07T09:00:00+01:00" },
  { done: true, doneAt: NOW + "x".repeat(10_000) },
  { done: true, minutes: 0 },
  { done: true, title: "Something else" },
  { done: true, targetId: "another-draft" },
  { done: true, role: "admin" },
]

export const GOOD_PREFS = [
  aPref,
  { ...aPref, deviceToken: "" },
  { ...aPref, deviceToken: "t".repeat(4096) },
  { ...aPref, platform: "ios", language: "de", timeZone: "Europe/Berlin" },
  { ...aPref, platform: "android", language: "en", enabled: false, approveInline: true },
]

export const BAD_PREFS = [
  {},
  { enabled: true, approveInline: false },
  { enabled: true, deviceToken: "token" },
  { approveInline: false, deviceToken: "token" },
  { ...aPref, enabled: "yes" },
  { ...aPref, approveInline: 1 },
  { ...aPref, deviceToken: 5 },
  { ...aPref, deviceToken: ["token"] },
  { ...aPref, deviceToken: "t".repeat(4097) },
  { ...aPref, platform: "windows" },
  { ...aPref, platform: null },
  { ...aPref, language: "fr" },
  { ...aPref, timeZone: 1 },
  { ...aPref, timeZone: "z".repeat(65) },
  { ...aPref, sessionId: "" },
  { ...aPref, sessionId: "tablet" },
  { ...aPref, id: "phone" },
  { ...aPref, role: "admin" },
  { ...aPref, allowances: { projects: 99 } },
]
