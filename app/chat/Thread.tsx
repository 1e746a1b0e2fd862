import { useEffect, useRef, type ReactNode } from "react"
import { FlatList, type ViewStyle } from "react-native"
import type { ChatMessage } from "@domain/message"
import { $page, spacing } from "@/theme"
import { deviceDay } from "@/utils/deviceDays"
import { MessageRow } from "./MessageRow"

interface ThreadProps {
  /** Newest first. */
  messages: ChatMessage[]
  loadOlder: () => void
}

export function Thread({ messages, loadOlder }: ThreadProps): ReactNode {
  const list = useRef<FlatList<ChatMessage>>(null)
  const justSent = messages[0]?.state === "sending"
  useEffect(() => {
    if (justSent) list.current?.scrollToOffset({ offset: 0 })
  }, [justSent])

  function opensDay({ sentAt }: ChatMessage, index: number): boolean {
    const earlier = messages[index + 1]
    return !earlier || deviceDay(earlier.sentAt) !== deviceDay(sentAt)
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <MessageRow message={item} opensDay={opensDay(item, index)} />
      )}
      windowSize={7}
      onEndReached={loadOlder}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={$thread}
    />
  )
}

const $thread: ViewStyle = { ...$page, paddingVertical: spacing.sm }
