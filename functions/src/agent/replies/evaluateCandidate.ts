import type { Draft } from "@domain/draft"
import { shiftDay } from "@domain/utils/days"
import { LANGUAGE_NAMES, languageOrDefault } from "@functions/drafts/text/language"
import { repairText } from "@functions/drafts/text/repairText"
import { LONGEST_REASON, LONGEST_TITLE } from "@functions/drafts/text/words"
import type { Writer } from "@functions/platform/store/store"
import { clip } from "@functions/platform/text"
import { TEXTS, translate } from "@functions/platform/texts"
import type { Preferences } from "../learning/preferences"
import { type ReplyAnswer, replyQuestion } from "../prompts/reply"
import { targetLength, voiceOf } from "../prompts/voice"
import type { AgentRun } from "../run/AgentRun"
import { askWithRetry, type CheckResult } from "../run/askWithRetry"
import { type CheckedText, checkText, type TextRules } from "../writing/checkText"
import { rulesFor } from "../writing/rulesFor"
import { storeDraft } from "../writing/storeDraft"
import type { Candidate } from "./findCandidates"

/** Longer than a post stays young enough to answer. */
const REMEMBERED_DAYS = 4

type Decision = (CheckedText & { reason: string }) | "noReply"

function checkReply(answer: ReplyAnswer, rules: TextRules): CheckResult<Decision> {
  if (!answer.canHelp) return { accepted: "noReply" }
  const reason = clip(repairText(answer.reason), LONGEST_REASON)
  if (!reason) return { fault: "The reason was empty." }
  const result = checkText(answer.text, rules)
  return "fault" in result ? result : { accepted: { ...result.accepted, reason } }
}

function askForReply(
  run: AgentRun,
  preferences: Preferences,
  candidate: Candidate,
): Promise<Decision | undefined> {
  const { project } = run
  const { id, post, direct } = candidate
  const { lengthRule } = candidate.channel
  const language = languageOrDefault(post.text, project.language)
  const rules: TextRules = {
    ...rulesFor(project, preferences, { id, lengthRule }),
    language,
    replyTo: post.author,
    isUnwantedHashtag: () => true,
  }
  const question = replyQuestion({
    ...voiceOf(project, preferences, language),
    ownerLanguage: LANGUAGE_NAMES[project.language],
    maxCharacters: targetLength("reply", lengthRule, preferences),
    foundBy: direct ? "mention" : "hashtag",
    strangersPost: post.text,
  })
  return askWithRetry(run, question, (answer) => checkReply(answer, rules))
}

/** Has the model evaluate a post once, and stores the reply if the business can help. */
export async function evaluateCandidate(
  run: AgentRun,
  preferences: Preferences,
  candidate: Candidate,
): Promise<Draft | undefined> {
  const { id, channel, post, direct } = candidate
  const { project, memory, today } = run
  const recordEvaluation = (writer: Writer): void => {
    const recent = memory.weighed.filter(({ day }) => day >= shiftDay(today, -REMEMBERED_DAYS))
    run.updateMemory(writer, { weighed: [...recent, { id, day: today, direct }] })
  }

  const decision = await askForReply(run, preferences, candidate)
  if (decision && decision !== "noReply") {
    const title = clip(TEXTS[project.language].replies.title(post.author), LONGEST_TITLE)
    const scheduledAt = run.runtime.now()
    return storeDraft(
      run,
      { ...decision, id, channel, title, sourcePost: post, scheduledAt },
      recordEvaluation,
    )
  }
  await run.commit((batch) => {
    recordEvaluation(batch)
    if (decision || !direct) return
    run.logActivity(
      batch,
      `unanswered ${id}`,
      translate((t) => t.replies.failed(post.author, channel.name)),
    )
  })
  return undefined
}
