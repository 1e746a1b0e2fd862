import type { Draft } from "@domain/draft"
import { postLength } from "@domain/postLength"
import { findOtherDays, nameRelativeDays } from "@functions/drafts/claims/relativeDays"
import { outgoingDay } from "@functions/drafts/flags/findFlags"
import { isForbiddenHashtag } from "@functions/drafts/text/forbiddenWords"
import { hashtagsIn } from "@functions/drafts/text/hashtags"
import { certainLanguage, languageOrDefault } from "@functions/drafts/text/language"
import { kindsOfWish, type WishKind } from "../learning/wishes"
import { rewriteQuestion } from "../prompts/rewrite"
import { type CheckedText, checkText, type TextRules } from "./checkText"
import { type Knowledge, voiceOn } from "./knowledge"
import { replyRules } from "./replyRules"
import type { ModelRequest } from "./storyRequest"
import { textRulesOn } from "./textRules"

const SHORTER_BY = 0.65
const ROOM_TO_GROW = 160

/** A draft, or what is about to become one. */
export type Rewritable = Pick<
  Draft,
  | "id"
  | "text"
  | "sources"
  | "lengthRule"
  | "place"
  | "linkTag"
  | "scheduledAt"
  | "relativeTo"
  | "sourcePost"
  | "channelType"
>

function faultInRewrite(earlier: string, text: string, wished: WishKind[]): string | undefined {
  if (text === earlier) return "The text was unchanged. Change it as the wish asks."
  if (wished.includes("shorter") && text.length >= earlier.length)
    return "The text was not shorter."
  return undefined
}

/** Asks for the draft's text, with the owner's edits in it, changed as they wish. */
export function rewriteRequest(
  knowledge: Knowledge,
  draft: Rewritable,
  wish: string,
  now: Date,
): ModelRequest<{ text: string }, CheckedText> {
  const { project } = knowledge
  const { text, lengthRule, sourcePost } = draft
  const day = outgoingDay(draft, project, now)
  const wished = kindsOfWish(wish)
  const language = languageOrDefault(text, project.language)
  const staysInLanguage =
    !wished.includes("otherLanguage") && (certainLanguage(text) ?? language) === language

  const forProject = textRulesOn(knowledge, day, draft, [...draft.sources, wish])
  const usual = sourcePost ? replyRules(draft, forProject) : forProject
  const ownersHashtags = hashtagsIn(`${text} ${wish}`).filter(
    (hashtag) => !isForbiddenHashtag(hashtag, usual.forbiddenWords),
  )
  const rules: TextRules = {
    ...usual,
    language: staysInLanguage ? language : undefined,
    isUnwantedHashtag: (hashtag) =>
      wished.includes("noHashtags") ||
      (usual.isUnwantedHashtag(hashtag) && !ownersHashtags.includes(hashtag)),
    findFault: (rewritten) =>
      faultInRewrite(text, rewritten, wished) ?? usual.findFault?.(rewritten),
  }

  const length = postLength(text, lengthRule)
  const wantedLength = wished.includes("shorter") ? length * SHORTER_BY : length + ROOM_TO_GROW
  const question = rewriteQuestion({
    ...voiceOn(knowledge, day, `${wish} ${text}`, language),
    maxCharacters: Math.round(Math.min(wantedLength, rules.lengthRule.limit)),
    strangersPost: sourcePost?.text,
    text:
      findOtherDays(text).length > 0
        ? nameRelativeDays(text, draft.relativeTo ?? day, language)
        : text,
    wish,
  })
  return { question, check: (answer) => checkText(answer.text, rules) }
}
