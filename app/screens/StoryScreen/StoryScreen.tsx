import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Draft } from "@domain/draft"
import { isUndecided } from "@domain/draftStates"
import { Caption, NotLoaded, Page, Placeholder, Section, Text } from "@/components"
import { WholeStory } from "@/components/draft/WholeStory"
import { TypingDots } from "@/components/TypingDots"
import { useNodpost, useServer } from "@/hooks/contexts"
import { useDraft } from "@/hooks/useDraft"
import { StackFrame } from "@/navigators/frames"
import type { StackRoutes } from "@/navigators/routes"
import { $card } from "@/theme"
import type { Story } from "@/utils/stories"

/** A story's card on its own, where all its channels are read and approved together. */
export function StoryScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackRoutes, "Story">): ReactNode {
  const { t } = useTranslation()
  const { review } = useNodpost().state
  const { cache } = useServer().lists
  const { rows, loadedAt } = useDraft(route.params.draftId)
  const draft = rows?.[0]

  function onDecided([{ id }]: Story, handOver?: Draft): void {
    // The new text of a rewrite arrives here.
    if (!navigation.isFocused() || isUndecided(cache.find("drafts", id)?.status)) return
    review.offerNext(true)
    if (handOver) navigation.replace("Draft", { draftId: handOver.id })
    else navigation.goBack()
  }

  return (
    <StackFrame title={t("draft.yourPost")} loadedAt={loadedAt}>
      <Page>
        {draft && (
          <View role="article" style={$card}>
            <WholeStory
              key={draft.id}
              alone
              draft={draft}
              actions={["approve", "rewrite", "drop", "open"]}
              onDecided={onDecided}
            />
            {draft.status === "rewriting" && <TypingDots />}
          </View>
        )}
        {draft?.status === "waiting" && <Caption parts={[t("story.tapToChange")]} />}
        {draft?.reason ? (
          <Section title={t("draft.whyPost")}>
            <Text>{draft.reason}</Text>
          </Section>
        ) : null}
        {!draft && (rows ? <Placeholder title={t("draft.gone")} /> : <NotLoaded />)}
      </Page>
    </StackFrame>
  )
}
