import { draftStatusSchema } from "./draft"
import { statusAfter } from "./draftStates"

test("a draft makes these six moves and no other", () => {
  const moves = ["approve", "rewrite", "drop", "endRewrite", "post", "fail"] as const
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
