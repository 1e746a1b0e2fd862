/** The full stop after one of these ends no sentence. A single letter covers "z. B." and "e.g.". */
export const ABBREVIATIONS = String.raw`\p{L}|[Cc]a|inkl|incl|zzgl|bzw|approx|[DN]r|Mrs?|St`

const MONTH_START =
  "[Jj]an|[Ff]eb|[Mm][äa]r|[Aa]pr|[Mm]ai|[Jj]u[nl]|[Aa]ug|[Ss]ep|[Oo]kt|[Nn]ov|[Dd]ez"
/** The last two spare "vom 11. bis 23. Januar" and "am 14.2. geschlossen". */
const NO_END = [
  String.raw`(?:^|[\s.(])(?:${ABBREVIATIONS})\.`,
  String.raw`(?:^|[\s–-])\d\d?\.(?= (?:bis|und|[–-]|${MONTH_START}))`,
  String.raw`\d\.\d\d?\.(?= \P{Lu}| (?:Urlaub|Betriebs|Ferien))`,
].join("|")
const SENTENCE_GAP = new RegExp(String.raw`(?<=[.!?]["“”]?)(?<!${NO_END}) |\n`, "u")

/** Also where the next sentence begins in lower case, as typed ones do. */
export function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_GAP)
    .map((sentence) => sentence.trim())
    .filter(Boolean)
}
