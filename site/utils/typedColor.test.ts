import { typedColor } from "./typedColor"

test.each([
  ["7C3A1E", "#7c3a1e"],
  [" #7c3a1e ", "#7c3a1e"],
  ["#c30", "#cc3300"],
  ["red", undefined],
  ["#12345", undefined],
  ["", undefined],
])("the colour %j is read as %j", (typed, color) => {
  expect(typedColor(typed)).toBe(color)
})
