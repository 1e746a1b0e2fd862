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
      newsText: "",
    })
  })
})

test("answers in the app's language, whatever the message's", () => {
  expect(talk(["what is waiting?"], aBriefing(), "de").text).toMatch(/^3 Entwürfe warten auf dich/)
})

test.each([
  ["we are closed on monday, tell people", "en", "We are closed on Monday.", "2027-01-11"],
  ["we are closed on Monday, tell people", "de", "Wir haben am Montag geschlossen.", "2027-01-11"],
  ["Wir haben morgen zu, sag Bescheid", "en", "We are closed on Friday.", "2027-01-08"],
  [
    "Sag den Kunden, dass wir am 14.2. ein Fest feiern",
    "de",
    "Wir feiern am 14.2. ein Fest.",
    "2027-02-14",
  ],
  ["Can you let everyone know that buns cost 2.50 €?", "en", "Buns cost 2.50 €.", ""],
  [
    "Wir machen vom 18. bis 25. Januar Urlaub",
    "en",
    "We are closed from 18 January to 25 January.",
    "2027-01-18",
  ],
  ["Announce our tasting on March 3rd", "en", "our tasting on March 3rd.", "2027-03-03"],
] as const)("drafts %j for a project in %s", (message, language, post, newsDay) => {
  const projects = [{ id: "p1", name: "Lindner", language }]
  expect(talk([message], aBriefing({ projects }))).toMatchObject({
    newsProject: "p1",
    newsText: expect.stringContaining(`: ${post}`),
    newsDay,
  })
})

test("follows up on the cards that it just showed", () => {
  expect(talk(["what is waiting?", "and why the second one?"]).cards).toEqual(["d2"])
})

test("drafts nothing when told not to", () => {
  expect(talk(["Don't tell people that the bakery is closed on Monday"]).newsText).toBe("")
})

describe("with several projects", () => {
  const NEWS = "we are closed on Monday, tell people"

  test("asks which, and takes the next message as the answer", () => {
    expect(talk([NEWS])).toMatchObject({
      text: expect.stringMatching(/^Which project/),
      newsText: "",
    })
    expect(talk([NEWS, "the bakery"])).toMatchObject({ newsProject: "p1", newsDay: "2027-01-11" })
    expect(talk([NEWS, "Lindner", "the second"])).toMatchObject({ newsProject: "p2" })
  })

  test("doesn't ask where the message names one", () => {
    expect(talk([`For Lindner Catering: ${NEWS}`]).newsProject).toBe("p2")
  })

  test("lets the owner change the subject", () => {
    expect(talk([NEWS, "what is waiting?"]).cards).toEqual(["d1", "d2", "d3"])
  })

  test("admits that it can't translate", () => {
    const answer = talk(["Post that we are hiring a cook", "catering"])
    expect(answer).toMatchObject({ text: expect.stringContaining("translate"), newsText: "" })
  })
})
