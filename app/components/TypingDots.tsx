import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated"
import { colors, radii, spacing } from "@/theme"

const PULSE_MS = 450

function Dot({ delay }: { delay: number }): ReactNode {
  const opacity = useSharedValue(1)
  const $pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  useEffect(() => {
    opacity.set(withDelay(delay, withRepeat(withTiming(0.3, { duration: PULSE_MS }), -1, true)))
  }, [delay, opacity])
  return <Animated.View style={[$dot, $pulsing]} />
}

export function TypingDots(): ReactNode {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t("chat.typing")} style={$dots}>
      {[0, 1, 2].map((place) => (
        <Dot key={place} delay={(place * PULSE_MS) / 3} />
      ))}
    </View>
  )
}

const $dots: ViewStyle = { flexDirection: "row", gap: spacing.xs, paddingVertical: spacing.sm }

const $dot: ViewStyle = {
  width: spacing.sm,
  height: spacing.sm,
  borderRadius: radii.round,
  backgroundColor: colors.secondaryText,
}
