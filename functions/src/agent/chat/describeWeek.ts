import type { Draft } from "@domain/draft"
import type { WeekVisitors } from "@domain/figures"
import type { ChatMessage } from "@domain/message"
import type { Language, Translations } from "@domain/values"
import { TEXTS } from "@functions/platform/texts"
import type { Texts } from "@functions/platform/texts/en"
import { figureCard } from "./cards"

/** From Monday to Sunday, for one project or for all. */
export interface PastWeek {
  published: Draft[]
  visitors: WeekVisitors
  draftsWait: boolean
  /** What the agent will change. */
  changes: Translations[]
}

type RecapTexts = Texts["chat"]["recap"]
type Counts = Record<keyof RecapTexts["figure"], number>

function describePublished(
  { postsPublished, repliesSent }: Counts,
  draftsWait: boolean,
  recap: RecapTexts,
): string {
  const counted = [
    ...(postsPublished > 0 ? [recap.posts(postsPublished)] : []),
    ...(repliesSent > 0 ? [recap.replies(repliesSent)] : []),
  ]
  if (counted.length > 0) return recap.wentOut(counted)
  return draftsWait ? `${recap.nothingOut} ${recap.draftsWait}` : recap.nothingOut
}

/** By visitors, or else by reactions. Where neither is known, no post is called the best. */
function describeBest({ visitors, published }: PastWeek, recap: RecapTexts): string | undefined {
  const [visited] = visitors.posts
  if (visited) return recap.best(visited.title, visited.channel, visited.visitors)
  const [liked] = published
    .filter(({ kind }) => kind !== "reply")
    .sort((a, b) => (b.reactions ?? 0) - (a.reactions ?? 0))
  return liked?.reactions
    ? recap.mostReactions(liked.title, liked.channel, liked.reactions)
    : undefined
}

export function describeWeek(
  week: PastWeek,
  language: Language,
): Pick<ChatMessage, "text" | "cards"> {
  const { recap } = TEXTS[language].chat
  const { reported, total, change = 0 } = week.visitors
  const repliesSent = week.published.filter(({ kind }) => kind === "reply").length
  const counts = {
    visitors: total,
    postsPublished: week.published.length - repliesSent,
    repliesSent,
  }
  const percent = Math.round(change * 100)
  const results = [
    describePublished(counts, week.draftsWait, recap),
    reported && recap.visitors(total),
    percent !== 0 && recap[percent > 0 ? "more" : "fewer"](Math.abs(percent)),
    describeBest(week, recap),
  ]
  const outlook = week.changes.map((lesson) => lesson[language]).join(" ") || recap.noChange
  const shown: (keyof Counts)[] = reported
    ? ["visitors", "postsPublished"]
    : ["postsPublished", "repliesSent"]
  return {
    text: `${results.filter(Boolean).join(" ")}\n\n${outlook}`,
    cards: shown.map((name) => ({
      ...figureCard(name, language),
      title: recap.figure[name],
      value: counts[name],
    })),
  }
}
