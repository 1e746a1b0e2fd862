import fc from "fast-check"
import { aDraft } from "../test/support/rows"
import { carryEditOver, fitText, splitText } from "./fitText"
import { placeNamed, PLACES } from "./place"
import { postLength } from "./postLength"
import { differenceFrom, sharedTextOf } from "./story"

const LINK = "https://lindner.example/?np=aaa"
const TAGS = ["#sourdough", "#leipzig", "#bread", "#rye", "#morning", "#sixth"]
const story = { body: "The first loaves are out.", links: [LINK], hashtags: TAGS }
const on = (place, fields = {}) =>
  aDraft({ place, lengthRule: PLACES[place].lengthRule, ...fields })

test.each([
  ["instagram", "#sourdough #leipzig #bread #rye #morning"],
  ["facebook", LINK],
  ["threads", `${LINK}\n\n#sourdough`],
  ["mastodon", `${LINK}\n\n#sourdough #leipzig #bread`],
])("a story on %s ends with what that place takes", (place, ending) => {
  expect(fitText(story, on(place))).toBe(`The first loaves are out.\n\n${ending}`)
})

test("hashtags give way to the limit, and the body is never cut", () => {
  const fitted = (length) => fitText({ ...story, body: "a".repeat(length) }, on("bluesky"))
  expect(fitted(255)).toBe(`${"a".repeat(255)}\n\n${LINK}\n\n#sourdough`)
  expect(fitted(400)).toBe(`${"a".repeat(400)}\n\n${LINK}`)
})

test.each([
  ["bluesky", 37],
  ["x", 30],
])("%s counts a text with a link and an emoji as %i", (place, length) => {
  expect(postLength(`Für ${LINK} 👩🏽‍🍳`, PLACES[place].lengthRule)).toBe(length)
})

test.each([
  [`Fresh bread. ${LINK} #rye`, "Fresh bread."],
  ["Fresh bread\n#rye #leipzig", "Fresh bread"],
  ["The best rye in #Leipzig #bread", "The best rye in #Leipzig"],
  [`Order here: ${LINK} #bread`, `Order here: ${LINK}`],
  ["#only", "#only"],
])("the body of %j is %j", (text, body) => {
  expect(splitText(text).body).toBe(body)
})

test("an edit reaches a sibling, which keeps its own link and follows the owner's hashtags", () => {
  const sibling = on("mastodon", { linkTag: "aaa", text: `Old.\n\n${LINK}\n\n#sourdough #leipzig` })
  const edited = "See https://lindner.example/rye?np=bbb today.\n\n#leipzig #new"
  expect(carryEditOver("Old.\n\n#sourdough #leipzig", edited, sibling)).toBe(
    `See https://lindner.example/rye?np=aaa today.\n\n${LINK}\n\n#leipzig #new`,
  )
})

test("a story's card hides no word of any draft", () => {
  const word = fc.constantFrom("Bread", "bread.", "#rye", "#1", LINK, "\n", "at:", "3 €")
  const text = fc.array(word, { minLength: 1, maxLength: 5 }).map((words) => words.join(" "))
  const wordsIn = (shown) => shown.split(/\s+/).filter(Boolean)
  const property = fc.property(fc.array(text, { minLength: 1, maxLength: 4 }), (texts) => {
    const shared = sharedTextOf(texts.map((each) => ({ text: each })))
    for (const each of texts) {
      const { whole, added } = differenceFrom(shared, each)
      expect(wordsIn(whole ?? `${shared} ${added}`)).toEqual(wordsIn(each))
    }
  })
  fc.assert(property, { seed: 2027, numRuns: 500 })
})

test.each([
  [" Insta ", "instagram"],
  ["Our Facebook page", "facebook"],
  ["Google Unternehmensprofil", "googleBusiness"],
  ["Stadtteilforum", "forum"],
  ["Installateur-Netz", undefined],
])("the name %j suggests the place %s", (name, place) => {
  expect(placeNamed(name)).toBe(place)
})
