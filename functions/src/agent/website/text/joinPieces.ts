import { CURRENCY, hasPrice, namesDay } from "./lineKinds"

/** A run of text between two tags on one line. */
export interface Piece {
  text: string
  /** One element ended and another began just before it, as between a table's cells. */
  startsSibling: boolean
  /** It is set high or small, as cents are. */
  isRaised: boolean
}

/** Holds the place between a number and its raised cents or minutes. */
const RAISED = "\0"
const SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹"
const RAISED_NUMBER = new RegExp(
  String.raw`(${CURRENCY} ?)?(\d{1,6}) ?([€$£])?${RAISED}(\d\d)(?=( ?${CURRENCY})?)`,
  "giu",
)

function raised(before: string, text: string): string | undefined {
  if (/\d[.,:]$/.test(before)) return text
  if (/(?<!\d[.,:]\d?)\d ?[€$£]?$/.test(before) && /^\d\d(?![\d,])/.test(text)) return RAISED + text
  // A footnote's mark or a power must not become a digit of the number beside it.
  if (/^\d[\d, ]*$/.test(text)) return text.replace(/\d/g, (digit) => SUPERSCRIPTS.charAt(+digit))
  return /^(?:st|nd|rd|th)\b/.test(text) ? text : undefined
}

/** Styles keep elements apart that the markup runs together, while others split one word. */
function gapBetween(before: string, previous: string, { text, startsSibling }: Piece): string {
  if (/\d$/.test(before) && /^\d/.test(text)) return " · "
  if (/\d $/.test(before) && /^\d/.test(text) && hasPrice(text)) return "· "
  if (/\d ?[€$£]$/.test(previous) && /^\d/.test(text)) return "; "
  if (/[€$£]$/.test(before) && /^\p{L}/u.test(text)) return " "
  if (/(?:^|[ („“/@#€$£–-]|\d[.,:])$/.test(before) && !/^\p{Lu}/u.test(text)) return ""
  if (/^[ .,:;!?)“”'’/@–-]/.test(text) || /[(„“/@#-]$/.test(before)) return ""
  const isInitial = /(?<!\p{L})\p{L}$/u.test(before) || /^\p{L}(?!\p{L})/u.test(text)
  const continuesWord = /^(?:\p{L}\p{Ll}|\p{Lu}{2})$/u.test(before.slice(-1) + text.charAt(0))
  return continuesWord && (isInitial || !startsSibling) ? "" : " "
}

function withRaisedNumbers(line: string): string {
  const givesHours =
    /\d ?(?:uhr|h|[ap]m)\b|\0\d\d ?(?:[-–]|bis) ?\d\d?\0\d\d$/i.test(line) || namesDay(line)
  const separatorFor = (currency: string): string => {
    if (currency) return /€|eur/i.test(currency) ? "," : "."
    return givesHours ? ":" : ","
  }
  return line
    .replace(
      RAISED_NUMBER,
      (_, before = "", whole: string, between = "", part: string, after = "") =>
        `${before}${whole}${separatorFor(before || between || after)}${part} ${between}`.trimEnd(),
    )
    .replaceAll(RAISED, " ")
}

/** One line as a visitor reads it. */
export function joinPieces(pieces: Piece[]): string {
  const parts: string[] = []
  let end = ""
  for (const piece of pieces) {
    const text = piece.text.replace(/[\u00ad\u200b\ufeff]/g, "").replace(/[\s\p{Cc}\p{Co}]+/gu, " ")
    if (!text) continue
    const part =
      (piece.isRaised ? raised(end, text) : undefined) ??
      gapBetween(end, parts.at(-1) ?? "", { ...piece, text }) + text
    parts.push(part)
    end = (end + part).replace(/ +/g, " ").slice(-6)
  }
  const line = parts.join("").replace(/ +/g, " ").trim()
  return line.includes(RAISED) ? withRaisedNumbers(line) : line
}
