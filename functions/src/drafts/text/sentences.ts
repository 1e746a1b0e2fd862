/** The full stop after one of these ends no sentence. A single letter covers "z. B." and "e.g.". */
export const ABBREVIATIONS = String.raw`\p{L}|[Cc]a|inkl|incl|zzgl|bzw|approx|[DN]r|Mrs?|St`

const MONTH_START =
  "[Jj]an|[Ff]eb|[Mm][äa]r|[Aa]pr|[Mm]ai|[Jj]u[nl]|[Aa]ug|[Ss]ep|[Oo]kt|[Nn]ov|[Dd]ez"
/**
 * The dot of a date ends no sentence, as in "vom 11. bis 23." and "am 14.2.". A capital after it
 * proves nothing, since phones put one after every dot.
 */
const DATE_DOTS = [
  String.raw`(?:^|[\s–-])\d\d?\.(?= (?:[Bb]is \d|bis|und|[–-]|${MONTH_START}))`,
  String.raw`(?:\b(?:[Aa]m|[Vv]om|[Zz]um|de[mn]) |\d\. ?(?:[Bb]is|[Uu]nd|[–-]) ?)\d\d?\.`,
  String.raw`(?<![\d€£$])\d\d?\.(?:0?[1-9]|1[0-2])\.`,
]
const NO_END = [String.raw`(?:^|[\s.(])(?:${ABBREVIATIONS})\.`, ...DATE_DOTS].join("|")
const SENTENCE_GAP = new RegExp(String.raw`(?<=[.!?]["“”]?)(?<!${NO_END}) |\n`, "u")

/** Also where the next sentence begins in lower case, as typed ones do. */
export function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_GAP)
    .map((sentence) => sentence.trim())
    .filter(Boolean)
}
