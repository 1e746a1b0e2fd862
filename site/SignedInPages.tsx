import type { ComponentType, ReactNode } from "react"
import type { Project } from "@domain/project"
import type { ProjectPageName } from "@domain/sitePages"
import { NotLoaded } from "@/components"
import { useProjects } from "@/hooks/useProjects"
import type { Identity } from "@/models/SessionStore"
import { Redirect } from "./components/Redirect"
import { SignedInFrame } from "./frame/SignedInFrame"
import { NEW_PROJECT, useRoute } from "./hooks/useRoute"
import type { Site } from "./launchSite"
import { AccountPage } from "./pages/AccountPage/AccountPage"
import { DeleteAccountPage } from "./pages/AccountPage/DeleteAccountPage"
import { ChannelsPage } from "./pages/ChannelsPage/ChannelsPage"
import { PlacesPage } from "./pages/ChannelsPage/PlacesPage"
import { FactsPage } from "./pages/FactsPage/FactsPage"
import { NotesPage } from "./pages/NotesPage/NotesPage"
import { PicturesPage } from "./pages/PicturesPage/PicturesPage"
import { MissingProjectPage } from "./pages/ProjectPage/MissingProjectPage"
import { NewProjectPage } from "./pages/ProjectPage/NewProjectPage"
import { ProjectPage } from "./pages/ProjectPage/ProjectPage"
import { StartPage } from "./pages/StartPage/StartPage"
import { StrategyPage } from "./pages/StrategyPage/StrategyPage"

const PAGES: Record<
  ProjectPageName | "places",
  ComponentType<{ project: Project; identity: Identity }>
> = {
  start: StartPage,
  project: ProjectPage,
  places: PlacesPage,
  channels: ChannelsPage,
  strategy: StrategyPage,
  facts: FactsPage,
  notes: NotesPage,
  pictures: PicturesPage,
}

export function SignedInPages({ site, identity }: { site: Site; identity: Identity }): ReactNode {
  const { page, projectId } = useRoute()
  const projects = useProjects()
  const project = projects?.find(({ id }) => id === projectId)

  function content(): ReactNode {
    if (page === "account") return <AccountPage site={site} email={identity.email} />
    if (page === "delete-account") return <DeleteAccountPage site={site} email={identity.email} />
    if (!projects) return <NotLoaded />
    // The address always names its project, so that no other takes the place of a deleted one.
    if (!projectId) return <Redirect page={page} projectId={projects[0]?.id ?? NEW_PROJECT} />
    if (projectId === NEW_PROJECT) return <NewProjectPage projects={projects} />
    if (!project) return <MissingProjectPage projectId={projectId} />
    const ProjectsPage = PAGES[page]
    return <ProjectsPage project={project} identity={identity} />
  }

  const inHeader = page === "account" ? (project ?? projects?.[0]) : project
  return <SignedInFrame project={inHeader}>{content()}</SignedInFrame>
}
