import { translate } from "@functions/platform/texts"
import { awaitedTextsWorker } from "./awaitedTexts"
import { replyRequest } from "./replies/replyRequest"
import { CRASH, FAULTY } from "./run/agentFailure"
import { askWithRetry } from "./run/askWithRetry"

/** Gives the reply to a text that the owner pasted its first text. */
export const worker = awaitedTextsWorker(async ({ store, now }, { uid, targetId }) => {
  const draft = await store.readIntact(uid, "drafts", targetId)
  const sourcePost = draft?.sourcePost
  return {
    drafts: draft?.status === "rewriting" && draft.writing ? [draft] : [],
    askedAt: draft?.createdAt ?? now().toISOString(),
    summary: translate((t) => t.replies.drafted(sourcePost?.author ?? "")),
    async write(run, knowledge, deadline) {
      if (!draft || !sourcePost) return CRASH.why
      const { question, check } = replyRequest(
        knowledge,
        { ...draft, sourcePost, foundBy: "pasted" },
        run.today,
      )
      const reply = await askWithRetry(run, question, check, { deadline })
      if (!reply || reply === "noReply") return FAULTY.why
      return new Map([[draft.id, { writtenText: reply.text, reason: reply.reason }]])
    },
  }
})
