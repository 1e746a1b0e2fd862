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
])("%j is the owner's own", (message) => {
  expect(mayQuoteSomebody(message)).toBe(false)
})
