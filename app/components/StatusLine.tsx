import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { $spreadRow, sizes } from "@/theme"
import type { LucideIcon } from "./icons"
import { Hint } from "./Notice"

interface StatusLineProps {
  icon: LucideIcon
  text: string
  children?: ReactNode
}

export function StatusLine({ icon, text, children }: StatusLineProps): ReactNode {
  return (
    <View style={$line}>
      <View style={$text}>
        <Hint icon={icon} text={text} />
      </View>
      {children}
    </View>
  )
}

const $line: ViewStyle = { ...$spreadRow, alignContent: "center", minHeight: sizes.touch }
const $text: ViewStyle = { flex: 1, minWidth: "45%" }
