import type { Draft } from "@domain/draft"
import { postLength } from "@domain/postLength"
import { hashtagsIn } from "@functions/drafts/text/hashtags"
import { certainLanguage, languageOrDefault } from "@functions/drafts/text/language"
import type { Preferences } from "../learning/preferences"
import { kindsOfWish, type WishKind } from "../learning/wishes"
import { rewriteQuestion } from "../prompts/rewrite"
import { voiceOf } from "../prompts/voice"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry } from "../run/askWithRetry"
import { type CheckedText, checkText, type TextRules } from "./checkText"
import { rulesFor } from "./rulesFor"

const SHORTER_BY = 0.65
const ROOM_TO_GROW = 160

/** What the text states beyond its flags was checked before, or typed by the owner. */
function supportedPart({ text, flags }: Draft): string {
  return flags.reduce((rest, flag) => rest.replaceAll(flag.text, "…"), text)
}

function faultInRewrite(earlier: string, text: string, wished: WishKind[]): string | undefined {
  if (text === earlier) return "The text was unchanged. Change it as the wish asks."
  if (wished.includes("shorter") && text.length >= earlier.length)
    return "The text was not shorter."
  return undefined
}

/** The draft's text, with the owner's edits in it, changed as they wish. */
export function rewriteText(
  run: AgentRun,
  preferences: Preferences,
  draft: Draft,
  { wish, deadline }: { wish: string; deadline: Date },
): Promise<CheckedText | undefined> {
  const { project } = run
  const { text, lengthRule, sourcePost } = draft
  const wished = kindsOfWish(wish)
  const language = languageOrDefault(text, project.language)
  const staysInLanguage =
    !wished.includes("otherLanguage") && (certainLanguage(text) ?? language) === language
  const ownersHashtags = hashtagsIn(`${text} ${wish}`)
  const usual = rulesFor(project, preferences, draft, [wish, supportedPart(draft)])
  const rules: TextRules = {
    ...usual,
    language: staysInLanguage ? language : undefined,
    replyTo: sourcePost?.author,
    isUnwantedHashtag: (hashtag) =>
      wished.includes("noHashtags") ||
      (usual.isUnwantedHashtag(hashtag) && !ownersHashtags.includes(hashtag)),
    findFault: (rewritten) => faultInRewrite(text, rewritten, wished),
  }

  const length = postLength(text, lengthRule)
  const wantedLength = wished.includes("shorter") ? length * SHORTER_BY : length + ROOM_TO_GROW
  const question = rewriteQuestion({
    ...voiceOf(project, preferences, language),
    maxCharacters: Math.round(Math.min(wantedLength, lengthRule.limit)),
    strangersPost: sourcePost?.text,
    text,
    wish,
  })
  return askWithRetry(run, question, (answer) => checkText(answer.text, rules), { deadline })
}
