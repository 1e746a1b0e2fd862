import { aChannel } from "../../../../test/support/rows"
import { rhythmsFor } from "./rhythms"

test("however keen the model is, four channels make at most two posts a day", () => {
  const channels = [..."abcd"].map((id) => aChannel({ id }))
  const rhythms = rhythmsFor(channels, [], Array(4).fill({ perWeek: 7, time: "noon" }))
  const days = rhythms.flatMap(({ weekdays }) => weekdays)
  expect(days.sort().join("")).not.toMatch(/(.)\1\1/)
  expect(rhythms.every(({ weekdays, time }) => weekdays.length > 0 && time === "09:00")).toBe(true)
})
