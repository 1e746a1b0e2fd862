import type { Translations } from "@domain/values"
import type { ChatAnswer } from "@functions/agent/chat/chatPrompt"
import { type Answer, type Conversation, readConversation } from "./conversation"
import { aboutVisitors, aboutWeek } from "./figureAnswers"
import { answerNews } from "./newsAnswer"
import { type Topic, topicOf } from "./topics"
import { sentences } from "./wording"
import {
  aboutPlan,
  aboutReasons,
  aboutRecentWork,
  aboutStrategy,
  aboutTasks,
  aboutWaiting,
  referToCard,
} from "./workAnswers"

const OFFER: Translations = {
  de: "Frag mich, wie die Woche läuft, was wartet, was geplant ist oder warum ich etwas vorschlage. Oder bring mir Neuigkeiten, etwa: „Wir haben am Montag geschlossen, sag Bescheid.“",
  en: "Ask me how the week is going, what is waiting, what is planned or why I suggest something. Or bring me news, such as “We are closed on Monday, tell people.”",
}

function saying(...parts: Translations[]): (chat: Conversation) => Answer {
  return (chat) => ({ text: sentences(chat, ...parts) })
}

const ANSWERS: Record<Topic, (chat: Conversation) => Answer | undefined> = {
  week: aboutWeek,
  visitors: aboutVisitors,

  waiting: aboutWaiting,
  tasks: aboutTasks,
  plan: aboutPlan,

  why: aboutReasons,

  recentWork: aboutRecentWork,
  strategy: aboutStrategy,
  decide: referToCard,
  setUp: saying({
    de: "Das kann ich hier nicht. Konto, Projekte, Kanäle und Strategie änderst du im Web; der Link steht in den Einstellungen.",
    en: "I can't do that here. You change your account, projects, channels and strategy on the web; the link is in Settings.",
  }),

  greeting: saying({ de: "Hallo!", en: "Hello!" }, OFFER),
  thanks: saying({
    de: "Alles klar. Melde dich, wenn du mich brauchst.",
    en: "All right. I'm here when you need me.",
  }),
  unknown: () => undefined,
}

const fallbackAnswer = saying(
  {
    de: "Das kann ich als geskriptetes Testmodell nicht beantworten.",
    en: "As a scripted stand-in, I can't answer that.",
  },
  OFFER,
)

/** Answers a chat prompt by keywords, from nothing but the briefing in it. */
export function composeChatAnswer(request: { system: string; prompt: string }): ChatAnswer {
  const chat = readConversation(request.system, request.prompt)
  const answer = answerNews(chat) ?? ANSWERS[topicOf(chat.message)](chat) ?? fallbackAnswer(chat)
  return {
    pasted: false,
    continues: false,
    project: "",
    notes: [],
    stories: [],
    ...answer,
    cards: answer.cards ?? [],
  }
}
