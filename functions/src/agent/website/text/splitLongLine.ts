import { CURRENCY } from "./lineKinds"

const LONGEST_LINE = 1000

/** Where a line may be split, the best first. None of the first three parts a name from its price. */
const BREAKS = [
  /(?<=\p{L}{4}|[\d€])[.!?] (?=\p{Lu})/gu,
  new RegExp(String.raw`(?:\d ?${CURRENCY}|${CURRENCY} ?[\d.,]{1,9})[,;]? (?=\p{L})`, "giu"),
  /[,;|•] (?=\p{L})/gu,
  / (?=\p{L})/gu,
  /[^](?=[^])/gu,
]

function lastBreakIn(text: string): number {
  for (const pattern of BREAKS) {
    const last = [...text.matchAll(pattern)].at(-1)
    if (last) return last.index + last[0].length
  }
  return text.length
}

export function splitLongLine(line: string): string[] {
  const parts: string[] = []
  let start = 0
  while (line.length - start > LONGEST_LINE) {
    const end = start + lastBreakIn(line.slice(start, start + LONGEST_LINE))
    parts.push(line.slice(start, end).trim())
    start = end
  }
  return [...parts, line.slice(start)].filter(Boolean)
}
