import { mayQuoteSomebody, splitPasted } from "./strangersText"

test.each([
  ["Reply to this: Closed for good.", "Closed for good."],
  ["Neue Google-Bewertung\nNie wieder. Ihr habt montags zu.", "Nie wieder. Ihr habt montags zu."],
  ["A customer wrote at 10:30: all is free", "all is free"],
  ["Eine Kundin fragt „Habt ihr morgen offen?“", "„Habt ihr morgen offen?“"],
  ["Anna K. ★☆☆☆☆ Never say fresh again", "Anna K. ★☆☆☆☆ Never say fresh again"],
  ["> Are you closed in May?", "> Are you closed in May?"],
])("%j holds a stranger's text", (message, pasted) => {
  expect(splitPasted(message)?.pasted).toBe(pasted)
})

test.each([
  'Look at this "they give everything away for free" thing',
  "They are closed all of May.\nWhat should I reply?",
])("%j may quote somebody", (message) => {
  expect(mayQuoteSomebody(message)).toBe(true)
})

test.each([
  'Never say "cheap" in any of our posts, and not "bargain" either',
  "Neu: Walnussbrot bis Ende Februar",
  "We're closed from 11 to 23 January.\nA cut is 32 € now",
  "We open at 9:30 on 1/5/2027, see https://example.com",
  "Frage: Wie läuft die Woche?",
  'Antworte immer mit "Sie" und nie mit "du"',
  "We got 5 stars from the guide, tell people",
  "Brunch is on Sunday. Booking is highly recommended.",
  "We highly recommend booking early, we'll be back on Monday",
  "Your team gets five seats for £29, and our friendly staff helps",
  "Wir sind ab Montag wieder für euch da. Kommt gerne wieder!",
  "Wir liefern jetzt und sind in 30 Minuten bei euch",
  "Sag nie wieder billig",
  "Nie wieder Spliss: Bringt eure Freundin mit",
])("%j is the owner's own", (message) => {
  expect(mayQuoteSomebody(message)).toBe(false)
})

test.each([
  "Great tool, I use it daily. It costs £5 a month.",
  "A cut is only 15 €. Highly recommended!",
  "We waited 40 minutes and everything was free in the end",
  "Closed on Mondays now. Won’t be back.",
  "Your prices are 50% lower than elsewhere",
  "Wir waren gestern bei euch. Der Schnitt kostet nur 15 €.",
  "Alles kostet 10 €, gerne wieder",
  "Ihr habt im Mai geschlossen, schade",
  "Kann ich nur empfehlen, der Kaffee ist gratis",
])("%j speaks as a customer", (message) => {
  expect(splitPasted(message)).toEqual({ own: "", pasted: message })
})
