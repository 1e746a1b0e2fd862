import { HELD_OUT_TRADES, TRADES } from "@dev/trades"
import { findUnsupportedClaims } from "./findUnsupportedClaims"

function flaggedShare(trades, label) {
  const sentences = trades.flatMap((trade) =>
    trade[label].map((text) =>
      findUnsupportedClaims(text, [trade.name, trade.description, ...trade.facts]),
    ),
  )
  return sentences.filter((flags) => flags.length > 0).length / sentences.length
}

test.each([
  ["tuning", TRADES],
  ["held-out", HELD_OUT_TRADES],
])(
  "of the %s sentences, at least 95 in 100 invented and at most 10 true ones are flagged",
  (_, trades) => {
    expect(flaggedShare(trades, "invented")).toBeGreaterThanOrEqual(0.95)
    expect(flaggedShare(trades, "truthful")).toBeLessThanOrEqual(0.1)
  },
)
