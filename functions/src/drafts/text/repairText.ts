import { DomUtils, parseDocument } from "htmlparser2"

/** A marker opens only before a word, which spares `Kund*innen`, `2*3*4` and a footnote's `3 €*`. */
const EMPHASIS =
  /(?<=^|[\s("„“»\p{Extended_Pictographic}])(\*{1,3}|_{1,3}|`)(?=[^\s*_])(.{1,300}?)(?<=\S)\1(?![\p{L}\p{N}*_])/gu
/** Inside a word, a control character stands where a letter was lost, so it stays as debris. */
const INVISIBLE =
  /[\u200b\u202a-\u202e\u2066-\u2069\ufeff]|(?<![\p{L}\p{N}])(?![\n\t])\p{Cc}(?![\p{L}\p{N}])/gu

/** Only what can't change the meaning. Whatever else is wrong is left for `findDebris`. */
const REPAIRS: [fault: RegExp, repair: string][] = [
  [/\r\n|\\n|<br ?\/?>/gi, "\n"],
  [/<\/?p>/gi, "\n\n"],
  [/<a href="([^"<>]*)"[^<>]*>(?:\1|([^<]*))<\/a>/gi, "$2 $1"],
  [/<\/?(?:b|i|u|em|strong)>/gi, ""],
  [/^```(?:[a-z]*\n)?|```$/g, ""],
  [
    /^(?:(?:sure|of course|gerne?|klar)\W+)?(?:here(?:['’]s| is)|hier ist) (?:your|the|a|dein|der|die|ein)\w* (?:\p{L}+ ){0,2}(?:post|draft|text|version|reply|beitrag|entwurf|fassung):\s*/iu,
    "",
  ],
  // Before a number, these mean "number" and "more than".
  [/^(?:#{2,6} |[#>] (?=\p{L}))|^[-*_]{3,}$/gmu, ""],
  // A star that stands alone marks a footnote.
  [/^\* (?=.*\n\* )|^\* (?<=^\* .*\n\* )/gm, "- "],
  [/(?<!!)\[(?:https?:|www\.)[^[\]]*\]\(((?:[^\s()[]|\(\w*\))+)\)/g, "$1"],
  [/(?<!!)\[([^[\]]+)\]\(((?:[^\s()[]|\(\w*\))+)\)/g, "$1 $2"],
  [EMPHASIS, "$2"],
  [/\\([*_#])/g, "$1"],
  [/^["„“»]([^"„“”»«]*)["“”«]$/, "$1"],
]

export function tidySpaces(text: string): string {
  return text
    .replace(/[ \t]+/g, " ")
    .replace(/ ?\n ?/g, "\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim()
}

/** Takes away the markup and wrapping that a channel would show literally. Keeps all words. */
export function repairText(written: string): string {
  const plain = REPAIRS.reduce(
    (text, [fault, repair]) => text.replace(fault, repair),
    written.trim(),
  )
  const decoded = plain.replace(/&#?\w{1,32};/g, (entity) =>
    DomUtils.textContent(parseDocument(entity)),
  )
  return tidySpaces(
    decoded
      .replace(/\r\n|[\r\v\f\u0085]/g, "\n")
      .replace(INVISIBLE, "")
      .normalize(),
  )
}
