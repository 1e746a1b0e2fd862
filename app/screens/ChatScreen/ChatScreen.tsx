import type { ReactNode } from "react"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { Composer } from "@/chat/Composer"
import { Suggestions } from "@/chat/Suggestions"
import { Thread } from "@/chat/Thread"
import { useThread } from "@/chat/useThread"
import { NotLoaded, Page } from "@/components"
import { useScope } from "@/hooks/useProjects"
import { TabFrame } from "@/navigators/frames"
import { $fill } from "@/theme"

export function ChatScreen(): ReactNode {
  const thread = useScope()
  const { rows: messages, loadedAt, loadMore } = useThread(thread)
  return (
    <KeyboardAvoidingView behavior="padding" style={$fill}>
      <TabFrame loadedAt={loadedAt}>
        {messages?.length ? (
          <Thread key={thread} messages={messages} loadOlder={loadMore} />
        ) : (
          <Page>{messages ? <Suggestions thread={thread} /> : <NotLoaded />}</Page>
        )}
        <Composer thread={thread} />
      </TabFrame>
    </KeyboardAvoidingView>
  )
}
