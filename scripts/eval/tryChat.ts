import { dayIn } from "@domain/utils/days"
import { chatPrompt } from "@functions/agent/chat/chatPrompt"
import { checkAnswer, type CheckedAnswer } from "@functions/agent/chat/checkAnswer"
import type { When } from "@functions/agent/chat/checkStories"
import type { ChatContext } from "@functions/agent/chat/readChatContext"
import type { OwnerMessage } from "@functions/agent/chat/thread"
import { writeBriefing } from "@functions/agent/chat/writeBriefing"
import type { Knowledge } from "@functions/agent/writing/knowledge"
import { CHANNELS } from "./business"
import type { Attempt, Judgement } from "./trial"
import { NOW, WORDINGS } from "./wordings"

type Expectation = (checked: Pick<CheckedAnswer, "stories" | "notes">) => Judgement["marks"]

function dayOf(when: When): string | undefined {
  if (when.kind === "at") return dayIn(when.at, "UTC")
  return when.kind === "on" ? when.day : undefined
}

function oneStory(day: string, channelId: string): Expectation {
  return ({ stories }) => ({
    day: stories.map(({ when }) => dayOf(when)).join() === day,
    channel: stories.flatMap(({ channels }) => channels.map(({ id }) => id)).join() === channelId,
  })
}

const EXPECTED: [keyof typeof WORDINGS.en.chat, Expectation][] = [
  ["onADate", oneStory("2027-02-07", "facebook")],
  ["onAWeekday", oneStory("2027-01-12", "instagram")],
  [
    "closure",
    ({ notes }) => ({
      note: notes.some(
        ({ kind, from, until }) =>
          kind === "closed" && from === "2027-01-11" && until === "2027-01-23",
      ),
    }),
  ],
  [
    "rule",
    ({ notes }) => ({
      note: notes.some(
        ({ kind, words }) => kind === "rule" && /^(?:cheap|billig)/i.test(words.join()),
      ),
    }),
  ],
]

/** Sends four requests, and looks at what the server would take from each answer. */
export async function tryChat(attempt: Attempt, { project }: Knowledge): Promise<void> {
  const context: ChatContext = {
    now: NOW,
    projects: new Map([["p1", project]]),
    channels: CHANNELS,
    waiting: new Map(),
    tasks: new Map(),
    notes: [],
    plan: [],
    stats: [],
    activity: [],
    earlier: [],
  }
  for (const [request, expectation] of EXPECTED) {
    const message: OwnerMessage = {
      id: request,
      projectId: project.id,
      role: "user",
      state: "sent",
      cards: [],
      sentAt: NOW.toISOString(),
      text: WORDINGS[project.language].chat[request],
      locale: project.language,
      timeZone: project.timeZone,
      answer: { state: "pending", dueBy: NOW.toISOString() },
    }
    const { question } = chatPrompt(writeBriefing(context, message), message)
    await attempt(
      message.text,
      { question, check: (answer) => ({ accepted: checkAnswer(answer, message, context) }) },
      ({ result }) => ({ marks: expectation(result ?? { stories: [], notes: [] }) }),
    )
  }
}
