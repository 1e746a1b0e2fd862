import type { ChatMessage } from "@domain/message"
import { dayIn } from "@domain/utils/days"
import { daySchema } from "@domain/values"
import { stableId } from "@functions/platform/hashing"
import type { Runtime } from "@functions/platform/runtime"
import { TEXTS } from "@functions/platform/texts"
import type { Texts } from "@functions/platform/texts/en"
import { draftCard } from "./cards"
import type { ChatAnswer } from "./chatPrompt"
import { draftNews } from "./draftNews"
import type { ChatContext } from "./readChatContext"
import type { OwnerMessage } from "./thread"

export type Reply = Pick<ChatMessage, "text" | "cards">

/** Turns the post that the model proposes into a waiting draft, and returns its card. */
export async function answerWithNews(
  runtime: Runtime,
  uid: string,
  message: OwnerMessage,
  { projects, earlier }: ChatContext,
  answer: ChatAnswer,
): Promise<Reply> {
  // This replaces the model's answer, which would promise a draft that isn't there.
  const noDraft = (problem: keyof Texts["chat"]["noDraft"]): Reply => ({
    text: TEXTS[message.locale].chat.noDraft[problem],
    cards: [],
  })
  const project = projects.size === 1 ? [...projects.values()][0] : projects.get(answer.newsProject)
  if (!project) return noDraft(projects.size === 0 ? "noProject" : "whichProject")

  const day = daySchema.safeParse(answer.newsDay).data
  const outcome = await draftNews(runtime, uid, {
    id: stableId("news", message.id),
    projectId: project.id,
    ownerWords: ownerWords(message, earlier),
    title: answer.newsTitle,
    text: answer.newsText,
    beforeDay: day && day >= dayIn(runtime.now(), message.timeZone) ? day : undefined,
  })
  if ("problem" in outcome) return noDraft(outcome.problem)
  return { text: answer.text, cards: [draftCard(outcome.draft)] }
}

/** Where the agent asked back, the news itself is in the owner's message before that. */
function ownerWords(message: ChatMessage, [last, beforeLast, ...older]: ChatMessage[]): string {
  const askedBack = last?.role === "agent" && last.cards.length === 0 && last.text.includes("?")
  if (!askedBack || beforeLast?.role !== "user") return message.text
  return `${ownerWords(beforeLast, older)} … ${message.text}`
}
