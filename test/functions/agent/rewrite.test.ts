import { SECOND_MS } from "@domain/utils/days"
import { aChannel, aDraft, aProject } from "../../support/rows"
import { AgentWorld, OWNER } from "./agentWorld"

jest.mock("firebase-functions/logger")

const GERMAN = "Unser Teig ruht die ganze Nacht. Das schmeckt man bei jedem Bissen. #Leipzig"

let world: AgentWorld
beforeEach(async () => {
  world = await AgentWorld.open()
  await world.put(
    OWNER,
    "projects",
    aProject({ language: "de", website: "https://lindner.example/" }),
  )
  await world.put(OWNER, "channels", aChannel())
})
afterEach(() => world.close())

async function rewrite(input, fields = {}, ...answers) {
  await world.put(OWNER, "drafts", aDraft({ text: GERMAN, ...fields }))
  world.model.script("rewrite", ...answers.map((text) => ({ text })))
  await world.call(OWNER, "rewriteDraft", { draftId: "dough", revision: 1, ...input })
  await world.settle()
  return world.draft("dough")
}

test("a rewrite comes back waiting, with a new text and revision", async () => {
  const text = "Unser Teig ruht die ganze Nacht. #Leipzig"
  expect(await rewrite({ wish: "shorter" }, {}, text)).toMatchObject({
    status: "waiting",
    revision: 2,
    text,
  })
})

test("it starts from the owner's edit, and the edit and the wish vouch for what they state", async () => {
  const text = "Am 3. Mai kostet das Brot 4,50 €, die Torte 20 €."
  const draft = await rewrite(
    { text, wish: "erwähne @muehle" },
    { text: "Die Torte kostet 20 €.", flags: [{ type: "price", text: "20 €" }] },
    "Mit Mehl von @muehle. Brot am 3.5. für 4,50 Euro, Torte für 20 €, Kaffee für 2 €.",
  )
  expect(world.briefs("rewrite")).toMatchObject([{ text }])
  expect(draft.flags.map((flag) => flag.text)).toEqual(["20 €", "2 €"])
  expect(draft.agentText).toBeUndefined()
})

test.each([
  ["English", "Our dough rests all night, and you can taste it.", /Write it in German/],
  ["a longer text", `${GERMAN} Wirklich wahr.`, /not shorter/],
  ["the same text", GERMAN, /unchanged/],
])("%s for the wish “shorter” is asked for again", async (_, first, reason) => {
  expect((await rewrite({ wish: "shorter" }, {}, first, "Teig braucht Ruhe.")).text).toBe(
    "Teig braucht Ruhe.",
  )
  expect(world.model.requests[1].prompt).toMatch(reason)
})

test("a wish for another language gets it", async () => {
  const english = "Our dough rests all night, and you can taste it."
  expect((await rewrite({ wish: "auf Englisch bitte" }, {}, english)).text).toBe(english)
})

test("a reply keeps its mention, and a link its tag", async () => {
  const sourcePost = {
    author: "@anna@town.example",
    text: "Brot?",
    url: "https://town.example/1",
    postedAt: world.time.toISOString(),
  }
  const draft = await rewrite(
    { wish: "Ohne Hashtags" },
    { kind: "reply", sourcePost, linkTag: "k3x" },
    "Ja: https://lindner.example #Brot",
  )
  expect(draft).toMatchObject({
    text: "@anna@town.example Ja: https://lindner.example/?np=k3x",
    flags: [],
  })
})

test("after two faulty answers the earlier text is back, with the reason", async () => {
  expect(await rewrite({ wish: "anders" }, {}, "", "x".repeat(501))).toMatchObject({
    status: "waiting",
    revision: 1,
    text: GERMAN,
    rewriteFailure: { en: "The language model gave nothing usable. The text is unchanged." },
  })
})

test("a text that the model couldn't see whole is handed back uncut", async () => {
  const text = "Brot. ".repeat(2000)
  expect(await rewrite({ wish: "kürzer", text })).toMatchObject({
    text,
    rewriteFailure: { en: expect.stringContaining("too long") },
  })
  expect(world.model.requests).toEqual([])
})

describe("while the model is down", () => {
  const after = async (seconds) => {
    world.advance(seconds * SECOND_MS)
    await world.settle()
    return world.draft("dough")
  }
  beforeEach(async () => {
    world.model.down = true
    await rewrite({ wish: "Freundlicher", text: "Mein eigener Text." })
  })

  test("a short outage only delays the rewrite", async () => {
    world.model.down = false
    expect(await after(30)).toMatchObject({ status: "waiting", revision: 3 })
  })

  test("after two minutes the owner's text is back, with the reason", async () => {
    expect((await after(119)).status).toBe("rewriting")
    expect(await after(1)).toMatchObject({
      status: "waiting",
      text: "Mein eigener Text.",
      rewriteFailure: { de: expect.stringContaining("nicht erreichbar") },
    })
  })
})
