import type { Draft } from "./draft"
import { splitText } from "./fitText"

/** A draft or a plan item of format 1 is a story of its own. */
export function storyIdOf({ id, storyId }: { id: string; storyId?: string }): string {
  return storyId ?? id
}

/** Keeps the order in which the stories first appear. */
export function groupByStory<Row extends { id: string; storyId?: string }>(rows: Row[]): Row[][] {
  const stories = new Map<string, Row[]>()
  for (const row of rows) stories.set(storyIdOf(row), [...(stories.get(storyIdOf(row)) ?? []), row])
  return [...stories.values()]
}

/** What a draft's text has beyond the shared one, or all of it where it begins differently. */
export type TextDifference = { added: string } | { whole: string }

/** The text that a story's card shows once. With each draft's `differenceFrom`, nothing is hidden. */
export function sharedTextOf(drafts: Pick<Draft, "text">[]): string {
  const texts = drafts.map(({ text }) => text)
  if (new Set(texts).size === 1) return texts[0] ?? ""
  const bodies = texts.map((text) => splitText(text).body)
  const count = (body: string): number => bodies.filter((other) => other === body).length
  return [...bodies].sort((one, other) => count(other) - count(one))[0] ?? ""
}

export function differenceFrom(shared: string, text: string): TextDifference {
  if (text !== shared && splitText(text).body !== shared) return { whole: text }
  return { added: text.slice(shared.length).trim().replace(/\s+/g, " ") }
}
