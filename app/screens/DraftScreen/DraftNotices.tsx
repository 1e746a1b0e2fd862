import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { type Draft, isStopped } from "@domain/draft"
import { Button, Caption, Hint, Link, Notice, Section, Text } from "@/components"
import { shownStatus } from "@/components/draft/StatusTag"
import { Info } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import { useOnRefusedChannel } from "@/hooks/useChannels"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { useLinks } from "@/hooks/useLinks"
import { useObserved } from "@/hooks/useObserved"
import { useStoryMutation } from "@/hooks/useStoryMutation"
import { useIsInDoubt } from "@/hooks/useTasks"
import { translated } from "@/i18n"
import { $half, $wrappingRow, sizes, spacing } from "@/theme"
import { isWaiting } from "@/utils/stories"
import { CopyButton } from "./footerParts"

const FROM_A_NOTE = ["closed", "forbiddenWord"]

interface Props {
  draft: EditedDraft
  stored: Draft
}

/** Text that the owner typed, and that the draft has moved on from. */
function KeptEdit({ draft, stored }: Props): ReactNode {
  const { t } = useTranslation()
  const { edits } = useNodpost().state
  const { locked } = useStoryMutation(draft)
  const leftover = useObserved(() => edits.leftovers.get(draft.id) ?? edits.of(draft.id)?.text)
  const waiting = isWaiting(draft)
  const kept = waiting ? draft.outdatedEdit : leftover
  if (kept === undefined || kept === draft.text || locked) return null
  return (
    <Notice
      text={
        waiting
          ? t("draft.outdatedEdit")
          : t("draft.leftoverEdit", { became: t(`draft.became.${draft.status}`) })
      }
    >
      <Text selectable tone="secondary">
        {kept}
      </Text>
      <View style={$wrappingRow}>
        {waiting ? (
          <Button
            label={t("draft.keepEdit")}
            onPress={() => edits.write(stored, kept)}
            style={$half}
          />
        ) : (
          <CopyButton text={kept} />
        )}
        <Button
          label={t("draft.discardEdit")}
          onPress={() => edits.forget(draft.id)}
          style={$half}
        />
      </View>
    </Notice>
  )
}

function Flags({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation()
  const waiting = isWaiting(draft)
  const isInDoubt = useIsInDoubt()
  if (draft.flags.length === 0 || !(waiting || isInDoubt(draft))) return null
  return (
    <Section title={t(waiting ? "draft.checkFirst" : "draft.checkAgain")}>
      <Notice text={t("draft.flagged")}>
        {draft.flags.map(({ type, text, nearest }) => (
          <View key={type + text}>
            <Hint
              icon={Info}
              tone="plain"
              text={[t(`draft.check.${type}`), text].filter(Boolean).join(": ")}
            />
            <View style={$nearest}>
              <Caption
                parts={[
                  nearest &&
                    t(FROM_A_NOTE.includes(type) ? "draft.yourNote" : "draft.nearestFact", {
                      fact: nearest,
                    }),
                ]}
              />
            </View>
          </View>
        ))}
      </Notice>
    </Section>
  )
}

/** What the owner should know before reading the text. */
export function DraftNotices({ draft, stored }: Props): ReactNode {
  const { t } = useTranslation()
  const { openLink, openSite } = useLinks()
  const { failure, rewriteFailure, channel, projectId } = draft
  const url = failure?.url
  return (
    <>
      {failure && (
        <Notice isError={!isStopped(draft)} text={translated(failure.translations)}>
          {url !== undefined && (
            <Link label={t("draft.lookOnChannel", { channel })} onPress={() => openLink(url)} />
          )}
        </Notice>
      )}
      {useOnRefusedChannel([draft]).length > 0 && (
        <Notice isError text={t("draft.channelRefusedHint", { channel })}>
          <Link
            label={t("draft.reconnect", { channel })}
            onPress={() => openSite("channels", projectId)}
          />
        </Notice>
      )}
      {shownStatus(draft) === "delayed" && <Notice text={t("draft.delayed", { channel })} />}
      {isWaiting(draft) && rewriteFailure && <Notice isError text={translated(rewriteFailure)} />}
      <KeptEdit draft={draft} stored={stored} />
      <Flags draft={draft} />
    </>
  )
}

const $nearest: ViewStyle = { paddingLeft: sizes.smallIcon + spacing.xs }
