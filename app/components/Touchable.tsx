import type { ReactNode } from "react"
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"
import { sizes } from "@/theme"

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>
  /** Takes no tap for a moment, without looking disabled. */
  held?: boolean
}

/** In a browser, Pressable answers Space only on a button. */
function pressOnSpace({ role, onPress }: TouchableProps): object {
  if (!role || !["checkbox", "switch", "radio", "tab"].includes(role)) return {}
  return {
    onKeyDown(event: GestureResponderEvent & { key?: string; repeat?: boolean }): void {
      if (event.key !== " ") return
      event.preventDefault()
      if (!event.repeat) onPress?.(event)
    },
  }
}

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, disabled, held, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...(!disabled && !held && pressOnSpace(rest))}
      {...rest}
      disabled={disabled || held}
      style={({ pressed }) => [$target, style, pressed && $pressed, disabled && $disabled]}
    />
  )
}

const $target: ViewStyle = { minWidth: sizes.touch, minHeight: sizes.touch }

const $pressed: ViewStyle = { opacity: 0.6 }

const $disabled: ViewStyle = { opacity: 0.4 }
