import type { ReactElement, ReactNode } from "react"
import { FlatList } from "react-native"
import type { Draft } from "@domain/draft"
import { storyIdOf } from "@domain/story"
import { useScope } from "@/hooks/useProjects"
import { $page } from "@/theme"
import { inChannelOrder, storiesOf, type Story } from "@/utils/stories"
import { NotLoaded, Placeholder } from "../Placeholder"

/** About as many as fill a screen. */
const FIRST_STORIES = 3

interface StoryListProps {
  drafts: Draft[] | undefined
  renderStory: (story: Story, position: number) => ReactElement
  empty: { title: string; hint: string }
  loadMore?: () => void
}

export function StoryList({ drafts, renderStory, empty, loadMore }: StoryListProps): ReactNode {
  return (
    <FlatList
      // Another project's list opens at its top.
      key={useScope()}
      data={drafts && storiesOf(drafts).map(inChannelOrder)}
      keyExtractor={([draft]) => storyIdOf(draft)}
      renderItem={({ item, index }) => renderStory(item, index)}
      initialNumToRender={FIRST_STORIES}
      windowSize={7}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={drafts ? <Placeholder {...empty} /> : <NotLoaded />}
      contentContainerStyle={$page}
    />
  )
}
