import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { Link, Text } from "@/components"
import { UnconfirmedActions } from "@/components/draft/UnconfirmedActions"
import { Check, Clock, RefreshCw } from "@/components/icons"
import { PictureRow } from "@/components/pictures/PictureRow"
import { StatusLine } from "@/components/StatusLine"
import { TypingDots } from "@/components/TypingDots"
import { useToday } from "@/hooks/useClock"
import { useLinks } from "@/hooks/useLinks"
import { phraseMoment } from "@/i18n/format"
import { $card, $footer } from "@/theme"
import { canBeStopped, isHandOver } from "@/utils/stories"
import { AlsoPostOn } from "./AlsoPostOn"
import { ApprovedActions } from "./ApprovedActions"
import { FailedActions } from "./FailedActions"
import type { FooterProps } from "./footerParts"

/** Of the window's height, so that the hand-over's button shows on a small phone too. */
const LONE_PICTURE_SHARE = 0.29

function UnconfirmedFooter({ draft, onDone }: FooterProps): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {t("unconfirmed.title")}
      </Text>
      <UnconfirmedActions draft={draft} onPosted={() => onDone([draft])} />
    </>
  )
}

function Footer(props: FooterProps): ReactNode {
  const { t } = useTranslation()
  const { openLink } = useLinks()
  const today = useToday()
  const { status, postedAt, updatedAt, postUrl, writing, unconfirmedAt, sendingSince } = props.draft
  switch (status) {
    case "approved":
      if (unconfirmedAt) return <UnconfirmedFooter {...props} />
      return sendingSince ? (
        <StatusLine icon={Clock} text={t("draft.sending")} />
      ) : (
        <ApprovedActions {...props} />
      )
    case "failed":
      return <FailedActions {...props} />
    case "rewriting":
      return <StatusLine icon={RefreshCw} text={t(writing ? "draft.writing" : "draft.rewriting")} />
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
    default:
      return null
  }
}

/** A draft that can't be changed as it stands. */
export function SettledDraft(props: FooterProps): ReactNode {
  const { text, mediaUrls, media, status } = props.draft
  const { height } = useWindowDimensions()
  return (
    <>
      <PictureRow
        mediaUrls={mediaUrls}
        media={media}
        height={mediaUrls.length === 1 ? height * LONE_PICTURE_SHARE : undefined}
      />
      <View style={$card}>
        {text !== "" && (
          <Text selectable variant="input">
            {text}
          </Text>
        )}
        {status === "rewriting" && <TypingDots />}
      </View>
      {(status === "posted" || (canBeStopped(props.draft) && !isHandOver(props.draft))) && (
        <AlsoPostOn {...props} />
      )}
      <View style={$footer}>
        <Footer {...props} />
      </View>
    </>
  )
}
