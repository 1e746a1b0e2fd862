import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { approvalProblem } from "@domain/approval"
import { useOnRefusedChannel } from "@/hooks/useChannels"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { useProjectLabel } from "@/hooks/useProjects"
import { useIsInDoubt } from "@/hooks/useTasks"
import { translated } from "@/i18n"
import { isWaiting, type Story } from "@/utils/stories"
import { Info } from "../icons"
import { Hint } from "../Notice"
import { Caption } from "../Text"
import { shownStatus, StatusTag } from "./StatusTag"

const distinct = (texts: (string | false | undefined)[]): string[] => [
  ...new Set(texts.flatMap((text) => text || [])),
]

/** The small print of a card: whose story it is, what about it needs a look, and its status. */
export function StoryHints({ story }: { story: Story<EditedDraft> }): ReactNode {
  const { t } = useTranslation()
  const project = useProjectLabel(story[0].projectId)
  const isInDoubt = useIsInDoubt()
  const waiting = story.filter(isWaiting)
  const status = shownStatus(story[0])

  const errors = distinct([
    ...useOnRefusedChannel(story).map(({ channel }) => t("draft.channelRefused", { channel })),
    ...waiting.map(({ rewriteFailure }) => translated(rewriteFailure)),
    ...waiting.map(({ hasUnsentPhoto }) => hasUnsentPhoto && t("pictures.unsent")),
    ...story.map(
      (draft) => shownStatus(draft) === "failed" && translated(draft.failure?.translations),
    ),
  ])
  const checks = distinct(
    story
      .filter((draft) => isWaiting(draft) || isInDoubt(draft))
      .map((draft) => {
        const [flag] = draft.flags
        const problem = isWaiting(draft) && approvalProblem(draft)
        return problem
          ? t(`story.problem.${problem}`, { channel: draft.channel })
          : flag && t(`draft.check.${flag.type}`)
      }),
  )

  return (
    <>
      <Caption parts={[project, story.some(({ edited }) => edited) && t("draft.edited")]} />
      {errors.map((text) => (
        <Hint key={text} icon={Info} tone="danger" text={text} />
      ))}
      {checks.map((text) => (
        <Hint key={text} icon={Info} tone="plain" text={text} />
      ))}
      {status !== "waiting" && story.every((draft) => shownStatus(draft) === status) && (
        <StatusTag status={status} />
      )}
    </>
  )
}
