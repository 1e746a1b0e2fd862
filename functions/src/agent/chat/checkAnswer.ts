import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import type { ChatMessage } from "@domain/message"
import { type Attachments, MOST_PICTURES } from "@domain/picture"
import type { Project } from "@domain/project"
import { dayIn, HOUR_MS, later } from "@domain/utils/days"
import { holdsWords, wordsOf } from "@functions/drafts/text/words"
import { TEXTS } from "@functions/platform/texts"
import type { ChatAnswer } from "./chatPrompt"
import { checkNotes, type NoteContent } from "./checkNotes"
import { channelsNamed, checkStories, type StoryWish } from "./checkStories"
import type { ChatContext } from "./readChatContext"
import { mayQuoteSomebody, splitPasted } from "./strangersText"
import type { OwnerMessage } from "./thread"

/** After this long, or with this much to say, the owner has moved on from their last message. */
const FOLLOW_UP = { withinMs: HOUR_MS, mostWords: 20 }
const ASKS_FOR_POST = /\b(?:post\w*|share|beitrag|teilen?)\b/i
const ASKS_FOR_REPLY = /reply|respond|answer|antwort/i

/** What the server takes from the model's answer, once it has checked it. */
export interface CheckedAnswer {
  project?: Project
  /** The owner's own words and pictures, with those of the message that this one continues. */
  words: string
  attachments: Attachments
  notes: NoteContent[]
  stories: StoryWish[]
  reply?: { text: string; channel: Channel }
  /** What the owner asked for and can't have, in the server's words. */
  problems: string[]
}

/** Where a message continues the last one, the news itself is in that. Oldest first. */
function withEarlier(
  message: ChatMessage,
  [last, beforeLast, ...older]: ChatMessage[],
): ChatMessage[] {
  const isFollowUp =
    last?.role === "agent" &&
    later(last.sentAt, FOLLOW_UP.withinMs) > new Date(message.sentAt) &&
    wordsOf(message.text).length <= FOLLOW_UP.mostWords
  if (!isFollowUp || beforeLast?.role !== "user") return [message]
  return [...(beforeLast.continues ? withEarlier(beforeLast, older) : [beforeLast]), message]
}

/** The by-hand channel that the owner named, or else the likeliest place for a review. */
function replyChannel(words: string, channels: Channel[]): Channel | undefined {
  const byHand = channels.filter(({ type }) => CHANNEL_TYPES[type].postedByHand)
  const named = byHand.find(({ name }) => holdsWords(words, name))
  return named ?? channelsNamed(words, byHand)[0] ?? channelsNamed("Google", byHand)[0] ?? byHand[0]
}

export function checkAnswer(
  answer: ChatAnswer,
  message: OwnerMessage,
  context: Pick<ChatContext, "now" | "projects" | "channels" | "earlier">,
): CheckedAnswer {
  const { now, projects } = context
  const { noDraft, problem } = TEXTS[message.locale].chat
  const messages = answer.continues ? withEarlier(message, context.earlier) : [message]
  const text = messages.map((said) => said.text).join("\n")

  // Either the model or the server may notice a stranger's text. Neither can overrule the other.
  const split =
    messages.flatMap((said) => splitPasted(said.text) ?? [])[0] ??
    (answer.pasted ? { own: "", pasted: messages[0]?.text ?? "" } : undefined)
  const words = split?.own ?? text
  const wantsPost = !split || (ASKS_FOR_POST.test(words) && !ASKS_FOR_REPLY.test(words))
  const proposals = wantsPost ? answer.stories.filter((story) => story.text) : []
  const proposesSomething = answer.notes.length + answer.stories.length > 0
  const wantsReply = answer.pasted || (proposesSomething && ASKS_FOR_REPLY.test(words))
  const pasted = proposals.length === 0 && wantsReply ? split?.pasted : undefined

  const nothing: CheckedAnswer = {
    words,
    attachments: {
      mediaUrls: messages.flatMap(({ mediaUrls = [] }) => mediaUrls).slice(-MOST_PICTURES),
      media: messages.flatMap(({ media = [] }) => media).slice(-MOST_PICTURES),
    },
    notes: [],
    stories: [],
    problems: [],
  }
  const all = [...projects.values()]
  const project = all.length === 1 ? all[0] : projects.get(answer.project)
  if (!pasted && !wantsPost && proposesSomething)
    return { ...nothing, project, problems: [problem.strangersWords] }
  if (!pasted && proposals.length + answer.notes.length === 0) return { ...nothing, project }
  if (!project)
    return { ...nothing, problems: [noDraft[all.length === 0 ? "noProject" : "whichProject"]] }

  const channels = context.channels.filter(({ projectId }) => projectId === project.id)
  const isOwn = !split && !messages.some((said) => mayQuoteSomebody(said.text))
  const notes = isOwn ? checkNotes(answer.notes, text, dayIn(now, project.timeZone)) : []
  const problems =
    notes.length < answer.notes.length ? [isOwn ? problem.notNoted : problem.strangersWords] : []

  if (pasted) {
    const channel = replyChannel(words, channels)
    return {
      ...nothing,
      project,
      reply: channel && { text: pasted, channel },
      problems: channel ? problems : [noDraft.noChannelByHand],
    }
  }
  if (proposals.length > 0 && (!project.active || channels.length === 0)) {
    return {
      ...nothing,
      project,
      notes,
      problems: [...problems, noDraft[project.active ? "noChannel" : "paused"]],
    }
  }
  const read = checkStories(proposals, channels, message, now)
  return {
    ...nothing,
    project,
    notes,
    stories: read.stories,
    problems: [...problems, ...read.problems],
  }
}
