import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Link } from "@/components"
import { Check, RefreshCw } from "@/components/icons"
import { useToday } from "@/hooks/useClock"
import { useLinks } from "@/hooks/useLinks"
import { phraseMoment } from "@/i18n/format"
import { ApprovedActions } from "./ApprovedActions"
import { FailedActions } from "./FailedActions"
import { StatusLine, type FooterProps } from "./footerParts"
import { WaitingActions } from "./WaitingActions"

export function DraftFooter(props: FooterProps): ReactNode {
  const { t } = useTranslation()
  const { openLink } = useLinks()
  const today = useToday()
  const { status, postedAt, updatedAt, postUrl } = props.draft

  switch (status) {
    case "waiting":
      return <WaitingActions {...props} />
    case "approved":
      return <ApprovedActions {...props} />
    case "failed":
      return <FailedActions draft={props.draft} />
    case "rewriting":
      return <StatusLine icon={RefreshCw} text={t("draft.rewriting")} />
    case "dropped":
      return null
    case "posted": {
      const when = phraseMoment(postedAt ?? updatedAt, today)
      return (
        <StatusLine icon={Check} text={t("draft.postedAt", { when })}>
          {postUrl !== undefined && (
            <Link label={t("approvals.view")} onPress={() => openLink(postUrl)} />
          )}
        </StatusLine>
      )
    }
  }
}
