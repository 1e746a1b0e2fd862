import { setStringAsync } from "expo-clipboard"
import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button, type ButtonProps, Text } from "@/components"
import { Check, Copy } from "@/components/icons"
import { $card, timing } from "@/theme"

interface CopyButtonProps extends Pick<ButtonProps, "variant" | "style"> {
  text: string
}

export function CopyButton({ text, ...button }: CopyButtonProps): ReactNode {
  const { t } = useTranslation("site")
  const [copied, setCopied] = useState(false)
  useEffect(() => {
    const timer = copied ? setTimeout(() => setCopied(false), timing.toast) : undefined
    return () => clearTimeout(timer)
  }, [copied])

  return (
    <Button
      {...button}
      aria-live="polite"
      icon={copied ? Check : Copy}
      label={t(copied ? "form.copied" : "form.copy")}
      onPress={() => setStringAsync(text).then(setCopied)}
    />
  )
}

export function TextToCopy({ text }: { text: string }): ReactNode {
  return (
    <View style={$card}>
      <Text selectable variant="small" tone="secondary">
        {text}
      </Text>
      <CopyButton text={text} />
    </View>
  )
}
