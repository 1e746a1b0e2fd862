import { type ReactNode, useEffect } from "react"
import { AccessibilityInfo, View, type ViewStyle } from "react-native"
import { $card, $row, $shrink, colors, spacing, type Tone } from "@/theme"
import { Icon } from "./Icon"
import type { LucideIcon } from "./icons"
import { Text } from "./Text"

/** Screen readers on phones don't speak a text just because it appears. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}

export function ErrorLine({ text }: { text: string | undefined }): ReactNode {
  useAnnouncement(text)
  return text ? (
    <Text role="alert" variant="small" tone="danger" style={$shrink}>
      {text}
    </Text>
  ) : null
}

interface HintProps {
  icon: LucideIcon
  text: string
  tone?: Tone
}

/** Small print behind an icon. */
export function Hint({ icon, text, tone = "secondary" }: HintProps): ReactNode {
  return (
    <View style={$hint}>
      <Icon glyph={icon} tone={tone} small />
      <Text variant="small" tone={tone} style={$shrink}>
        {text}
      </Text>
    </View>
  )
}

interface NoticeProps {
  text: string
  isError?: boolean
  /** What to do about it. */
  children?: ReactNode
}

export function Notice({ text, isError, children }: NoticeProps): ReactNode {
  return (
    <View style={[$card, { borderColor: isError ? colors.danger : colors.outline }]}>
      <Text>{text}</Text>
      {children}
    </View>
  )
}

const $hint: ViewStyle = { ...$row, flexShrink: 1, gap: spacing.xs }
