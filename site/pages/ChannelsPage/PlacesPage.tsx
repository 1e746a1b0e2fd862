import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { Button } from "@/components"
import { PageTitle } from "../../components/PageTitle"
import { Redirect } from "../../components/Redirect"
import { goTo } from "../../hooks/useRoute"
import { useNewChannelType } from "./NewChannel"
import { PlacesForm } from "./PlacesForm"

/** The last step of set-up. It ends as soon as the project has a channel. */
export function PlacesPage({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const newType = useNewChannelType(project.id)
  if (project.channelIds.length > 0) return <Redirect page="start" projectId={project.id} />

  function connectInstead(): void {
    newType.set("mastodon")
    goTo("channels", project.id)
  }

  return (
    <>
      <PageTitle step="places" hint={t("channels.instructions.manual")}>
        {t("places.title")}
      </PageTitle>
      <PlacesForm projectId={project.id} takenNames={[]} submitLabel={t("form.continue")} />
      <Button variant="quiet" label={t("places.connectInstead")} onPress={connectInstead} />
    </>
  )
}
