import { type ReactNode, useRef } from "react"
import { FlatList, View, type ViewStyle } from "react-native"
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
  const room = useRef(0)
  const revealed = useRef(messages[0]?.id)

  /** A new message comes into view. One that is taller than the screen shows its beginning. */
  function reveal(id: string, height: number): void {
    if (id !== messages[0]?.id || id === revealed.current) return
    revealed.current = id
    list.current?.scrollToOffset({ offset: Math.max(height + spacing.xl - room.current, 0) })
  }

  function isFirstOfDay({ sentAt }: ChatMessage, index: number): boolean {
    const earlier = messages[index + 1]
    return !earlier || deviceDay(earlier.sentAt) !== deviceDay(sentAt)
  }

  return (
    <FlatList
      ref={list}
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <View onLayout={({ nativeEvent }) => reveal(item.id, nativeEvent.layout.height)}>
          <MessageRow message={item} isFirstOfDay={isFirstOfDay(item, index)} />
        </View>
      )}
      onLayout={({ nativeEvent }) => (room.current = nativeEvent.layout.height)}
      windowSize={7}
      onEndReached={loadOlder}
      onEndReachedThreshold={0.5}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={$thread}
    />
  )
}

const $thread: ViewStyle = { ...$page, paddingVertical: spacing.sm }
