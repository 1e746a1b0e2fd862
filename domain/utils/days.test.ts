import { execFileSync } from "node:child_process"
import { clockIn, dayIn, daysFrom, instantAt, shiftDay } from "./days"

test.each([
  ["2027-08-04T00:00:00.000Z", "America/New_York", "2027-08-03", "20:00"],
  ["2027-01-07T23:00:00.000Z", "Europe/Berlin", "2027-01-08", "00:00"],
  ["2027-03-28T00:59:00.000Z", "Europe/Berlin", "2027-03-28", "01:59"],
  ["2027-03-28T01:00:00.000Z", "Europe/Berlin", "2027-03-28", "03:00"],
  ["2027-10-31T09:00:00.000Z", "Europe/Berlin", "2027-10-31", "10:00"],
  ["2027-12-31T18:15:00.000Z", "Asia/Kathmandu", "2028-01-01", "00:00"],
])("%s in %s is %s %s, and back", (instant, zone, day, clock) => {
  expect([dayIn(instant, zone), clockIn(instant, zone)]).toEqual([day, clock])
  expect(instantAt(day, clock, zone).toISOString()).toBe(instant)
})

test("a time that the clocks skip moves on, and one that they repeat stays", () => {
  const shown = (day) => clockIn(instantAt(day, "02:30", "Europe/Berlin"), "Europe/Berlin")
  expect(["2027-03-28", "2027-10-31"].map(shown)).toEqual(["03:30", "02:30"])
})

test("days are counted by the calendar", () => {
  expect(shiftDay("2027-01-01", -1)).toBe("2026-12-31")
  expect(shiftDay("2028-02-28", 1)).toBe("2028-02-29")
  expect(daysFrom("2027-10-30", 3)).toEqual(["2027-10-30", "2027-10-31", "2027-11-01"])
})

test.each(["UTC", "Europe/Berlin", "America/New_York", "Asia/Tokyo"])(
  "a repeated time is the first of the two on a server in %s",
  (TZ) => {
    const script = `require("./domain/utils/days").instantAt("2027-10-31", "02:30", "Europe/Berlin").toISOString()`
    const printed = execFileSync(process.execPath, ["--require", "tsx/cjs", "--print", script], {
      env: { ...process.env, TZ },
    })
    expect(String(printed).trim()).toBe("2027-10-31T00:30:00.000Z")
  },
)
