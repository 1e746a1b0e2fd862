import { findUnsupportedClaims } from "./findUnsupportedClaims"
import { findRelativeDays, findWrongDays, nameRelativeDays } from "./relativeDays"

const [THURSDAY, FRIDAY, MONDAY] = ["2027-01-07", "2027-01-08", "2027-01-11"]

test.each([
  ["closed the day after tomorrow", "en", /^closed Saturday,? 9 January$/],
  ["Ab morgen neu, Übermorgen zu", "de", /^Ab Freitag, 8. Januar neu, Samstag, 9. Januar zu$/],
  ["Wir haben Morgen zu", "de", /haben Freitag, 8. Januar zu/],
  ["nächste Woche Urlaub", "de", /^Montag, 11. Januar bis Sonntag, 17. Januar Urlaub$/],
  ["party this weekend", "en", /Saturday,? 9 January to Sunday,? 10 January$/],
  ["sale next Tuesday", "en", /^sale Tuesday,? 12 January$/],
  ["sale next Thursday", "en", /^sale Thursday,? 14 January$/],
])("%j, said on a Thursday, gets its days' names", (text, language, named) => {
  expect(nameRelativeDays(text, THURSDAY, language)).toMatch(named)
})

test("the owner's relative day supports a post that names that day, and no other", () => {
  const sources = [nameRelativeDays("closed the day after tomorrow", THURSDAY, "en")]
  expect(findUnsupportedClaims("We are closed on Saturday.", sources)).toEqual([])
  expect(findUnsupportedClaims("We are closed on Sunday.", sources)).toHaveLength(1)
})

test.each([
  "Was für ein schöner Morgen",
  "Guten Morgen! Morgen für Morgen backen wir, jeden Morgen.",
  "Starte deinen Morgen mit Kaffee",
  "Früher Morgen, warmer Ofen. Jeder Morgen beginnt so.",
  "Book your table today",
  "Bis heute backen wir so",
  "https://example.com/today #tomorrow",
  "for the next week or so",
])("%j has no relative day", (text) => {
  expect(findRelativeDays(text)).toEqual([])
})

test.each([
  ["Closed tomorrow", THURSDAY, []],
  ["Closed tomorrow", FRIDAY, ["tomorrow"]],
  ["Heute Morgen frisch", FRIDAY, ["Heute"]],
  ["Cake this weekend", FRIDAY, []],
  ["Cake this weekend", MONDAY, ["this weekend"]],
  ["Am Samstag ist zu", FRIDAY, []],
  ["Am Samstag ist zu", MONDAY, ["Am Samstag"]],
  ["Open on Saturdays, and on Sunday, 17 January", MONDAY, []],
])("%j, counted from Thursday and sent on %s, is wrong in %j", (text, goesOutOn, wrong) => {
  expect(findWrongDays(text, THURSDAY, goesOutOn)).toEqual(
    wrong.map((words) => ({ type: "relativeDay", text: words })),
  )
})
