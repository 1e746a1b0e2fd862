import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Draft } from "@domain/draft"
import { Button, type ButtonProps, Notice } from "@/components"
import { Info, Share } from "@/components/icons"
import { StatusLine } from "@/components/StatusLine"
import { useServer } from "@/hooks/contexts"
import { useHandOver } from "@/hooks/useHandOver"
import { useOnline } from "@/hooks/useOnline"
import { useTapGuard } from "@/hooks/useTapGuard"
import { readDraft } from "@/services/drafts/decideDraft"
import { onAppState } from "@/utils/foreground"

/** Reads the draft again, since another phone may have stopped it while this one slept. */
function useFreshRead(draftId: string): "reading" | "fresh" | "failed" {
  const server = useServer()
  const [returns, setReturns] = useState(0)
  const occasion = [useOnline(), returns].join()
  const [last, setLast] = useState<{ occasion: string; found: boolean }>()

  useEffect(() => onAppState("active", () => setReturns((count) => count + 1)), [])
  useEffect(() => {
    let current = true
    void readDraft(server, draftId).then((fresh) => {
      if (!current) return
      if (fresh)
        server.lists.cache.updateRow("drafts", draftId, (cached) =>
          cached.updatedAt > fresh.updatedAt ? cached : fresh,
        )
      setLast({ occasion, found: fresh !== undefined })
    })
    return () => void (current = false)
  }, [server, draftId, occasion])

  if (!server.online) return "failed"
  if (last?.occasion !== occasion) return "reading"
  return last.found ? "fresh" : "failed"
}

export function HandOverButton({
  draft,
  variant,
}: { draft: Draft } & Pick<ButtonProps, "variant">): ReactNode {
  const { t } = useTranslation()
  const { opens, busy, share } = useHandOver(draft)
  const read = useFreshRead(draft.id)
  const takesTaps = useTapGuard(draft.id)
  const { channel } = draft
  return (
    <>
      {read === "failed" && <Notice isError text={t("handOver.notFresh")} />}
      <StatusLine icon={Info} text={t(`handOver.hint.${opens}`, { channel })} />
      <Button
        large
        variant={variant}
        icon={Share}
        label={t(`handOver.start.${opens}`, { channel })}
        busy={busy || read === "reading"}
        held={!takesTaps}
        onPress={() => share(0)}
      />
    </>
  )
}
