import { FIGURE_NAMES, type Card, type FigureName } from "@domain/message"
import type { Draft } from "@domain/draft"
import type { Language, Translations } from "@domain/values"
import type { Briefing } from "./briefing"
import type { Situation } from "./readSituation"

export const MOST_CARDS = 5

const FIGURE_TITLES: Record<FigureName, Translations> = {
  visitors: { de: "Besucher, letzte 7 Tage", en: "Visitors, last 7 days" },
  postsPublished: { de: "Beiträge, letzte 7 Tage", en: "Posts, last 7 days" },
  repliesSent: { de: "Antworten, letzte 7 Tage", en: "Replies, last 7 days" },
  pendingApprovals: { de: "Offene Freigaben", en: "Approvals pending" },
}

export function draftCard({ id, title, channel }: Draft): Card {
  return {
    type: "draft",
    refId: id,
    title: title || channel,
    actions: ["approve", "rewrite", "drop", "open"],
  }
}

/** The model only picks among the ids in its briefing; all that a card says comes from the data. */
export function chosenCards(
  ids: string[],
  briefing: Briefing,
  situation: Situation,
  locale: Language,
): Card[] {
  const offered = new Set([...briefing.waiting, ...briefing.tasks].map((entry) => entry.id))

  function cardFor(id: string): Card | undefined {
    const figure = FIGURE_NAMES.find((name) => name === id && briefing.week[name] !== null)
    if (figure) {
      return {
        type: "figure",
        refId: figure,
        title: FIGURE_TITLES[figure][locale],
        actions: ["open"],
      }
    }
    if (!offered.has(id)) return undefined
    const task = situation.tasks.get(id)
    if (task) {
      const title = task.translations?.[locale] ?? task.title
      return { type: "task", refId: task.id, title, actions: ["done", "open"] }
    }
    const draft = situation.waiting.get(id)
    return draft && draftCard(draft)
  }

  return [...new Set(ids)].flatMap((id) => cardFor(id) ?? []).slice(0, MOST_CARDS)
}
