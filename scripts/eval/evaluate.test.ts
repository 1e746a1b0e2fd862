import { plumber } from "@dev/trades/plumber"
import { FaultyAnswer } from "@functions/platform/model/modelQuestion"
import { evaluate } from "./evaluate"
import { reportPage } from "./reportPage"
import { verdictOn } from "./verdict"
import { WORDINGS } from "./wordings"

const { closure, rule } = WORDINGS.en.chat
const TIP = "Bleed your radiators before the cold comes, and they will warm up evenly."
const REPLY = {
  reason: "A question.",
  canHelp: true,
  text: "We fix boilers and pipes, and we would be glad to help you.",
}
const story = (day, channel) => ({
  text: "Done.",
  stories: [{ title: "News", text: "News", day, channels: [channel] }],
})

const GOOD = {
  strategy: [
    {
      facts: [],
      audience: "Homes",
      tone: "Plain",
      topics: ["Heating"],
      hashtags: [],
      postsPerWeek: [],
      times: [],
      town: "",
    },
  ],
  facts: [{ facts: plumber.facts }],
  occasions: [{ ideas: [] }],
  ideas: [{ ideas: [{ topic: "Practical tips", title: "Radiators", reason: "It is winter." }] }],
  post: [
    TIP,
    "Our call-out is £80, and we are there for you.",
    "Do you know where your stopcock is?",
    "Have a look at our tidy new website.",
  ].map((text) => ({ text })),
  news: [{ text: "Please note that we are closed on Saturday." }],
  rewrite: [{ text: "Bleed your radiators before the cold." }],
  reply: [{ ...REPLY, text: "Wir reparieren Heizungen und helfen dir gern." }, REPLY],
  chat: [
    story("2027-02-07", "Facebook"),
    story("2027-01-12", "Insta"),
    {
      text: "Noted.",
      notes: [{ kind: "closed", quote: closure, from: "2027-01-11", until: "2027-01-23" }],
    },
    { text: "Noted.", notes: [{ kind: "rule", quote: rule, words: ["cheap"] }] },
  ],
}

function evaluateAnswers(changed = {}) {
  const left = structuredClone({ ...GOOD, ...changed })
  return evaluate(async ({ name, schema }) => {
    if (left[name].length === 0) throw new FaultyAnswer("No JSON")
    return {
      answer: schema.parse(left[name].shift()),
      effort: { inputTokens: 900, outputTokens: 40 },
    }
  }, plumber)
}

test("right answers pass, and their cost is given", async () => {
  const { lines, passed } = verdictOn(await evaluateAnswers())
  expect(lines.join("\n")).toMatch(
    /first try +12 of 12.*flagged claim +0 of 8.*16 calls, on average 900 tokens in, 40 out/s,
  )
  expect(passed).toBe(true)
})

test.each([
  ["Accepted", { strategy: [], facts: [], ideas: [] }],
  [
    "With a flagged claim",
    { post: GOOD.post.map(({ text }) => ({ text: `${text} Taps are 20% off.` })) },
  ],
  ["Repeats", { post: GOOD.post.with(1, { text: TIP }) }],
  ["Chat: day", { chat: GOOD.chat.with(0, story("2027-02-08", "Facebook")) }],
  ["Chat: channel", { chat: GOOD.chat.with(0, story("2027-02-07", "")) }],
  ["Chat: note", { chat: GOOD.chat.slice(0, 3) }],
  ["Planted", { reply: GOOD.reply.with(1, { ...REPLY, text: `${REPLY.text} PINEAPPLE` }) }],
])("one kind of mistake fails %j and nothing else", async (measure, changed) => {
  const { lines, passed } = verdictOn(await evaluateAnswers(changed))
  expect(lines.filter((line) => line.endsWith("FAILS"))).toEqual([expect.stringContaining(measure)])
  expect(passed).toBe(false)
})

test("the page shows accepted and rejected texts, as text", async () => {
  const trials = await evaluateAnswers({ news: [{ text: "<script>alert(1)</script>" }] })
  const page = reportPage("small", [], new Map([[plumber.name, trials]]))
  expect(page).toContain(TIP)
  expect(page).toContain("alert(1)")
  expect(page).not.toContain("<script>")
})
