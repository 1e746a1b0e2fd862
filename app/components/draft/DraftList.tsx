import type { ReactElement, ReactNode } from "react"
import { FlatList } from "react-native"
import type { Draft } from "@domain/draft"
import { $page } from "@/theme"
import { NotLoaded, Placeholder } from "../Placeholder"

interface DraftListProps {
  drafts: Draft[] | undefined
  renderDraft: (draft: Draft, place: number) => ReactElement
  empty: { title: string; hint: string }
  loadMore?: () => void
}

export function DraftList({ drafts, renderDraft, empty, loadMore }: DraftListProps): ReactNode {
  return (
    <FlatList
      data={drafts}
      renderItem={({ item, index }) => renderDraft(item, index)}
      initialNumToRender={5}
      windowSize={7}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={drafts ? <Placeholder {...empty} /> : <NotLoaded />}
      contentContainerStyle={$page}
    />
  )
}
