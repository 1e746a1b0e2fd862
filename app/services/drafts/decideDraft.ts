import type { Draft, DropReason } from "@domain/draft"
import { statusAfter } from "@domain/draftStates"
import type { SeenRevision } from "@domain/operations/drafts"
import { ok, type Outcome } from "../server/outcome"
import type { Server } from "../server/Server"

export type Decision =
  | { move: "approve"; now?: boolean }
  | { move: "rewrite"; wish: string; siblings?: SeenRevision[] }
  | { move: "drop"; reason?: DropReason }

/** A draft as the owner saw it: `text` is their edit of that revision, if they made one. */
export interface Seen {
  draftId: string
  revision: number
  text?: string
}

export type Decided = Outcome<{ goesOutAt?: string; skipped?: string[] }>

async function callOperation(server: Server, seen: Seen, decision: Decision): Promise<Decided> {
  switch (decision.move) {
    case "approve":
      return server.call("approveDraft", { ...seen, now: decision.now })
    case "rewrite":
      return server.call("rewriteDraft", {
        ...seen,
        wish: decision.wish,
        siblings: decision.siblings,
      })
    case "drop": {
      const { draftId, revision } = seen
      const outcome = await server.call("dropDraft", { draftId, revision, reason: decision.reason })
      // An own server may take neither a revision nor a reason.
      return outcome.kind === "unsupported" ? server.call("dropDraft", { draftId }) : outcome
    }
  }
}

function tookEffect(draft: Draft, seen: Seen, { move }: Decision): boolean {
  switch (move) {
    case "approve":
      return (
        draft.approvedAt !== undefined &&
        (seen.text === undefined ? draft.revision === seen.revision : draft.text === seen.text)
      )
    case "rewrite":
      return (
        draft.status === "rewriting" ||
        (draft.status === "waiting" && draft.revision > seen.revision)
      )
    case "drop":
      return draft.status === "dropped"
  }
}

export async function readDraft(server: Server, id: string): Promise<Draft | undefined> {
  const found = await server.request((connection) => connection.read("draft", { id }))
  return found.kind === "ok" ? found.value[0] : undefined
}

/** The call may have gone through with only its answer lost. The stored draft shows which. */
export function mayHaveArrived({ kind }: Outcome): boolean {
  return kind === "unreachable" || kind === "faulty"
}

async function reconcileLostAnswer(
  server: Server,
  seen: Seen,
  decision: Decision,
): Promise<Decided | undefined> {
  const draft = await readDraft(server, seen.draftId)
  if (draft && tookEffect(draft, seen, decision)) return ok({ goesOutAt: draft.scheduledAt })
  if (!draft || draft.status === "waiting") return undefined
  return { kind: "refused", details: { reason: "handled", status: draft.status } }
}

/** Sends the owner's decision on a draft, from a screen, a chat card or a notification. */
export async function decideDraft(
  server: Server,
  seen: Seen,
  decision: Decision,
): Promise<Decided> {
  let outcome = await callOperation(server, seen, decision)
  if (mayHaveArrived(outcome)) {
    outcome = (await reconcileLostAnswer(server, seen, decision)) ?? outcome
  }
  if (outcome.kind !== "ok") return outcome

  const { goesOutAt } = outcome.value
  server.lists.cache.updateRow("drafts", seen.draftId, (draft) => {
    const status = statusAfter(draft.status, decision.move)
    // A rewrite can be over already and look like one that never began, so its listener decides.
    if (!status || decision.move === "rewrite") return draft
    const scheduledAt = goesOutAt ?? draft.scheduledAt
    return { ...draft, status, text: seen.text ?? draft.text, scheduledAt }
  })
  const { planItemId, status } = server.lists.cache.find("drafts", seen.draftId) ?? {}
  if (planItemId) {
    server.lists.cache.updateRow("planItems", planItemId, (item) => ({
      ...item,
      draftStatus: status,
    }))
  }
  return outcome
}
