import { setStringAsync } from "expo-clipboard"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Draft } from "@domain/draft"
import { Button } from "@/components"
import { Copy } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { $half } from "@/theme"

export interface FooterProps {
  draft: EditedDraft
  /** The story's other drafts. */
  siblings: EditedDraft[]
  onDone: (handled: Draft[], handOver?: Draft) => void
}

export function CopyButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation()
  const { toast } = useNodpost().state
  async function copy(): Promise<void> {
    if (await setStringAsync(text)) toast.say(t("draft.copied"))
  }
  return <Button icon={Copy} label={t("draft.copy")} onPress={copy} style={$half} />
}
