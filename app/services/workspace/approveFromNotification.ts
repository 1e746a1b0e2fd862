import { t } from "i18next"
import { isLate } from "@domain/approval"
import type { SeenRevision } from "@domain/operations/drafts"
import { announcedDrafts, type Announcement } from "@domain/push"
import { isInBackground } from "@/utils/foreground"
import { decideDraft, readDraft } from "../drafts/decideDraft"
import type { LocalNotice, LocalNotifier } from "../push/LocalNotifier"
import { quietAtNight } from "../push/quietAtNight"
import { describeFailure } from "../server/describeFailure"
import { type Failure, type Outcome, refusalOf } from "../server/outcome"
import type { Server } from "../server/Server"
import { remindOfApproved } from "./remindOfHandPosts"
import type { Workspace } from "./workspace"

type Notice = Pick<Announcement, "heading" | "text" | "kind">

const notApproved = (text: string): Notice => ({ heading: t("push.notApproved"), text })

function noticeOf(failure: Failure): Notice {
  const { reason, status } = refusalOf(failure) ?? {}
  if (reason === "handled" && status) {
    return { kind: "notice", heading: t("failure.handled"), text: t(`draft.became.${status}`) }
  }
  return notApproved(reason === "late" ? t("push.late") : describeFailure(failure))
}

/** What the server answers to a late approval. An own server of format 1 would publish it. */
async function refuseAsLate(server: Server, { draftId }: SeenRevision): Promise<Failure> {
  const status = (await readDraft(server, draftId))?.status ?? "waiting"
  return { kind: "refused", details: { reason: status === "waiting" ? "late" : "handled", status } }
}

/** Returns a notice unless every draft was approved. */
async function approve(
  workspace: Workspace | undefined,
  announcement: Announcement,
): Promise<Notice | undefined> {
  if (!workspace) return noticeOf({ kind: "expired" })
  const { server, state } = workspace
  const drafts = announcedDrafts(announcement)
  const ids = drafts.map(({ draftId }) => draftId)
  if (ids.some((id) => state.edits.of(id))) return notApproved(t("push.edited"))

  const outcomes = await Promise.all<Outcome>(
    drafts.map((seen) =>
      isLate({ scheduledAt: announcement.scheduledAt }, new Date())
        ? refuseAsLate(server, seen)
        : decideDraft(server, seen, { move: "approve" }),
    ),
  )
  const notices = outcomes.filter((outcome) => outcome.kind !== "ok").map(noticeOf)
  // A draft that still waits matters more than one that is handled.
  const notice = notices.find(({ kind }) => kind === undefined) ?? notices[0]
  const approved = drafts.length - notices.length
  if (approved === 0) return notice

  await remindOfApproved(workspace, ids)
  return notice && { ...notice, heading: t("push.partly", { approved, total: drafts.length }) }
}

/** Approves what the notification showed, or tells the owner why not. */
export async function approveFromNotification(
  workspace: Workspace | undefined,
  announcement: Announcement,
  notifier: LocalNotifier,
): Promise<void> {
  const saying = (notice: Notice): LocalNotice =>
    quietAtNight({ ...announcement, ...notice, approvable: false })
  // The system may suspend the app in mid-call, and the owner would take silence for success.
  const unconfirmed = await notifier
    .showLater?.(saying({ heading: t("push.unconfirmed"), text: t("push.unconfirmedHint") }))
    .catch(console.warn)
  const notice = await approve(workspace, announcement)
  await unconfirmed?.cancel()
  if (notice) await notifier.show(saying(notice))
  else if (!isInBackground()) workspace?.state.toast.say(t("push.approved"))
}
