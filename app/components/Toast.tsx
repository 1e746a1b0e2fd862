import { type ReactNode, useEffect } from "react"
import { type StyleProp, View, type ViewStyle } from "react-native"
import { useNodpost } from "@/hooks/contexts"
import { useObserved } from "@/hooks/useObserved"
import type { ToastMessage } from "@/models/ToastStore"
import { colors, radii, sizes, spacing, timing } from "@/theme"
import { Check, Info } from "./icons"
import { Hint, useAnnouncement } from "./Notice"

/** Toasts that have shown for a moment. A screen that opens later has nothing to do with them. */
const seen = new WeakSet<ToastMessage>()

/** Speaks each toast and ends it, on whichever screen it shows. */
export function ToastTimer(): ReactNode {
  const { toast } = useNodpost().state
  const message = useObserved(() => toast.message)
  useAnnouncement(message?.text)
  useEffect(() => {
    if (!message) return
    const timers = [
      setTimeout(() => seen.add(message), timing.settle),
      setTimeout(toast.clear, timing.toast),
    ]
    return () => timers.forEach(clearTimeout)
  }, [message, toast])
  return null
}

interface ToastProps {
  style?: StyleProp<ViewStyle>
  /** What stands in its place while there is no toast. */
  children?: ReactNode
}

/** Takes room of its own, so that it covers no control. */
export function Toast({ style, children }: ToastProps): ReactNode {
  const { toast } = useNodpost().state
  const message = useObserved(() => toast.message)
  // "Approved" must not head the next draft, which is not.
  useEffect(() => {
    if (toast.message && !toast.message.isError && seen.has(toast.message)) toast.clear()
  }, [toast])
  if (!message) return children
  const { text, isError } = message
  return (
    <View role="alert" style={[$toast, isError && $error, style]}>
      <Hint icon={isError ? Info : Check} tone={isError ? "danger" : "plain"} text={text} />
    </View>
  )
}

/** For a sheet, which covers its screen's toast. */
export function SheetToast(): ReactNode {
  return <Toast style={$flush} />
}

const $toast: ViewStyle = {
  justifyContent: "center",
  minHeight: sizes.touch,
  margin: spacing.sm,
  paddingHorizontal: spacing.sm,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radii.card,
  backgroundColor: colors.field,
}

const $error: ViewStyle = { borderColor: colors.danger }

const $flush: ViewStyle = { margin: 0 }
