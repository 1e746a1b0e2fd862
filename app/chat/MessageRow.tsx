import { memo, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"
import type { ChatMessage } from "@domain/message"
import { Caption, Text } from "@/components"
import { PictureRow } from "@/components/pictures/PictureRow"
import { useToday } from "@/hooks/useClock"
import { formatDay, formatTime } from "@/i18n/format"
import { $stack, colors, radii, spacing } from "@/theme"
import { AgentText } from "./AgentText"
import { ChatCard } from "./cards/ChatCard"
import { NotedLine } from "./NotedLine"
import { Progress } from "./Progress"

interface MessageRowProps {
  message: ChatMessage
  isFirstOfDay: boolean
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const { message, isFirstOfDay } = props
  const { t } = useTranslation()
  const today = useToday()
  const time = formatTime(message.sentAt)

  return (
    <View style={$stack}>
      {isFirstOfDay && (
        <Text variant="small" tone="secondary" style={$day}>
          {formatDay(message.sentAt, today, "fullDate")}
        </Text>
      )}
      {message.role === "agent" ? (
        <>
          <AgentText markdown={message.text} />
          {/* Above the cards, where the owner sees that it needs a tap. */}
          {message.offered?.map((offer, index) => (
            <NotedLine key={index} {...offer} thread={message.projectId} />
          ))}
          {message.cards.map((card) => (
            <ChatCard key={card.type + card.refId} card={card} />
          ))}
          {message.noted?.map((noted) => (
            <NotedLine key={noted.noteId} {...noted} thread={message.projectId} />
          ))}
          <Caption parts={[time]} />
        </>
      ) : (
        <>
          <View style={$own}>
            <PictureRow mediaUrls={message.mediaUrls} media={message.media} />
            {message.text !== "" && (
              <View style={$bubble}>
                <Text selectable>{message.text}</Text>
              </View>
            )}
            <Caption parts={[message.state === "sending" && t("chat.sending"), time]} />
          </View>
          <Progress message={message} />
        </>
      )}
    </View>
  )
})

const $day: TextStyle = { marginTop: spacing.sm, textAlign: "center" }

const $own: ViewStyle = { alignItems: "flex-end", gap: spacing.xs }

const $bubble: ViewStyle = {
  maxWidth: "85%",
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
  borderRadius: radii.card,
  backgroundColor: colors.line,
}
