import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PAGE_SIZE } from "@domain/lists"
import { Section } from "@/components"
import { useList } from "@/hooks/useList"
import { useScope } from "@/hooks/useProjects"
import { PostRow } from "./PostRow"

const MOST_POSTS = 3

/** Among the latest posts: the first page of Posted. */
export function MostReactions({ since }: { since: string }): ReactNode {
  const { t } = useTranslation()
  const { rows = [] } = useList("posted", { scope: useScope(), limit: PAGE_SIZE })
  const best = rows
    .flatMap(({ reactions, postedAt: at = "", ...draft }) =>
      reactions && at >= since ? { ...draft, at, reactions } : [],
    )
    .sort((a, b) => b.reactions - a.reactions)
    .slice(0, MOST_POSTS)
  if (best.length === 0) return null
  return (
    <Section title={t("figures.mostReactions")}>
      <View>
        {best.map((post) => (
          <PostRow key={post.id} post={post} count={post.reactions} />
        ))}
      </View>
    </Section>
  )
}
