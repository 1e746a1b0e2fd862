/** The names of a server's operations, each with the input fields that it takes. */
export type OfferedOperations = Record<string, string[]>

/** What every own server has. It names all that it has in `describeServer`. */
export const REQUIRED_OPERATIONS: OfferedOperations = {
  describeServer: [],
  approveDraft: ["draftId", "revision", "text", "now"],
  rewriteDraft: ["draftId", "revision", "text", "wish"],
  dropDraft: ["draftId"],
  stopDraft: ["draftId"],
  confirmPosted: ["draftId"],
  draftAgain: ["draftId"],
  sendMessage: ["id", "projectId", "text", "locale", "timeZone"],
  transcribe: ["audio", "mimeType", "locale"],
}

export function isOffered(offered: OfferedOperations, name: string, input: object): boolean {
  const fields = offered[name]
  return (
    fields !== undefined &&
    Object.entries(input).every(([field, value]) => value === undefined || fields.includes(field))
  )
}
