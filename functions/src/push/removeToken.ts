import type { QueryDocumentSnapshot } from "firebase-admin/firestore"
import { wins } from "../runtime/races"

/** Keeps the phone's choices, and keeps a token that it has registered since this snapshot. */
export async function removeToken({ ref, updateTime }: QueryDocumentSnapshot): Promise<void> {
  await wins(ref.update({ deviceToken: "" }, { lastUpdateTime: updateTime }))
}
