import { FieldValue, type WriteBatch } from "firebase-admin/firestore"
import { CHANNEL_TYPES } from "@domain/channel"
import type { Draft } from "@domain/draft"
import type { Project } from "@domain/project"
import type { TaskKind } from "@domain/task"
import type { Receipt } from "@functions/channels/driver/driver"
import { describeDraftEvent, type DraftEvent } from "@functions/drafts/mirrors/describeDraft"
import { addDraftTask } from "@functions/drafts/mirrors/draftTasks"
import { HAND_OVER_TASK, LET_GO_TASK } from "@functions/drafts/mirrors/storyTaskKinds"
import { addStoryTask, storyTaskId } from "@functions/drafts/mirrors/storyTasks"
import type { Change, DraftStep } from "@functions/drafts/moveDraft"
import { addActivity } from "@functions/feed/activity"
import type { Runtime } from "@functions/platform/runtime"
import { describeFailure, type Failure, failureFields } from "./failures"
import { sendRecordRef } from "./sendRecords"

/** What can become of an approved draft. Its task or feed line lands in the same write. */
export class Outcomes {
  constructor(
    readonly runtime: Runtime,
    readonly uid: string,
    readonly project: Project,
  ) {}

  posted(receipt: Receipt): Change {
    return (draft, batch) => {
      this.addFeedLine(batch, draft, "published")
      return { ...receipt, postedAt: this.now() }
    }
  }

  /** The owner may have posted it by hand ahead of its time, so there they are asked first. */
  failed({ channelType }: Draft, failure: Failure): DraftStep {
    if (CHANNEL_TYPES[channelType].postedByHand) return [this.unconfirmed(failure)]
    const fail: Change = (draft, batch) => {
      this.addTask(batch, draft, "seeFailure", "failed")
      return failureFields(draft, failure)
    }
    return [fail, "fail"]
  }

  /** Only the owner can tell whether it went out, so it stays approved until they do. */
  unconfirmed(failure?: Failure): Change {
    return (draft, batch) => {
      this.addTask(batch, draft, "confirmSend", "unconfirmed")
      return { unconfirmedAt: this.now(), failure: failure && describeFailure(draft, failure) }
    }
  }

  /** The question takes the place of the task to post it. */
  leftOpen(): Change {
    return (draft, batch) => {
      batch.delete(this.runtime.store.doc(this.uid, "tasks", storyTaskId(HAND_OVER_TASK, draft)))
      addStoryTask(batch, this, LET_GO_TASK, [draft])
      return { askedToLetGoAt: this.now() }
    }
  }

  handedOver(): Change {
    return (draft, batch) => {
      addStoryTask(batch, this, HAND_OVER_TASK, [draft])
      return { handedOverAt: this.now() }
    }
  }

  /** Nothing went out, so the owner may stop the post again while it waits. */
  delayed(): Change {
    return (draft, batch) => {
      if (!draft.delayedSince) this.addFeedLine(batch, draft, "delayed")
      batch.delete(sendRecordRef(this.runtime.store, this.uid, draft.id))
      return {
        delayedSince: draft.delayedSince ?? this.now(),
        sendingSince: FieldValue.delete(),
      }
    }
  }

  private addFeedLine(batch: WriteBatch, draft: Draft, line: DraftEvent): void {
    addActivity(batch, this.runtime, this.uid, {
      event: `${line} ${draft.id}`,
      project: this.project,
      summary: describeDraftEvent(draft, line),
    })
  }

  private addTask(batch: WriteBatch, draft: Draft, kind: TaskKind, event: DraftEvent): void {
    const title = describeDraftEvent(draft, event)
    addDraftTask(batch, this.runtime, this.uid, draft, { kind, title, project: this.project })
  }

  private now(): string {
    return this.runtime.now().toISOString()
  }
}
