import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { $card, $spreadRow } from "@/theme"
import { isWaiting, type ReviewScreen, type Story } from "@/utils/stories"
import { Icon } from "../Icon"
import { ChevronRight } from "../icons"
import { StoryHints } from "./StoryHints"
import { StoryPreview } from "./StoryPreview"

interface StoryCardProps {
  story: Story<EditedDraft>
  /** The button at its foot. */
  action?: ReactNode
  opens?: ReviewScreen
}

/** A story in a list. */
export function StoryCard({ story, action, opens }: StoryCardProps): ReactNode {
  const foot = (
    <View style={$spreadRow}>
      <StoryHints story={story} />
      {(action || story.every(isWaiting)) && (
        <View style={$atTheEnd}>{action || <Icon glyph={ChevronRight} small />}</View>
      )}
    </View>
  )
  return (
    <View role="article" style={$card}>
      <StoryPreview story={story} opens={opens}>
        {!action && foot}
      </StoryPreview>
      {action && foot}
    </View>
  )
}

const $atTheEnd: ViewStyle = { maxWidth: "100%", marginLeft: "auto" }
