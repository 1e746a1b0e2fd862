const HASHTAG = /(?<![\p{L}\p{N}/&=])#([\p{N}_]*\p{L}[\p{L}\p{N}_]*)/gu
const PART_OF_A_SENTENCE = /[\p{L}\p{N}_.!?]/gu

export function hashtagsIn(text: string): string[] {
  return Array.from(text.matchAll(HASHTAG), ([hashtag]) => hashtag.slice(1).toLowerCase())
}

/** Where only hashtags, emoji and spaces are left of a line. */
function endOfWords(line: string): number {
  const words = line.replace(/#[\p{L}\p{N}_]+/gu, (hashtag) => " ".repeat(hashtag.length))
  return [...words.matchAll(PART_OF_A_SENTENCE)].at(-1)?.index ?? -1
}

/** One that is part of a sentence loses only its `#`. `unwanted` gets them in lower case. */
export function withoutHashtags(
  text: string,
  unwanted: (hashtag: string) => boolean = () => true,
): string {
  return text.replace(/[^\n]+/g, (line) => {
    if (!line.includes("#")) return line
    const end = endOfWords(line)
    return line.replace(HASHTAG, (hashtag, word: string, at: number) => {
      if (!unwanted(word.toLowerCase())) return hashtag
      return at > end ? "" : word
    })
  })
}
