import { splitGraphemes } from "unicode-segmenter/grapheme"
import { PREVIEW_LENGTH } from "./approval"

/**
 * The text as a card or a notification shows it: whole, or cut between two characters and marked
 * as cut. `hasRoomFor` is asked about each character in turn, and may end it sooner.
 */
export function previewOf(
  text: string,
  hasRoomFor: (character: string) => boolean = () => true,
): string {
  const kept: string[] = []
  for (const character of splitGraphemes(text)) {
    if (kept.length === PREVIEW_LENGTH || !hasRoomFor(character))
      return `${kept.join("").trimEnd()}…`
    kept.push(character)
  }
  return text
}
