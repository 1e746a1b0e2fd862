import { type Source, SOURCES } from "@domain/stats"
import type { Translations } from "@domain/values"
import { type Answer, type Conversation, plain, words } from "./conversation"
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

export function aboutPublished(chat: Conversation): Answer {
  return { text: sentences(chat, publishedLine(chat)), cards: ["postsPublished", "repliesSent"] }
}

export function aboutVisitors(chat: Conversation): Answer {
  const { visitors } = chat.briefing
  const typed = plain(chat.message)
  const days = visitors &&
    words`today|yesterday|heute|gestern`.test(typed) && {
      de: `Besucher heute bisher: ${visitors.today}. Gestern: ${visitors.yesterday}.`,
      en: `Visitors so far today: ${visitors.today}. Yesterday: ${visitors.yesterday}.`,
    }
  const month = visitors &&
    words`month|monat|28|30|weeks|wochen`.test(typed) && {
      de: `Besucher in den letzten 28 Tagen: ${visitors.last28Days.toLocaleString("de")}.`,
      en: `Visitors in the last 28 days: ${visitors.last28Days.toLocaleString("en")}.`,
    }
  return { text: sentences(chat, days, month, visitorCount(chat)), cards: ["visitors"] }
}

export function aboutSources(chat: Conversation): Answer {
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

export function aboutCauses(chat: Conversation): Answer {
  const { text, cards } = aboutSources(chat)
  const limit = { de: "Den Grund verraten die Zahlen nicht.", en: "The figures don't tell me why." }
  return { text: `${limit[chat.language]} ${text}`, cards }
}

export function aboutBestPost(chat: Conversation): Answer {
  if (chat.briefing.week.visitors === null) return { text: sentences(chat, NOT_REPORTING) }
  const none = {
    de: "In den letzten 7 Tagen kam niemand über den Link eines Beitrags.",
    en: "Nobody came through a post's link in the last 7 days.",
  }
  return { text: sentences(chat, bestPostLine(chat) ?? none), cards: ["visitors"] }
}
