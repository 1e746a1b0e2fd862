import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useNodpost } from "@/hooks/contexts"
import { Link } from "./Link"
import { ErrorLine } from "./Notice"

export function PermissionDenied({ text }: { text: string }): ReactNode {
  const { t } = useTranslation()
  const { system } = useNodpost().services
  return (
    <View>
      <ErrorLine text={text} />
      <Link label={t("common.openSettings")} onPress={() => void system.openSettings()} />
    </View>
  )
}
