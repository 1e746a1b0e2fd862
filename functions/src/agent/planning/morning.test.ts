import { clockIn, dayIn } from "@domain/utils/days"
import { nextMorning } from "./morning"

const timeZone = "Europe/Berlin"
const THURSDAY = new Date("2027-01-07T08:00:00Z")

function mornings(time: string, weekdays: number[]) {
  const strategy: any = { rhythms: [{ channelId: "a", weekdays, time }] }
  const times = Array.from({ length: 200 }, (_, at) =>
    nextMorning({ id: `p${at}`, timeZone, strategy }, THURSDAY),
  )
  expect(new Set(times.map((at) => dayIn(at, timeZone)))).toEqual(new Set(["2027-01-08"]))
  return times.map((at) => clockIn(at, timeZone)).sort()
}

const hoursOf = (clocks: string[]) => [...new Set(clocks.map((clock) => clock.slice(0, 2)))]

test("200 projects' mornings are spread from 03:00 to 06:00", () => {
  const clocks = mornings("09:00", [5])
  expect(hoursOf(clocks)).toEqual(["03", "04", "05"])
  const sharing = clocks.map((clock) => clocks.filter((other) => other === clock).length)
  expect(Math.max(...sharing)).toBeLessThan(8)
})

test.each([
  ["05:00", [5], ["01", "02", "03"]],
  ["02:00", [5], ["00"]],
  ["00:30", [5], ["00"]],
  ["05:00", [1], ["03", "04", "05"]],
])("with a post at %s on weekdays %j, Friday's begin in the hours %j", (time, weekdays, hours) => {
  expect(hoursOf(mornings(time, weekdays))).toEqual(hours)
})
