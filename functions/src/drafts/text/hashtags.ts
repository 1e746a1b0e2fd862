const HASHTAG = /(?<![\p{L}\p{N}/&=])#([\p{N}_]*\p{L}[\p{L}\p{N}_]*)/gu
/**
 * What may follow a hashtag that merely trails a line: more of them, but no word. No character fits
 * both branches, or a stranger's post could make it backtrack for ever.
 */
const NO_MORE_WORDS = /^(?:[^\p{L}\p{N}_\n.!?#]|#[\p{L}\p{N}_]+)*(?:\n|$)/u

export function hashtagsIn(text: string): string[] {
  return Array.from(text.matchAll(HASHTAG), ([hashtag]) => hashtag.slice(1).toLowerCase())
}

/** One that is part of a sentence loses only its `#`. `unwanted` gets them in lower case. */
export function withoutHashtags(
  text: string,
  unwanted: (hashtag: string) => boolean = () => true,
): string {
  return text.replace(HASHTAG, (hashtag, word: string, at: number) => {
    if (!unwanted(word.toLowerCase())) return hashtag
    return NO_MORE_WORDS.test(text.slice(at + hashtag.length)) ? "" : word
  })
}
