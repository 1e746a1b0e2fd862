import type { ChatMessage } from "@domain/message"
import type { Language } from "@domain/values"
import type { Runtime } from "@functions/platform/runtime"
import type { Store } from "@functions/platform/store/store"

const RECENT_MESSAGES = 8

/** An owner's message, with the language and time zone of the app that sent it. */
export interface OwnerMessage extends ChatMessage {
  locale: Language
  timeZone: string
}

/** A `sentAt` behind all that the thread holds, even where servers' clocks differ. */
export async function nextSentAt(
  { store, now }: Runtime,
  uid: string,
  scope: string,
): Promise<string> {
  const [latest] = await store.list(uid, "messages", { scope, limit: 1 })
  const earliest = latest ? Date.parse(latest.sentAt) + 1 : 0
  return new Date(Math.max(now().getTime(), earliest)).toISOString()
}

/** The last few messages before this one, newest first. */
export function messagesBefore(
  store: Store,
  uid: string,
  { projectId, sentAt }: ChatMessage,
): Promise<ChatMessage[]> {
  return store.find(uid, "messages", {
    filters: [
      ["projectId", "==", projectId],
      ["sentAt", "<", sentAt],
    ],
    order: ["sentAt", "desc"],
    limit: RECENT_MESSAGES,
  })
}
