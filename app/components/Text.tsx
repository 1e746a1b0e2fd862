import type { ReactNode } from "react"
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native"
import { $shrink, type Tone, tones, typography } from "@/theme"

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography
  tone?: Tone
}

const HEADINGS: TextProps["variant"][] = ["display", "title", "heading"]

export function Text({ variant = "body", tone = "plain", style, ...rest }: TextProps): ReactNode {
  return (
    <NativeText
      // Headings grow less, as the systems' own do, so that their words stay whole.
      maxFontSizeMultiplier={HEADINGS.includes(variant) ? 1.5 : 2}
      {...rest}
      style={[$bounded, typography[variant], { color: tones[tone] }, style]}
    />
  )
}

/** A line of small print. Parts that are missing leave no separator behind. */
export function Caption({ parts }: { parts: (string | false | undefined)[] }): ReactNode {
  const line = parts.filter(Boolean).join(" · ")
  return line ? (
    <Text variant="small" tone="secondary" style={$shrink}>
      {line}
    </Text>
  ) : null
}

/** A word that is longer than its line breaks, where a browser would let it run over. */
const $bounded: TextStyle = { maxWidth: "100%" }
