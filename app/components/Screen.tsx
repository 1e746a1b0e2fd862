import type { ReactNode } from "react"
import { View, type StyleProp, type ViewStyle } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { $fill, $page, colors, spacing } from "@/theme"

interface ScreenProps {
  children: ReactNode
  /** A tab bar below keeps clear of the home bar itself. */
  aboveTabs?: boolean
}

export function Screen({ children, aboveTabs }: ScreenProps): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets()
  const $insets: ViewStyle = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: aboveTabs ? 0 : bottom,
    paddingLeft: left,
  }
  return <View style={[$screen, $insets]}>{children}</View>
}

interface PageProps {
  children: ReactNode
  style?: StyleProp<ViewStyle>
}

/** A screen's scrolling content. It keeps the field in use above the keyboard. */
export function Page({ children, style }: PageProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * spacing.huge}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={$fill}
      contentContainerStyle={[$page, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  )
}

const $screen: ViewStyle = { flex: 1, backgroundColor: colors.ground }
