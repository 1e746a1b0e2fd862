import { type Answer, type Conversation, plain, words } from "./conversation"
import { dayOf, daysNamedIn, spoken } from "./dates"
import { calledByName, entriesOf, idsOf, justShown, namedEntries, onNamedDays } from "./entries"
import { counted, sentences, withBullets } from "./wording"

const MOST_LINES = 6
const MEANS_SUGGESTIONS = words`
  ^\w+( \w+)?(?=\W*$)|you|your|this|that|these|those|it|them|one|post\w*|drafts?|plan\w*|ideas?|suggest\w*
  du|dein\w*|das|dies\w*|denn|beitrag\w*|entwurf\w*|ideen?|vorschlag\w*
`

export function aboutWaiting(chat: Conversation): Answer {
  const { waiting, week } = chat.briefing
  const [next] = waiting
  if (!next) {
    return {
      text: sentences(chat, {
        de: "Gerade wartet kein Entwurf auf dich.",
        en: "No draft is waiting for you right now.",
      }),
    }
  }
  const count = Math.max(week.pendingApprovals, waiting.length)
  const drafts = counted(count, "draft", chat.language)
  const cards = idsOf(waiting)
  const text = sentences(
    chat,
    {
      de: `${drafts} ${count === 1 ? "wartet" : "warten"} auf dich.`,
      en: `${drafts} ${count === 1 ? "is" : "are"} waiting for you.`,
    },
    next.due !== undefined && {
      de: `${count === 1 ? "Er" : "Der erste"} ist ${spoken(next.due, chat)} dran.`,
      en: `${count === 1 ? "It" : "The first"} is due ${spoken(next.due, chat)}.`,
    },
    cards.length < count && {
      de: "Was hier nicht steht, findest du unter „Freigaben“.",
      en: "Those not shown here are under Approvals.",
    },
  )
  return { text, cards }
}

export function aboutTasks(chat: Conversation): Answer {
  const { briefing, language } = chat
  if (briefing.openTasks.count === 0) {
    const { text, cards } = aboutWaiting(chat)
    const none = { de: "Für heute ist keine Aufgabe offen.", en: "No task is open today." }
    return { text: `${none[language]} ${text}`, cards }
  }
  const tasks = counted(briefing.openTasks.count, "task", language)
  const minutes = counted(briefing.openTasks.minutes, "minute", language)
  const text = sentences(chat, {
    de: `Du hast heute noch ${tasks}. Das dauert etwa ${minutes}.`,
    en: `You have ${tasks} left today. That takes about ${minutes}.`,
  })
  return { text, cards: idsOf(briefing.tasks) }
}

export function aboutPlan(chat: Conversation): Answer {
  const { briefing, message, language } = chat
  const named = calledByName(chat, entriesOf(chat))
  const entries = named.length > 0 ? named : entriesOf(chat)
  const [firstDay] = daysNamedIn(message, briefing)
  const asksForDays = firstDay && !words`week|woche`.test(plain(message))
  const sortable = (time: string): string => time.slice(time.indexOf(" ") + 1)
  const lines = (asksForDays ? onNamedDays(chat, entries) : entries)
    .flatMap(({ due, title, channel }) => (due ? { due, title, channel } : []))
    .filter(({ due }) => sortable(due) >= sortable(briefing.now) && dayOf(due) >= (firstDay ?? ""))
    .sort((a, b) => sortable(a.due).localeCompare(sortable(b.due)))
    .slice(0, MOST_LINES)
    .map(({ due, title, channel }) => `**${title}**, ${spoken(due, chat)} (${channel})`)
  const nothing = { de: "Dafür ist nichts geplant.", en: "Nothing is planned for then." }
  const lead = { de: "Das steht als Nächstes an:", en: "This is coming up:" }
  return { text: lines.length > 0 ? withBullets(lead[language], lines) : nothing[language] }
}

/** Explains what the message names, or else the cards just shown, or else what comes next. */
export function aboutReasons(chat: Conversation): Answer | undefined {
  const named = namedEntries(chat)
  if (named.length === 0 && !MEANS_SUGGESTIONS.test(plain(chat.message))) return undefined
  const choices = [named, justShown(chat), entriesOf(chat)]
  const entries = choices.find((choice) => choice.length > 0)?.slice(0, 3) ?? []
  const unknown = { de: "Dazu habe ich keinen Grund notiert.", en: "I noted no reason for it." }
  const reasons = entries.map(
    ({ title, channel, reason }) => `**${title || channel}**: ${reason ?? unknown[chat.language]}`,
  )
  const nothing = { de: "Gerade schlage ich nichts vor.", en: "I'm not suggesting anything now." }
  return { text: reasons.join("\n\n") || nothing[chat.language], cards: idsOf(entries) }
}

export function aboutRecentWork({ briefing: { recentWork }, language }: Conversation): Answer {
  const nothing = {
    de: "Bisher habe ich nichts zu berichten.",
    en: "I have nothing to report yet.",
  }
  const lead = { de: "Das war zuletzt los:", en: "This is the latest:" }
  return { text: recentWork.length ? withBullets(lead[language], recentWork) : nothing[language] }
}

export function aboutStrategy(chat: Conversation): Answer {
  const { briefing, language } = chat
  const paragraphs = briefing.strategies.flatMap(({ project, audience, tone, topics, learned }) => {
    const parts = {
      de: { Zielgruppe: audience, Ton: tone, Themen: topics, Gelernt: learned },
      en: { Audience: audience, Tone: tone, Topics: topics, Learned: learned },
    }[language]
    const lines = Object.entries(parts).flatMap(([name, text]) => (text ? `${name}: ${text}` : []))
    const name = briefing.projects.find(({ id }) => id === project)?.name
    return lines.length > 0 ? withBullets(`**${name}**`, lines) : []
  })
  const none = {
    de: "Es gibt noch keine Strategie. Ich schreibe sie, sobald ein Kanal verbunden ist.",
    en: "There is no strategy yet. I write one as soon as a channel is connected.",
  }
  return { text: paragraphs.join("\n\n") || none[language] }
}

export function referToCard(chat: Conversation): Answer {
  const meansAll = words`all|everything|alles?`.test(plain(chat.message))
  const choices = [namedEntries(chat), meansAll ? [] : justShown(chat), chat.briefing.waiting]
  const cards = choices.map(idsOf).find((ids) => ids.length > 0)
  const text = sentences(
    chat,
    {
      de: "Das kann ich nicht: Über Entwürfe entscheidest nur du.",
      en: "I can't do that: only you decide on drafts.",
    },
    cards && {
      de: "Auf der Karte kannst du freigeben, umschreiben lassen oder verwerfen.",
      en: "On a card you can approve, ask for a rewrite or drop.",
    },
  )
  return { text, cards }
}
