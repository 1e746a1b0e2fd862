import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { SourcePost } from "@domain/draft"
import { Caption, Hint, Section, Text, Touchable } from "@/components"
import { ArrowUpRight, Info } from "@/components/icons"
import { useToday } from "@/hooks/useClock"
import { useLinks } from "@/hooks/useLinks"
import { formatRecent } from "@/i18n/format"
import { $card, $shrink, $spreadRow } from "@/theme"
import { hostOf } from "@/utils/links"

export function OriginalPost({ post }: { post: SourcePost }): ReactNode {
  const { t } = useTranslation()
  const { openLink } = useLinks()
  const today = useToday()
  const source = hostOf(post.url)
  const content = (
    <>
      <View style={$spreadRow}>
        <Text variant="smallStrong" style={$shrink}>
          {post.author || t("draft.someone")}
        </Text>
        <Caption parts={[formatRecent(post.postedAt, today)]} />
      </View>
      {Boolean(post.warning) && (
        <Hint
          icon={Info}
          tone="plain"
          text={t("draft.warningCarried", { warning: post.warning })}
        />
      )}
      <Text>{post.text}</Text>
    </>
  )
  return (
    <Section title={t("draft.original")}>
      {source ? (
        <Touchable
          role="link"
          accessibilityHint={t("draft.openOriginal", { source })}
          onPress={() => openLink(post.url)}
          style={$card}
        >
          {content}
          <Hint icon={ArrowUpRight} text={source} />
        </Touchable>
      ) : (
        <View style={$card}>{content}</View>
      )}
    </Section>
  )
}
