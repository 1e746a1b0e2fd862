import type { DraftStatus } from "./draft"

/** Every move that a draft can make. */
export const DRAFT_MOVES = {
  approve: { from: "waiting", to: "approved" },
  rewrite: { from: "waiting", to: "rewriting" },
  drop: { from: "waiting", to: "dropped" },
  endRewrite: { from: "rewriting", to: "waiting" },
  post: { from: "approved", to: "posted" },
  fail: { from: "approved", to: "failed" },
} as const satisfies Record<string, { from: DraftStatus; to: DraftStatus }>

export type DraftMove = keyof typeof DRAFT_MOVES

/** Where the move leads, or undefined if a draft in this status can't make it. */
export function statusAfter(status: DraftStatus, move: DraftMove): DraftStatus | undefined {
  return DRAFT_MOVES[move].from === status ? DRAFT_MOVES[move].to : undefined
}

/** The owner has neither approved nor dropped these. They make up the Waiting list. */
export const UNDECIDED: DraftStatus[] = ["waiting", "rewriting"]

export function isUndecided(status: string | undefined): boolean {
  return UNDECIDED.some((undecided) => undecided === status)
}
