import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { OPERATOR_LINKS } from "@/config"
import { spacing } from "@/theme"
import { Link } from ".."

/** The operator's privacy policy and imprint, as far as the build has them. */
export function LegalLinks({ onOpen }: { onOpen: (url: string) => void }): ReactNode {
  const { t } = useTranslation()
  const links = (["privacy", "imprint"] as const).flatMap((name) => {
    const url = OPERATOR_LINKS[name]
    return url ? (
      <Link
        key={name}
        small
        tone="secondary"
        label={t(`signIn.${name}`)}
        onPress={() => onOpen(url)}
      />
    ) : (
      []
    )
  })
  return links.length > 0 && <View style={$links}>{links}</View>
}

const $links: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  justifyContent: "center",
  columnGap: spacing.xl,
}
