import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button, Caption } from "@/components"
import { Plus } from "@/components/icons"
import { $spreadRow } from "@/theme"

interface AddButtonProps {
  label: string
  count: number
  limit: number
  onPress: () => void
}

/** Adds to a list, and says before anything is typed that the list is full. */
export function AddButton({ count, limit, ...button }: AddButtonProps): ReactNode {
  const { t } = useTranslation("site")
  const isFull = count >= limit
  return (
    <View style={$spreadRow}>
      <Button {...button} variant="main" icon={Plus} disabled={isFull} />
      <Caption parts={[t("form.usedOf", { used: count, limit }), isFull && t("form.full")]} />
    </View>
  )
}
