import { dueTime } from "@domain/approval"
import type { Draft } from "@domain/draft"
import { isUndecided } from "@domain/draftStates"
import { storyIdOf } from "@domain/story"
import type { TaskKind } from "@domain/task"
import type { DraftEvent } from "./describeDraft"

/** A task that a story has once, however many of its drafts it is about. */
export interface StoryTask {
  kindFor: (draft: Draft) => TaskKind
  title: DraftEvent
  /** The same for all drafts that share the task. */
  subjectOf: (draft: Draft) => string
  isAbout: (draft: Draft) => boolean
  /** Each channel takes the kind's minutes again. */
  isWorkPerChannel?: true
}

const storyAndDay = (draft: Draft): string =>
  `${storyIdOf(draft)}-${dueTime(draft).toISOString().slice(0, 10)}`

export const REVIEW_TASK: StoryTask = {
  kindFor: ({ kind }) => (kind === "reply" ? "reviewReply" : "reviewPost"),
  title: "review",
  subjectOf: storyIdOf,
  isAbout: ({ status }) => isUndecided(status),
}

export const IN_DOUBT_TASK: StoryTask = {
  kindFor: () => "checkApproved",
  title: "inDoubt",
  subjectOf: storyIdOf,
  isAbout: ({ status, flags }) => status === "approved" && flags.length > 0,
}

export const HAND_OVER_TASK: StoryTask = {
  kindFor: () => "postByHand",
  title: "postByHand",
  subjectOf: storyAndDay,
  isAbout: ({ status, handedOverAt, askedToLetGoAt }) =>
    status === "approved" && handedOverAt !== undefined && !askedToLetGoAt,
  isWorkPerChannel: true,
}

export const LET_GO_TASK: StoryTask = {
  kindFor: () => "postOrLetGo",
  title: "postOrLetGo",
  subjectOf: storyAndDay,
  isAbout: ({ status, askedToLetGoAt }) => status === "approved" && askedToLetGoAt !== undefined,
}

export const STORY_TASKS = [REVIEW_TASK, IN_DOUBT_TASK, HAND_OVER_TASK, LET_GO_TASK]
