import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Text } from "@/components"
import { $stack } from "@/theme"

const SET_UP_STEPS = ["website", "details", "places"] as const

interface PageTitleProps {
  children: string
  /** What the page is for. */
  hint?: string
  step?: (typeof SET_UP_STEPS)[number]
}

export function PageTitle({ children, hint, step }: PageTitleProps): ReactNode {
  const { t } = useTranslation("site")
  return (
    <View style={$stack}>
      {step && (
        <Text variant="caps" tone="secondary">
          {t("setUp.step", { step: SET_UP_STEPS.indexOf(step) + 1, steps: SET_UP_STEPS.length })}
        </Text>
      )}
      <Text role="heading" variant="title">
        {children}
      </Text>
      {hint !== undefined && <Text tone="secondary">{hint}</Text>}
    </View>
  )
}
