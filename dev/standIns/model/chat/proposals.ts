import { shiftDay } from "@domain/utils/days"
import type { Language } from "@domain/values"
import type { Briefing } from "@functions/agent/chat/briefing"
import type { ChatAnswer } from "@functions/agent/chat/chatPrompt"
import { sentencesOf } from "../facts"
import { asSentence } from "../phrasing"
import { plain, words } from "./conversation"
import { daysNamedIn, monthOf, weekdayOf } from "./dates"
import { NETWORKS, type News, wordsForbiddenBy } from "./readNews"

type Notes = ChatAnswer["notes"]
type Stories = ChatAnswer["stories"]

const CLOSED = words`(?<!not |longer )(closed|shut)|on (holiday|vacation)|^(no|nein)(?=\W*$|,)|(?<!nicht |mehr )geschlossen|\w*urlaub|\w*ferien|zu(?=\W*$|[,.])`
const BEGINS = words`from|ab|vom`
const ENDS = words`(until|till|bis)(?! further| auf weiteres)`
const RANGE = /[-–]|\b(?:to|until|till|bis|week|woche)\b/

function dateName(day: string, language: Language): string {
  const date = Number(day.slice(8))
  return `${weekdayOf(day, language)}, ${date}${language === "de" ? "." : ""} ${monthOf(day, language)}`
}

/** An answer to the question of the week takes its day from the question. */
function daysOf(text: string, briefing: Briefing): string[] {
  const { yourQuestion = "" } = briefing
  const named = daysNamedIn(text, briefing)
  return named.length === 0 && /\d/.test(yourQuestion) ? daysNamedIn(yourQuestion, briefing) : named
}

/** The first and last days, each empty if unsaid. "Monday and Thursday" are two such spans. */
function spansOf(text: string, briefing: Briefing): [from: string, until: string][] {
  const typed = plain(text)
  const days = daysOf(text, briefing)
  const [first = "", last] = days
  if (!last) return [[ENDS.test(typed) ? "" : first, BEGINS.test(typed) ? "" : first]]
  if (words`and|und`.test(typed) && !RANGE.test(typed)) return days.map((day) => [day, day])
  // A first day that comes after the last has passed already.
  return [[first > last ? "" : first, last]]
}

function noteOf(kind: Notes[number]["kind"], quote: string, from = "", until = ""): Notes[number] {
  return { kind, quote, from, until, words: kind === "rule" ? wordsForbiddenBy(quote) : [] }
}

export function proposeNotes({ rules, items }: News, briefing: Briefing): Notes {
  const quotes = items.flatMap((item) => (CLOSED.test(plain(item)) ? sentencesOf(item) : item))
  const ofNews = quotes.flatMap((quote) =>
    spansOf(quote, briefing).flatMap(([from, until]) => {
      if (CLOSED.test(plain(quote))) return noteOf("closed", quote, from, until)
      const matters = from || until || /\d/.test(quote) || briefing.yourQuestion
      if (!matters || /https?:/.test(quote) || briefing.photos) return []
      return noteOf("news", quote, BEGINS.test(plain(quote)) ? from : "", until)
    }),
  )
  return [...rules.map((quote) => noteOf("rule", quote)), ...ofNews]
}

/** In the owner's words. Only a closure is worded anew, so only that can change its language. */
function postFor(item: string, briefing: Briefing, language: Language): string {
  if (/https?:/.test(item)) return item
  const [span = [], ...others] = spansOf(item, briefing)
  const days = [...new Set(span)].map((day) => day && dateName(day, language))
  if (!CLOSED.test(plain(item)) || days.includes("") || others.length > 0) {
    return asSentence(
      item.replace(
        /(?:the day after )?tomorrow|(?:über)?morgen\b/i,
        days.includes("") ? days.join("") : `${{ de: "am", en: "on" }[language]} ${days[0]}`,
      ),
    )
  }
  const isOneDay = days.length === 1
  const [, reason] =
    { de: /(?:geschlossen|zu), (\D+?)[.!]?$/, en: /closed[^,]*, (\D+?)[.!]?$/ }[language].exec(
      item,
    ) ?? []
  const ending = reason ? `: ${reason}.` : "."
  return {
    de: `Wir haben ${isOneDay ? "am" : "von"} ${days.join(" bis ")} geschlossen${ending}`,
    en: `We are closed ${isOneDay ? "on" : "from"} ${days.join(" to ")}${ending}`,
  }[language]
}

function timeIn(order: string): string {
  if (words`now|right away|at once|immediately|jetzt|sofort|gleich`.test(plain(order))) return "now"
  const [, hour, minutes = "00", half = ""] =
    /\b(?:at|um) (\d\d?)(?::(\d\d))? ?([ap]m)?/i.exec(order) ?? []
  return hour
    ? `${String((Number(hour) % (half ? 12 : 24)) + (/pm/i.test(half) ? 12 : 0)).padStart(2, "0")}:${minutes}`
    : ""
}

export function proposeStories(
  { items, order = "" }: News,
  briefing: Briefing,
  project: Briefing["projects"][number],
): Stories {
  const { language } = project
  const channels = [
    ...project.channels.filter((name) => name.length > 2 && plain(order).includes(plain(name))),
    ...(order.match(NETWORKS) ?? []),
  ]
  const [, howMany] = /(\w+) (?:reminder|erinnerung)/i.exec(order) ?? []
  const daysAhead = howMany === undefined ? [] : /two|zwei|2/i.test(howMany) ? [3, 1] : [1]

  return items.flatMap((item) => {
    const text = postFor(item, briefing, language)
    const [about = ""] = daysOf(item, briefing)
    const title = /https?:/.test(text)
      ? { de: "Neu auf der Website", en: "New on the website" }[language]
      : (sentencesOf(text)[0] ?? "").replace(/[.,]$/, "")
    const story = {
      title,
      text,
      channels,
      about,
      day: daysNamedIn(order, briefing)[0] ?? "",
      time: timeIn(order),
    }
    const reminders = (about ? daysAhead : []).map((ahead) => {
      const lead = {
        de: ahead > 1 ? "Zur Erinnerung" : "Letzte Erinnerung",
        en: ahead > 1 ? "A reminder" : "Last call",
      }[language]
      return {
        ...story,
        title: `${lead}: ${title}`,
        text: `${lead}: ${text}`,
        day: shiftDay(about, -ahead),
        time: "",
      }
    })
    return [story, ...reminders]
  })
}
