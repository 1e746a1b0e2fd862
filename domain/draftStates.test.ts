import { draftStatusSchema } from "./draft"
import { DRAFT_MOVES, statusAfter } from "./draftStates"

test("a draft makes these six moves and no other", () => {
  const moves = Object.keys(DRAFT_MOVES)
  const possible = draftStatusSchema.options.flatMap((from) =>
    moves.flatMap((move) => {
      const to = statusAfter(from, move)
      return to ? `${move}: ${from} → ${to}` : []
    }),
  )
  expect(possible).toEqual([
    "approve: waiting → approved",
    "rewrite: waiting → rewriting",
    "drop: waiting → dropped",
    "endRewrite: rewriting → waiting",
    "post: approved → posted",
    "fail: approved → failed",
  ])
})
