import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ALL_PROJECTS } from "@domain/values"
import { PostedSheet } from "@/components/draft/PostedSheet"
import { UnconfirmedSheet } from "@/components/draft/UnconfirmedSheet"
import { useNodpost } from "@/hooks/contexts"
import { useList } from "@/hooks/useList"
import { useOnline } from "@/hooks/useOnline"

/** Asks whether a post is out after a hand-over or a ticked task, on whichever screen is showing. */
export const PostedQuestion = observer(function PostedQuestion(): ReactNode {
  const { t } = useTranslation()
  const { handOvers } = useNodpost().state
  const { rows } = useList("scheduled", { scope: ALL_PROJECTS })
  const [draft] = handOvers.questions.flatMap((asked) => rows?.find(({ id }) => id === asked) ?? [])
  if (!useOnline() || handOvers.sharing || !draft) return null
  const close = (): void => handOvers.setQuestion(draft.id, false)
  if (draft.unconfirmedAt) return <UnconfirmedSheet key={draft.id} draft={draft} onClose={close} />
  return <PostedSheet key={draft.id} draft={draft} no={t("handOver.no.yet")} onClose={close} />
})
