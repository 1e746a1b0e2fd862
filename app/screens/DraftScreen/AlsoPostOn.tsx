import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"
import { Button, Sheet } from "@/components"
import { Plus } from "@/components/icons"
import { useNodpost } from "@/hooks/contexts"
import { useChannels } from "@/hooks/useChannels"
import { useOnline } from "@/hooks/useOnline"
import { useOperation } from "@/hooks/useOperation"
import { useSheet } from "@/hooks/useSheet"
import { describeFailure } from "@/services/server/describeFailure"
import type { FooterProps } from "./footerParts"

export function AlsoPostOn({ draft, siblings }: Omit<FooterProps, "onDone">): ReactNode {
  const { t } = useTranslation()
  const { toast } = useNodpost().state
  const navigation = useNavigation()
  const online = useOnline()
  const { run, busy } = useOperation("addStoryChannel")
  const [choosing, choose, close] = useSheet<true>()
  const free = useChannels(draft.projectId)?.filter(({ id }) =>
    [draft, ...siblings].every(({ channelId }) => channelId !== id),
  )
  if (!free?.length || draft.kind === "reply") return null

  async function add(channelId: string): Promise<void> {
    close()
    const outcome = await run({ draftId: draft.id, channelId })
    if (outcome.kind !== "ok") toast.warn(describeFailure(outcome))
    else if (navigation.isFocused()) navigation.navigate("Draft", outcome.value)
  }

  return (
    <>
      <Button
        variant="quiet"
        icon={Plus}
        label={t("story.alsoPostOn")}
        busy={busy}
        disabled={!online}
        onPress={() => choose(true)}
        style={$atTheStart}
      />
      {choosing && (
        <Sheet title={t("story.alsoPostOn")} onClose={close}>
          {free.map(({ id, name }) => (
            <Button key={id} label={name} disabled={!online} onPress={() => add(id)} />
          ))}
        </Sheet>
      )}
    </>
  )
}

const $atTheStart: ViewStyle = { alignSelf: "flex-start" }
