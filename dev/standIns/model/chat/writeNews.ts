import type { Language, Translations } from "@domain/values"
import type { Briefing } from "@functions/agent/chat/briefing"
import { plain, words } from "./conversation"
import { dayOf, daysNamedIn, monthOf, weekdayOf } from "./dates"
import type { News } from "./readNews"
import { listed } from "./wording"

const COMMON_WORDS: Record<Language, RegExp> = {
  de: words`
    wir|uns|unser\w*|der|die|das|den|ein\w*|und|ist|sind|haben|gibt|ab|bis|im|mit|fur|neue?[nrs]?|zu
    \w+tag|mittwoch|morgen|heute|geschlossen|wieder
  `,
  en: words`we|were|our|the|a|and|is|are|have|has|from|on|with|for|new|\w+day|tomorrow|closed|back`,
}
const CLOSED = words`closed|shut|holidays?|vacation|geschlossen|zu$|ruhetag|\w*urlaub|\w*ferien`
const OPEN = words`open|geoffnet|offen`

const LEAD: Translations = { de: "Gut zu wissen: ", en: "Good to know: " }

interface Post {
  title: string
  text: string
}

/** A post in that language, or undefined where that would take real translating. */
export function writeNews(news: News, language: Language, briefing: Briefing): Post | undefined {
  const notice = openingNotice(news.words, language, briefing)
  const isTelegraphic = notice && news.words.split(" ").length <= 4
  if (isTelegraphic || !isWrittenIn(news.words, language)) return notice
  const ownWords = withCapitalWeekdays(news.words.charAt(0).toUpperCase() + news.words.slice(1))
  const title = notice?.title ?? headline(ownWords)
  if (news.isSubject) {
    const text = {
      de: `Heute im Mittelpunkt: ${news.words}. Fragt uns gern danach!`,
      en: `In the spotlight today: ${news.words}. Ask us for more!`,
    }
    return { title, text: notice?.text ?? text[language] }
  }
  const lead = ownWords.includes(": ") ? "" : LEAD[language]
  return { title, text: `${lead}${ownWords}.` }
}

function isWrittenIn(text: string, language: Language): boolean {
  const hits = (tried: Language): number =>
    plain(text)
      .split(/\W+/)
      .filter((word) => COMMON_WORDS[tried].test(word)).length
  return hits(language) >= hits(language === "de" ? "en" : "de")
}

function headline(text: string): string {
  const [clause = text] = text.split(/[!?\n]|, |(?<!\d)\. /)
  const parts = clause.split(" ")
  return parts.length > 8 ? `${parts.slice(0, 6).join(" ")} …` : clause
}

function withCapitalWeekdays(text: string): string {
  const initial =
    /\b(?=(?:mon|tues|wednes|thurs|fri|satur|sun)day\b|(?:mon|diens|donners|frei|sams|sonn)tag\b|mittwoch\b)./g
  return text.replace(initial, (letter) => letter.toUpperCase())
}

/** The one kind of news that the stand-in can put into either language: whole days closed or open. */
function openingNotice(text: string, language: Language, briefing: Briefing): Post | undefined {
  const typed = plain(text)
  const isClosed = CLOSED.test(typed)
  const saysMore = words`not|nicht|(at|um) \d+|\d+ ?(am|pm|uhr)|\d+:\d+|\w*(morning|noon|mittag|abend)s?`
  const days = daysNamedIn(text, briefing).map((day) => nameDay(day, briefing)[language])
  if (days.length === 0 || isClosed === OPEN.test(typed) || saysMore.test(typed)) return undefined

  const when = span(typed, days, language)[language]
  const state = isClosed ? { de: "geschlossen", en: "Closed" } : { de: "geöffnet", en: "Open" }
  return {
    de: {
      title: `Wir haben ${when} ${state.de}`,
      text: `${LEAD.de}Wir haben ${when} ${state.de}.`,
    },
    en: {
      title: `${state.en} ${when}`,
      text: `${LEAD.en}We are ${state.en.toLowerCase()} ${when}.`,
    },
  }[language]
}

function span(typed: string, days: string[], language: Language): Translations {
  const [first, last] = [days[0], days.at(-1)]
  if (words`week|woche`.test(typed)) {
    const namesDay = words`\w+day|\w+tag|mittwoch`.test(typed)
    if (!namesDay) return { de: "nächste Woche", en: "next week" }
  }
  if (days.length > 1 && words`to|until|till|through|bis`.test(typed)) {
    return { de: `von ${first} bis ${last}`, en: `from ${first} to ${last}` }
  }
  if (words`until|till|bis`.test(typed)) return { de: `bis ${last}`, en: `until ${last}` }
  if (words`from|starting|ab`.test(typed)) return { de: `ab ${first}`, en: `from ${first}` }
  return { de: `am ${listed(days, language)}`, en: `on ${listed(days, language)}` }
}

function nameDay(day: string, { now, comingDays }: Briefing): Translations {
  if ([now, ...comingDays].map(dayOf).includes(day)) {
    return { de: weekdayOf(day, "de"), en: weekdayOf(day, "en") }
  }
  const date = Number(day.slice(8))
  return { de: `${date}. ${monthOf(day, "de")}`, en: `${date} ${monthOf(day, "en")}` }
}
