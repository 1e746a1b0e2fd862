import { type Channel, CHANNEL_TYPES } from "@domain/channel"
import type { NoteContent } from "@domain/note"
import { type Attachments, MOST_PICTURES } from "@domain/picture"
import type { Project } from "@domain/project"
import { dayIn } from "@domain/utils/days"
import { holdsWords } from "@functions/drafts/text/words"
import { TEXTS } from "@functions/platform/texts"
import type { ChatAnswer } from "./chatPrompt"
import { checkNotes } from "./checkNotes"
import { channelsNamed, checkStories, type StoryWish } from "./checkStories"
import { isPlainlyOwners } from "./ownerVoice"
import type { ChatContext } from "./readChatContext"
import { type ChatRequest, readRequest } from "./readRequest"
import { mayQuoteSomebody } from "./strangersText"
import type { OwnerMessage } from "./thread"

const ASKS_FOR_POST = /\b(?:post\w*|share|beitrag|teilen?)\b/i
const ASKS_FOR_REPLY = /reply|respond|answer|antwort/i

/** What the server takes from the model's answer, once it has checked it. */
export interface CheckedAnswer {
  project?: Project
  /** The owner's own words and pictures, with those of the message that this one continues. */
  words: string
  attachments: Attachments
  /** The ids of the messages that this one continues. */
  continued: string[]
  holdsPasted: boolean
  notes: NoteContent[]
  /** Otherwise the notes are only offered. */
  isPlainlyOwners: boolean
  stories: StoryWish[]
  reply?: { text: string; channel: Channel }
  /** What the owner asked for and can't have, in the server's words. */
  problems: string[]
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
  const request = readRequest(answer, message, context.earlier)
  const { messages, words, pasted } = request
  const [only, ...others] = context.projects.values()
  const project = others.length === 0 ? only : context.projects.get(answer.project)
  return {
    project,
    words,
    attachments: {
      mediaUrls: messages.flatMap(({ mediaUrls = [] }) => mediaUrls).slice(-MOST_PICTURES),
      media: messages.flatMap(({ media = [] }) => media).slice(-MOST_PICTURES),
    },
    continued: messages.slice(0, -1).map(({ id }) => id),
    holdsPasted: pasted !== undefined,
    notes: [],
    isPlainlyOwners: isPlainlyOwners({ text: words, questionId: messages[0]?.questionId }),
    stories: [],
    ...checkProposals(answer, message, request, context, project),
  }
}

function checkProposals(
  answer: ChatAnswer,
  message: OwnerMessage,
  { messages, words, pasted }: ChatRequest,
  context: Pick<ChatContext, "now" | "projects" | "channels">,
  project?: Project,
): Pick<CheckedAnswer, "problems"> & Partial<CheckedAnswer> {
  const { noDraft, problem } = TEXTS[message.locale].chat
  const wantsPost = !pasted || (ASKS_FOR_POST.test(words) && !ASKS_FOR_REPLY.test(words))
  const proposals = wantsPost ? answer.stories.filter((story) => story.text) : []
  const proposesSomething = answer.notes.length + answer.stories.length > 0
  const wantsReply = answer.pasted || (proposesSomething && (!words || ASKS_FOR_REPLY.test(words)))
  const original = proposals.length === 0 && wantsReply ? pasted : undefined

  if (!original && !wantsPost && proposesSomething) return { problems: [problem.strangersWords] }
  if (!original && proposals.length + answer.notes.length === 0) return { problems: [] }
  if (!project)
    return { problems: [noDraft[context.projects.size === 0 ? "noProject" : "whichProject"]] }

  const channels = context.channels.filter(({ projectId }) => projectId === project.id)
  if (original) {
    const channel = replyChannel(words, channels)
    const problems = answer.pasted ? [] : [problem.strangersWords]
    return channel
      ? { reply: { text: original, channel }, problems }
      : { problems: [...problems, noDraft.noChannelByHand] }
  }

  const isOwn = !pasted && !messages.some(({ text }) => mayQuoteSomebody(text))
  const notes = isOwn ? checkNotes(answer.notes, words, dayIn(context.now, project.timeZone)) : []
  const problems =
    notes.length < answer.notes.length ? [isOwn ? problem.notNoted : problem.strangersWords] : []
  if (proposals.length > 0 && (!project.active || channels.length === 0)) {
    return { notes, problems: [...problems, noDraft[project.active ? "noChannel" : "paused"]] }
  }
  const checked = checkStories(proposals, channels, message, context.now)
  return { notes, stories: checked.stories, problems: [...problems, ...checked.problems] }
}
