import { useFonts } from "expo-font"
import type { ReactNode } from "react"
import type { ViewStyle } from "react-native"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { colors, fontFiles } from "@/theme"
import { CrashGuard } from "./CrashGuard"

/** What the shared components need above them, in the app and on the set-up site. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const [fontsLoaded, fontsFailed] = useFonts(fontFiles)
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={$ground}>
      <KeyboardProvider>
        <CrashGuard>{(fontsLoaded || fontsFailed) && children}</CrashGuard>
      </KeyboardProvider>
    </SafeAreaProvider>
  )
}

const $ground: ViewStyle = { backgroundColor: colors.ground }
