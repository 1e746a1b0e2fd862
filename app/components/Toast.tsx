import { observer } from "mobx-react-lite"
import { type ReactNode, useEffect } from "react"
import { View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useNodpost } from "@/hooks/contexts"
import { $card, $row, $shrink, colors, sizes, spacing, timing } from "@/theme"
import { Icon } from "./Icon"
import { Check, Info } from "./icons"
import { useAnnouncement } from "./Notice"
import { Text } from "./Text"

/** Lies below the header, far from the buttons at a screen's foot, and lets taps through. */
export const Toast = observer(function Toast(): ReactNode {
  const { toast } = useNodpost().state
  const { message } = toast
  const { top } = useSafeAreaInsets()
  useAnnouncement(message?.text)
  useEffect(() => {
    const timer = message && setTimeout(toast.clear, timing.toast)
    return () => clearTimeout(timer)
  }, [message, toast])

  if (!message) return null
  const tone = message.isError ? "danger" : "plain"
  return (
    <View role="alert" style={[$toast, { top: top + sizes.bar }]}>
      <Icon glyph={message.isError ? Info : Check} tone={tone} small />
      <Text tone={tone} style={$shrink}>
        {message.text}
      </Text>
    </View>
  )
})

const $toast: ViewStyle = {
  ...$card,
  ...$row,
  position: "absolute",
  right: spacing.lg,
  left: spacing.lg,
  marginTop: spacing.lg,
  borderColor: colors.raised,
  backgroundColor: colors.field,
  pointerEvents: "none",
}
