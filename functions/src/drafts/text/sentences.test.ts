import { splitSentences } from "./sentences"

test.each([
  [["wir haben vom 11. bis 23. januar zu.", "sag nie billig!"]],
  [["Ein Schnitt kostet ca. 32 € zzgl. Pflege.", "Am 14.2. ist Ruhetag."]],
  [["Wir sind vom 11.-23. im Urlaub.", "am 25. ist wieder auf"]],
  [["Wir haben vom 11. Bis 23. Geschlossen.", "Ab 1.2. Kostet der Schnitt 35€"]],
  [["A bun is £3.10.", "a loaf is 4.50.", "never say cheap"]],
  [["A cut is 32.", "never say cheap"]],
])("%j are whole sentences", (sentences) => {
  expect(splitSentences(sentences.join(" "))).toEqual(sentences)
})
