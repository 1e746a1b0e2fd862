import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Draft } from "@domain/draft"
import { useConfirmPosted } from "@/hooks/useConfirmPosted"
import { useHandOver } from "@/hooks/useHandOver"
import { Button } from "../Button"
import { Check, Share } from "../icons"
import { Sheet } from "../Sheet"
import { Text } from "../Text"
import { SheetToast } from "../Toast"

interface PostedSheetProps {
  draft: Draft
  /** The label of the other answer. */
  no: string
  onNo?: () => void
  onClose: () => void
  /** Shown above that answer. */
  children?: ReactNode
}

/** "Did you post it?", with the post's next picture if it has one more. */
export function PostedSheet({ draft, no, onNo, onClose, children }: PostedSheetProps): ReactNode {
  const { t } = useTranslation()
  const confirm = useConfirmPosted(draft)
  const { shares, busy, share } = useHandOver(draft)
  const total = draft.mediaUrls.length
  const hasMore = shares > 0 && shares < total
  return (
    <Sheet title={t("handOver.ask")} onClose={onClose}>
      <Text tone="secondary">
        {t("handOver.askHint", { title: draft.title, channel: draft.channel })}
      </Text>
      <SheetToast />
      {hasMore && (
        <Button
          large
          variant="main"
          icon={Share}
          label={t("handOver.nextPicture", { number: shares + 1, total })}
          busy={busy}
          onPress={() => share(shares)}
        />
      )}
      <Button
        {...confirm}
        large
        variant={hasMore ? "outlined" : "main"}
        icon={Check}
        label={t("handOver.yes")}
      />
      {children}
      <Button
        label={no}
        held={confirm.held}
        onPress={() => {
          onClose()
          onNo?.()
        }}
      />
    </Sheet>
  )
}
