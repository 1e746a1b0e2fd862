import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Button, Text } from "@/components"
import { useOnline } from "@/hooks/useOnline"
import { spacing } from "@/theme"
import { useSend } from "./useSend"

export function Suggestions({ thread }: { thread: string }): ReactNode {
  const { t } = useTranslation()
  const online = useOnline()
  const { send } = useSend()
  return (
    <View style={$suggestions}>
      <Text tone="secondary">{t("chat.empty")}</Text>
      {Object.values(t("chat.questions", { returnObjects: true })).map((question) => (
        <Button
          key={question}
          label={question}
          disabled={!online}
          onPress={() => send({ projectId: thread, text: question })}
        />
      ))}
    </View>
  )
}

const $suggestions: ViewStyle = { alignItems: "flex-start", gap: spacing.md, marginTop: "auto" }
