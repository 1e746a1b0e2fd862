import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { PageTitle } from "../../components/PageTitle"
import { ProjectList } from "../../components/ProjectList"
import { goTo } from "../../hooks/useRoute"
import { useDeletedName } from "./PauseOrDelete"

/** Takes the place of a deleted project: right after its deletion, or behind an old link. */
export function MissingProjectPage({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation("site")
  const name = useDeletedName(projectId).value
  return (
    <>
      <PageTitle hint={t(name ? "project.deletedHint" : "project.missingHint")}>
        {name ? t("project.deleted", { name }) : t("project.missing")}
      </PageTitle>
      <ProjectList onChoose={(chosenId) => goTo("start", chosenId)} />
    </>
  )
}
