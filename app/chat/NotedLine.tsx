import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { ChatMessage } from "@domain/message"
import { Button, Tag } from "@/components"
import { StickyNote } from "@/components/icons"
import { StatusLine } from "@/components/StatusLine"
import { useNodpost } from "@/hooks/contexts"
import { useList } from "@/hooks/useList"
import { useOnline } from "@/hooks/useOnline"
import { useOperation } from "@/hooks/useOperation"
import { useTapGuard } from "@/hooks/useTapGuard"
import { describeFailure } from "@/services/server/describeFailure"
import type { Outcome } from "@/services/server/outcome"

type NotedLineProps = NonNullable<ChatMessage["noted" | "offered"]>[number] & { thread: string }

/** The server's own word on what it has noted, or would note if the owner says so. */
export function NotedLine({ summary, thread, ...about }: NotedLineProps): ReactNode {
  const { t } = useTranslation()
  const { toast } = useNodpost().state
  const save = useOperation("saveNote")
  const remove = useOperation("deleteNote")
  const { rows } = useList("notes", { scope: thread })
  const stored = rows?.find(({ id, projectId, text }) =>
    "note" in about
      ? projectId === about.note.projectId && text === about.note.text
      : id === about.noteId,
  )
  const gate = { disabled: !useOnline(), held: !useTapGuard(stored?.id ?? "") }

  function button(label: string, call: () => Promise<Outcome<unknown>>): ReactNode {
    async function press(): Promise<void> {
      const outcome = await call()
      if (outcome.kind !== "ok") toast.warn(describeFailure(outcome))
    }
    return (
      <Button
        {...gate}
        variant="quiet"
        label={label}
        busy={save.busy || remove.busy}
        onPress={press}
      />
    )
  }

  function action(): ReactNode {
    if (stored) return button(t("notes.undo"), () => remove.run({ noteId: stored.id }))
    if ("note" in about) return button(t("notes.noteIt"), () => save.run(about.note))
    return <Tag label={t("notes.removed")} />
  }

  return (
    <StatusLine icon={StickyNote} text={summary}>
      {rows && action()}
    </StatusLine>
  )
}
