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

const CLOSED = words`(?<!not |longer )(closed|shut)|on (holiday|vacation)|^(no|nein)(?=\W*$|,)|(?<!nicht |mehr )geschlossen|\w*urlaub|\w*ferien|zu(?=\W*$|,)`

function dateName(day: string, language: Language): string {
  const date = Number(day.slice(8))
  return `${weekdayOf(day, language)}, ${date}${language === "de" ? "." : ""} ${monthOf(day, language)}`
}

/** An answer to the question of the week takes its day from the question. */
function daysOf(text: string, briefing: Briefing): string[] {
  const named = daysNamedIn(text, briefing)
  return (
    named.length > 0 || !/\d/.test(briefing.yourQuestion ?? "")
      ? named
      : daysNamedIn(briefing.yourQuestion ?? "", briefing)
  ).sort()
}

export function proposeNotes({ rules, items }: News, briefing: Briefing): Notes {
  const ofRules = rules.map((quote) => ({
    kind: "rule" as const,
    quote,
    from: "",
    until: "",
    words: wordsForbiddenBy(quote),
  }))
  const ofNews = items.flatMap((quote): Notes => {
    const days = daysOf(quote, briefing)
    const [first = "", last = first] = [days[0], days.at(-1)]
    if (CLOSED.test(plain(quote)))
      return [{ kind: "closed", quote, from: first, until: last, words: [] }]
    if (
      /https?:/.test(quote) ||
      (!first && !/\d/.test(quote) && !briefing.yourQuestion) ||
      briefing.photos
    )
      return []
    const begins = words`from|ab|vom`.test(plain(quote))
    return [
      {
        kind: "news",
        quote,
        from: begins ? first : "",
        until: begins && first === last ? "" : last,
        words: [],
      },
    ]
  })
  return [...ofRules, ...ofNews]
}

/** In the owner's words. Only a closure is worded anew, so only that can change its language. */
function postFor(item: string, briefing: Briefing, language: Language): string {
  if (/https?:/.test(item)) return item
  const days = daysOf(item, briefing).map((day) => dateName(day, language))
  if (!CLOSED.test(plain(item)) || days.length === 0) {
    return asSentence(
      item.replace(
        /(?:the day after )?tomorrow|(?:über)?morgen\b/i,
        `${{ de: "am", en: "on" }[language]} ${days[0]}`,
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
