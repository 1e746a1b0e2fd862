import { type Source, SOURCES } from "@domain/stats"
import type { Translations } from "@domain/values"
import type { Answer, Conversation } from "./conversation"
import { counted, listed, sentences } from "./wording"

const SOURCE_PHRASES: Record<Source, Translations> = {
  search: { de: "über die Suche", en: "from search" },
  social: { de: "aus sozialen Netzwerken", en: "from social networks" },
  direct: { de: "direkt", en: "directly" },
  referral: { de: "über andere Websites", en: "from other websites" },
  other: { de: "auf anderen Wegen", en: "in other ways" },
}

const NOT_REPORTING: Translations = {
  de: "Deine Website meldet noch keine Besucher. Die Zeile dafür findest du im Web beim Projekt.",
  en: "Your website isn't reporting visitors yet. The line for that is on the project's web page.",
}

function visitorCount({ briefing, language }: Conversation): Translations {
  const { visitors, percentChange } = briefing.week
  if (visitors === null) return NOT_REPORTING
  const count = counted(visitors, "visitor", language)
  const percent = Math.abs(percentChange ?? 0)
  const [mehr, more] = (percentChange ?? 0) > 0 ? ["mehr", "more"] : ["weniger", "fewer"]
  return {
    de: `In den letzten 7 Tagen hattest du ${count}${percent ? `, ${percent} % ${mehr} als in der Woche davor` : ""}.`,
    en: `You had ${count} in the last 7 days${percent ? `, ${percent}% ${more} than the week before` : ""}.`,
  }
}

function bestPostLine({ briefing, language }: Conversation): Translations | undefined {
  const { bestPost } = briefing.week
  if (!bestPost) return undefined
  const count = counted(bestPost.visitors, "visitor", language)
  return {
    de: `Am besten lief „${bestPost.title}“: Der Beitrag brachte ${count}.`,
    en: `“${bestPost.title}” did best: it brought ${count}.`,
  }
}

function publishedLine({ briefing: { week }, language }: Conversation): Translations {
  const posts = counted(week.postsPublished, "post", language)
  const replies = counted(week.repliesSent, "reply", language)
  return {
    de: `Diese Woche gingen ${posts} und ${replies} raus.`,
    en: `This week ${posts} and ${replies} went out.`,
  }
}

export function aboutWeek(chat: Conversation): Answer {
  const pending = chat.briefing.week.pendingApprovals
  const drafts = counted(pending, "draft", chat.language)
  const waiting = pending > 0 && {
    de: `Auf dich ${pending === 1 ? "wartet" : "warten"} noch ${drafts}.`,
    en: `You still have ${drafts} to look at.`,
  }
  return {
    text: sentences(chat, visitorCount(chat), bestPostLine(chat), publishedLine(chat), waiting),
    cards: ["visitors", "postsPublished"],
  }
}

export function aboutVisitors(chat: Conversation): Answer {
  const { briefing, language } = chat
  const shares = SOURCES.map((name) => ({ name, count: briefing.week.sources?.[name] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .map(({ name, count }) => `${count.toLocaleString(language)} ${SOURCE_PHRASES[name][language]}`)
  const ways = shares.length > 0 && {
    de: `So kamen sie: ${listed(shares, language)}.`,
    en: `This is how they came: ${listed(shares, language)}.`,
  }
  return { text: sentences(chat, visitorCount(chat), ways), cards: ["visitors"] }
}
