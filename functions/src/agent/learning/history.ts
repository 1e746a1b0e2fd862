import type { Draft } from "@domain/draft"
import { recentRewriteRequests } from "@functions/drafts/rewriteRequests"
import type { AgentRun } from "../run/AgentRun"

const RECENT_DRAFTS = 24
const RECENT_WISHES = 10

/** What was written and wished lately, newest first. */
export interface History {
  drafts: Draft[]
  wishes: string[]
  /** Those of the planned stories, from further back than `drafts`. */
  texts?: string[]
}

export function recentDrafts({ runtime, uid, project }: AgentRun, limit: number): Promise<Draft[]> {
  return runtime.store.find(uid, "drafts", {
    filters: [["projectId", "==", project.id]],
    order: ["createdAt", "desc"],
    limit,
  })
}

/** Reads as much after a year as after a month: what is older lives on in the remembered signals. */
export async function readHistory(run: AgentRun): Promise<History> {
  const [drafts, requests] = await Promise.all([
    recentDrafts(run, RECENT_DRAFTS),
    recentRewriteRequests(run.runtime.store, run.uid, run.project.id, RECENT_WISHES),
  ])
  return {
    drafts,
    wishes: requests.map(({ wish }) => wish),
    texts: run.memory.recentTexts,
  }
}
