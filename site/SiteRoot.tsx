import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { SITE_PAGES } from "@domain/sitePages"
import { Header, Mark, NotLoaded, Page, Screen, Segments, Text } from "@/components"
import { AppProviders } from "@/components/AppProviders"
import { OfflineBanner } from "@/components/OfflineBanner"
import { ServerContext } from "@/hooks/contexts"
import { useAwaited } from "@/hooks/useAwaited"
import { useProjects } from "@/hooks/useProjects"
import type { Identity } from "@/models/SessionStore"
import { $form, $page, $row, spacing } from "@/theme"
import { NeedsProject, ProjectChoice } from "./components/ProjectChoice"
import { goTo, NEW_PROJECT, useRoute } from "./hooks/useRoute"
import type { Site } from "./launchSite"
import { AccountPage } from "./pages/AccountPage/AccountPage"
import { SignUp } from "./pages/AccountPage/SignUp"
import { ChannelsPage } from "./pages/ChannelsPage/ChannelsPage"
import { ProjectPage } from "./pages/ProjectPage/ProjectPage"
import { StrategyPage } from "./pages/StrategyPage/StrategyPage"

function CurrentPage({ site, identity }: { site: Site; identity: Identity }): ReactNode {
  const { page, projectId } = useRoute()
  const projects = useProjects()
  if (page === "account") return <AccountPage site={site} email={identity.email} />
  if (!projects) return <NotLoaded />

  const creating = page === "project" && projectId === NEW_PROJECT
  const named = projectId && projectId !== NEW_PROJECT
  const project = creating ? undefined : projects.find(({ id }) => !named || id === projectId)
  const ProjectsOwn = page === "channels" ? ChannelsPage : StrategyPage
  return (
    <View key={project?.id} style={$form}>
      <ProjectChoice page={page} projects={projects} chosen={project} />
      {page === "project" && <ProjectPage project={project} functionsUrl={identity.serverUrl} />}
      {page !== "project" && (project ? <ProjectsOwn project={project} /> : <NeedsProject />)}
    </View>
  )
}

const Pages = observer(function Pages({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation("site")
  const { page, projectId } = useRoute()
  if (!site.signedIn) return <SignUp site={site} />
  return (
    <ServerContext value={site.signedIn.server}>
      <Header>
        <View style={$brand}>
          <Mark size={24} />
          <Text variant="heading">Nodpost</Text>
        </View>
      </Header>
      <OfflineBanner />
      <Page key={page} style={$form}>
        <Segments
          label="Nodpost"
          values={SITE_PAGES}
          chosen={page}
          labelOf={(value) => t(`pages.${value}`)}
          onChoose={(value) => goTo(value, projectId)}
        />
        <CurrentPage site={site} identity={site.signedIn.identity} />
      </Page>
    </ServerContext>
  )
})

export function SiteRoot({ launching }: { launching: Promise<Site> }): ReactNode {
  const site = useAwaited(launching)
  return (
    <AppProviders>
      <Screen>{site && <Pages site={site} />}</Screen>
    </AppProviders>
  )
}

const $brand: ViewStyle = {
  ...$page,
  ...$row,
  marginHorizontal: "auto",
  paddingVertical: spacing.sm,
}
