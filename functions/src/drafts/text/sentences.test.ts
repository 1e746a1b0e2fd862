import { splitSentences } from "./sentences"

test.each([
  [["wir haben vom 11. bis 23. januar zu.", "sag nie billig!"]],
  [["Ein Schnitt kostet ca. 32 € zzgl. Pflege.", "Am 14.2. ist Ruhetag."]],
  [["A cut is 32.", "never say cheap"]],
])("%j are whole sentences", (sentences) => {
  expect(splitSentences(sentences.join(" "))).toEqual(sentences)
})
