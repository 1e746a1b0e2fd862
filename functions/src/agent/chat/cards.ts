import type { Draft } from "@domain/draft"
import { type Card, FIGURE_NAMES, type FigureName } from "@domain/message"
import { groupByStory } from "@domain/story"
import type { Language } from "@domain/values"
import { TEXTS } from "@functions/platform/texts"
import type { Briefing } from "./briefing"
import type { ChatContext } from "./readChatContext"

export const MOST_CARDS = 5

export function figureCard(name: FigureName, locale: Language): Card {
  return { type: "figure", refId: name, title: TEXTS[locale].chat.figure[name], actions: ["open"] }
}

/** It stands for the draft's whole story. */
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
  context: ChatContext,
  locale: Language,
): Card[] {
  const offered = new Set([...briefing.waiting, ...briefing.tasks].map((entry) => entry.id))

  function cardFor(id: string): Card | undefined {
    const figure = FIGURE_NAMES.find((name) => name === id && briefing.week[name] !== null)
    if (figure) return figureCard(figure, locale)
    if (!offered.has(id)) return undefined
    const task = context.tasks.get(id)
    if (task) {
      const title = task.translations?.[locale] ?? task.title
      return { type: "task", refId: task.id, title, actions: ["done", "open"] }
    }
    const draft = context.waiting.get(id)?.[0]
    return draft && draftCard(draft)
  }

  return [...new Set(ids)].flatMap((id) => cardFor(id) ?? []).slice(0, MOST_CARDS)
}

export function storyCards(drafts: Draft[]): Card[] {
  return groupByStory(drafts).flatMap((story) => story.slice(0, 1).map(draftCard))
}
