import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type Draft, standingFlags } from "@domain/draft"
import { Button, Hint, Link, Notice, Section, Text } from "@/components"
import { Info } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { useLinks } from "@/hooks/useLinks"
import { translated } from "@/i18n"
import { $wrappingRow } from "@/theme"

/** What the owner should know before reading the text. */
export function DraftNotices({ draft, stored }: { draft: EditedDraft; stored: Draft }): ReactNode {
  const { t } = useTranslation()
  const { edits } = useNodpost().state
  const { openLink } = useLinks()
  const { failure, rewriteFailure, outdatedEdit } = draft

  if (failure) {
    const { url } = failure
    return (
      <Notice isError={failure.reason !== "stopped"} text={translated(failure.translations)}>
        {url !== undefined && (
          <Link
            label={t("draft.lookOnChannel", { channel: draft.channel })}
            onPress={() => openLink(url)}
          />
        )}
      </Notice>
    )
  }
  if (draft.status === "approved" && draft.delayedSince) {
    return <Notice text={t("draft.delayed", { channel: draft.channel })} />
  }
  if (draft.status !== "waiting") return null

  const flags = standingFlags(draft)
  return (
    <>
      {rewriteFailure && <Notice isError text={translated(rewriteFailure)} />}
      {outdatedEdit !== undefined && (
        <Notice text={t("draft.outdatedEdit")}>
          <Text selectable tone="secondary">
            {outdatedEdit}
          </Text>
          <View style={$wrappingRow}>
            <Button label={t("draft.keepEdit")} onPress={() => edits.write(stored, outdatedEdit)} />
            <Button label={t("draft.discardEdit")} onPress={() => edits.forget(draft.id)} />
          </View>
        </Notice>
      )}
      {flags.length > 0 && (
        <Section title={t("draft.checkFirst")}>
          <Notice text={t("draft.flagged")}>
            {flags.map(({ type, text }) => (
              <Hint
                key={text}
                icon={Info}
                tone="plain"
                text={[t(`draft.check.${type}`), text].filter(Boolean).join(": ")}
              />
            ))}
          </Notice>
        </Section>
      )}
    </>
  )
}
