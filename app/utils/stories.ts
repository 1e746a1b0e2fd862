import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import { placeRules, PLACES } from "@domain/place"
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

type Placed = Pick<Channel, "place">

/** The order in which channels are shown everywhere. */
export function byPlace(one: Placed, other: Placed): number {
  const rank = (placed: Placed): number => Object.values(PLACES).indexOf(placeRules(placed))
  return rank(one) - rank(other)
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
  return draft.status === "approved" && isPostedByHand(draft)
}
