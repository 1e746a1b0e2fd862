import { JetBrainsMono_400Regular } from "@expo-google-fonts/jetbrains-mono/400Regular"
import { JetBrainsMono_500Medium } from "@expo-google-fonts/jetbrains-mono/500Medium"
import { JetBrainsMono_700Bold } from "@expo-google-fonts/jetbrains-mono/700Bold"
import type { TextStyle } from "react-native"

export const fontFiles = {
  JetBrainsMono_400Regular,
  JetBrainsMono_500Medium,
  JetBrainsMono_700Bold,
}

export const fonts = {
  regular: "JetBrainsMono_400Regular",
  medium: "JetBrainsMono_500Medium",
  bold: "JetBrainsMono_700Bold",
} satisfies Record<string, keyof typeof fontFiles>

function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  // A ligature would show the owner other characters than the ones that go out.
  return { fontFamily, fontSize, lineHeight, fontVariant: ["no-common-ligatures", "no-contextual"] }
}

export const typography = {
  display: face(fonts.bold, 36, 44),
  title: face(fonts.bold, 24, 32),
  figure: face(fonts.bold, 20, 28),
  heading: face(fonts.medium, 16, 24),
  input: face(fonts.regular, 16, 24),
  body: face(fonts.regular, 14, 21),
  strong: face(fonts.medium, 14, 21),
  small: face(fonts.regular, 12, 18),
  smallStrong: face(fonts.bold, 12, 18),
  caps: { ...face(fonts.medium, 12, 18), letterSpacing: 1, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>
