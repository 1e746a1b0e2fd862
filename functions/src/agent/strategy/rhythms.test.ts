import { aChannel } from "../../../../test/support/rows"
import { rhythmsFor } from "./rhythms"

test.each([
  [7, 5],
  [4, 4],
  [1, 3],
])("where the model wants %i posts a week, social channels share %i days", (perWeek, days) => {
  const channels = [
    ...[..."abcd"].map((id) => aChannel({ id })),
    aChannel({ id: "forum", audience: "community" }),
  ]
  const rhythms = rhythmsFor(channels, [], Array(5).fill({ perWeek, time: "noon" }))
  const forum = rhythms.pop()!

  expect(rhythms[0].weekdays).toHaveLength(days)
  expect(rhythms).toEqual(
    [..."abcd"].map((channelId) => ({ channelId, weekdays: rhythms[0].weekdays, time: "09:00" })),
  )
  expect(forum.weekdays.length).toBeLessThanOrEqual(2)
})
