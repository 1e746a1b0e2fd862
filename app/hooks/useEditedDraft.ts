import { type Draft, standingFlags } from "@domain/draft"
import type { Edit } from "@/models/EditStore"
import { mapStory, type Story } from "@/utils/stories"
import { useNodpost } from "./contexts"
import { useObserved } from "./useObserved"

export interface EditedDraft extends Draft {
  /** Whether `text` is the owner's own. */
  edited: boolean
  /** An edit of an earlier text: kept, but never sent unless the owner takes it up again. */
  outdatedEdit?: string
  /** A photo that was added on this phone has not reached the draft. */
  hasUnsentPhoto: boolean
}

function withEdit(draft: Draft, edit: Edit | undefined, hasUnsentPhoto: boolean): EditedDraft {
  const unedited = { ...draft, edited: false, hasUnsentPhoto }
  if (!edit || draft.status !== "waiting" || edit.text === draft.text) return unedited
  return edit.revision === draft.revision || edit.base === draft.text
    ? {
        ...unedited,
        edited: true,
        text: edit.text,
        flags: standingFlags({ ...draft, text: edit.text }),
      }
    : { ...unedited, outdatedEdit: edit.text }
}

/** The drafts as they would go out. Every place that shows or approves a draft starts here. */
export function useEditedDrafts(drafts: Story): Story<EditedDraft> {
  const { edits, photos } = useNodpost().state
  const unsentOf = ({ id }: Draft): [Edit | undefined, boolean] => [
    edits.of(id),
    photos.at({ kind: "draft", id }).length > 0,
  ]
  // As text, so that typing into one draft renders no other story again.
  useObserved(() => JSON.stringify(drafts.map(unsentOf)))
  return mapStory(drafts, (draft) => withEdit(draft, ...unsentOf(draft)))
}
