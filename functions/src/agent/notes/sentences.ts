import { wordsOf } from "@functions/drafts/text/words"

/** The full stops of "ca.", "z. B." and "vom 11. bis 23. Januar" end no sentence. */
const NO_END = String.raw`(?:^|[\s.(])(?:\p{L}|ca|bzw|inkl|Nr|Dr|St|Mrs?)\.|(?:^|[\s–-])\d\d?\.(?= (?:bis|und|[–-]|Jan|Feb|M[äa]r|Apr|Mai|Ju[nl]|Aug|Sep|Okt|Nov|Dez))|\d\.\d\d?\.(?= \P{Lu}| (?:Urlaub|Betriebs|Ferien))`
const SENTENCE_GAP = new RegExp(String.raw`(?<=[.!?]["“”]?)(?<!${NO_END}) |\n`, "u")

/** Also where the next sentence begins in lower case, as typed ones do. */
export function splitSentences(text: string): string[] {
  return text
    .split(SENTENCE_GAP)
    .map((sentence) => sentence.trim())
    .filter(Boolean)
}

/** Whether the text has these whole words in this order, in any case and punctuation. */
export function holdsWords(text: string, words: string): boolean {
  const spaced = (said: string): string => ` ${wordsOf(said).join(" ")} `
  return wordsOf(words).length > 0 && spaced(text).includes(spaced(words))
}
