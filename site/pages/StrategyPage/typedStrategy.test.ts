import { strategyChanges, typedStrategy } from "./typedStrategy"

const rhythm = { channelId: "social", weekdays: [1], time: "09:00" }

test("a strategy comes back from the form as it went in, less a removed channel's rhythm", () => {
  const strategy = {
    audience: "Neighbours",
    tone: "Warm",
    topics: ["Rye, wheat and spelt", "Cakes", "-10% for students"],
    hashtags: ["Brötchen", "Leipzig"],
    rhythms: [rhythm],
  }
  const stored = {
    ...strategy,
    facts: ["Open daily"],
    rhythms: [rhythm, { ...rhythm, channelId: "gone" }],
  }
  expect(strategyChanges(typedStrategy(stored, ["social"]))).toEqual(strategy)
})

test("only edited parts are sent, tidied", () => {
  expect(strategyChanges({ topics: "- Rye \r\n\n • Cakes", hashtags: "#a#b, c" })).toStrictEqual({
    topics: ["Rye", "Cakes"],
    hashtags: ["a", "b", "c"],
  })
})

test.each([
  ["9", "09:00"],
  [" 9.30 ", "09:30"],
  ["930", "09:30"],
  ["17:05 Uhr", "17:05"],
  ["5 PM", "17:00"],
  ["12:15am", "00:15"],
  ["13 pm", "13 pm"],
  ["noon", "noon"],
])("the time %j is read as %j", (time, read) => {
  expect(strategyChanges({ rhythms: [{ ...rhythm, time }] }).rhythms?.[0]?.time).toBe(read)
})
