const JSON_OR_MARKUP = "A text held JSON or markup. Put only the words there."
const BROKEN = "A text held escapes or broken characters. Write each letter as itself."
const REASONING = "A text held your reasoning or a remark. Give only the finished words."

/** What is no part of a text for people, with the fault as the model is told it. */
const DEBRIS: [pattern: RegExp, fault: string][] = [
  [
    /^[{[]\s*["{]|"\w{1,40}"\s?:\s?(?:["[{]|\w{1,9}\s?[,}])|"\s{0,9}[}\]]|", ?"?$|^[^"„“]*\D"$/g,
    JSON_OR_MARKUP,
  ],
  [
    /[\p{Ps}<◁][/|]?(?:think(?:ing)?|thoughts?|reasoning|analysis|gedanken?|überlegung|\d{1,5} (?:characters|zeichen))[\p{Pe}>▷|:]/giu,
    REASONING,
  ],
  // Control tokens, tags, and the markup that can't go without changing the meaning.
  [
    /<[|｜/][^<>\s]{1,40}|[|｜]>|<\w{1,20}(?:_\w|\s\w{1,20}=)|\[\/?[A-Z_]{4,30}\]|~~|!\[|\*\*\S[^*\n]{0,200}\S\*\*/g,
    JSON_OR_MARKUP,
  ],
  [
    /[[【]\/?\p{L}[^[\]\n]{2,40}\]?|\{\s?\p{L}[^{}\n]{1,40}\}|<\p{L}[\p{L}\d ]{0,40}>/gu,
    "A text held a placeholder or a remark in brackets. Leave out what you don't know.",
  ],
  [/[{}]/g, JSON_OR_MARKUP],
  [
    /\\\S|u00[\da-f]{2}|&#?\w{2,10};|=C3=|Ã[\u0080-\u00bfŸ]|â€|(?![\n\t])[\ufffd\p{Cc}\p{Co}]/gu,
    BROKEN,
  ],
  [
    /[^\P{L}\p{sc=Latin}\p{sc=Common}]+/gu,
    "A text held words in another script. Use only Latin letters.",
  ],
  [
    /\b(?:as an? (?:AI|(?:AI )?(?:language model|assistant)),? I|als (?:KI|Sprachmodell) \w{1,20} ich|I (?:cannot|can['’]t) (?:assist|fulfill?|comply))\b/gi,
    "A text spoke about you. Write as the business.",
  ],
]

/**
 * Why a model's text must be asked for again, after `repairText`. What also stands in a trusted
 * text is fine, since an owner may well write "[Werbung]" themselves.
 */
export function findDebris(text: string, trusted: string[] = []): string | undefined {
  return DEBRIS.find(([pattern]) => {
    const found = text.match(pattern)
    const known = found && new Set(trusted.flatMap((source) => source.match(pattern) ?? []))
    return found?.some((piece) => !known?.has(piece))
  })?.[1]
}
