import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Project } from "@domain/project"
import { PROJECT_PAGES, type ProjectPageName } from "@domain/sitePages"
import { Icon, Tag, Text, Touchable } from "@/components"
import { type LucideIcon, StickyNote } from "@/components/icons"
import { $row, colors, radii, spacing } from "@/theme"
import { BookCheck, Compass, House, Images, Megaphone, Store } from "../components/icons"
import { goTo, useRoute } from "../hooks/useRoute"
import { useWide } from "../hooks/useWide"

const ICONS: Record<ProjectPageName, LucideIcon> = {
  start: House,
  project: Store,
  channels: Megaphone,
  strategy: Compass,
  facts: BookCheck,
  notes: StickyNote,
  pictures: Images,
}

/** A project's pages: a list beside the page on a desktop, and a block above it on a phone. */
export function ProjectTabs({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const { page: current } = useRoute()
  const isWide = useWide()
  const conflicts = project.agent.factConflicts.length
  return (
    <View role="tablist" aria-label={project.name} style={isWide ? $list : $block}>
      {PROJECT_PAGES.map((page) => {
        const tone = page === current ? "plain" : "secondary"
        return (
          <Touchable
            key={page}
            role="tab"
            aria-selected={page === current}
            onPress={() => goTo(page, project.id)}
            style={[isWide ? $listTab : $blockTab, page === current && $current]}
          >
            {isWide && <Icon glyph={ICONS[page]} tone={tone} small />}
            <Text variant={isWide ? "strong" : "smallStrong"} tone={tone}>
              {t(`pages.${page}`)}
            </Text>
            {page === "facts" && conflicts > 0 && <Tag filled label={String(conflicts)} />}
          </Touchable>
        )
      })}
    </View>
  )
}

const $list: ViewStyle = { width: 200, gap: spacing.hair }

const $listTab: ViewStyle = {
  ...$row,
  gap: spacing.md,
  paddingHorizontal: spacing.md,
  borderRadius: radii.card,
}

const $block: ViewStyle = {
  flexDirection: "row",
  flexWrap: "wrap",
  padding: spacing.hair,
  borderRadius: radii.card,
  backgroundColor: colors.field,
}

const $blockTab: ViewStyle = {
  ...$row,
  flexGrow: 1,
  justifyContent: "center",
  minWidth: "25%",
  borderRadius: radii.card - spacing.hair,
}

const $current: ViewStyle = { backgroundColor: colors.raised }
