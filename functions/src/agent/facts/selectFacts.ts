import { rankByRelevance } from "@functions/drafts/claims/rankByRelevance"

const USUAL_ROOM = 2500

/** The facts for a prompt, best first: as many of those that fit its subject as it has room for. */
export function selectFacts(facts: string[], subject: string, room = USUAL_ROOM): string[] {
  let left = room
  return rankByRelevance(subject, facts).filter((fact) => (left -= fact.length) >= 0)
}
