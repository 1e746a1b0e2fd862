import { splitText } from "@domain/fitText"
import { MASTODON_LENGTH } from "@domain/lengthRule"
import { nextTopics } from "@functions/agent/planning/topics"
import { checkText } from "@functions/agent/writing/checkText"
import { composeIdeas } from "./composeIdeas"
import { composePost } from "./composePost"
import { composeRewrite } from "./composeRewrite"
import { composeStrategy } from "./composeStrategy"

const BUSINESSES = [
  [
    "English",
    "Hartley Plumbing",
    "Family-run plumbers in Leeds. We fix leaks, install bathrooms and service boilers. We want more landlords.",
    "Boilers",
  ],
  [
    "English",
    "Still Point",
    "A small yoga studio with beginner classes and prenatal yoga in Bristol",
    "Prenatal yoga",
  ],
  ["English", "Joe's", "barber", "Behind the scenes"],
  [
    "German",
    "Sanitär Krause",
    "Meisterbetrieb in Köln. Wir reparieren Heizungen und sanieren Bäder. Geöffnet Mo-Fr 7-17 Uhr.",
    "Bäder",
  ],
  [
    "German",
    "Salon Wuff",
    "Hundesalon in Graz. Baden, Schneiden und Krallenpflege für alle Rassen.",
    "Krallenpflege",
  ],
]

describe.each(BUSINESSES)("in %s for %s", (language, business, description, topic) => {
  const strategy = composeStrategy({
    language,
    business,
    description,
    channels: [],
    rejectedTopics: [],
    websiteText: "",
  })
  const voice = { ...strategy, language, business, description, ownerRules: [], pictures: [] }
  const write = (place, count) => {
    const { ideas } = composeIdeas({
      ...voice,
      place,
      usedTitles: [],
      topics: nextTopics(count, strategy.topics, [], []),
    })
    return ideas.reduce(
      (posts, idea) => [
        composePost(
          { ...voice, ...idea, place, maxCharacters: 420, recentPosts: posts.slice(0, 8) },
          false,
        ).text,
        ...posts,
      ],
      [],
    )
  }
  const posts = [...write("social", 24), ...write("community", 6)]
  const rewritten = (wish) =>
    posts.map((text) => [composeRewrite({ ...voice, text, wish, maxCharacters: 500 }).text, text])

  test("the strategy comes from the description, less the owner's goals", () => {
    expect(strategy.topics).toContain(topic)
    expect(posts.join()).not.toMatch(/landlords|bread|bak(?:e|ing)|brot|bäcker/i)
  })

  test("six weeks of posts pass the agent's check, unflagged and without a repeat", () => {
    expect(posts).toHaveLength(30)
    for (const [index, text] of posts.entries()) {
      const result = checkText(text, {
        businessName: business,
        language: language === "German" ? "de" : "en",
        lengthRule: MASTODON_LENGTH,
        trustedSources: [description],
        isUnwantedHashtag: () => false,
        earlierTexts: posts.slice(index + 1),
      })
      expect(result).toEqual({ accepted: { text, flags: [] } })
    }
  })

  test.each([
    [["Shorter", "kürzer"], (text, before) => text.length < before.length],
    [["Friendlier", "FREUNDLICHER"], (text) => text.includes("😊")],
    [["More formal", "Förmlicher"], (text) => !/!|n't|\b(?:du|dein\w*|dich|dir)\b/i.test(text)],
    [["No hashtags", "Ohne Hashtags"], (text) => !text.includes("#")],
    [
      ["End with a question", "Mit einer Frage enden"],
      (text, before) =>
        splitText(text).body.endsWith("?") && text.split("#").length === before.split("#").length,
    ],
    [["More pizzazz", "Irgendwie anders"], (text) => text.length > 20],
  ])("it obeys %j", (wishes, isObeyed) => {
    expect(
      wishes
        .flatMap(rewritten)
        .filter(([text, before]) => text === before || !isObeyed(text, before)),
    ).toEqual([])
  })
})
