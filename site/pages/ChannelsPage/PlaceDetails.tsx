import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { OperationInput } from "@domain/operations"
import { Button, Field, Text, Toggle } from "@/components"
import { PageTitle } from "../../components/PageTitle"
import { Submit } from "../../components/Submit"
import { useForm } from "../../hooks/useForm"
import { type Kept, useKept } from "../../hooks/useKept"
import { discardKeptInput } from "../../utils/keptInput"
import { ChannelForm } from "./ChannelForm"

export type TickedPlace = OperationInput<"addPlaces">["channels"][number]

/** The ticked places that still need a step of their own. */
export function usePendingPlaces(projectId: string): Kept<TickedPlace[]> {
  return useKept(`pendingPlaces/${projectId}`)
}

interface StepProps {
  projectId: string
  ticked: TickedPlace
  onDone: () => void
}

/** Makes a channel of the first pending place. */
export function PlaceDetails({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation("site")
  const pending = usePendingPlaces(projectId)
  const [ticked, ...rest] = pending.value ?? []
  if (!ticked) return null

  function next(): void {
    discardKeptInput(`newChannel/${projectId}/`)
    pending.set(rest)
  }

  const Step = ticked.place === "mastodon" ? MastodonStep : ForumStep
  return (
    <>
      <Step key={ticked.id} projectId={projectId} ticked={ticked} onDone={next} />
      <Button variant="quiet" label={t("places.leaveOut")} onPress={next} />
    </>
  )
}

function MastodonStep({ projectId, ticked, onDone }: StepProps): ReactNode {
  const { t } = useTranslation("site")
  const byHand = useForm("addPlaces", {
    stored: {},
    inputOf: () => ({ projectId, channels: [ticked] }),
    onDone,
  })
  return (
    <>
      <PageTitle hint={t("places.mastodonHint")}>{t("places.mastodon")}</PageTitle>
      <Text tone="secondary">{t("channels.instructions.mastodon")}</Text>
      <ChannelForm projectId={projectId} type="mastodon" onDone={onDone} />
      <Submit {...byHand.submit} variant="quiet" label={t("places.byHand")} />
    </>
  )
}

function ForumStep({ projectId, ticked, onDone }: StepProps): ReactNode {
  const { t } = useTranslation("site")
  const { values, edit, field, submit } = useForm("connectChannel", {
    keepAs: `newChannel/${projectId}/forum`,
    stored: { name: ticked.name, address: "", watch: true },
    inputOf: ({ name, address, watch }) => ({
      ...ticked,
      projectId,
      type: "manual" as const,
      name,
      address,
      feed: watch ? address.trim() : undefined,
    }),
    explain({ reason, cause, field }) {
      if (cause === "noFeed") return t("places.noFeed")
      return reason === "invalid" && field === "address" ? t("form.notAnAddress") : undefined
    },
    onDone,
  })
  return (
    <>
      <PageTitle>{t("places.whichForum")}</PageTitle>
      <Field label={t("channels.name")} {...field("name")} />
      <Field
        verbatim
        inputMode="url"
        label={t("places.forumAddress")}
        aside={t("form.optional")}
        hint={t("places.forumAddressHint")}
        {...field("address")}
      />
      <Toggle
        label={t("places.watch")}
        note={t("places.watchNote")}
        on={values.watch}
        onChange={(watch) => edit({ watch })}
      />
      <Submit {...submit} label={t("form.continue")} />
    </>
  )
}
