import { z } from "zod"
import type { Channel } from "@domain/channel"
import type { Question } from "@functions/platform/model/askModel"
import { question } from "./question"
import { lengthInWords, type Voice, WRITING_RULES } from "./voice"

const answerSchema = z.object({ text: z.string(), picture: z.number().catch(0) })
export type PostAnswer = z.infer<typeof answerSchema>

export interface PostBrief extends Voice {
  readers?: string
  hashtags: string[]
  editedByOwner: string[]
  earlierWishes: string[]
  rejectedPosts: string[]
  recentPosts: string[]
  pictures: { number: number; shows: string }[]
  channel: string
  place: Channel["audience"]
  maxCharacters: number
  topic?: string
  title: string
}

const PURPOSES: Record<Channel["audience"], string> = {
  social:
    '- Make one concrete point in two or three short sentences. End with at most two of the "hashtags". Add the "website" only if readers need it.',
  community:
    "- This goes to a forum or local group. Give practical advice that helps readers who never become customers. Say in a few words who is writing, but don't advertise: no offer, no invitation, no link, no hashtags.",
}

export function postQuestion(brief: PostBrief): Question<PostAnswer> {
  return question({
    name: "post",
    schema: answerSchema,
    instructions: [
      'You write one social media post for a small business. The user sends a brief as JSON; "title" and "topic" say what the post is about.',
      PURPOSES[brief.place],
      ...WRITING_RULES,
      '- "editedByOwner" shows how the owner likes to sound, and "earlierWishes" what they asked of other posts. Take their style, not their content.',
      '- Don\'t repeat the wording or opening of "recentPosts". The owner disliked "rejectedPosts".',
      'Answer with one JSON object: {"text": the post, "picture": the number of the one among "pictures" that shows what the post is about, or 0 if none does}',
    ],
    brief,
    task: `Write the post in ${brief.language}, in ${lengthInWords(brief.maxCharacters)}, as the JSON object only.`,
  })
}
