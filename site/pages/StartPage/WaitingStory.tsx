import type { CSSProperties, ReactNode } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import type { Draft } from "@domain/draft"
import { byPlace } from "@domain/place"
import { previewOf } from "@domain/preview"
import { sharedTextOf } from "@domain/story"
import { Caption, Tag, Text } from "@/components"
import { useToday } from "@/hooks/useClock"
import { formatMoment } from "@/i18n/format"
import { $card, $wrappingRow, radii, spacing } from "@/theme"

/** A story's waiting drafts, to read only: they are approved in the app. */
export function WaitingStory({ drafts }: { drafts: Draft[] }): ReactNode {
  const today = useToday()
  const when = drafts.find(({ onApproval }) => !onApproval)?.scheduledAt
  const pictured = drafts.find(({ mediaUrls }) => mediaUrls.length > 0)
  const { smallUrl, alt } = pictured?.media[0] ?? {}

  return (
    <View role="article" style={$card}>
      <Caption parts={[when && formatMoment(when, today)]} />
      <View style={$content}>
        {pictured && <img src={smallUrl ?? pictured.mediaUrls[0]} alt={alt} style={$picture} />}
        <Text style={$text}>{previewOf(sharedTextOf(drafts))}</Text>
      </View>
      <View style={$wrappingRow}>
        {[...drafts].sort(byPlace).map(({ id, channel }) => (
          <Tag key={id} label={channel} />
        ))}
      </View>
    </View>
  )
}

const $content: ViewStyle = { ...$wrappingRow, alignItems: "flex-start", gap: spacing.md }

// On a phone it goes below the picture, where long words fit.
const $text: TextStyle = { flex: 1, minWidth: 240 }

const $picture: CSSProperties = { width: 104, borderRadius: radii.button }
