import type { ReactNode } from "react"
import { View } from "react-native"
import { Caption, Icon, Text, Touchable } from "@/components"
import { ChevronRight, type LucideIcon } from "@/components/icons"
import { $fill, $listRow } from "@/theme"

interface ListRowProps {
  text: string
  caption?: (string | false | undefined)[]
  icon?: LucideIcon
  onPress: () => void
}

/** An entry of a list, which opens on a tap. */
export function ListRow({
  text,
  caption = [],
  icon = ChevronRight,
  onPress,
}: ListRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={$listRow}>
      <View style={$fill}>
        <Text>{text}</Text>
        <Caption parts={caption} />
      </View>
      <Icon glyph={icon} small />
    </Touchable>
  )
}
