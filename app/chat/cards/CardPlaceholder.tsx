import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Caption, Text } from "@/components"
import { useOnline } from "@/hooks/useOnline"

/** A card without its document: `gone` says so where the server has answered. */
export function CardPlaceholder({ title, gone }: { title: string; gone?: string }): ReactNode {
  const { t } = useTranslation()
  const awaited = t(useOnline() ? "common.loading" : "common.notLoaded")
  return (
    <>
      <Text>{title}</Text>
      <Caption parts={[gone ?? awaited]} />
    </>
  )
}
