import { type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"
import { Platform, type ViewStyle } from "react-native"
import type { Dictation } from "@/hooks/useDictation"
import { useOnline } from "@/hooks/useOnline"
import { colors, radii, spacing } from "@/theme"
import { IconButton } from "../Button"
import { Mic } from "../icons"

/** A thumb wanders while its owner talks. */
const PRESS_RETENTION = 200

export function MicButton({ dictation }: { dictation: Dictation }): ReactNode {
  const { t } = useTranslation()
  const online = useOnline()
  const touched = useRef(false)
  const recording = dictation.phase === "recording"
  const toggle = recording ? dictation.release : dictation.press

  return (
    <IconButton
      icon={Mic}
      label={t(recording ? "dictation.stop" : "dictation.start")}
      tone={recording ? "inverted" : "secondary"}
      disabled={!online && !recording}
      pressRetentionOffset={PRESS_RETENTION}
      onPressIn={() => {
        touched.current = true
        dictation.press()
      }}
      onPressOut={dictation.release}
      // A screen reader or a keyboard can't hold, so a click that comes with no touch toggles.
      onPress={() => {
        if (!touched.current) toggle()
        touched.current = false
      }}
      // VoiceOver's double tap never reaches "activate", and would come as a touch too short.
      {...(Platform.OS === "ios"
        ? { onAccessibilityTap: toggle }
        : { accessibilityActions: [{ name: "activate" }], onAccessibilityAction: toggle })}
      style={[$mic, recording && $recording]}
    />
  )
}

const $mic: ViewStyle = { alignSelf: "flex-end", margin: spacing.xs, borderRadius: radii.round }

const $recording: ViewStyle = { backgroundColor: colors.action }
