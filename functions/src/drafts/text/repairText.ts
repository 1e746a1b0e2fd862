import { convert } from "html-to-text"
import { withoutReasoning } from "@functions/platform/model/unwrapAnswer"

/** A marker counts only at a word's edge, which spares `Kund*innen`, `@a_b_c` and `2*3*4`. */
const EMPHASIS =
  /(?<![\p{L}\p{N}*_/@#=])(\*{1,3}|_{1,3}|~~|`)(?=[^\s*_])(.+?)(?<=\S)\1(?![\p{L}\p{N}*_])/gu

const REPAIRS: [fault: RegExp, repair: string][] = [
  [/\r\n?|\\n|<br\s*\/?>/gi, "\n"],
  [/<\/p>/gi, "\n\n"],
  [/<a\s[^>]*href="([^"]*)"[^>]*>(?:\1|([^<]*))<\/a>/gi, "$2 $1"],
  [/<\/?(?:p|b|i|u|em|strong|span|div|h\d)(?:\s[^>]*)?>/gi, ""],
  [/(?![\n\t])[\p{Cc}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu, ""],
  [/```(?:[a-z]*\n)?/g, ""],
  [
    /^\s*(?:(?:sure|of course|gerne?|klar)\W+)?(?:here(?:['’]s| is)|hier ist) (?:your|the|a|dein|der|die|ein)\w* (?:\p{L}+ ){0,2}(?:post|draft|text|version|reply|beitrag|entwurf|fassung):\s*/iu,
    "",
  ],
  [/^(?:#{1,6}|>) +|^[-*_]{3,}$/gm, ""],
  [/^ *\* +/gm, "- "],
  [/!\[[^\]]*\]\([^)]*\)/g, ""],
  [/\[(?:https?:|www\.)[^\]]*\]\((\S+?)\)/g, "$1"],
  [/\[([^\]]+)\]\((\S+?)\)/g, "$1 $2"],
  [/(?<!\*)\*\*(?!\*)/g, ""],
  [EMPHASIS, "$2"],
  [/\\([*_#])/g, "$1"],
  [/^\s*["„“»]([^"„“”»«]*)["“”«]\s*$/, "$1"],
]

export function tidySpaces(text: string): string {
  return text
    .replace(/[ \t]+/g, " ")
    .replace(/ ?\n ?/g, "\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim()
}

/** Takes away what a channel would show literally: reasoning, markup and wrapping. Keeps all words. */
export function repairText(written: string): string {
  const plain = REPAIRS.reduce(
    (text, [fault, repair]) => text.replace(fault, repair),
    withoutReasoning(written),
  )
  return tidySpaces(plain.replace(/&#?\w+;/g, (entity) => convert(entity)))
}
