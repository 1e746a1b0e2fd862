import { array, assert, constantFrom, property } from "fast-check"
import { findUnsupportedClaims } from "./findUnsupportedClaims"

const MENU = "Pizza Margherita\nTomate, Mozzarella\n9,50 €\nPizza Diavola\nSalami\n11 €"
const HOURS = "Montag\n9–18 Uhr\nDienstag\n9–13 Uhr\nMittwoch\ngeschlossen"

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
    "3,50",
    "80p",
    "fifty pounds",
    "a pound",
    "neunundneunzig Euro",
  ],
  offer: [
    "20 % Rabatt",
    "15% off",
    "-20%",
    "half price",
    "kostenlos",
    "free",
    "Buy one, get one free",
    "2 für 1",
    "code BREAD10",
    "Frühbucherrabatt",
    "Gewinnspiel",
    "money-back",
  ],
  number: [
    "1923",
    "zwölf",
    "two hundred and fifty",
    "Zweitausendfünfhundert",
    "hundreds",
    "10k",
    "48 Stunden",
    "half a century",
    "100 %",
    "24/7",
    "dritter",
    "twice",
    "𝟓𝟎",
  ],
  rating: ["4.9 stars", "4,7 von 5 Sternen", "five-star", "★★★★★", "top bewertet"],
  award: ["award-winning", "preisgekrönt", "Testsieger", "Nummer 1", "finalist"],
  address: ["Musterstraße 12", "Karl-Heine-Str. 4a", "Berliner Allee 7", "221b Baker Street"],
  date: [
    "12.3.",
    "12.03.2027",
    "2027-03-12",
    "12. März",
    "ersten Mai",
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
  ["Montags, mittwochs und freitags sind wir von 9 bis 12 Uhr für dich da.", "Mo, Mi, Fr 9–12 Uhr"],
  ["Montag, Mittwoch und Freitag von neun bis zwölf Uhr", "Mo., Mi. und Fr. 9.00–12.00 Uhr"],
  ["Wir haben von 9 bis 18 Uhr geöffnet.", "von 9h bis 18h"],
  ["Gönn dir zum Feierabend unseren saftigen Burger für 13,90 €.", "Burger€ 13.90"],
  ["Lust auf einen Burger? Für 13,90 Euro liegt er auf deinem Teller.", "Burger€ 13.90"],
  ["Say hello to our walnut loaf, yours for £4.50.", "We have a walnut loaf. It costs £4.50."],
  ["Our rye bread costs just 4 €.", "say that it costs 4 €"],
  ["Die Pizza Margherita kostet 9,50 €.", MENU],
  ["Dienstags von 9 bis 13 Uhr geöffnet, mittwochs geschlossen.", HOURS],
  ["Dienstags ist zu. Mittwochs bis 13 Uhr.", "Mo 9–18 Uhr Di geschlossen Mi 9–13 Uhr"],
  ["Am Samstag bleibt unser Laden geschlossen.", "Samstag, 9. Januar haben wir zu"],
  ["We're taking a break from 11 to 23 January.", "we're closed from 11 to 23 January"],
  ["Zwei Tage ruht unser Teig.", "Der Sauerteig reift 48 Stunden."],
  ["Vom 3.11. bis 15.12. machen wir Pause.", "Vom 3. November bis 15. Dezember geschlossen"],
  ["Wir haben vom 11. bis 23. Januar geschlossen.", "wir haben vom 11.1-23.1 geschlossen"],
  ["Wir haben vom 11. bis 23. Januar geschlossen.", "vom 11.-23.1 geschlossen"],
  ["Wir haben vom 11. bis 23. Januar geschlossen.", "11.-23.1.27 geschlossen"],
  ["Bis 14. Februar gibt es 20 % auf Farbe.", "20% auf farbe bis 14.2"],
  ["We are closed until the 23rd.", "closed from the 11th to the 23rd"],
  ["We are closed on 11 January.", "closed 11 and 14 jan"],
  ["Pakete bis 2,5 kg", "Pakete bis 2.5 kg"],
  ["Geöffnet ab 9:10 Uhr", "Geöffnet ab 9.10 Uhr"],
  ["Neue Kunden sparen 10 %.", "10 % Rabatt für Neukunden"],
  ["Herren zahlen 29 €.", "Herrenschnitt 29 €"],
  ["Willkommen im Studio 54!", "Studio 54"],
  ["“Best bread in town!”", "Anna wrote: best bread in town"],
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
  ["A new bathroom for £80", "Call-out £80", "£80"],
  ["A bathroom in Leeds for £80", "A call-out in Leeds is £80", "£80"],
  ["Every boiler service is free", "Free parking", "free"],
  ["Free coffee at our showroom", "Free parking at our showroom", "Free"],
  ["Free parking", "Parking is not free", "Free"],
  ["We are open on Sunday", "Closed on Sunday", "Sunday"],
  ["Live music on Saturday", "Open on Saturday", "Saturday"],
  ["Samstags bis 18 Uhr", "Di–Fr 7–18 Uhr, Sa 7–13 Uhr", "18 Uhr"],
  ["Samstags ab 13 Uhr", "Sa 7–13 Uhr", "13 Uhr"],
  ["A groom for large dogs is £45", "A groom is £45 for small dogs and £65 for large dogs", "£45"],
  ["Dinkelbrot für 4 €", "Roggenbrot 4 €", "4 €"],
  ["Kaffeemaschine für 3 €", "Kaffee 3 €", "3 €"],
  ["Students get 10% off labour", "Pensioners get 10% off labour", "10% off"],
  ["Solo is $12 a year", "Solo costs $12 per month", "$12"],
  ["A cut costs 28 €", "a cut is 32 € now instead of 28 €", "28 €"],
  ["Our engineers have six vans", "We have six engineers", "six"],
  ["Rated 4.6 on Trustpilot", "Rated 4.6 on Capterra", "Rated 4.6"],
  ["Winner of the Bread Awards", "Finalist at the Bread Awards", "Winner"],
])("%j says something else than %j, which is shown beside the flag", (text, nearest, claim) => {
  expect(findUnsupportedClaims(text, ["We love our town.", nearest])).toMatchObject([
    { text: claim, nearest },
  ])
})

