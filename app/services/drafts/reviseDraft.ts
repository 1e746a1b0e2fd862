import type { Draft } from "@domain/draft"
import type { OperationInput, OperationResult } from "@domain/operations"
import { mediaId } from "@domain/picture"
import { ok, type Outcome } from "../server/outcome"
import type { Server } from "../server/Server"
import { mayHaveArrived, readDraft } from "./decideDraft"

type Request = OperationInput<"reviseDraft">

function tookEffect(
  draft: Draft,
  { revision, text, scheduledAt, onApproval, pictureIds }: Request,
): boolean {
  const wanted = [
    [text, draft.text],
    [scheduledAt, draft.scheduledAt],
    [onApproval, draft.onApproval],
    [pictureIds?.join(), draft.media.map(mediaId).join()],
  ]
  return (
    draft.revision > revision &&
    wanted.every(([asked, stored]) => asked === undefined || asked === stored)
  )
}

/** Changes a waiting draft's text, pictures or time. */
export async function reviseDraft(
  server: Server,
  request: Request,
): Promise<Outcome<OperationResult<"reviseDraft">>> {
  const outcome = await server.call("reviseDraft", request)
  const draft = mayHaveArrived(outcome) && (await readDraft(server, request.draftId))
  return draft && tookEffect(draft, request) ? ok({ revision: draft.revision }) : outcome
}
