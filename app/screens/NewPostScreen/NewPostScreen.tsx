import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { ALL_PROJECTS } from "@domain/values"
import { Notice, NotLoaded, Page, Segments } from "@/components"
import { ProjectChoice } from "@/components/ProjectChoice"
import { SetUpNotice } from "@/components/SetUpNotice"
import { useChannels } from "@/hooks/useChannels"
import { useList } from "@/hooks/useList"
import { useChosenProject } from "@/hooks/useProjects"
import { StackFrame } from "@/navigators/frames"
import { describeFailure } from "@/services/server/describeFailure"
import { PostForm } from "./PostForm"
import { ReplyForm } from "./ReplyForm"

const KINDS = ["post", "reply"] as const

export function NewPostScreen(): ReactNode {
  const { t } = useTranslation()
  const [kind, setKind] = useState<(typeof KINDS)[number]>("post")
  const [project] = useChosenProject()
  const channels = useChannels(project?.id ?? "")
  const { unsupported } = useList("channels", { scope: ALL_PROJECTS })
  const Form = kind === "post" ? PostForm : ReplyForm
  return (
    <StackFrame title={t("newPost.title")}>
      <Page>
        <Segments
          label={t("newPost.title")}
          values={KINDS}
          chosen={kind}
          labelOf={(each) => t(`newPost.kind.${each}`)}
          onChoose={setKind}
        />
        <ProjectChoice />
        {!channels && <NotLoaded />}
        {unsupported && <Notice text={describeFailure({ kind: "unsupported" })} />}
        {channels &&
          (project && channels.length > 0 ? (
            <Form projectId={project.id} channels={channels} />
          ) : (
            <SetUpNotice />
          ))}
      </Page>
    </StackFrame>
  )
}
