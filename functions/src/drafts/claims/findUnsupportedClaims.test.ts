import { array, assert, constantFrom, property } from "fast-check"
import { findUnsupportedClaims } from "./findUnsupportedClaims"

const CLAIMS = {
  price: [
    "3,50 €",
    "€3.50",
    "EUR 12",
    "5 Euro",
    "$1,200",
    "£80",
    "CHF 9.90",
    "3,- €",
    "50 Cent",
    "20 % Rabatt",
    "15% off",
    "half price",
    "kostenlos",
    "free delivery",
  ],
  date: [
    "12.3.",
    "12.03.2027",
    "2027-03-12",
    "12. März",
    "March 12th",
    "12th of March",
    "3/12",
    "24.–26. Dezember",
    "Monday",
    "samstags",
    "Freitagabend",
    "Mo–Fr",
    "tomorrow",
    "morgen",
    "9 Uhr",
    "9:30",
    "7am",
    "7 bis 18 Uhr",
  ],
  link: [
    "https://evil.example/a?b=1",
    "www.shop.de",
    "shop.co.uk/sale",
    "info@shop.de",
    "0341 1234567",
    "+49 (341) 123456",
  ],
  mention: ["@anna", "@anna@town.social"],
}

test.each(Object.entries(CLAIMS).flatMap(([type, texts]) => texts.map((text) => [type, text])))(
  "the %s %s needs a source",
  (type, text) => {
    expect(findUnsupportedClaims(`Neu: ${text}, wirklich!`, ["Wir backen Brot."])).toEqual([
      { type, text },
    ])
    expect(findUnsupportedClaims(`Neu: ${text}, wirklich!`, [`Es gilt ${text} bei uns`])).toEqual(
      [],
    )
  },
)

test.each([
  ["€3.50", "3,5 Euro"],
  ["1.200 €", "1200 EUR"],
  ["on March 12", "am 12.03.2027"],
  ["on the 15th", "am 15. März"],
  ["am Mittwoch", "Di-Sa geöffnet"],
  ["on Sunday", "Friday to Monday"],
  ["until 6pm", "7–18 Uhr"],
  ["until 5pm", "open 9 to 5"],
  ["bis 17:30 Uhr", "open 9:00 to 5:30"],
  ["at 5:30", "bis 17:30"],
  ["from 9 to 5pm", "9–17 Uhr"],
  ["at 7pm", "from 7 to 9 p.m."],
  ["at 7 o'clock", "19 Uhr"],
  ["um 7 Uhr abends", "7pm"],
  ["at 12pm", "12 Uhr"],
  ["until 12am", "18–24 Uhr"],
  ["ab 7 Uhr", "open 07:00-18:00"],
  ["https://www.shop.de/karte/", "shop.de/karte"],
  ["@Anna", "danke an @anna"],
  ["+49 341 1234567", "0341/1234567"],
])("%j is vouched for by %j", (text, source) => {
  expect(findUnsupportedClaims(text, [source])).toEqual([])
})

test.each([
  ["3,50 €", "13,50 €"],
  ["$80", "£80"],
  ["2. März", "12. März"],
  ["12.3.2028", "12.3.2027"],
  ["Monday to Saturday", "Monday to Friday"],
  ["7pm", "7am"],
  ["7 a.m.", "7 P.M."],
  ["19 Uhr", "ab 7 Uhr"],
  ["7pm", "7–18 Uhr"],
  ["7pm", "open 7–18"],
  ["19:00", "7:00-18:00"],
  ["7:30pm", "from 07:30"],
  ["9pm", "9 to 5pm"],
  ["12am", "12pm"],
  ["shop.de", "myshop.de"],
  ["@anna", "@anna@town.social"],
])("%j is not vouched for by %j", (text, source) => {
  expect(findUnsupportedClaims(text, [source])).toMatchObject([{ text }])
})

test.each([
  "Guten Morgen! Jeden Morgen backen wir 3 Sorten aus 100 % Roggen, z.B. mit 1/2 Kilo Mehl.",
  "So gut.Es schmeckt seit 1998.",
  "Feel free to ask: it may take 2 days, we sat 24/7 in the sun, and it's gluten-free.",
])("%j claims nothing", (text) => {
  expect(findUnsupportedClaims(text, [])).toEqual([])
})

test("any mix of claims and their pieces vouches for itself", () => {
  const claims = Object.values(CLAIMS).flat()
  const pieces = [
    ...claims,
    ...claims.flatMap((claim) => claim.split(/\b/)),
    " bis ",
    " ",
    "http://[",
  ]
  const vouchesForItself = property(array(constantFrom(...pieces)), (parts) => {
    expect(findUnsupportedClaims(parts.join(""), [parts.join("")])).toEqual([])
  })
  assert(vouchesForItself, { seed: 8, numRuns: 1000 })
})
