import { requestReply } from "@functions/agent/replies/requestReply"
import type { Handler } from "./handler"

export const draftReply: Handler<"draftReply"> = async (runtime, { uid }, input) => {
  const { projectId, channelId, ...pasted } = input
  const [project, channel] = await Promise.all([
    runtime.store.require(uid, "projects", projectId),
    runtime.store.require(uid, "channels", channelId),
  ])
  const { id } = await requestReply(runtime, uid, { ...pasted, project, channel })
  return { draftId: id }
}
