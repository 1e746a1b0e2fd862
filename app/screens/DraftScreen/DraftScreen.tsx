import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Draft } from "@domain/draft"
import { Caption, NotLoaded, Page, Placeholder, Section, Segments, Text } from "@/components"
import { shownStatus, StatusTag } from "@/components/draft/StatusTag"
import { useNodpost } from "@/hooks/contexts"
import { useDraft } from "@/hooks/useDraft"
import { useEditedDrafts } from "@/hooks/useEditedDraft"
import { useProjects } from "@/hooks/useProjects"
import { useStory } from "@/hooks/useStory"
import { backToList } from "@/navigators/backToList"
import { StackFrame } from "@/navigators/frames"
import type { StackRoutes } from "@/navigators/routes"
import { $wrappingRow } from "@/theme"
import { isHandOver, isWaiting } from "@/utils/stories"
import { DraftNotices } from "./DraftNotices"
import { OriginalPost } from "./OriginalPost"
import { SettledDraft } from "./SettledDraft"
import { WaitingDraft } from "./WaitingDraft"

type Props = NativeStackScreenProps<StackRoutes, "Draft">

function DraftDetail({ stored, route, navigation }: Props & { stored: Draft }): ReactNode {
  const { t } = useTranslation()
  const { review } = useNodpost().state
  const story = useEditedDrafts(useStory(stored).story)
  const draft = story.find(({ id }) => id === stored.id) ?? story[0]
  const siblings = story.filter(({ id }) => id !== draft.id)
  const projects = useProjects() ?? []
  const project = projects.length > 1 && projects.find(({ id }) => id === draft.projectId)?.name
  // The hand-over's title and a story's tabs say these already.
  const namesChannel = isHandOver(draft) || siblings.length > 0
  const needsStatus = !isHandOver(draft) && !(siblings.length > 0 && isWaiting(draft))
  const show = (draftId: string): void => navigation.setParams({ draftId, editing: false })

  /** Goes on to the story's next waiting channel, or back to the list. */
  function onDone(handled: Draft[], handOver?: Draft): void {
    // The owner may have gone back while the call was under way.
    if (!navigation.isFocused()) return
    const next =
      handOver ??
      siblings.find((other) => isWaiting(other) && handled.every(({ id }) => id !== other.id))
    if (next) return show(next.id)
    review.offerNext(true)
    navigation.dispatch(backToList)
  }

  return (
    <Page>
      {siblings.length > 0 && (
        <Segments
          label={t("story.channel")}
          values={story.map(({ id }) => id)}
          chosen={draft.id}
          labelOf={(draftId) => story.find(({ id }) => id === draftId)?.channel ?? ""}
          onChoose={show}
        />
      )}
      {(needsStatus || Boolean(project)) && (
        <View style={$wrappingRow}>
          {needsStatus && <StatusTag status={shownStatus(draft)} />}
          <Caption parts={[project, !namesChannel && draft.channel]} />
        </View>
      )}
      {draft.sourcePost && <OriginalPost post={draft.sourcePost} />}
      {Boolean(draft.reason) && !isHandOver(draft) && (
        <Section title={t(draft.kind === "reply" ? "draft.whyReply" : "draft.whyPost")}>
          <Text>{draft.reason}</Text>
        </Section>
      )}
      <DraftNotices draft={draft} stored={stored} />
      {draft.status === "waiting" ? (
        <WaitingDraft
          draft={draft}
          stored={stored}
          siblings={siblings}
          autoFocus={route.params.editing}
          onDone={onDone}
        />
      ) : (
        <SettledDraft draft={draft} siblings={siblings} onDone={onDone} />
      )}
    </Page>
  )
}

export function DraftScreen(props: Props): ReactNode {
  const { t } = useTranslation()
  const { rows, loadedAt } = useDraft(props.route.params.draftId)
  const draft = rows?.[0]

  function title(): string {
    if (!draft) return t("draft.title")
    const { kind, channel } = draft
    if (!isHandOver(draft)) return t(`draft.kind.${kind}`)
    return t(kind === "reply" ? "handOver.replyTitle" : "handOver.title", { channel })
  }

  return (
    <StackFrame title={title()} loadedAt={loadedAt}>
      {draft && <DraftDetail key={draft.id} {...props} stored={draft} />}
      {!draft && (rows ? <Placeholder title={t("draft.gone")} /> : <NotLoaded />)}
    </StackFrame>
  )
}
