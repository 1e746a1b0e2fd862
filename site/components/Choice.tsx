import type { ComponentProps, ReactNode } from "react"
import { View } from "react-native"
import { Caption, Segments } from "@/components"
import { $stack } from "@/theme"

/** Segments as a form's field, with their label above. */
export function Choice<Value extends string>(
  props: ComponentProps<typeof Segments<Value>>,
): ReactNode {
  return (
    <View style={$stack}>
      <Caption parts={[props.label]} />
      <Segments {...props} />
    </View>
  )
}
