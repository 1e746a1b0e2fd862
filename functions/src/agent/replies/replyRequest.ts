import type { Draft, SourcePost } from "@domain/draft"
import { LANGUAGES } from "@domain/values"
import { findDebris } from "@functions/drafts/text/debris"
import { certainLanguage, LANGUAGE_NAMES } from "@functions/drafts/text/language"
import { repairText } from "@functions/drafts/text/repairText"
import { LONGEST_REASON } from "@functions/drafts/text/words"
import { clip } from "@functions/platform/text"
import { type ReplyAnswer, type ReplyBrief, replyQuestion } from "../prompts/reply"
import { targetLength } from "../prompts/voice"
import { type CheckedText, checkText, type TextRules } from "../writing/checkText"
import { type Knowledge, voiceOn } from "../writing/knowledge"
import { replyRules } from "../writing/replyRules"
import type { ModelRequest } from "../writing/storyRequest"
import { textRulesOn } from "../writing/textRules"

export interface ReplyOrder extends Pick<Draft, "id" | "lengthRule" | "channelType"> {
  sourcePost: SourcePost
  foundBy: ReplyBrief["foundBy"]
}

export type ReplyDecision = (CheckedText & { reason: string }) | "noReply"

/** On a forum the owner posts under any name, and readers must know that a business is writing. */
function signed(text: string, business: string): string {
  const isSigned = !text.trim() || text.toLowerCase().includes(business.toLowerCase())
  return isSigned ? text : `${repairText(text)}\n\n– ${business}`
}

/** Asks whether to answer a stranger's post on that day, and for the reply. */
export function replyRequest(
  knowledge: Knowledge,
  order: ReplyOrder,
  day: string,
): ModelRequest<ReplyAnswer, ReplyDecision> {
  const { project, preferences } = knowledge
  const { sourcePost, foundBy } = order
  const found = certainLanguage(sourcePost.text)
  const language = LANGUAGES.find((known) => known === found)
  const rules: TextRules = {
    ...replyRules(order, textRulesOn(knowledge, day, order)),
    language,
    isUnwantedHashtag: () => true,
  }
  return {
    question: replyQuestion({
      ...voiceOn(knowledge, day, sourcePost.text, language),
      ownerLanguage: LANGUAGE_NAMES[project.language],
      maxCharacters: targetLength("reply", rules.lengthRule, preferences),
      foundBy,
      strangersPost: sourcePost.text,
    }),
    check(answer) {
      if (!answer.canHelp && foundBy !== "pasted") return { accepted: "noReply" }
      const reason = clip(repairText(answer.reason), LONGEST_REASON)
      const fault = reason ? findDebris(reason, [sourcePost.text]) : "The reason was empty."
      if (fault) return { fault }
      const result = checkText(
        foundBy === "forum" ? signed(answer.text, project.name) : answer.text,
        rules,
      )
      return "fault" in result ? result : { accepted: { ...result.accepted, reason } }
    },
  }
}
