import { useEffect } from "react"
import type { ChatMessage } from "@domain/message"
import { useNodpost } from "@/hooks/contexts"
import { usePagedList, type Paged } from "@/hooks/useList"
import { useObserved } from "@/hooks/useObserved"

/** A thread, newest first: what is still on this device, then what the server has. */
export function useThread(thread: string): Paged<ChatMessage> {
  const { outbox } = useNodpost().state
  const list = usePagedList("messages", { scope: thread })
  const stored = list.rows
  const unsent = useObserved(() => outbox.messages)

  // Also catches a message that arrived though its call was never answered.
  useEffect(() => outbox.remove(stored?.map(({ id }) => id) ?? []), [outbox, stored])

  const local = Object.values(unsent)
    .filter(({ id, projectId }) => projectId === thread && !stored?.some((row) => row.id === id))
    .map((message): ChatMessage => ({ ...message, role: "user", cards: [] }))
    .sort((one, other) => (one.sentAt < other.sentAt ? 1 : -1))
  return { ...list, rows: local.length > 0 ? [...local, ...(stored ?? [])] : stored }
}
