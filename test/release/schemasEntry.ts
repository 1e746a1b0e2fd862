import { OPERATIONS } from "@domain/operations"

console.log(OPERATIONS.approveDraft.input.safeParse({ draftId: "rye" }).error?.issues[0]?.message)
