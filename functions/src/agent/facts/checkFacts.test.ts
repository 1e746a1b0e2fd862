import { sourcePassage } from "./checkFacts"
import { selectFacts } from "./selectFacts"

const PASSAGES = [
  "Öffnungszeiten\nMontag 9–18 Uhr\nDienstag 9–18 Uhr\nMittwoch geschlossen\nSamstag 08:30 - 14:00",
  "Mia\nOpen Thursday, Friday 10:00–20:00\nPhone: 0341 123456",
  "Kontakt\nKlettgauerstrasse 16\n86316 Friedberg",
  "Damen\nWaschen, Schneiden, Föhnen 72.-\nSchnitt 32 €",
  "Herren\nSchnitt 24 €",
  "Unsere beliebtesten Gerichte vom Grill\nMenü 1 · 9 €\nMenü 2 · 12 €\nBurger, Mit Käse 8,50 €\n4 € Pommes\nPizza Margherita 24 cm 7,50 €; 28 cm 9,50 €",
  "Preise\nInnenreinigung, Polster und Leder porentief gereinigt. Auf Wunsch gegen Gerüche ab 70 €",
].map((text) => ({ url: "https://salon.example/", text }))
const sourceOf = (fact: string) => PASSAGES.indexOf(sourcePassage(fact, { name: "Mia" }, PASSAGES)!)

test.each([
  ["Montags und dienstags haben wir von 9 bis 18 Uhr geöffnet.", 0],
  ["Mittwochs ist geschlossen.", 0],
  ["Samstags ist von 8:30 bis 14 Uhr geöffnet.", 0],
  ["Donnerstags und freitags haben wir von 10 bis 20 Uhr geöffnet.", 1],
  ["Du erreichst uns unter 0341 123456.", 1],
  ["Du findest uns in der Klettgauerstrasse 16 in 86316 Friedberg.", 2],
  ["Waschen, Schneiden und Föhnen kostet für Damen 72.-", 3],
  ["Ein Schnitt für Damen kostet 32 €.", 3],
  ["Ein Herrenschnitt kostet 24 €.", 4],
  ["Menü 1 kostet 9 €.", 5],
  ["Der Burger kostet 8,50 €.", 5],
  ["Eine Portion Pommes kostet 4 €.", 5],
  ["Eine Pizza Margherita mit 28 cm kostet 9,50 €.", 5],
  ["Die Innenreinigung gibt es ab 70 €.", 6],
])("%s comes from passage %d", (fact, index) => {
  expect(sourceOf(fact)).toBe(index)
})

test.each([
  "Mittwochs haben wir von 9 bis 18 Uhr geöffnet.",
  "Samstags ist von 9 bis 18 Uhr geöffnet.",
  "Ein Schnitt für Damen kostet 24 €.",
  "Der Burger kostet 12 €.",
  "Menü 1 kostet 19 €.",
])("no passage supports: %s", (fact) => {
  expect(sourceOf(fact)).toBe(-1)
})

test("of 200 facts, a prompt gets a few, and first the one that fits", () => {
  const facts = Array.from({ length: 199 }, (_, at) => `We stock radiator model ${at}.`)
  const selected = selectFacts(
    [...facts, "A boiler service costs £90."],
    "How much is a boiler service?",
  )
  expect(selected[0]).toBe("A boiler service costs £90.")
  expect(selected.join("").length).toBeLessThanOrEqual(2500)
})
