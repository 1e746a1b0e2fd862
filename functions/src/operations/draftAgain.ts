import { redraftFailed } from "@functions/drafts/redraft"
import type { Handler } from "./handler"

export const draftAgain: Handler<"draftAgain"> = async (runtime, owner, { draftId }) => ({
  draftId: await redraftFailed(runtime, owner, draftId),
})
