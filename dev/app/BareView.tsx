import { type ReactNode, useState } from "react"
import { Pressable, Text } from "react-native"

/** The benchmark's floor: the same bundle, showing only a Pressable that toggles a text. */
export function BareView(): ReactNode {
  const [on, setOn] = useState(false)
  return (
    <Pressable role="button" onPress={() => setOn(!on)}>
      <Text>{on ? "Bare, on" : "Bare, off"}</Text>
    </Pressable>
  )
}
