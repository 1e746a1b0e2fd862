import { assert, constantFrom, date, property, subarray } from "fast-check"
import { dayIn, shiftDay } from "@domain/utils/days"
import { aChannel, aProject } from "../../../../test/support/rows"
import { DRAFTED_DAYS, openSlots } from "./slots"

test("at any hour, on any day and with any rhythm, a first channel has two slots to draft now", () => {
  const cases = property(
    date({ min: new Date("2027-01-01"), max: new Date("2028-01-01"), noInvalidDate: true }),
    constantFrom("Europe/Berlin", "America/Los_Angeles", "Pacific/Auckland"),
    subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    constantFrom("07:00", "12:30", "21:00"),
    (now, timeZone, weekdays, time) => {
      const project = {
        ...aProject({ timeZone }),
        strategy: { rhythms: [{ channelId: "social", weekdays, time }] },
      }
      const slots = openSlots(
        { project, notes: [], occasions: [] },
        [aChannel({ createdAt: now.toISOString() })],
        [],
        now,
      )
      const horizon = shiftDay(dayIn(now, timeZone), DRAFTED_DAYS)
      expect(
        slots.filter((slot) => slot.date < horizon && new Date(slot.at) > now).length,
      ).toBeGreaterThanOrEqual(2)

      const planned = slots.map((slot) => ({ ...slot, channelId: "social", topic: "Bread" }))
      expect(
        openSlots(
          { project, notes: [], occasions: [] },
          [aChannel({ createdAt: now.toISOString() })],
          planned,
          now,
        ),
      ).toEqual([])
    },
  )
  assert(cases, { seed: 8, numRuns: 200 })
})

test("a forum that is the first channel gets one post at once, not two", () => {
  const rhythms = [{ channelId: "social", weekdays: [2], time: "18:00" }]
  const now = new Date("2027-01-08T09:00:00Z")
  const slots = openSlots(
    { project: { ...aProject(), strategy: { rhythms } }, notes: [], occasions: [] },
    [aChannel({ audience: "community", createdAt: now.toISOString() })],
    [],
    now,
  )
  expect(slots.map(({ date }) => date)).toEqual(["2027-01-08", "2027-01-12"])
})
