import type { Worker } from "../jobs/job"
import { conclude, readPublication } from "./publication"
import { sendDraft } from "./sendDraft"
import { failUnconfirmed, traceDraft } from "./traceDraft"

export const worker: Worker = {
  async run(runtime, job) {
    const publication = await readPublication(runtime, job)
    if (!publication) return undefined
    const { sendingSince } = publication.draft
    return sendingSince ? traceDraft(publication, sendingSince) : sendDraft(publication)
  },

  async giveUp(runtime, job) {
    const publication = await readPublication(runtime, job)
    if (!publication) return undefined
    if (publication.draft.sendingSince) return failUnconfirmed(publication)
    return conclude(publication, publication.outcomes.failed({ reason: "crashed" }), "fail")
  },
}