test.each([
  ["Die Pizza Margherita kostet 11 €.", [MENU]],
  ["Dienstag von 9 bis 18 Uhr", [HOURS]],
  ["Mittwochs haben wir geöffnet.", [HOURS]],
  ["10% off all cakes", ["New customers get 10% off"]],
  ["New clients get 10% off.", ["Returning clients get 10% off."]],
  ["Dein Hund übernachtet kostenlos.", ["Kleine Kinder übernachten kostenlos."]],
  ["Unser 4-Sterne-Haus", ["Die Wohnung ist für vier Personen."]],
  ["Winner of the International Wedding prize", ["Winner of The Knot Best of Weddings"]],
  ["A new bathroom? It costs £80.", ["Need a call-out? It costs £80."]],
  ["Parking is easy, and every boiler service is free.", ["Free parking"]],
  ["Our call-out is quick. Get one bathroom for £80.", ["Call-out £80"]],
  ["A large loaf is £4", ["Loaf £4", "Large loaf £6"]],
  ["Montags ab 9 Uhr geöffnet.", ["Täglich 9–18 Uhr außer Montag"]],
  ["An Ostern haben wir geöffnet.", ["Täglich geöffnet"]],
  ["“Best bread in town!”, says Anna", ["Anna likes our bread, the best in town"]],
])("%j can't be pieced together from %j", (text, sources) => {
  expect(findUnsupportedClaims(text, sources)).toHaveLength(1)
})

describe("for a post that goes out on Friday, 8 January 2027", () => {
  const flagged = (text, source) =>
    findUnsupportedClaims(text, [source], "2027-01-08").map((flag) => flag.text)

  test("a relative day is the day that it then means", () => {
    expect(flagged("Heute haben wir bis 18 Uhr geöffnet.", "Di–Fr 7–18 Uhr")).toEqual([])
    expect(flagged("Morgen haben wir bis 18 Uhr geöffnet.", "Di–Fr 7–18 Uhr")).toEqual(["18 Uhr"])
    expect(flagged("We're closed tomorrow.", "closed Saturday 9 January")).toEqual([])
    expect(flagged("We're closed today.", "closed Saturday 9 January")).toEqual(["today"])
  })

  test("the calendar says which weekday a date has", () => {
    expect(flagged("Webinar on Thursday 18 February", "Webinar: 18 February")).toEqual([])
    expect(flagged("Webinar on Friday 18 February", "Webinar: 18 February")).toEqual([
      "Friday 18 February",
    ])
  })
})

test("a text with more claims than are checked is flagged, with a bounded number of flags", () => {
  const prices = Array.from({ length: 500 }, (_, euros) => `Brot für ${euros} €.`)
  expect(findUnsupportedClaims(prices.join(" "), []).length).toBeLessThan(100)
  expect(
    findUnsupportedClaims(`${"Brot für 4 €. ".repeat(500)} Torte für 9 €.`, ["Brot 4 €"]),
  ).not.toEqual([])
  expect(findUnsupportedClaims(`Hallo! ${prices.join(" ")}`, [prices.join(" ")])).toEqual([])
})

test.each([
  "Guten Morgen! Jeden Morgen backen wir Brot, z.B. mit Roggenmehl.",
  "So gut.Es schmeckt einfach, probier einmal eins.",
  "Feel free to ask: it may take a while, we sat in the sun, and it's gluten-free.",
  "Three tips for your bike",
  "free-range eggs",
  "Was für ein schöner Morgen",
  "Frohe Ostern und einen schönen Sonntag! Wir backen täglich, auch heute.",
  "1. Kette ölen\n2. Reifen prüfen",
  "It's the dogs' favourite, and we won't tell their owners' friends.",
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
    expect(findUnsupportedClaims(parts.join(""), [`${parts.join("")}\n`])).toEqual([])
  })
  assert(vouchesForItself, { seed: 8, numRuns: 1000 })
})

test.each([
  ["Walnut loaf until the end of February", "Walnut loaf until 28 February.", true],
  ["Walnussbrot bis Ende März", "Walnussbrot gibt es bis zum 30. März.", false],
  ["The webinar is on 21 January at 4pm", "The webinar is on Thursday at 4pm.", true],
  ["Das Webinar ist am 21. Januar", "Diesen Donnerstag ist unser Webinar.", true],
  ["The webinar is on 28 January", "The webinar is on Thursday.", false],
  ["The webinar is on 21 January", "The webinar is on Thursdays.", false],
  ["The webinar is on 21 January", "There is a webinar every Thursday.", false],
  ["We are open on Friday", "We are open on Good Friday.", false],
])("on Monday 18 January, %j supports %j: %s", (source, text, isSupported) => {
  expect(findUnsupportedClaims(text, [source], "2027-01-18").length === 0).toBe(isSupported)
})
