import { CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { byPlace } from "@domain/place"
import { groupByStory } from "@domain/story"

/** Some of one story's drafts or plan items, and at least one. */
export type Story<Row = Draft> = [Row, ...Row[]]

export function isStory<Row>(rows: Row[]): rows is Story<Row> {
  return rows.length > 0
}

export function mapStory<Row, Result>(
  [first, ...rest]: Story<Row>,
  change: (row: Row) => Result,
): Story<Result> {
  return [change(first), ...rest.map((row) => change(row))]
}

export function storiesOf<Row extends { id: string; storyId?: string }>(rows: Row[]): Story<Row>[] {
  return groupByStory(rows).filter(isStory)
}

export function inChannelOrder<Row extends Draft>(story: Story<Row>): Story<Row> {
  const sorted: Story<Row> = [...story]
  return sorted.sort(
    (one, other) => byPlace(one, other) || one.channel.localeCompare(other.channel),
  )
}

export function isWaiting({ status }: Draft): boolean {
  return status === "waiting"
}

/** Approved, and not yet on its way. */
export function canBeStopped({ status, sendingSince, unconfirmedAt }: Draft): boolean {
  return status === "approved" && !sendingSince && !unconfirmedAt
}

export function isPostedByHand({ channelType }: Draft): boolean {
  return CHANNEL_TYPES[channelType].postedByHand
}

/** Approved, and now the owner's to publish. */
export function isHandOver(draft: Draft): boolean {
  return draft.status === "approved" && !draft.unconfirmedAt && isPostedByHand(draft)
}

export type ReviewScreen = "Draft" | "Story"

/** Several waiting drafts of one story are read together, so that one tap approves them. */
export function reviewScreen(waitingCount: number): ReviewScreen {
  return waitingCount > 1 ? "Story" : "Draft"
}
