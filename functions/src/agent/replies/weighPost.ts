import { shiftDay } from "@domain/days"
import type { Draft } from "@domain/draft"
import type { Writer } from "../../runtime/store"
import { clip } from "../../runtime/text"
import { askTwice } from "../askTwice"
import type { Assignment } from "../assignment"
import type { Taste } from "../learning/taste"
import { replyQuestion, type ReplyAnswer } from "../prompts/reply"
import { targetLength, voiceOf } from "../prompts/voice"
import { checkText, type CheckedText, type TextRules, type Verdict } from "../writing/checkText"
import { LANGUAGE_NAMES, languageAfter } from "../writing/language"
import { repairText } from "../writing/repairText"
import { rulesFor } from "../writing/rulesFor"
import { storeDraft } from "../writing/storeDraft"
import { LONGEST_REASON, LONGEST_TITLE } from "../writing/words"
import type { Candidate } from "./findCandidates"

/** Longer than a post stays young enough to answer. */
const REMEMBERED_DAYS = 4

type Decision = (CheckedText & { reason: string }) | "noReply"

function checkReply(answer: ReplyAnswer, rules: TextRules): Verdict<Decision> {
  if (!answer.canHelp) return { accepted: "noReply" }
  const reason = clip(repairText(answer.reason), LONGEST_REASON)
  if (!reason) return { fault: "The reason was empty." }
  const verdict = checkText(answer.text, rules)
  return "fault" in verdict ? verdict : { accepted: { ...verdict.accepted, reason } }
}

function decide(
  assignment: Assignment,
  taste: Taste,
  candidate: Candidate,
): Promise<Decision | undefined> {
  const { project } = assignment
  const { id, post, direct } = candidate
  const { lengthRule } = candidate.channel
  const language = languageAfter(post.text, project.language)
  const rules: TextRules = {
    ...rulesFor(project, taste, { id, lengthRule }),
    language,
    replyTo: post.author,
    isUnwantedHashtag: () => true,
  }
  const question = replyQuestion({
    ...voiceOf(project, taste, language),
    ownerLanguage: LANGUAGE_NAMES[project.language],
    maxCharacters: targetLength("reply", lengthRule, taste),
    foundBy: direct ? "mention" : "hashtag",
    strangersPost: post.text,
  })
  return askTwice(assignment, question, (answer) => checkReply(answer, rules))
}

/** Has the model weigh a post once, and stores the reply if the business can help. */
export async function weighPost(
  assignment: Assignment,
  taste: Taste,
  candidate: Candidate,
): Promise<Draft | undefined> {
  const { id, channel, post, direct } = candidate
  const { project, memory, today } = assignment
  const noteWeighed = (writer: Writer): void => {
    const recent = memory.weighed.filter(({ day }) => day >= shiftDay(today, -REMEMBERED_DAYS))
    assignment.remember(writer, { weighed: [...recent, { id, day: today, direct }] })
  }

  const decision = await decide(assignment, taste, candidate)
  if (decision && decision !== "noReply") {
    const titles = { de: `Antwort an ${post.author}`, en: `Reply to ${post.author}` }
    const title = clip(titles[project.language], LONGEST_TITLE)
    const scheduledAt = assignment.runtime.now()
    return storeDraft(
      assignment,
      { ...decision, id, channel, title, sourcePost: post, scheduledAt },
      noteWeighed,
    )
  }
  await assignment.commit((batch) => {
    noteWeighed(batch)
    if (decision || !direct) return
    assignment.tell(batch, `unanswered ${id}`, {
      de: `${post.author} hat dich auf ${channel.name} erwähnt, aber mir ist keine Antwort gelungen. Schau bitte selbst nach.`,
      en: `${post.author} mentioned you on ${channel.name}, but I couldn't write a reply. Please have a look yourself.`,
    })
  })
  return undefined
}
