import type { ReactNode } from "react"
import type { ViewStyle } from "react-native"
import { $row, $shrink, spacing, type Tone } from "@/theme"
import { Icon } from "./Icon"
import { ArrowUpRight } from "./icons"
import { Text } from "./Text"
import { Touchable, type TouchableProps } from "./Touchable"

interface LinkProps extends Omit<TouchableProps, "children"> {
  label: string
  tone?: Tone
  small?: boolean
}

/** Leads out of the app. */
export function Link({ label, tone = "plain", small, style, ...rest }: LinkProps): ReactNode {
  return (
    <Touchable role="link" {...rest} style={[$link, style]}>
      <Text variant={small ? "small" : "body"} tone={tone} style={$shrink}>
        {label}
      </Text>
      <Icon glyph={ArrowUpRight} tone={tone} small />
    </Touchable>
  )
}

const $link: ViewStyle = { ...$row, gap: spacing.xs, maxWidth: "100%" }
