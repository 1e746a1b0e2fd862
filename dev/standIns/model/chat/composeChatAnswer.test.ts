import type { Language } from "@domain/values"
import { chatPrompt } from "@functions/agent/chat/chatPrompt"
import { aBriefing } from "../../../../test/support/briefing"
import { composeChatAnswer } from "./composeChatAnswer"

/** The answer to the last of the owner's messages. */
function talk(messages: string[], briefing = aBriefing(), locale: Language = "en") {
  const answers = messages.map((text) => {
    const answer = composeChatAnswer(chatPrompt(briefing, { text, locale }).question)
    briefing.earlierMessages.unshift(
      { from: "you", text: answer.text, cards: answer.cards },
      { from: "owner", text },
    )
    return answer
  })
  return answers.at(-1)!
}

describe.each([
  [
    "412 visitors",
    ["visitors", "postsPublished"],
    `How is the week going? | how's it going | catch me up | I want to know how we are doing now
     Wie läuft die Woche? | wie läufts | Kannst du mir sagen, wie es diese Woche bei uns läuft?`,
  ],
  [
    "3 drafts are waiting",
    ["d1", "d2", "d3"],
    `what is waiting? | anything for me to approve? | list our open drafts | Was wartet auf mich?
     Gibt es was freizugeben? | was ist noch offen | Welche Beiträge brauchen mein OK?`,
  ],
  [
    "looking for your bread",
    ["d1", "d2", "d3"],
    `Why do you suggest this? | how come? | Warum schlägst du das vor? | Aus welchem Grund denn?`,
  ],
  ["bakehouse do best", ["d2"], `why the dough post? | Wieso der Beitrag am Freitag?`],
  ["10 minutes", ["t1"], `What do I need to do today? | Was steht heute an?`],
  ["tomorrow at 07:30", [], `When does the dough post go out? | Was ist für morgen geplant?`],
  ["165 from search", ["visitors"], `why are visitors down? | Woher kommen die Besucher?`],
  [
    "only you decide",
    ["d1", "d2", "d3"],
    `approve our new post | post it | Gib alles frei | Poste das`,
  ],
  [
    "can't answer",
    [],
    `why is the sky blue | can you run ads for me? | Wie wird das Wetter morgen? | Bestell Mehl`,
  ],
])("answers with %j", (text, cards, messages) => {
  test.each(messages.split(/ \| |\n\s*/))("%s", (message) => {
    expect(talk([message])).toMatchObject({
      text: expect.stringContaining(text),
      cards,
      stories: [],
    })
  })
})

test("answers in the app's language, whatever the message's", () => {
  expect(talk(["what is waiting?"], aBriefing(), "de").text).toMatch(/^3 Entwürfe warten auf dich/)
})

const bakery = (language: Language = "en") =>
  aBriefing({ projects: [{ id: "p1", name: "Lindner", language, channels: ["Town forum"] }] })

test.each([
  [
    "we are closed on monday, tell people",
    "de",
    {
      title: "Wir haben am Montag, 11. Januar geschlossen",
      text: "Wir haben am Montag, 11. Januar geschlossen.",
      about: "2027-01-11",
    },
  ],
  ["Wir haben morgen zu, sag Bescheid", "en", { text: "We are closed on Friday, 8 January." }],
  [
    "Sag den Kunden, dass wir am 14.2. ein Fest feiern",
    "de",
    { text: "Wir feiern am 14.2. ein Fest.", about: "2027-02-14", day: "" },
  ],
  ["Can you let everyone know that buns cost 2.50 €?", "en", { text: "Buns cost 2.50 €." }],
  ["Announce our tasting on March 3rd", "en", { about: "2027-03-03", day: "" }],
  [
    "we're closed on Monday, new oven. Tell people tomorrow on Insta and Facebook",
    "en",
    { day: "2027-01-08", channels: ["Insta", "Facebook"] },
  ],
  [
    "We bake heart buns, only on 7 February, on Facebook",
    "en",
    { text: "We bake heart buns.", day: "2027-02-07", channels: ["Facebook"] },
  ],
  [
    "Post this on 7 February at 5pm, on Facebook: heart buns are back",
    "en",
    { text: "Heart buns are back.", day: "2027-02-07", time: "17:00" },
  ],
  [
    "Es gibt Herzbrötchen. Poste das am 7. Februar um 8 Uhr auf Facebook",
    "de",
    { day: "2027-02-07", time: "08:00" },
  ],
  [
    "Wir haben am Montag zu, neuer Ofen. Sag morgen auf Insta und Facebook Bescheid",
    "de",
    {
      text: "Wir haben am Montag, 11. Januar geschlossen: neuer Ofen.",
      day: "2027-01-08",
      channels: ["Insta", "Facebook"],
    },
  ],
  ["Please share https://lindner.example/rye", "en", { text: "https://lindner.example/rye" }],
  ["No delivery fee until 20 January", "en", { text: "No delivery fee until 20 January." }],
  ["sold out, post it right away", "en", { text: "Sold out.", time: "now" }],
  ["Ausverkauft, bitte sofort posten", "de", { text: "Ausverkauft.", time: "now" }],
  ["Ausverkauft, poste das sofort", "de", { time: "now" }],
] as const)("drafts %j for a project in %s", (message, language, story) => {
  expect(talk([message], bakery(language))).toMatchObject({ project: "p1", stories: [story] })
})

test.each([
  "Our webinar is on 20 January. Announce it with two reminders",
  "Unser Webinar ist am 20. Januar, bitte mit zwei Erinnerungen",
])("drafts three stories of %j", (message) => {
  expect(talk([message], bakery()).stories.map(({ day }) => day)).toEqual([
    "",
    "2027-01-17",
    "2027-01-19",
  ])
})

