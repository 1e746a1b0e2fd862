import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ALL_PROJECTS } from "@domain/values"
import { PostedSheet } from "@/components/draft/PostedSheet"
import { useNodpost } from "@/hooks/contexts"
import { useList } from "@/hooks/useList"
import { useOnline } from "@/hooks/useOnline"

/** Asks "Did you post it?" after a hand-over or a ticked task, on whichever screen is showing. */
export const PostedQuestion = observer(function PostedQuestion(): ReactNode {
  const { t } = useTranslation()
  const { handOvers } = useNodpost().state
  const { rows } = useList("scheduled", { scope: ALL_PROJECTS })
  const [draft] = handOvers.questions.flatMap((asked) => rows?.find(({ id }) => id === asked) ?? [])
  if (!useOnline() || handOvers.sharing || !draft) return null
  return (
    <PostedSheet
      key={draft.id}
      draft={draft}
      no={t("handOver.no.yet")}
      onClose={() => handOvers.setQuestion(draft.id, false)}
    />
  )
})
