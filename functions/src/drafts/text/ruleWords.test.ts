import { readRuleWords } from "./ruleWords"

test.each([
  ["Never say cheap", ["cheap"]],
  ["never  say cheap, bargain or low cost.", ["cheap", "bargain", "low cost"]],
  ["Please don’t use the word “deal” in our posts", ["deal"]],
  ["Don't call us a barber shop, we are a salon", ["barber shop"]],
  ["Never say 'cheap', say 'affordable'", ["cheap"]],
  ["Never mention Supercuts again!", ["Supercuts"]],
  ['Stop saying "best in town"', ["best in town"]],
  ["Keep it short. Avoid words like hack and ninja", ["hack", "ninja"]],
  ["dont say cheap", ["cheap"]],
  ["pls never say cheap thanks", ["cheap"]],
  ["never mention booking.com.", ["booking.com"]],
  ["Erwähne nie Dr. Oetker...", ["Dr. Oetker"]],
  ["sag nie billig danke", ["billig"]],
  ["ab jetzt nie billig sagen", ["billig"]],
  ["urlaub bis 23.1. sag nie billig", ["billig"]],
  ["sag nie billig!", ["billig"]],
  ["Schreib bitte nicht „Kunden“, sondern „Gäste“", ["Kunden"]],
  ["Erwähne Klier nie wieder", ["Klier"]],
  ["Bitte nie billig oder Schnäppchen schreiben", ["billig", "Schnäppchen"]],
  ["Das Wort Rabatt bitte nicht mehr verwenden.", ["Rabatt"]],
  ["Nenn uns nicht Friseurladen, das klingt altmodisch", ["Friseurladen"]],
  ["Vermeide das Wort günstig", ["günstig"]],
])("%j forbids %j", (rule, words) => {
  expect(readRuleWords(rule)).toEqual(words)
})

test.each([
  "We never use parabens",
  'Always say "guests"',
  "Don't forget to mention parking",
  'Don\'t use "fresh" so often',
  "Never say that we close early",
  "Schreib nicht so förmlich",
  "Sag nie, dass wir früher schließen",
  "Wir verwenden nie Fertigmischungen",
])("%j forbids no word", (rule) => {
  expect(readRuleWords(rule)).toEqual([])
})
