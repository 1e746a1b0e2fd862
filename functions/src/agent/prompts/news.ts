import { z } from "zod"
import type { Question } from "@functions/platform/model/askModel"
import { question } from "./question"
import { lengthInWords, type Voice, WRITING_RULES } from "./voice"

export interface NewsBrief extends Voice {
  maxCharacters: number
  news: string
}

export function newsQuestion(brief: NewsBrief): Question<{ text: string }> {
  return question({
    name: "news",
    schema: z.object({ text: z.string() }),
    instructions: [
      'You write one social media post for a small business. The user sends a brief as JSON; "news" is what the owner wants customers to know.',
      '- Lead with the news. Keep its days, times and prices exactly as the owner gave them. Leave out requests to you, such as "tell people".',
      ...WRITING_RULES,
      'Answer with one JSON object: {"text": the post}',
    ],
    brief,
    task: `Write the post in ${brief.language}, in ${lengthInWords(brief.maxCharacters)}, as the JSON object only.`,
  })
}
