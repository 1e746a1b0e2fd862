import type { SeenRevision } from "@domain/operations/drafts"
import type { Story } from "@/utils/stories"
import type { Failure } from "../server/outcome"
import type { Server } from "../server/Server"
import { type Decided, decideDraft, type Decision, type Seen } from "./decideDraft"

export interface StoryDecision {
  /** The ids of the drafts for which it took effect. */
  decided: string[]
  refused: { draftId: string; failure: Failure }[]
}

const LATE: Failure = { kind: "refused", details: { reason: "late" } }

/** The field `siblings` of an operation. It is left out where it would be empty. */
export function siblingsField(siblings: SeenRevision[]): SeenRevision[] | undefined {
  return siblings.length > 0
    ? siblings.map(({ draftId, revision }) => ({ draftId, revision }))
    : undefined
}

async function rewriteStory(
  server: Server,
  story: Story<Seen>,
  wish: string,
): Promise<StoryDecision> {
  const [first, ...siblings] = story
  const ids = story.map(({ draftId }) => draftId)
  const outcome = await decideDraft(server, first, {
    move: "rewrite",
    wish,
    siblings: siblingsField(siblings),
  })
  if (outcome.kind !== "ok")
    return { decided: [], refused: ids.map((draftId) => ({ draftId, failure: outcome })) }
  const { skipped = [] } = outcome.value
  const failure: Failure = { kind: "refused", details: { reason: "changed" } }
  return {
    decided: ids.filter((id) => !skipped.includes(id)),
    refused: skipped.map((draftId) => ({ draftId, failure })),
  }
}

/**
 * Sends one decision for exactly these revisions. A refusal of one doesn't stop the rest. Those that
 * are known to be `late` are refused unasked, since not every own server checks that.
 */
export async function decideStory(
  server: Server,
  story: Story<Seen>,
  decision: Decision,
  late: string[] = [],
): Promise<StoryDecision> {
  if (decision.move === "rewrite") return rewriteStory(server, story, decision.wish)
  const result: StoryDecision = { decided: [], refused: [] }
  let outcome: Decided | undefined
  // One after another, since they all write to the story's task.
  for (const seen of story) {
    if (late.includes(seen.draftId)) {
      result.refused.push({ draftId: seen.draftId, failure: LATE })
      continue
    }
    if (outcome?.kind !== "unreachable") outcome = await decideDraft(server, seen, decision)
    if (outcome.kind === "ok") result.decided.push(seen.draftId)
    else result.refused.push({ draftId: seen.draftId, failure: outcome })
  }
  return result
}
