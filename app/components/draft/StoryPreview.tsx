import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { dueTime, isLate } from "@domain/approval"
import { isUndecided } from "@domain/draftStates"
import { previewOf } from "@domain/preview"
import { differenceFrom, sharedTextOf } from "@domain/story"
import { useClock, useToday } from "@/hooks/useClock"
import { formatChannels, formatMoment } from "@/i18n/format"
import { $shrink, $spreadRow, $stack, $wrappingRow, colors, spacing } from "@/theme"
import { isWaiting, type ReviewScreen, type Story } from "@/utils/stories"
import { Tag } from "../Tag"
import { Caption, Text } from "../Text"
import { Touchable } from "../Touchable"
import { shownStatus, StatusTag } from "./StatusTag"
import { StoryPictures } from "./StoryPictures"

interface StoryPreviewProps {
  story: Story
  /** Shows the whole texts and the whole original post, however long. */
  whole?: boolean
  /** The screen that a tap leads to. */
  opens?: ReviewScreen
  children?: ReactNode
}

const differ = (values: string[]): boolean => new Set(values).size > 1

/** All that a story would publish: its shared text once, and what differs for each channel. */
export function StoryPreview({
  story,
  whole,
  opens = "Draft",
  children,
}: StoryPreviewProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const today = useToday()
  const late = useClock((now) => story.some((draft) => isWaiting(draft) && isLate(draft, now)))
  const { id, kind, sourcePost } = story.find(isWaiting) ?? story[0]
  const shown = (text: string): string => (whole ? text : previewOf(text))
  const shared = sharedTextOf(story)

  const times = story.map(({ status, postedAt, scheduledAt, onApproval }) => {
    const isDue = onApproval || (kind === "reply" && dueTime({ scheduledAt }) <= new Date())
    if (isUndecided(status) && !late && isDue) return t("time.onApproval")
    const when = postedAt ?? scheduledAt
    return when ? formatMoment(when, today) : ""
  })
  const differences = story.map(({ text }) => {
    const difference = differenceFrom(shared, text)
    return "whole" in difference
      ? shown(difference.whole)
      : difference.added && `+\u00a0${difference.added.replaceAll("https://", "")}`
  })
  const statuses = story.map(shownStatus)
  const hasRows = [times, differences, statuses].some(differ) || differences.some(Boolean)

  return (
    <Touchable onPress={() => navigation.navigate(opens, { draftId: id })} style={$stack}>
      <View style={$spreadRow}>
        <View style={[$wrappingRow, $shrink]}>
          <Tag label={t(`draft.kind.${kind}`)} />
          <Text variant="small" style={$shrink}>
            {formatChannels(story)}
          </Text>
        </View>
        <Caption parts={[late && t("draft.late"), !differ(times) && times[0]]} />
      </View>
      {sourcePost && (
        <Text variant="small" tone="secondary" numberOfLines={whole ? undefined : 2} style={$quote}>
          {sourcePost.warning ? `${t("draft.warning", { warning: sourcePost.warning })}\n` : ""}
          {[sourcePost.author, sourcePost.text.replace(/\s+/g, " ")].filter(Boolean).join(": ")}
        </Text>
      )}
      {shared !== "" && (
        <Text tone={statuses.includes("writing") ? "secondary" : "plain"}>{shown(shared)}</Text>
      )}
      <StoryPictures story={story} />
      {!hasRows && story.length > 2 && <Caption parts={story.map(({ channel }) => channel)} />}
      {hasRows &&
        story.map((draft, index) => (
          <View key={draft.id} style={$channel}>
            <Text variant="small" style={$name}>
              {draft.channel}
            </Text>
            <View style={$difference}>
              <Caption parts={[differ(times) && times[index]]} />
              <Caption parts={[differences[index]]} />
              {!differences[index] && !differ(times) && <Caption parts={[t("story.asAbove")]} />}
            </View>
            {differ(statuses) && <StatusTag status={shownStatus(draft)} />}
          </View>
        ))}
      {children}
    </Touchable>
  )
}

const $quote: TextStyle = {
  paddingLeft: spacing.sm,
  borderLeftWidth: spacing.hair,
  borderLeftColor: colors.raised,
}
const $channel: ViewStyle = {
  ...$wrappingRow,
  alignItems: "flex-start",
  rowGap: 0,
  paddingTop: spacing.sm,
  borderTopWidth: 1,
  borderTopColor: colors.line,
}
const $name: TextStyle = { minWidth: "24%", maxWidth: "100%" }
const $difference: ViewStyle = { flex: 1, minWidth: "40%" }
