import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Project } from "@domain/project"
import { Button } from "@/components"
import { PageTitle } from "../../components/PageTitle"
import { Redirect } from "../../components/Redirect"
import { useKept } from "../../hooks/useKept"
import { goTo } from "../../hooks/useRoute"
import { useNewChannelType } from "./NewChannel"
import { PlaceDetails, usePendingPlaces } from "./PlaceDetails"
import { PlacesForm, ticksKey } from "./PlacesForm"

/** The last step of set-up. It ends once the ticked places are channels. */
export function PlacesPage({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  const newType = useNewChannelType(project.id)
  const pending = usePendingPlaces(project.id)
  const ticks = useKept(ticksKey(project.id))
  if (pending.value?.length) return <PlaceDetails projectId={project.id} />
  if (project.channelIds.length > 0 && !ticks.value)
    return <Redirect page="start" projectId={project.id} />

  function connectInstead(): void {
    newType.set("webhook")
    goTo("channels", project.id)
  }

  return (
    <>
      <PageTitle step="places" hint={t("channels.instructions.manual")}>
        {t("places.title")}
      </PageTitle>
      <PlacesForm
        projectId={project.id}
        takenNames={[]}
        withDetails={["mastodon", "forum"]}
        submitLabel={t("form.continue")}
      />
      <Button variant="quiet" label={t("places.connectInstead")} onPress={connectInstead} />
    </>
  )
}
