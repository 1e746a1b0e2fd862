import { carryEditOver, fitText, splitText } from "@domain/fitText"
import { MASTODON_LENGTH } from "@domain/lengthRule"
import { withLinkTag } from "@domain/linkTag"
import { PLACES } from "@domain/place"
import { postLength, textProblem } from "@domain/postLength"
import { isPlainlyOwners } from "@functions/agent/chat/ownerVoice"
import { mayQuoteSomebody } from "@functions/agent/chat/strangersText"
import { checkText } from "@functions/agent/writing/checkText"
import { disagree } from "@functions/drafts/claims/disagree"
import { findUnsupportedClaims } from "@functions/drafts/claims/findUnsupportedClaims"
import { rankByRelevance } from "@functions/drafts/claims/rankByRelevance"
import { findWrongDays, nameRelativeDays } from "@functions/drafts/claims/relativeDays"
import { findDebris } from "@functions/drafts/text/debris"
import { findForbiddenWords } from "@functions/drafts/text/forbiddenWords"
import { withoutHashtags } from "@functions/drafts/text/hashtags"
import { certainLanguage } from "@functions/drafts/text/language"
import { tagLinks } from "@functions/drafts/text/links"
import { addressTo } from "@functions/drafts/text/mentions"
import { repairText } from "@functions/drafts/text/repairText"
import { readRuleWords } from "@functions/drafts/text/ruleWords"
import { isNearDuplicate } from "@functions/drafts/text/words"
import { cleanTranscript } from "@functions/platform/model/cleanTranscript"
import { unwrapAnswer } from "@functions/platform/model/unwrapAnswer"
import { clip } from "@functions/platform/text"

export const WEBSITE = "https://a.de/"
export const FACTS = ["Brot 4 €", "Mo–Fr 9–18 Uhr", "Free parking"]
export const TEXT_RULES = {
  businessName: "Brot",
  lengthRule: MASTODON_LENGTH,
  trustedSources: FACTS,
  website: WEBSITE,
  linkTag: "k3x",
  isUnwantedHashtag: () => true,
}

/** Every rule of ours that reads what a model, an owner or a stranger wrote. */
export const RULES: Record<string, (text: string) => unknown> = {
  postLength: (text) => postLength(text, PLACES.x.lengthRule),
  textProblem: (text) => textProblem(text, MASTODON_LENGTH),
  fitText: (text) => fitText(splitText(text), { lengthRule: MASTODON_LENGTH }),
  carryEditOver: (text) =>
    carryEditOver(text, `Neu ${text}`, { text, lengthRule: MASTODON_LENGTH }),
  withLinkTag: (text) => withLinkTag(text, "k3x"),
  unwrapAnswer,
  cleanTranscript,
  clip: (text) => clip(text, 80),
  repairText,
  findDebris: (text) => findDebris(text, [text]),
  certainLanguage,
  withoutHashtags: (text) => withoutHashtags(text),
  tagLinks: (text) => tagLinks(text, WEBSITE, "k3x"),
  addressTo: (text) => addressTo("@a@b.de", text),
  isNearDuplicate: (text) => isNearDuplicate(text, `${text} neu`),
  findForbiddenWords: (text) => findForbiddenWords(text, ["a a", text.slice(0, 9).toWellFormed()]),
  readRuleWords: (text) => readRuleWords(`Sag nie ${text}`),
  mayQuoteSomebody,
  isPlainlyOwners: (text) => isPlainlyOwners({ text }),
  findWrongDays: (text) => findWrongDays(text, "2027-01-07", "2027-01-11"),
  nameRelativeDays: (text) => nameRelativeDays(text, "2027-01-07", "de"),
  claimsOfADraft: (text) => findUnsupportedClaims(text, FACTS, "2027-01-07"),
  claimsAgainstItself: (text) => findUnsupportedClaims(text, [text.toUpperCase()]),
  disagree: (text) => disagree(text, "Brot 4 €, Mo 9–18 Uhr"),
  rankByRelevance: (text) => rankByRelevance(text, FACTS),
  checkText: (text) => checkText(text, TEXT_RULES),
}

/** What the rules look for, in bits. */
export const PIECES = [
  ..."a A ß İ 1 0 . , : ; ! ? - – _ * ~ ` # @ / \\ & = % + ( ) [ ] { } < > | ' \" „ “ € £ ★ 🍞 👩‍🍳 🇩 字 𝟓".split(
    " ",
  ),
  ...[" ", " ", "\n", "\r", "\t", "\0", "\u00a0", "\u0308", "\u200d", "\ufe0f"],
  ...[
    "https://",
    "https://a.de",
    "https://a.de/",
    "a.de",
    "www.",
    "?np=",
    "#a ",
    "@a",
    "](",
    "![",
    "**",
    "* ",
    "```",
  ],
  ...[
    "<think>",
    "</think>",
    "<b>",
    '<a href="',
    '">',
    "&amp;",
    "&#",
    "\\n",
    '{"text":"',
    "Hier ist dein ",
  ],
  ...[
    "Brot ",
    "4,50 ",
    "9 Uhr ",
    "9–18 ",
    "12.3.",
    "Mo, ",
    "Montag ",
    "März ",
    " bis ",
    "morgen ",
    "next week ",
  ],
  ...[
    "zwei",
    "und",
    "hundert",
    "one ",
    "free ",
    "geschlossen ",
    "nicht ",
    "rabatt",
    "straße 1",
    "ausgezeichnet ",
  ],
]
