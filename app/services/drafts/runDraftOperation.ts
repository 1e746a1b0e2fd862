import { type Draft, isStopped } from "@domain/draft"
import type { OperationName, OperationResult } from "@domain/operations"
import { ok, type Outcome } from "../server/outcome"
import type { Server } from "../server/Server"
import { mayHaveArrived, readDraft } from "./decideDraft"

const successorOf = ({ redraftedAs }: Draft): object | false =>
  redraftedAs !== undefined && { draftId: redraftedAs }

/** Each operation's result as the stored draft shows it, or false where it had no effect. */
const RESULT_IN = {
  stopDraft: (draft) => isStopped(draft) && {},
  confirmPosted: ({ status }) => status === "posted" && {},
  confirmNotPosted: ({ status }) => status === "failed" && {},
  dismissDraft: ({ dismissed }) => dismissed !== false && {},
  draftAgain: successorOf,
  editApproved: successorOf,
} satisfies Partial<Record<OperationName, (draft: Draft) => object | false>>

export type DraftOperationName = keyof typeof RESULT_IN

/** Runs an operation on a draft that is past waiting. */
export async function runDraftOperation<Name extends DraftOperationName>(
  server: Server,
  name: Name,
  draftId: string,
): Promise<Outcome<OperationResult<Name>>> {
  const outcome = await server.call<DraftOperationName>(name, { draftId })
  const draft = mayHaveArrived(outcome) && (await readDraft(server, draftId))
  const result = draft && RESULT_IN[name](draft)
  return (result ? ok(result) : outcome) as Outcome<OperationResult<Name>>
}
