import type { ReactNode } from "react"
import { View } from "react-native"
import { sizes, tones, type Tone } from "@/theme"
import type { LucideIcon } from "./icons"

interface IconProps {
  glyph: LucideIcon
  tone?: Tone
  small?: boolean
}

export function Icon({ glyph: Glyph, tone = "secondary", small }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={tones[tone]} size={small ? sizes.smallIcon : sizes.icon} strokeWidth={1.75} />
    </View>
  )
}
