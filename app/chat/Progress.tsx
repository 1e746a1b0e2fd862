import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { ChatMessage } from "@domain/message"
import { Button, Notice } from "@/components"
import { TypingDots } from "@/components/TypingDots"
import { useNodpost } from "@/hooks/contexts"
import { useClock } from "@/hooks/useClock"
import { useOnline } from "@/hooks/useOnline"
import { translated } from "@/i18n"
import { $wrappingRow } from "@/theme"
import { useSend } from "./useSend"

function RetryNotice({ message, text }: { message: ChatMessage; text: string }): ReactNode {
  const { t } = useTranslation()
  const { outbox } = useNodpost().state
  const { retry, busy } = useSend()
  const online = useOnline()
  return (
    <Notice isError text={text}>
      <View style={$wrappingRow}>
        <Button
          label={t("common.retry")}
          busy={busy}
          disabled={!online}
          onPress={() => retry(message)}
        />
        {message.state === "failed" && (
          <Button label={t("chat.discard")} onPress={() => outbox.remove([message.id])} />
        )}
      </View>
    </Notice>
  )
}

/** What has become of one of the owner's messages, until it is answered. */
export function Progress({ message }: { message: ChatMessage }): ReactNode {
  const { t } = useTranslation()
  const { answer } = message
  const typing = useClock((now) => answer?.state === "pending" && now < new Date(answer.dueBy))

  if (message.state === "failed") return <RetryNotice message={message} text={t("chat.failed")} />
  if (typing) return <TypingDots />
  if (!answer || answer.state === "given") return null
  return <RetryNotice message={message} text={translated(answer.problem, t("chat.noAnswer"))} />
}
