import { observer } from "mobx-react-lite"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LONGEST_WISH, wishSchema } from "@domain/operations/drafts"
import { useNodpost } from "@/hooks/contexts"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { useOnline } from "@/hooks/useOnline"
import { useTapGuard } from "@/hooks/useTapGuard"
import { $wrappingRow } from "@/theme"
import type { Story } from "@/utils/stories"
import { Button } from "../Button"
import { DictatedField } from "../dictation/DictatedField"
import { RefreshCw } from "../icons"
import { Sheet } from "../Sheet"
import { type ForAllProps, useForAll } from "./useForAll"

interface WishSheetProps extends ForAllProps<EditedDraft> {
  onWish: (drafts: Story<EditedDraft>, wish: string) => void
  onClose: () => void
}

export const WishSheet = observer(function WishSheet(props: WishSheetProps): ReactNode {
  const { onWish, onClose, ...story } = props
  const [chosen, forAll] = useForAll(story)
  const { id: draftId, wish: lastWish, rewriteFailure } = story.drafts[0]
  const { t } = useTranslation()
  const { edits } = useNodpost().state
  const gate = { disabled: !useOnline(), held: !useTapGuard(draftId) }
  const [tried, setTried] = useState(false)
  const [failedWish, setFailedWish] = useState(rewriteFailure && lastWish)
  const read = (): string => edits.wishes.get(draftId) ?? failedWish ?? ""
  function write(wish: string): void {
    setFailedWish(undefined)
    edits.writeWish(draftId, wish)
  }

  const typed = read().trim()

  const missing = tried && !typed && t("wish.missing")

  function submit(): void {
    const { data: wish } = wishSchema.safeParse(read())
    if (!wish) return setTried(true)
    onWish(chosen, wish)
  }

  /** One tap sends a ready wish. With something typed it joins that instead. */
  function choose(ready: string): void {
    write(typed && typed !== ready ? `${typed}, ${ready}` : ready)
    if (read() === ready) submit()
  }

  return (
    <Sheet title={t("wish.title")} onClose={onClose}>
      <View style={$wrappingRow}>
        {Object.values(t("wish.ready", { returnObjects: true })).map((ready) => (
          <Button key={ready} label={ready} {...gate} onPress={() => choose(ready)} />
        ))}
      </View>
      <DictatedField
        typed={{ value: read(), read, write }}
        limit={LONGEST_WISH}
        label={t("wish.label")}
        aside={t("draft.length", { length: typed.length, limit: LONGEST_WISH })}
        placeholder={t("wish.example")}
        error={missing || undefined}
      />
      {forAll}
      <Button
        large
        variant="main"
        icon={RefreshCw}
        label={t("draft.rewrite")}
        {...gate}
        onPress={submit}
      />
    </Sheet>
  )
})
