import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Icon, Text, Touchable } from "@/components"
import { CalendarDays, Inbox, ListChecks, type LucideIcon, MessageSquare } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import { useWaiting } from "@/hooks/useWaiting"
import { colors, radii, sizes, spacing } from "@/theme"
import { Offers } from "./Offers"
import type { TabRoutes } from "./routes"

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: ListChecks,
  Approvals: Inbox,
  Chat: MessageSquare,
  Plan: CalendarDays,
}

/** Four labels share the width, so they grow less than other text, as in the system's tab bars. */
const LABEL_GROWTH = 1.2

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation()
  const { review } = useNodpost().state
  const { rows, total } = useWaiting()

  return (
    <>
      <Offers drafts={rows} />
      <View role="tablist" style={[$bar, { paddingBottom: insets.bottom }]}>
        {(state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
          const selected = index === state.index
          const tone = selected ? "plain" : "secondary"
          const count = name === "Approvals" ? total : 0
          const label = t(`tabs.${name}`)
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              aria-label={count ? `${label}, ${t("approvals.waitingCount", { count })}` : label}
              onPress={() => {
                review.offerNext(false)
                navigation.navigate(name, state.routes[index]?.params)
              }}
              style={$tab}
            >
              <Icon glyph={ICONS[name]} tone={tone} />
              <Text
                variant={selected ? "smallStrong" : "small"}
                tone={tone}
                maxFontSizeMultiplier={LABEL_GROWTH}
              >
                {label}
              </Text>
              {count > 0 && (
                <View style={$badge}>
                  <Text variant="smallStrong" tone="inverted" maxFontSizeMultiplier={LABEL_GROWTH}>
                    {count}
                  </Text>
                </View>
              )}
            </Touchable>
          )
        })}
      </View>
    </>
  )
}

const $bar: ViewStyle = { flexDirection: "row", borderTopWidth: 1, borderTopColor: colors.line }

const $tab: ViewStyle = {
  flex: 1,
  alignItems: "center",
  gap: spacing.xs,
  minHeight: sizes.bar,
  paddingVertical: spacing.sm,
}

const $badge: ViewStyle = {
  position: "absolute",
  top: spacing.xs,
  left: "56%",
  alignItems: "center",
  minWidth: 18,
  paddingHorizontal: spacing.xs,
  borderRadius: radii.round,
  backgroundColor: colors.action,
}
