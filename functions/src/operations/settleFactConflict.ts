import type { FactConflict } from "@domain/strategy"
import type { FactState } from "@functions/agent/facts/mergeFacts"
import { completeSettledTasks, readFactState, writeFacts } from "@functions/agent/facts/updateFacts"
import { requestRecheck } from "@functions/drafts/requestRecheck"
import { requireRow } from "@functions/platform/store/store"
import type { Handler } from "./handler"

const MOST_OVERRULED = 200

function keepOwn(state: FactState, { id }: FactConflict): FactState {
  const overruled = [...state.record.overruled, id].slice(-MOST_OVERRULED)
  return { ...state, record: { ...state.record, overruled } }
}

/** A note that was reworded since is no longer the one that the owner gave up. */
function keepSource(state: FactState, { ownText, noteId }: FactConflict): FactState {
  return {
    ...state,
    facts: state.facts.filter(({ text, origin }) => origin !== "owner" || text !== ownText),
    notes: state.notes.filter(({ id, text }) => id !== noteId || text !== ownText),
  }
}

/** A conflict that is over already needs no answer, so a repeated call does nothing. */
export const settleFactConflict: Handler<"settleFactConflict"> = async (
  runtime,
  { uid },
  input,
) => {
  const { store } = runtime
  const { projectId, conflictId, keep } = input
  const change = await store.db.runTransaction(async (transaction) => {
    const before = requireRow(
      "projects",
      await transaction.get(store.doc(uid, "projects", projectId)),
    )
    const conflict = before.agent.factConflicts.find(({ id }) => id === conflictId)
    if (!conflict) return undefined

    const state = await readFactState(transaction, store, uid, before)
    const settled = (keep === "own" ? keepOwn : keepSource)(state, conflict)
    const givenUp = state.notes.find((note) => !settled.notes.includes(note))
    if (givenUp) {
      transaction.delete(store.doc(uid, "notes", givenUp.id))
      requestRecheck(transaction, runtime, uid, projectId)
    }
    return { before, after: writeFacts(transaction, runtime, uid, before, settled) }
  })
  if (change) await completeSettledTasks(runtime, uid, change)
  return {}
}
