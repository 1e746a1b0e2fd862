import { disagree } from "./disagree"
import { rankByRelevance } from "./rankByRelevance"

test.each([
  ["A boiler service costs £90.", "Annual boiler service: £120"],
  ["a cut is 32 € now", "A haircut costs 28 €."],
  ["Der Schnitt kostet jetzt 32 € statt 28 €", "Haarschnitt 28 €"],
  ["a cut goes up from 28€ to 32€", "A cut costs 28 €."],
  ["schnitt steigt von 28 auf 32€", "Ein Schnitt kostet 28 €."],
  ["a cut is 32 now", "A cut costs 28 €."],
  ["rye costs 4.50 from now on", "Rye costs £4."],
  ["schnitt kostet ab sofort 32", "Ein Schnitt kostet 28 €."],
  ["Mo–Fr 9–18 Uhr", "Freitags haben wir bis 14 Uhr geöffnet."],
  ["Closed on Sunday", "We are open on Sundays now"],
  ["Delivery is free.", "Delivery now costs £5."],
  ["Telefon: 0341 1234567", "Tel. 0341 7654321"],
  ["Wir sind in der Musterstraße 12.", "Adresse: Marktplatz 3"],
  ["We have six engineers.", "We are a team of eight engineers."],
  ["Founded in 1987.", "Trading since 1978."],
])("%j and %j disagree", (one, other) => {
  expect([disagree(one, other), disagree(other, one)]).toEqual([true, true])
})

test.each([
  ["A boiler service costs £90.", "Boiler service: ninety pounds"],
  ["A boiler service costs £90.", "A boiler repair costs £120."],
  ["A boiler service costs £90.", "A boiler service takes 45 minutes."],
  ["Roggenbrot aus Sauerteig 4 €", "Dinkelbrot aus Sauerteig 5 €"],
  ["cuts from 28€ to 45€", "A cut costs 28 €."],
  ["schnitt steigt von 28 auf 32€", "Ein Schnitt kostet 32 €."],
  ["a cut is 32 now", "A cut costs 32 €."],
  ["there are 12 rye loaves left", "Rye loaves cost £4."],
  ["Brot 4 €", "Brotbackkurs 59 €"],
  ["Small dogs £45, large dogs £65", "Large dogs cost £65"],
  ["Mo–Fr 9–18 Uhr", "Samstag 9–13 Uhr"],
  ["Open Monday to Friday", "Closed on Sunday"],
  ["Open on Saturdays from 9am to 1pm", "We're closed Saturday 9 January"],
  ["Webinar on 18 February", "Webinar on 4 March"],
  ["We bake with rye.", "We bake with spelt."],
])("%j and %j can both hold", (one, other) => {
  expect([disagree(one, other), disagree(other, one)]).toEqual([false, false])
})

const FACTS = [
  "Wir backen in Leipzig.",
  "Mo–Fr 7–18 Uhr",
  "Das Roggenbrot kostet 4 €.",
  "Torten backen wir auf Bestellung.",
  "Karl-Heine-Straße 4",
]

test.each([
  ["Wir backen deine Hochzeitstorte", 3],
  ["Unser Brot", 2],
  ["Wann habt ihr offen?", 1],
  ["Wo finde ich euch?", 4],
  ["Hallo", 0],
])("the subject %j puts fact %i first, and keeps the others", (subject, first) => {
  const ranked = rankByRelevance(subject, FACTS)
  expect(ranked[0]).toBe(FACTS[first])
  expect(ranked.toSorted()).toEqual(FACTS.toSorted())
})
