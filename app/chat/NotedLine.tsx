import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Button, Hint, Tag } from "@/components"
import { StickyNote } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import { useList } from "@/hooks/useList"
import { useOnline } from "@/hooks/useOnline"
import { useOperation } from "@/hooks/useOperation"
import { describeFailure } from "@/services/server/describeFailure"
import { $row, sizes } from "@/theme"

interface NotedLineProps {
  noteId: string
  summary: string
  thread: string
}

/** The server's own word on what it has noted. */
export function NotedLine({ noteId, summary, thread }: NotedLineProps): ReactNode {
  const { t } = useTranslation()
  const { toast } = useNodpost().state
  const online = useOnline()
  const { run, busy } = useOperation("deleteNote")
  const removed = useList("notes", { scope: thread }).rows?.every(({ id }) => id !== noteId)

  async function undo(): Promise<void> {
    const outcome = await run({ noteId })
    if (outcome.kind !== "ok") toast.warn(describeFailure(outcome))
  }

  return (
    <View style={$line}>
      <Hint icon={StickyNote} text={summary} />
      {removed ? (
        <Tag label={t("notes.removed")} />
      ) : (
        <Button
          variant="quiet"
          label={t("notes.undo")}
          busy={busy}
          disabled={!online}
          onPress={undo}
        />
      )}
    </View>
  )
}

const $line: ViewStyle = { ...$row, justifyContent: "space-between", minHeight: sizes.touch }
