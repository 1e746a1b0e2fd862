import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { Image, type ImageStyle, View, type ViewStyle } from "react-native"
import { renderSVG } from "uqr"
import { Button, Caption, Link, Section, Segments, Text } from "@/components"
import { OPERATOR_LINKS } from "@/config"
import { $card, $fill, $row, $stack, radii, spacing } from "@/theme"
import { useServerDescription } from "../../hooks/useServerDescription"
import { useWide } from "../../hooks/useWide"
import { openInNewTab } from "../../utils/openInNewTab"

const STORES = (["appStore", "playStore"] as const).flatMap((name) => {
  const url = OPERATOR_LINKS[name]
  return url ? { name, url } : []
})

export function GetTheApp({ email }: { email: string }): ReactNode {
  const { t } = useTranslation("site")
  const isWide = useWide()
  const hasOwnServer = useServerDescription()?.ownServer
  return (
    <Section title={t("start.app")}>
      <Text>{t("start.appHint", { email })}</Text>
      {isWide ? (
        <StoreCode />
      ) : (
        STORES.map(({ name, url }) => (
          <Button
            key={name}
            large
            role="link"
            variant="main"
            label={t(`start.storeLink.${name}`)}
            onPress={() => openInNewTab(url)}
          />
        ))
      )}
      <Caption parts={[hasOwnServer && t("start.ownServer")]} />
    </Section>
  )
}

/** One code at a time, since a camera that sees two takes either. */
function StoreCode(): ReactNode {
  const { t } = useTranslation("site")
  const [store, setStore] = useState(STORES[0])
  if (!store) return null
  const code = `data:image/svg+xml,${encodeURIComponent(renderSVG(store.url, { border: 4 }))}`
  return (
    <View style={$codeCard}>
      <Image
        source={{ uri: code }}
        aria-label={t("start.code", { url: store.url })}
        style={$code}
      />
      <View style={[$stack, $fill]}>
        {STORES.length > 1 && (
          <Segments
            label={t("start.app")}
            values={STORES.map(({ name }) => name)}
            chosen={store.name}
            labelOf={(name) => t(`start.phone.${name}`)}
            onChoose={(name) => setStore(STORES.find((each) => each.name === name))}
          />
        )}
        <Text tone="secondary">{t("start.scan")}</Text>
        <Link label={t(`start.storeLink.${store.name}`)} onPress={() => openInNewTab(store.url)} />
      </View>
    </View>
  )
}

const $codeCard: ViewStyle = { ...$card, ...$row, gap: spacing.xl }

const $code: ImageStyle = { width: 160, height: 160, borderRadius: radii.button }
