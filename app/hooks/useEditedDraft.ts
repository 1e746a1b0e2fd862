import type { Draft } from "@domain/draft"
import { useNodpost } from "./contexts"
import { useObserved } from "./useObserved"

export interface EditedDraft extends Draft {
  /** Whether `text` is the owner's own. */
  edited: boolean
  /** An edit of an earlier revision: kept, but never sent unless the owner takes it up again. */
  outdatedEdit?: string
}

/** The draft as it would go out. Every place that shows or approves a draft starts here. */
export function useEditedDraft(draft: Draft): EditedDraft {
  const { edits } = useNodpost().state
  const edit = useObserved(() => edits.of(draft.id))
  if (!edit || draft.status !== "waiting") return { ...draft, edited: false }
  return edit.revision === draft.revision
    ? { ...draft, edited: true, text: edit.text }
    : { ...draft, edited: false, outdatedEdit: edit.text }
}
