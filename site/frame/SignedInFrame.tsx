import type { ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import type { Project } from "@domain/project"
import { Page } from "@/components"
import { OfflineBanner } from "@/components/OfflineBanner"
import { LegalLinks } from "@/components/signIn/LegalLinks"
import { $fill, $form, spacing } from "@/theme"
import { useRoute } from "../hooks/useRoute"
import { useWide, WIDE } from "../hooks/useWide"
import { openInNewTab } from "../utils/openInNewTab"
import { ProjectTabs } from "./ProjectTabs"
import { SiteHeader } from "./SiteHeader"

interface SignedInFrameProps {
  project?: Project
  children: ReactNode
}

export function SignedInFrame({ project, children }: SignedInFrameProps): ReactNode {
  const { page, projectId } = useRoute()
  const isWide = useWide()
  const hasTabs = project && page !== "places"
  const tabsBeside = hasTabs && isWide
  return (
    <>
      <SiteHeader project={project} />
      <OfflineBanner />
      {/* Another page or project starts at its top, with forms of its own. */}
      <Page key={`${page}/${projectId}`} style={[isWide && $roomAbove, tabsBeside && $wide]}>
        <View style={[$body, tabsBeside && $sideBySide]}>
          {hasTabs && <ProjectTabs project={project} />}
          <View role="main" style={[$form, tabsBeside && $fill]}>
            {children}
          </View>
        </View>
        <LegalLinks onOpen={openInNewTab} />
      </Page>
    </>
  )
}

const $roomAbove: ViewStyle = { paddingTop: spacing.huge }

const $wide: ViewStyle = { maxWidth: WIDE }

const $body: ViewStyle = { flexGrow: 1, gap: spacing.xl, marginBottom: spacing.xl }

const $sideBySide: ViewStyle = { flexDirection: "row", gap: spacing.huge }
