import { z } from "zod"
import type { Channel } from "@domain/channel"
import type { Project } from "@domain/project"
import { LANGUAGE_NAMES } from "@functions/drafts/text/language"
import type { Question } from "@functions/platform/model/askModel"
import { question } from "./question"

const answerSchema = z.object({
  ideas: z.array(z.object({ topic: z.string(), title: z.string(), reason: z.string() })),
})
export type IdeasAnswer = z.infer<typeof answerSchema>

export interface IdeasBrief {
  language: string
  business: string
  description: string
  readers?: string
  facts: string[]
  place: Channel["audience"]
  usedTitles: string[]
  topics: string[]
}

const PURPOSES: Record<Channel["audience"], string> = {
  social:
    "The posts are for its own feed. Mix tips, glimpses of the work, and questions to readers.",
  community:
    "The posts are for a forum or local group. Each gives advice that helps readers who never become customers. No advertising.",
}

export function ideasQuestion(
  project: Project,
  wanted: Pick<IdeasBrief, "place" | "usedTitles" | "topics">,
): Question<IdeasAnswer> {
  const language = LANGUAGE_NAMES[project.language]
  return question<IdeasBrief, IdeasAnswer>({
    name: "ideas",
    schema: answerSchema,
    instructions: [
      "You think up posts for one small business. The user sends a brief as JSON.",
      PURPOSES[wanted.place],
      '- Give one idea for each entry of "topics". A topic that is listed twice gets two different ideas.',
      '- No idea may resemble another, or one of the "usedTitles".',
      "- Each must work in any week and need nothing beyond the brief and common knowledge: no events, offers, holidays or named people.",
      'Answer with one JSON object: {"ideas": [{"topic": the topic, copied exactly, "title": what the post is about in at most 8 words, "reason": one short sentence that tells the owner why it is worth posting}]}',
    ],
    brief: {
      language,
      business: project.name,
      description: project.description,
      readers: project.strategy?.audience,
      facts: project.strategy?.facts ?? [],
      ...wanted,
    },
    keepWhole: ["topics"],
    task: `Write ${wanted.topics.length} ideas in ${language}, as the JSON object only.`,
  })
}
