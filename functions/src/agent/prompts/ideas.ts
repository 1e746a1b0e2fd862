import * as z from "zod"
import type { Channel } from "@domain/channel"
import type { Question } from "@functions/platform/model/askModel"
import { question } from "./question"
import type { Voice } from "./voice"

const TOKENS_PER_IDEA = 90

const answerSchema = z.object({
  ideas: z.array(z.object({ topic: z.string(), title: z.string(), reason: z.string() })),
})

export type IdeasAnswer = z.infer<typeof answerSchema>

export interface IdeasBrief extends Voice {
  readers?: string
  place: Channel["audience"]
  usedTitles: string[]
  topics: string[]
}

export interface OccasionsBrief extends Voice {
  readers?: string
  occasions: string[]
}

const PURPOSES: Record<Channel["audience"], string> = {
  social:
    "The posts are for its own feed. Mix tips, glimpses of the work, and questions to readers.",
  community:
    "The posts are for a forum or local group. Each gives advice that helps readers who never become customers. No advertising.",
}

const SHARED_RULES = [
  "- An idea needs nothing beyond the brief and common knowledge. Invent no event, offer or person.",
  '- Follow every line of "ownerRules".',
]

function answerFormat(topic: string): string {
  return `Answer with one JSON object: {"ideas": [{"topic": ${topic}, copied exactly, "title": what the post is about in at most 8 words, "reason": one short sentence that tells the owner why it is worth posting}]}`
}

export function ideasQuestion(brief: IdeasBrief): Question<IdeasAnswer> {
  return question({
    name: "ideas",
    schema: answerSchema,
    maxTokens: TOKENS_PER_IDEA * (brief.topics.length + 2),
    instructions: [
      "You think up posts for one small business. The user sends a brief as JSON.",
      PURPOSES[brief.place],
      '- Give one idea for each entry of "topics". A topic that is listed twice gets two different ideas.',
      '- No idea may resemble another, or one of the "usedTitles".',
      '- The posts go out in the weeks from "day" on. Draw on the "season", the "town" and the owner\'s "notes" where they suit. Holidays are planned apart.',
      ...SHARED_RULES,
      answerFormat("the topic"),
    ],
    brief,
    keepWhole: ["topics"],
    task: `Write ${brief.topics.length} ideas in ${brief.language}, as the JSON object only.`,
  })
}

export function occasionsQuestion(brief: OccasionsBrief): Question<IdeasAnswer> {
  return question({
    name: "occasions",
    schema: answerSchema,
    maxTokens: TOKENS_PER_IDEA * 10,
    instructions: [
      "You pick the holidays and feasts that one small business should post about. The user sends a brief as JSON.",
      '- Take only those "occasions" for which its customers would buy or book something there, six at most. Of a feast with several days, take the main one.',
      "- Give one idea for each. Its post goes out about a week ahead, and never says whether the business is open.",
      ...SHARED_RULES,
      answerFormat("the occasion"),
    ],
    brief,
    keepWhole: ["occasions"],
    task: `Pick the occasions and write their ideas in ${brief.language}, as the JSON object only.`,
  })
}
