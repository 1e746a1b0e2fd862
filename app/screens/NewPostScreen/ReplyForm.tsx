import { getStringAsync } from "expo-clipboard"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { CHANNEL_TYPES } from "@domain/channel"
import { OPERATIONS } from "@domain/operations"
import { Button, Chip, Field, Link, Notice, Section } from "@/components"
import { useNodpost } from "@/hooks/contexts"
import { useLinks } from "@/hooks/useLinks"
import { useOnline } from "@/hooks/useOnline"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import { useTyped } from "@/hooks/useTyped"
import { $footer, $wrappingRow } from "@/theme"
import { type NewFormProps, useSubmit } from "./useSubmit"

export function ReplyForm({ projectId, channels }: NewFormProps): ReactNode {
  const { t } = useTranslation()
  const { forms } = useNodpost().state
  const { openSite } = useLinks()
  const online = useOnline()
  const text = useTyped("reply.text")
  const author = useTyped("reply.author")
  const url = useTyped("reply.url")
  const lastChoice = useTyped(`chosen.replyChannel-${projectId}`)
  const draftReply = useSubmit("draftReply")
  const [busy, run] = useSingleFlight()
  const [tried, setTried] = useState(false)

  const byHand = channels.filter(({ type }) => CHANNEL_TYPES[type].postedByHand)
  const channel = byHand.find(({ id }) => id === lastChoice.value) ?? byHand[0]
  if (!channel) {
    return (
      <Notice text={t("reply.noChannel")}>
        <Link label={t("today.connectChannel")} onPress={() => openSite("channels", projectId)} />
      </Notice>
    )
  }

  const input = {
    projectId,
    channelId: channel.id,
    text: text.value,
    author: author.value,
    url: url.value,
  }
  const issues = OPERATIONS.draftReply.input.omit({ id: true }).safeParse(input).error?.issues ?? []

  function errorAt(field: keyof typeof input, otherwise?: string): string | undefined {
    const issue = issues.find(({ path }) => path[0] === field)
    if (issue?.code === "too_big") return t("failure.tooLong", { limit: Number(issue.maximum) })
    return issue && tried ? otherwise : undefined
  }

  async function submit(): Promise<void> {
    setTried(true)
    if (issues.length === 0 && (await draftReply(input))) forms.clear("reply")
  }

  return (
    <>
      <Field
        multiline
        roomy
        label={t("reply.text")}
        labelVariant="caps"
        placeholder={t("reply.example")}
        value={text.value}
        onChangeText={text.write}
        error={errorAt("text", t("reply.textMissing"))}
        readOnly={busy}
        scrollEnabled={false}
      />
      {!text.value && (
        <Button
          label={t("reply.paste")}
          onPress={() => getStringAsync().then(text.write, console.warn)}
        />
      )}
      <Section title={t("newPost.where")}>
        <View role="radiogroup" style={$wrappingRow}>
          {byHand.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              chosen={id === channel.id}
              onPress={() => lastChoice.write(id)}
            />
          ))}
        </View>
      </Section>
      <Field
        label={t("reply.author")}
        value={author.value}
        onChangeText={author.write}
        error={errorAt("author")}
      />
      <Field
        verbatim
        inputMode="url"
        label={t("reply.url")}
        value={url.value}
        onChangeText={url.write}
        error={errorAt("url", t("reply.urlInvalid"))}
      />
      <View style={$footer}>
        <Button
          large
          variant="main"
          label={t("reply.submit")}
          busy={busy}
          disabled={!online}
          onPress={() => run(submit)}
        />
      </View>
    </>
  )
}
