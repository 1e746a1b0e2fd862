import { kindsOfWish } from "./wishes"

const WISHES = {
  shorter: [
    "Shorter",
    "KÜRZER",
    "kuerzer bitte",
    "make it a bit shorter",
    "too long",
    "viel zu lang",
  ],
  longer: ["longer", "too short", "zu kurz", "etwas ausführlicher"],
  friendlier: [
    "Friendlier",
    "Freundlicher",
    "more  friendly",
    "less formal",
    "informal",
    "zu förmlich",
  ],
  formal: ["More formal", "Förmlicher", "professioneller", "too casual", "bitte siezen"],
  noHashtags: [
    "No hashtags",
    "Ohne Hashtags",
    "remove the hashtags",
    "Hashtags weg",
    "ohne Hashtag",
  ],
  question: ["End with a question", "Mit einer Frage enden", "ask a question", "Frage am Ende"],
  otherLanguage: ["in English", "auf Englisch", "translate it"],
}

test.each(Object.entries(WISHES).flatMap(([kind, wishes]) => wishes.map((wish) => [wish, kind])))(
  "%j means %s",
  (wish, kind) => {
    expect(kindsOfWish(wish)).toEqual([kind])
  },
)

test("a wish may ask for several things", () => {
  expect(kindsOfWish("kürzer und ohne Hashtags")).toEqual(["shorter", "noHashtags"])
})

test.each([
  "not shorter",
  "mention the shortbread",
  "erwähne kurzfristige Termine",
  "erwähne kurz den Preis",
  "add a short greeting",
  "say that we no longer deliver",
  "mention hedge trimming",
  "auf frische Ware hinweisen",
])("%j is none of them", (wish) => {
  expect(kindsOfWish(wish)).toEqual([])
})
