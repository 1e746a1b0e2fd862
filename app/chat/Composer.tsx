import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextStyle, type ViewStyle } from "react-native"
import { LONGEST_MESSAGE } from "@domain/operations/chat"
import { ErrorLine, IconButton } from "@/components"
import { DictationStatus } from "@/components/dictation/DictationStatus"
import { MicButton } from "@/components/dictation/MicButton"
import { ArrowUp } from "@/components/icons"
import { Input } from "@/components/Input"
import { useNodpost } from "@/hooks/contexts"
import { useDictation } from "@/hooks/useDictation"
import { useOnline } from "@/hooks/useOnline"
import { $page, colors, radii, spacing } from "@/theme"
import { useSend } from "./useSend"

export const Composer = observer(function Composer({ thread }: { thread: string }): ReactNode {
  const { t } = useTranslation()
  const { outbox } = useNodpost().state
  const online = useOnline()
  const { send } = useSend()
  const read = (): string => outbox.typed.get(thread) ?? ""
  const write = (text: string): void => outbox.type(thread, text)
  const dictation = useDictation({ read, write })
  const { length } = read().trim()
  const tooLong = length > LONGEST_MESSAGE

  function submit(): void {
    const text = read().trim()
    write("")
    if (text) send(thread, text)
  }

  return (
    <View style={$composer}>
      <DictationStatus dictation={dictation} />
      <ErrorLine text={tooLong ? t("failure.tooLong", { limit: LONGEST_MESSAGE }) : undefined} />
      <View style={$bar}>
        <MicButton dictation={dictation} />
        <Input
          multiline
          aria-label={t("chat.placeholder")}
          placeholder={t("chat.placeholder")}
          value={read()}
          onChangeText={write}
          style={$input}
        />
        <IconButton
          icon={ArrowUp}
          tone="inverted"
          label={t("chat.send")}
          disabled={!online || length === 0 || tooLong}
          onPress={submit}
          style={$send}
        />
      </View>
    </View>
  )
})

const $composer: ViewStyle = { ...$page, flexGrow: 0, gap: spacing.sm, paddingVertical: spacing.sm }

const $bar: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  borderRadius: radii.card,
  backgroundColor: colors.field,
}

const $input: TextStyle = { maxHeight: 168, paddingHorizontal: 0 }

const $send: ViewStyle = {
  alignSelf: "flex-end",
  margin: spacing.xs,
  borderWidth: spacing.xs,
  borderColor: colors.field,
  borderRadius: radii.round,
  backgroundColor: colors.action,
}
