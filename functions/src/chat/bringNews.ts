import { dayIn } from "@domain/days"
import type { ChatMessage } from "@domain/message"
import { daySchema, type Translations } from "@domain/values"
import { draftNews } from "../agent/draftNews"
import { stableId } from "../runtime/keys"
import type { Runtime } from "../runtime/runtime"
import { draftCard } from "./cards"
import type { ChatAnswer } from "./chatPrompt"
import type { Situation } from "./readSituation"
import type { OwnerMessage } from "./thread"

export type Reply = Pick<ChatMessage, "text" | "cards">

/** These take the place of the model's words, which would promise a draft that isn't there. */
const NO_DRAFT = {
  whichProject: {
    de: "Für welches Projekt soll ich das schreiben?",
    en: "Which project should I write that for?",
  },
  noProject: {
    de: "Dafür brauche ich ein Projekt. Leg zuerst im Web eines an.",
    en: "I need a project for that. Create one on the web first.",
  },
  paused: {
    de: "Das Projekt pausiert. Setz es im Web fort und sag es mir dann noch einmal.",
    en: "That project is paused. Resume it on the web, then tell me again.",
  },
  noChannel: {
    de: "Das Projekt hat noch keinen Kanal. Verbinde im Web einen und sag es mir dann noch einmal.",
    en: "That project has no channel yet. Connect one on the web, then tell me again.",
  },
  unwritable: {
    de: "Daraus ist mir kein Beitrag gelungen. Sag es mir bitte noch einmal, etwas kürzer.",
    en: "I couldn't make a post of that. Please tell me again, in fewer words.",
  },
} satisfies Record<string, Translations>

/** Turns the post that the model proposes into a waiting draft, and answers with its card. */
export async function bringNews(
  runtime: Runtime,
  uid: string,
  message: OwnerMessage,
  { projects, earlier }: Situation,
  answer: ChatAnswer,
): Promise<Reply> {
  const noDraft = (problem: keyof typeof NO_DRAFT): Reply => ({
    text: NO_DRAFT[problem][message.locale],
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
