import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { LONGEST_LIST } from "@domain/lists"
import type { Project } from "@domain/project"
import { NotLoaded, Placeholder, Section, Text } from "@/components"
import { useList } from "@/hooks/useList"
import { PageTitle } from "../../components/PageTitle"
import { AddPictures } from "./AddPictures"
import { PictureGrid } from "./PictureGrid"
import { PictureSheet } from "./PictureSheet"

export function PicturesPage({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation("site")
  // All of them, which the allowance bounds: in pages, new posters would hide the older library.
  const { rows: pictures } = useList("pictures", { scope: project.id, limit: LONGEST_LIST })
  const [openId, setOpenId] = useState<string>()
  if (!pictures) return <NotLoaded />

  const library = pictures.filter(({ inLibrary }) => inLibrary)
  const others = pictures.filter(({ inLibrary, origin }) => !inLibrary && origin !== "poster")
  const open = pictures.find(({ id }) => id === openId)
  return (
    <>
      <PageTitle hint={t("pictures.hint")}>{t("pages.pictures")}</PageTitle>
      <AddPictures projectId={project.id} />
      <Section title={t("pictures.library")}>
        <PictureGrid pictures={library} onOpen={setOpenId} />
        {library.length === 0 && (
          <Placeholder title={t("pictures.none")} hint={t("pictures.noneHint")} />
        )}
      </Section>
      {others.length > 0 && (
        <Section title={t("pictures.others")}>
          <Text tone="secondary">{t("pictures.othersHint")}</Text>
          <PictureGrid pictures={others} onOpen={setOpenId} />
        </Section>
      )}
      {open && <PictureSheet picture={open} onClose={() => setOpenId(undefined)} />}
    </>
  )
}
