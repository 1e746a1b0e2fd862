import { FieldValue, type WriteBatch } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import type { Project } from "@domain/project"
import type { Receipt } from "@functions/channels/driver/driver"
import { describeDraftEvent } from "@functions/drafts/mirrors/describeDraft"
import { addDraftTask } from "@functions/drafts/mirrors/draftTasks"
import type { Change } from "@functions/drafts/moveDraft"
import { addActivity } from "@functions/feed/activity"
import { type NewTask, taskId } from "@functions/feed/tasks"
import type { Runtime } from "@functions/platform/runtime"
import { type Failure, failureFields } from "./failures"

/** What can become of an approved draft. Its task or feed line lands in the same write. */
export class Outcomes {
  constructor(
    private readonly runtime: Runtime,
    private readonly uid: string,
    private readonly project: Project,
  ) {}

  posted(receipt: Receipt): Change {
    return (draft, batch) => {
      this.report("published", draft, batch)
      return { ...receipt, postedAt: this.now() }
    }
  }

  failed(failure: Failure): Change {
    return (draft, batch) => {
      this.assign({ kind: "seeFailure", title: describeDraftEvent(draft, "failed") }, draft, batch)
      return failureFields(draft, failure)
    }
  }

  /** Only the owner can tell whether it went out, so it stays approved until they do. */
  unconfirmed(): Change {
    return (draft, batch) => {
      this.assign(
        { kind: "confirmSend", title: describeDraftEvent(draft, "unconfirmed") },
        draft,
        batch,
      )
      return { unconfirmedAt: this.now() }
    }
  }

  /** The question takes the place of the task to post it. */
  leftOpen(): Change {
    return (draft, batch) => {
      batch.delete(this.runtime.store.doc(this.uid, "tasks", taskId("postByHand", draft.id)))
      this.assign(
        { kind: "postOrLetGo", title: describeDraftEvent(draft, "postOrLetGo") },
        draft,
        batch,
      )
      return { askedToLetGoAt: this.now() }
    }
  }

  handedOver(): Change {
    return (draft, batch) => {
      this.assign(
        { kind: "postByHand", title: describeDraftEvent(draft, "postByHand") },
        draft,
        batch,
      )
      return { handedOverAt: this.now() }
    }
  }

  /** Nothing went out, so the owner may stop the post again while it waits. */
  delayed(): Change {
    return (draft, batch) => {
      if (!draft.delayedSince) this.report("delayed", draft, batch)
      return {
        delayedSince: draft.delayedSince ?? this.now(),
        sendingSince: FieldValue.delete(),
      }
    }
  }

  private report(line: "published" | "delayed", draft: Draft, batch: WriteBatch): void {
    addActivity(batch, this.runtime, this.uid, {
      event: `${line} ${draft.id}`,
      project: this.project,
      summary: describeDraftEvent(draft, line),
    })
  }

  private assign(task: Pick<NewTask, "kind" | "title">, draft: Draft, batch: WriteBatch): void {
    addDraftTask(batch, this.runtime, this.uid, draft, { ...task, project: this.project })
  }

  private now(): string {
    return this.runtime.now().toISOString()
  }
}
