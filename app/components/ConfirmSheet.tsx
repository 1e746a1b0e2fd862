import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useTapGuard } from "@/hooks/useTapGuard"
import { Button } from "./Button"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

interface ConfirmSheetProps {
  title: string
  text: string
  action: string
  variant?: "main" | "danger"
  disabled?: boolean
  onConfirm: () => void
  onClose: () => void
  children?: ReactNode
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, text, action, variant = "danger", disabled, onConfirm, onClose, children } = props
  const { t } = useTranslation()
  // The second tap of a double tap lands where this button has just appeared.
  const settled = useTapGuard(title)

  function confirm(): void {
    onClose()
    onConfirm()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="secondary">{text}</Text>
      {children}
      <Button
        large
        variant={variant}
        label={action}
        disabled={disabled}
        held={!settled}
        onPress={confirm}
      />
      <Button variant="quiet" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  )
}
