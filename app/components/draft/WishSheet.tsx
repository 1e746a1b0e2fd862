import { observer } from "mobx-react-lite"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LONGEST_WISH, wishSchema } from "@domain/operations/drafts"
import { useNodpost } from "@/hooks/contexts"
import { useDictation } from "@/hooks/useDictation"
import { useOnline } from "@/hooks/useOnline"
import { useTapGuard } from "@/hooks/useTapGuard"
import { $wrappingRow } from "@/theme"
import { Button } from "../Button"
import { DictationStatus } from "../dictation/DictationStatus"
import { MicButton } from "../dictation/MicButton"
import { Field } from "../Field"
import { RefreshCw } from "../icons"
import { Sheet } from "../Sheet"

interface WishSheetProps {
  draftId: string
  onWish: (wish: string) => void
  onClose: () => void
}

export const WishSheet = observer(function WishSheet(props: WishSheetProps): ReactNode {
  const { draftId, onWish, onClose } = props
  const { t } = useTranslation()
  const { edits } = useNodpost().state
  const gate = { disabled: !useOnline(), held: !useTapGuard(draftId) }
  const [tried, setTried] = useState(false)
  const read = (): string => edits.wishes.get(draftId) ?? ""
  const write = (wish: string): void => edits.writeWish(draftId, wish)
  const dictation = useDictation({ read, write })

  const typed = read().trim()
  const tooLong = typed.length > LONGEST_WISH && t("failure.tooLong", { limit: LONGEST_WISH })
  const missing = tried && !typed && t("wish.missing")

  function submit(): void {
    const { data: wish } = wishSchema.safeParse(read())
    if (!wish) return setTried(true)
    onClose()
    onWish(wish)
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
      <DictationStatus dictation={dictation} />
      <Field
        multiline
        label={t("wish.label")}
        aside={t("draft.length", { length: typed.length, limit: LONGEST_WISH })}
        placeholder={t("wish.example")}
        value={read()}
        onChangeText={write}
        error={tooLong || missing || undefined}
        trailing={<MicButton dictation={dictation} />}
      />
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
