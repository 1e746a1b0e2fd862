import { splitGraphemes } from "unicode-segmenter/grapheme"
import { PREVIEW_LENGTH } from "./approval"

/** The text as a card shows it: whole, or cut between two characters and marked as cut. */
export function previewOf(text: string): string {
  if (text.length <= PREVIEW_LENGTH) return text
  const shown = [...splitGraphemes(text)].slice(0, PREVIEW_LENGTH).join("")
  return shown === text ? text : `${shown.trimEnd()}…`
}
