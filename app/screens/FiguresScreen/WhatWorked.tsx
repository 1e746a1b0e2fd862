import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Figures } from "@domain/figures"
import { Section, Text } from "@/components"
import { PostRow } from "./PostRow"

export function WhatWorked({ posts }: { posts: Figures["posts"] }): ReactNode {
  const { t } = useTranslation()

  return (
    <Section title={t("figures.whatWorked")}>
      {posts.length === 0 && <Text tone="secondary">{t("figures.nothingWorked")}</Text>}
      <View>
        {posts.map((post) => (
          <PostRow key={post.id} post={post} count={post.visitors} />
        ))}
      </View>
    </Section>
  )
}
