import { runInNewContext } from "node:vm"
import { array, assert, constantFrom, oneof, property, string } from "fast-check"
import { fitText, splitText } from "@domain/fitText"
import { PLACES } from "@domain/place"
import { postLength } from "@domain/postLength"
import { checkText } from "@functions/agent/writing/checkText"
import { findUnsupportedClaims } from "@functions/drafts/claims/findUnsupportedClaims"
import { findWrongDays } from "@functions/drafts/claims/relativeDays"
import { FACTS, PIECES, RULES, TEXT_RULES } from "./textRules"

/** With FUZZ_MINUTES, each test runs that long on a new seed. */
const minutes = Number(process.env.FUZZ_MINUTES ?? 0)
const runs = (numRuns: number) =>
  minutes ? { numRuns: Infinity, interruptAfterTimeLimit: minutes * 60_000 } : { numRuns, seed: 14 }
jest.setTimeout((minutes + 3) * 60_000)

const pieces = (minLength: number, maxLength: number) =>
  array(constantFrom(...PIECES), { minLength, maxLength, size: "max" }).map((parts) =>
    parts.join(""),
  )
const anyText = oneof(
  { weight: 9, arbitrary: pieces(0, 24) },
  { weight: 1, arbitrary: string({ unit: "grapheme" }) },
)
const forAnyText = (check: (text: string) => void) => () =>
  assert(property(anyText, check), runs(300))

test(
  "no rule throws",
  forAnyText((text) => {
    for (const rule of Object.values(RULES)) expect(() => rule(text)).not.toThrow()
  }),
)

test(
  "a flag quotes the text, or the app would take it for edited out",
  forAnyText((text) => {
    const flags = [
      ...findUnsupportedClaims(text, FACTS),
      ...findWrongDays(text, "2027-01-07", "2027-01-11"),
    ]
    expect(
      flags.filter((flag) => !flag.text || !flag.text.isWellFormed() || !text.includes(flag.text)),
    ).toEqual([])
  }),
)

test(
  "an invented price is flagged, whatever stands before it",
  forAnyText((text) => {
    expect(findUnsupportedClaims(`${text}\nDie Torte kostet 77 €.`, FACTS)).not.toEqual([])
  }),
)

test(
  "an accepted text fits its channel, and holds no control character or tag",
  forAnyText((written) => {
    const { text = "" } = checkText(written, TEXT_RULES).accepted ?? {}
    expect(postLength(text, TEXT_RULES.lengthRule)).toBeLessThanOrEqual(500)
    expect(text).not.toMatch(/(?!\n)\p{Cc}|\p{Surrogate}|<\/?(?:think|b)>|[{}]/u)
  }),
)

test(
  "fitting a text to a place keeps all of its body",
  forAnyText((text) => {
    const story = splitText(text)
    expect(text.startsWith(story.body)).toBe(true)
    expect(
      fitText(story, { place: "x", lengthRule: PLACES.x.lengthRule }).startsWith(story.body),
    ).toBe(true)
  }),
)

test("no rule hangs on 64,000 characters of one repeated piece", () => {
  const ends = property(pieces(0, 2), pieces(1, 3), pieces(0, 1), (start, piece, end) => {
    const text = start + piece.repeat(64_000 / piece.length) + end
    for (const rule of Object.values(RULES)) {
      // Jest's own time limit can't interrupt a regular expression.
      expect(() => runInNewContext("rule(text)", { rule, text }, { timeout: 60_000 })).not.toThrow()
    }
  })
  assert(ends, { ...runs(2), endOnFailure: true })
})
