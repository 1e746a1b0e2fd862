import { countGraphemes } from "unicode-segmenter/grapheme"
import { approvableAtAGlance } from "./approval"
import type { Draft, DraftKind } from "./draft"
import { previewOf } from "./preview"
import { aboutDrafts, type Announcement } from "./push"
import { differenceFrom, sharedTextOf } from "./story"
import type { Task, TaskKind } from "./task"
import { clockIn } from "./utils/days"
import { sum } from "./utils/sum"
import type { Language, Translations } from "./values"

// What notifications say, whether the server or the app raises them.

export interface AnnouncementContext {
  userId: string
  projectName: string
  language: Language
  /** The phone's. */
  timeZone: string
  approveInline: boolean
  now: Date
}

/** A failed or doubtful post, or a channel that needs the owner. */
export interface Problem {
  id: string
  projectId: string
  draftId?: string
  title: Translations
}

const PROBLEM_TASKS: TaskKind[] = ["seeFailure", "confirmSend", "checkApproved", "reconnect"]

const HEADINGS: Record<DraftKind, Translations> = {
  post: { de: "Neuer Entwurf", en: "New draft" },
  community: { de: "Neuer Entwurf", en: "New draft" },
  reply: { de: "Neuer Antwortentwurf", en: "New reply draft" },
}
const CHANNELS: Translations = { de: "Kanäle", en: "channels" }
const ON_APPROVAL: Translations = { de: "Bei Freigabe", en: "When you approve" }
const NEEDS_YOU: Translations = { de: "Bitte ansehen", en: "Needs a look" }
const DATE_LOCALES: Translations = { de: "de-DE", en: "en-GB" }

/**
 * A push holds 4,096 bytes. One draft's ids and keys take up to 600, and on iOS the heading and the
 * text travel twice: in the alert and in the custom data.
 */
const BYTES_FOR_WORDS = (4096 - 600) / 2
/** About what an expanded notification shows on a small phone. */
const VISIBLE = { rows: 10, columns: 40 }

/** The size inside JSON inside JSON, with the characters that the gateway writes as `\uXXXX`. */
function bytesInTransit(value: unknown): number {
  const escaped = JSON.stringify(JSON.stringify(value)).slice(3, -3)
  return new TextEncoder().encode(escaped.replace(/[<>&\u2028\u2029]/g, "\\u0000")).length
}

function previewWithin(text: string, bytes: number): string {
  let room = bytes - bytesInTransit("…")
  return previewOf(text, (character) => (room -= bytesInTransit(character)) >= 0)
}

function timeOf({ scheduledAt, onApproval }: Draft, context: AnnouncementContext): string {
  const { language, timeZone } = context
  if (!scheduledAt || onApproval) return ON_APPROVAL[language]
  const day = { weekday: "short", day: "numeric", month: "short", timeZone } as const
  const format = new Intl.DateTimeFormat(DATE_LOCALES[language], day)
  return `${format.format(new Date(scheduledAt))} ${clockIn(scheduledAt, timeZone)}`
}

/** All that would go out: the shared text, then each time with its channels and what they add. */
function storyInFull(drafts: Draft[], context: AnnouncementContext): string {
  const shared = sharedTextOf(drafts)
  const times = drafts.map((draft) => timeOf(draft, context))
  const lines = drafts.flatMap(({ channel, text }, index) => {
    const difference = differenceFrom(shared, text)
    const line =
      "whole" in difference
        ? `${channel}: ${difference.whole}`
        : [channel, difference.added].filter(Boolean).join(" + ")
    return times[index] === times[index - 1] ? [line] : [`${times[index]}:`, line]
  })
  return [shared, ...lines].join("\n")
}

/** The text that shows everything, where a notification has room for it. */
function wholeText(
  drafts: Draft[],
  context: AnnouncementContext,
  bytes: number,
): string | undefined {
  if (drafts.some(({ mediaUrls }) => mediaUrls.length > 0)) return undefined
  const isStory = drafts.length > 1
  const text = isStory ? storyInFull(drafts, context) : sharedTextOf(drafts)
  const rows = sum(
    text.split("\n"),
    (line) => Math.ceil(countGraphemes(line) / VISIBLE.columns) || 1,
  )
  return rows <= VISIBLE.rows && bytesInTransit(text) <= bytes ? text : undefined
}

/** About a new draft, together with the other waiting drafts of its story. */
export function announcementFor(
  draft: Draft,
  context: AnnouncementContext,
  siblings: Draft[] = [],
): Announcement {
  const { userId, projectName, language, approveInline, now } = context
  const order = ({ scheduledAt, channel }: Draft): string => `${scheduledAt} ${channel}`
  const drafts = [draft, ...siblings].sort((one, other) => (order(one) < order(other) ? -1 : 1))
  // Each draft takes a row, so a story with more than these has no Approve.
  const about = aboutDrafts(drafts.slice(0, VISIBLE.rows))

  const where = siblings.length > 0 ? `${drafts.length} ${CHANNELS[language]}` : draft.channel
  const heading = [HEADINGS[draft.kind][language], projectName, where].join(" · ")
  const bytes = BYTES_FOR_WORDS - bytesInTransit(heading) - bytesInTransit(about.siblings ?? "") / 2
  const atAGlance = approveInline && drafts.every((each) => approvableAtAGlance(each, now))
  const whole = atAGlance ? wholeText(drafts, context, bytes) : undefined
  return {
    userId,
    ...about,
    heading,
    text: whole ?? previewWithin(sharedTextOf(drafts), bytes),
    approvable: whole !== undefined,
    scheduledAt: drafts.find(({ onApproval }) => !onApproval)?.scheduledAt,
  }
}

/** The problem that an open task asks the owner to solve. One that comes back has a new id. */
export function problemOf(task: Task): Problem | undefined {
  const { id, projectId, title, translations = { de: title, en: title } } = task
  // A task's id begins with its kind, in format 1 too.
  if (task.done || !PROBLEM_TASKS.some((kind) => id.startsWith(`${kind}-`))) return undefined
  const draftId = task.targetType === "draft" ? task.targetId : undefined
  return { id: `${id} ${task.createdAt}`, projectId, draftId, title: translations }
}

export function problemAnnouncement(
  { id, draftId, title }: Problem,
  { userId, projectName, language }: AnnouncementContext,
): Announcement {
  const heading = `${NEEDS_YOU[language]} · ${projectName}`
  return {
    userId,
    kind: "problem",
    // Released apps show only what names a revision.
    ...(draftId ? { draftId, revision: 0 } : { id }),
    heading,
    text: previewWithin(title[language], BYTES_FOR_WORDS - bytesInTransit(heading)),
    approvable: false,
  }
}
