import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { Composer } from "@/chat/Composer"
import { Suggestions } from "@/chat/Suggestions"
import { Thread } from "@/chat/Thread"
import { useThread } from "@/chat/useThread"
import { NotLoaded, Page } from "@/components"
import { PausedBanner } from "@/components/PausedBanner"
import { useScope } from "@/hooks/useProjects"
import { TabFrame } from "@/navigators/frames"
import { $fill, $page, spacing } from "@/theme"

export function ChatScreen(): ReactNode {
  const thread = useScope()
  const { rows: messages, loadedAt, loadMore } = useThread(thread)
  return (
    <KeyboardAvoidingView behavior="padding" style={$fill}>
      <TabFrame loadedAt={loadedAt}>
        <PausedBanner />
        {messages?.length ? (
          <Thread key={thread} messages={messages} loadOlder={loadMore} />
        ) : (
          <Page>{messages ? <Suggestions thread={thread} /> : <NotLoaded />}</Page>
        )}
        <View style={$composer}>
          <Composer key={thread} thread={thread} />
        </View>
      </TabFrame>
    </KeyboardAvoidingView>
  )
}

const $composer: ViewStyle = { ...$page, flexGrow: 0, paddingVertical: spacing.sm }
