import { t } from "i18next"
import { isLate } from "@domain/approval"
import type { DraftStatus } from "@domain/draft"
import type { Announcement } from "@domain/push"
import { decideDraft, readDraft } from "../drafts/decideDraft"
import type { LocalNotifier } from "../push/LocalNotifier"
import { describeFailure } from "../server/describeFailure"
import { refusalOf } from "../server/outcome"
import type { Workspace } from "./workspace"

type Notice = Pick<Announcement, "heading" | "text">

const notApproved = (text: string): Notice => ({ heading: t("push.notApproved"), text })

function alreadyHandled(status: DraftStatus): Notice {
  return { heading: t("failure.handled"), text: t(`draft.became.${status}`) }
}

/** Returns a notice if the draft was not approved. */
async function approve(
  workspace: Workspace | undefined,
  announcement: Announcement,
): Promise<Notice | undefined> {
  const { draftId, revision } = announcement
  if (!workspace) return notApproved(describeFailure({ kind: "expired" }))
  if (workspace.state.edits.of(draftId)) return notApproved(t("push.edited"))

  if (isLate(announcement, new Date())) {
    const status = (await readDraft(workspace.server, draftId))?.status ?? "waiting"
    return status === "waiting" ? notApproved(t("push.late")) : alreadyHandled(status)
  }

  const outcome = await decideDraft(workspace.server, { draftId, revision }, { move: "approve" })
  if (outcome.kind === "ok") return undefined
  const { reason, status } = refusalOf(outcome) ?? {}
  if (reason !== "handled" || !status) return notApproved(describeFailure(outcome))
  return alreadyHandled(status)
}

/** Approves what the notification showed, or tells the owner why not. */
export async function approveFromNotification(
  workspace: Workspace | undefined,
  announcement: Announcement,
  notifier: LocalNotifier,
): Promise<void> {
  const saying = (notice: Notice): Announcement => ({
    ...announcement,
    ...notice,
    approvable: false,
  })
  // The system may suspend the app in mid-call, and the owner would take silence for success.
  const unconfirmed = await notifier
    .showLater?.(saying({ heading: t("push.unconfirmed"), text: t("push.unconfirmedHint") }))
    .catch(console.warn)
  const notice = await approve(workspace, announcement)
  await unconfirmed?.cancel()
  if (notice) await notifier.show(saying(notice))
}
