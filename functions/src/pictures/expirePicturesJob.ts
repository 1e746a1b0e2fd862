import { max } from "date-fns/max"
import { FieldValue } from "firebase-admin/firestore"
import type { Draft } from "@domain/draft"
import { DAY_MS, later } from "@domain/utils/days"
import { requestJob, type Worker } from "@functions/platform/jobs/job"
import type { Runtime } from "@functions/platform/runtime"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"
import { intactRow, rowOf, type Writer } from "@functions/platform/store/store"
import { pictureFiles } from "./pictureFiles"

const KEEP_UNUSED_MS = 7 * DAY_MS
const KEEP_POSTED_MS = 90 * DAY_MS

/** Each picture outside the library has a job of its own, so an idle account costs nothing. */
export function requestExpiry(
  writer: Writer,
  { store, now }: Runtime,
  uid: string,
  pictureId: string,
): void {
  const job = { uid, kind: "expirePictures", targetId: pictureId } as const
  requestJob(writer, store, job, later(now(), KEEP_UNUSED_MS))
}

/** For a draft that is still open, or can't be read, this is when to look again. */
function neededUntil(draft: Draft | undefined, now: Date): Date {
  if (draft?.status === "posted") return later(draft.postedAt ?? draft.updatedAt, KEEP_POSTED_MS)
  const isOver = draft?.status === "dropped" || draft?.dismissed
  return later(isOver ? draft.updatedAt : now, KEEP_UNUSED_MS)
}

export const worker: Worker = {
  async run({ store, now }, { uid, targetId: id }) {
    const stored = await store.doc(uid, "pictures", id).get()
    const picture = intactRow("pictures", stored)
    if (!picture || picture.inLibrary) return undefined

    const showingIt = { filters: [["mediaUrls", "array-contains", picture.url]] } as const
    const [{ docs }, messages] = await Promise.all([
      store.query(store.collection(uid, "drafts"), showingIt).get(),
      store.find(uid, "messages", { ...showingIt, limit: 1 }),
    ])
    const drafts = docs.map((doc) => rowOf("drafts", doc))
    const until = max([
      later(picture.usedAt ?? picture.createdAt, KEEP_UNUSED_MS),
      ...drafts.map((draft) => neededUntil(draft, now())),
    ])
    if (until > now()) return until

    const stillShown = messages.length > 0 || drafts.some((draft) => draft?.status === "posted")
    const file = pictureFiles(store, uid).doc(id)
    // Fails if a draft or the library has taken the picture since it was read.
    const batch = store.db.batch().delete(stored.ref, { lastUpdateTime: stored.updateTime })
    if (stillShown) batch.update(file, { full: FieldValue.delete() })
    else batch.delete(file)
    return (await tryConditionalWrite(batch.commit())) ? undefined : later(now(), KEEP_UNUSED_MS)
  },
  giveUp: async ({ now }) => later(now(), KEEP_UNUSED_MS),
}
