import type { QueryDocumentSnapshot } from "firebase-admin/firestore"
import { tryConditionalWrite } from "@functions/platform/store/conditionalWrite"

/** Keeps the phone's choices, and keeps a token that it has registered since this snapshot. */
export async function removeToken({ ref, updateTime }: QueryDocumentSnapshot): Promise<void> {
  await tryConditionalWrite(ref.update({ deviceToken: "" }, { lastUpdateTime: updateTime }))
}