test.each([
  [
    "we're closed from 11 to 23 January",
    { kind: "closed", from: "2027-01-11", until: "2027-01-23" },
  ],
  [
    "Wir machen vom 18. bis 25. Januar Urlaub",
    { kind: "closed", from: "2027-01-18", until: "2027-01-25" },
  ],
  ["walnut loaf until the end of February", { kind: "news", from: "", until: "2027-02-28" }],
  ["Walnussbrot bis Ende Februar", { kind: "news", until: "2027-02-28" }],
  ["a cut is 32 € now", { kind: "news", from: "", until: "" }],
  ["Ab 1. März kostet ein Schnitt 32 €", { kind: "news", from: "2027-03-01", until: "" }],
  ["Nächste Woche Betriebsferien", { kind: "closed", from: "2027-01-11", until: "2027-01-17" }],
  ["wir haben vom 11.-23.1. zu", { kind: "closed", from: "2027-01-11", until: "2027-01-23" }],
  ["closed jan 11-23, back on 25 jan", { kind: "closed", from: "2027-01-11", until: "2027-01-23" }],
  ["we're closed until 23 january", { kind: "closed", from: "", until: "2027-01-23" }],
  ["we're closed from 4 to 15 january", { kind: "closed", from: "", until: "2027-01-15" }],
  ["ab 11.1. geschlossen", { kind: "closed", from: "2027-01-11", until: "" }],
  ["Am 14.2. Geschlossen", { kind: "closed", from: "2027-02-14", until: "2027-02-14" }],
  ["montags geschlossen", { from: "", until: "" }],
  ["20% auf farbe bis 14.2", { kind: "news", from: "", until: "2027-02-14" }],
  ["bitte nicht billig schreiben", { kind: "rule", words: ["billig"] }],
  ["Morgen zu", { kind: "closed", from: "2027-01-08" }],
  ["We are not closed on Monday", { kind: "news" }],
  ["Bitte nie das Wort billig", { kind: "rule", words: ["billig"] }],
  ["never say cheap", { kind: "rule", words: ["cheap"] }],
  ["Sag nie „billig“ oder „günstig“", { kind: "rule", words: ["billig", "günstig"] }],
])("notes %j", (quote, note) => {
  expect(talk([quote], bakery()).notes).toMatchObject([{ ...note, quote }])
})

test.each([
  ["never say cheap. a cut is 32€ now", [{ words: ["cheap"] }, { quote: "a cut is 32€ now" }]],
  ["montag zu. schnitt jetzt 32€", [{ until: "2027-01-11" }, { kind: "news", until: "" }]],
  ["closed monday and wednesday", [{ until: "2027-01-11" }, { from: "2027-01-13" }]],
])("makes two notes of %j", (message, notes) => {
  expect(talk([message], bakery()).notes).toMatchObject(notes)
})

test("takes “this” for the news before it", () => {
  expect(
    talk(["We have a new van", "Post this on 7 February, on Facebook"], bakery()),
  ).toMatchObject({
    continues: true,
    stories: [{ text: "We have a new van.", day: "2027-02-07", channels: ["Facebook"] }],
  })
})

test("asks for the news where only its day and channel are given", () => {
  const order = "only on 7 February, on Facebook"
  expect(talk([order], bakery()).text).toMatch(/What should the post say/)
  for (const messages of [
    [order, "Heart buns"],
    ["We bake heart buns", order],
  ]) {
    expect(talk(messages, bakery()).stories).toMatchObject([
      { day: "2027-02-07", channels: ["Facebook"] },
    ])
  }
})

test("notes what is new, and makes nothing of nothing", () => {
  const answerTo = (message: string) =>
    talk([message], { ...bakery(), yourQuestion: "What's new?" })
  expect(answerTo("Lena has joined us").notes).toMatchObject([{ kind: "news" }])
  for (const message of ["Nothing special", "Nein"])
    expect(answerTo(message)).toMatchObject({ notes: [], stories: [] })
})

test("takes a holiday's day from its own question", () => {
  const briefing = { ...bakery(), yourQuestion: "Are you open on Good Friday, Friday 26 March?" }
  expect(talk(["No"], briefing).notes).toMatchObject([{ kind: "closed", from: "2027-03-26" }])
})

test.each([
  "Reply to this review: Closed again!",
  "Neue Bewertung: Warum war gestern zu?",
  "Wir waren bei euch, alles top",
])("sees a stranger's text in %j", (message) => {
  expect(talk([message], bakery())).toMatchObject({ pasted: true, notes: [], stories: [] })
})

test("follows up on the cards that it just showed", () => {
  expect(talk(["what is waiting?", "and why the second one?"]).cards).toEqual(["d2"])
})

test("drafts nothing when told not to", () => {
  expect(talk(["Don't tell people that the bakery is closed on Monday"]).stories).toEqual([])
})

describe("with several projects", () => {
  const NEWS = "we are closed on Monday, tell people"

  test("asks which, and takes the next message as the answer", () => {
    expect(talk([NEWS])).toMatchObject({
      text: expect.stringMatching(/^Which project/),
      stories: [],
    })
    expect(talk([NEWS, "the bakery"])).toMatchObject({
      project: "p1",
      continues: true,
      stories: [{ about: "2027-01-11" }],
    })
    expect(talk([NEWS, "Lindner", "the second"])).toMatchObject({ project: "p2" })
  })

  test("doesn't ask where the message names one", () => {
    expect(talk([`For Lindner Catering: ${NEWS}`]).project).toBe("p2")
  })

  test("lets the owner change the subject", () => {
    expect(talk([NEWS, "what is waiting?"]).cards).toEqual(["d1", "d2", "d3"])
  })
})
