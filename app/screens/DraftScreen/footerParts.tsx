import { setStringAsync } from "expo-clipboard"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Button, Hint } from "@/components"
import { Copy, type LucideIcon } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { $spreadRow, sizes } from "@/theme"

export interface FooterProps {
  draft: EditedDraft
  onDone: () => void
}

interface StatusLineProps {
  icon: LucideIcon
  text: string
  children?: ReactNode
}

export function StatusLine({ icon, text, children }: StatusLineProps): ReactNode {
  return (
    <View style={$line}>
      <Hint icon={icon} text={text} />
      {children}
    </View>
  )
}

export function CopyButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation()
  const { toast } = useNodpost().state
  async function copy(): Promise<void> {
    if (await setStringAsync(text)) toast.say(t("draft.copied"))
  }
  return <Button icon={Copy} label={t("draft.copy")} onPress={copy} style={$half} />
}

const $line: ViewStyle = { ...$spreadRow, alignContent: "center", minHeight: sizes.touch }

/** One of two buttons in a row, which stack where their words need the room. */
export const $half: ViewStyle = { flexGrow: 1, minWidth: "44%" }
