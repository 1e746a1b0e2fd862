import { aChannel, aProject, NOW } from "../../../../test/support/rows"
import { occasionsFrom } from "../calendar/occasions"
import { preferencesOf } from "../learning/preferences"
import { storyRequest } from "./storyRequest"

const aNote = (kind, text, fields = {}) => ({
  id: text,
  kind,
  text,
  words: [],
  updatedAt: NOW,
  ...fields,
})

async function requestOn(day, { notes = [], facts = [], country = "DE" } = {}) {
  const project = { ...aProject({ country }), strategy: { facts, hashtags: [] } }
  const preferences = preferencesOf({ signals: [], endorsements: [] })
  const knowledge = { project, notes, preferences, occasions: await occasionsFrom(project, day) }
  const targets = [{ id: "rye", channel: aChannel(), scheduledAt: `${day}T08:00:00.000Z` }]
  return storyRequest(
    knowledge,
    { id: "rye", title: "Walnut loaf", targets },
    { drafts: [], wishes: [], pictures: [], now: new Date(NOW) },
  )
}

test("of 200 facts and 100 notes, a prompt keeps the fitting ones and every rule", async () => {
  const filler = (index) =>
    `Statement number ${index} says something or other at some length. `.repeat(3)
  const rules = Array.from({ length: 30 }, (_, index) => `Never mention rival number ${index}`)
  const { question } = await requestOn("2027-01-08", {
    facts: [
      ...Array.from({ length: 199 }, (_, index) => filler(index)),
      "The walnut loaf costs 5 €.",
    ],
    notes: [
      ...Array.from({ length: 69 }, (_, index) => aNote("news", filler(index))),
      aNote("news", "Walnut loaf is back"),
      ...rules.map((rule) => aNote("rule", rule)),
    ],
  })

  expect(question.system.length + question.prompt.length).toBeLessThan(9000)
  for (const kept of ["The walnut loaf costs 5 €.", "Walnut loaf is back", ...rules])
    expect(question.prompt).toContain(kept)
})

test("more rules than fit don't push out what the post is about", async () => {
  const notes = Array.from({ length: 100 }, (_, index) =>
    aNote("rule", `Rule ${index} is long. `.repeat(25)),
  )
  const { question } = await requestOn("2027-01-08", { notes })
  expect(question.system.length + question.prompt.length).toBeLessThan(9000)
  expect(question.prompt).toContain('"title": "Walnut loaf"')
})

test.each([
  ["GB", "2027-03-07"],
  ["DE", "2027-05-09"],
])("Mother's Day 2027 in %s is on %s", async (country, day) => {
  const occasions = await occasionsFrom({ country, language: "de" }, "2027-01-07")
  expect(occasions.find(({ name }) => name === "Muttertag")?.day).toBe(day)
  expect(occasions.filter((occasion) => occasion.day === "2027-02-14")).toMatchObject([
    { name: "Valentinstag" },
  ])
})

describe("hours on a holiday", () => {
  const closed = [aNote("closed", "No", { from: "2027-03-29", until: "2027-03-29" })]

  test.each([
    ["2027-03-20", "We are open on Easter Monday.", {}, false],
    ["2027-03-20", "We stay closed over the holidays.", {}, false],
    ["2027-03-29", "We are open today.", {}, false],
    ["2027-03-27", "We are open on Monday.", { facts: ["Open Monday to Friday."] }, false],
    ["2027-03-13", "We are open on Monday.", { facts: ["Open Monday to Friday."] }, true],
    ["2027-03-27", "We are closed on Easter Monday.", { notes: closed }, true],
    [
      "2027-03-27",
      "We are closed on Easter Monday.",
      { facts: ["Closed on public holidays."] },
      true,
    ],
    ["2027-03-20", "We're open on March 29.", {}, false],
    ["2027-03-20", "We're taking a break over Easter.", {}, false],
    ["2027-03-20", "Business as usual on Easter Monday.", {}, false],
    ["2027-03-20", "Pop in on Good Friday!", {}, false],
    ["2027-03-24", "We are open all through the long weekend.", {}, false],
    ["2027-03-20", "Ostermontag: Ruhetag.", {}, false],
    ["2027-03-27", "An Easter egg for open-source projects.", {}, true],
    ["2027-03-27", "Order your Easter buns in good time.", {}, true],
  ])("on %s, %j with %j passes: %s", async (day, text, known, passes) => {
    const { check } = await requestOn(day, known)
    expect("accepted" in check({ text, picture: 0, poster: "" })).toBe(passes)
  })
})
