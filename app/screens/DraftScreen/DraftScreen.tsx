import { useNavigation } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Draft } from "@domain/draft"
import { Caption, NotLoaded, Page, Placeholder, Section, Text } from "@/components"
import { StatusTag } from "@/components/draft/StatusTag"
import { Thumbnails } from "@/components/draft/Thumbnails"
import { useNodpost } from "@/hooks/contexts"
import { useDraft } from "@/hooks/useDraft"
import { useEditedDraft } from "@/hooks/useEditedDraft"
import { useLinks } from "@/hooks/useLinks"
import { useProjects } from "@/hooks/useProjects"
import { StackFrame } from "@/navigators/frames"
import type { StackRoutes } from "@/navigators/routes"
import { $wrappingRow, spacing } from "@/theme"
import { DraftFooter } from "./DraftFooter"
import { DraftNotices } from "./DraftNotices"
import { DraftText } from "./DraftText"
import { OriginalPost } from "./OriginalPost"

function DraftDetail({ stored }: { stored: Draft }): ReactNode {
  const { t } = useTranslation()
  const { review } = useNodpost().state
  const navigation = useNavigation()
  const { openLink } = useLinks()
  const draft = useEditedDraft(stored)
  const project = useProjects()?.find(({ id }) => id === draft.projectId)

  function leave(): void {
    review.offerNext(true)
    // The owner may have gone back while the call was under way.
    if (navigation.isFocused()) navigation.goBack()
  }

  return (
    <Page>
      <View style={$wrappingRow}>
        <StatusTag status={draft.status} />
        <Caption parts={[project?.name, draft.channel]} />
      </View>
      {draft.sourcePost && <OriginalPost post={draft.sourcePost} />}
      {Boolean(draft.reason) && (
        <Section title={t(draft.kind === "reply" ? "draft.whyReply" : "draft.whyPost")}>
          <Text>{draft.reason}</Text>
        </Section>
      )}
      <DraftNotices draft={draft} stored={stored} />
      <DraftText draft={draft} stored={stored} />
      <Thumbnails draft={draft} onOpen={openLink} />
      <View style={$footer}>
        <DraftFooter draft={draft} onDone={leave} />
      </View>
    </Page>
  )
}

export function DraftScreen({ route }: NativeStackScreenProps<StackRoutes, "Draft">): ReactNode {
  const { t } = useTranslation()
  const { rows, loadedAt } = useDraft(route.params.draftId)
  const draft = rows?.[0]
  return (
    <StackFrame title={t(draft ? `draft.kind.${draft.kind}` : "draft.title")} loadedAt={loadedAt}>
      {draft && <DraftDetail key={draft.id} stored={draft} />}
      {!draft && (rows ? <Placeholder title={t("draft.gone")} /> : <NotLoaded />)}
    </StackFrame>
  )
}

// Not pinned: on a small screen, the way to Approve leads past all that would go out.
const $footer: ViewStyle = { gap: spacing.sm, marginTop: "auto" }
