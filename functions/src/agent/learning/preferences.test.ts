import { preferencesOf } from "./preferences"
import { mergeSignals, signalsOfWish } from "./signals"

const signalsOf = (wishes) =>
  wishes.flatMap((wish, minute) =>
    signalsOfWish({ draftId: "dough", wish, createdAt: new Date(minute * 60_000).toISOString() }),
  )
const tasteAfter = (...wishes) =>
  preferencesOf({ signals: mergeSignals([], signalsOf(wishes)), endorsements: [] })

test("a wish counts once, however often it is seen", () => {
  const signals = signalsOf(["shorter", "shorter"])
  expect(mergeSignals(signals, [...signals, ...signals])).toEqual(signals)
})

test("opposite wishes cancel out", () => {
  expect(tasteAfter("shorter", "shorter", "shorter", "longer").lengthFactor).toBe(1)
  expect(tasteAfter("formal", "formal", "formal").habits).toEqual(["formal"])
  expect(tasteAfter("formal", "formal", "formal", "friendlier").habits).toEqual([])
})

test("years of wishes leave texts long enough to say something", () => {
  expect(tasteAfter(...Array(300).fill("shorter")).lengthFactor).toBeGreaterThan(0.3)
})
