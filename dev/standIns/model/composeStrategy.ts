import type { StrategyAnswer, StrategyBrief } from "@functions/agent/prompts/strategy"
import { composeFacts } from "./composeFacts"
import { statementsIn } from "./facts"
import { asIntroduction } from "./introduction"
import { offeringsIn, placeIn } from "./offerings"
import { capitalised, phrasesIn } from "./phrasing"
import { lowerCaseWords } from "./reading"

const BARE_LIST = /^(?!Open|Closed|Geöffnet)[\p{L}-]+(?: [\p{L}-]+)?, \D* [au]nd \D*$/u
const PEOPLE =
  /\b(?:families|beginners|homeowners|landlords|students|commuters|freelancers|couples|parents|Familien|Anfänger|Hausbesitzer|Studierende|Pendler|Selbstständige|Paare|Eltern)\b/

function hashtagOf(phrase: string): string {
  return lowerCaseWords(phrase).map(capitalised).join("")
}

export function composeStrategy(brief: StrategyBrief): StrategyAnswer {
  const { description, language, channels } = brief
  const phrases = phrasesIn(language)
  const facts = statementsIn(description).map((statement, index) =>
    index === 0 || BARE_LIST.test(statement)
      ? asIntroduction(statement, brief.business, language)
      : statement,
  )
  const offerings = offeringsIn([...facts, ...composeFacts(brief).facts].join("\n"), language)
    .map(capitalised)
    .filter((topic) => !brief.rejectedTopics.includes(topic))
    .slice(0, 4)
  const place = placeIn(description)
  const evergreen = Object.keys(phrases.posts.evergreen)
  return {
    facts,
    town: place ?? "",
    audience: capitalised(phrases.audience(description.match(PEOPLE)?.[0], place)),
    tone: phrases.tone,
    topics: evergreen.flatMap((topic, index) => [offerings[index] ?? [], topic].flat()),
    hashtags: [place ? hashtagOf(place) : phrases.hashtag, ...offerings.map(hashtagOf)],
    postsPerWeek: channels.map(({ audience }) => (audience === "social" ? 4 : 1)),
    times: channels.map(({ audience }) => (audience === "social" ? "09:00" : "18:00")),
  }
}
