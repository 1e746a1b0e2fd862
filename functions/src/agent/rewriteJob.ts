import type { Draft } from "@domain/draft"
import { dayIn } from "@domain/utils/days"
import { nameRelativeDays } from "@functions/drafts/claims/relativeDays"
import { channelNames } from "@functions/drafts/mirrors/describeDraft"
import { latestRewriteRequest } from "@functions/drafts/rewriteRequests"
import { translate } from "@functions/platform/texts"
import { awaitedTextsWorker } from "./awaitedTexts"
import { learnFromOwner } from "./learning/learnFromOwner"
import { signalsOfDraft, signalsOfWish } from "./learning/signals"
import { LONGEST_REWRITTEN } from "./prompts/rewrite"
import { CRASH, FAULTY } from "./run/agentFailure"
import { rewriteTexts, shortenWhereTooLong } from "./writing/rewriteTexts"

const TOO_LONG = translate((t) => t.writing.tooLongToRewrite)

/** Rewrites a draft, and the siblings that its request lists, as the owner wishes. */
export const worker = awaitedTextsWorker(async ({ store, now }, { uid, targetId }) => {
  const request = await latestRewriteRequest(store, uid, targetId)
  const listed = await Promise.all(
    [targetId, ...(request?.siblingIds ?? [])].map((id) => store.readIntact(uid, "drafts", id)),
  )
  const drafts = listed.filter((draft): draft is Draft => draft?.status === "rewriting")

  return {
    drafts,
    askedAt: request?.createdAt ?? now().toISOString(),
    summary: translate((t) => t.writing.rewritten(channelNames(drafts))),
    async write(run, knowledge, deadline) {
      if (!request) return CRASH.why
      if (JSON.stringify(drafts[0]?.text).length > LONGEST_REWRITTEN) return TOO_LONG

      // The new text will replace the owner's edit, so this is the last chance to learn from it.
      await learnFromOwner(run, [...drafts.flatMap(signalsOfDraft), ...signalsOfWish(request)])

      const { timeZone, language } = run.project
      const wish = nameRelativeDays(request.wish, dayIn(request.createdAt, timeZone), language)
      const rewritten = await rewriteTexts(run, knowledge, drafts, wish, deadline)
      if (!rewritten) return FAULTY.why
      const fitted = await shortenWhereTooLong(run, knowledge, rewritten, deadline)
      return new Map(fitted.map(({ id, text }) => [id, { writtenText: text, sources: [wish] }]))
    },
  }
})
