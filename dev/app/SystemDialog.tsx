import { observable, runInAction } from "mobx"
import { observer } from "mobx-react-lite"
import type { CSSProperties, ReactNode } from "react"
import { Modal, View, type ViewStyle } from "react-native"
import { Button, Text } from "@/components"
import { $card, colors, spacing } from "@/theme"

interface Dialog {
  title: string
  text: string
  picture?: string
  answers: string[]
}

const open = observable.box<(Dialog & { answer: (label: string) => void }) | undefined>(undefined, {
  deep: false,
})

/** Shows what a phone's own dialog would be given, and yields the answer that was tapped. */
export async function showSystemDialog(dialog: Dialog): Promise<string> {
  const label = await new Promise<string>((answer) =>
    runInAction(() => open.set({ ...dialog, answer })),
  )
  runInAction(() => open.set(undefined))
  return label
}

export const SystemDialog = observer(function SystemDialog(): ReactNode {
  const dialog = open.get()
  if (!dialog) return null
  return (
    <Modal transparent aria-label={dialog.title}>
      <View testID="system-dialog" style={$dialog}>
        <Text variant="heading">{dialog.title}</Text>
        {dialog.picture && <img src={dialog.picture} alt={dialog.title} style={$picture} />}
        <Text variant="small">{dialog.text}</Text>
        {dialog.answers.map((label) => (
          <Button key={label} label={label} onPress={() => dialog.answer(label)} />
        ))}
      </View>
    </Modal>
  )
})

const $dialog: ViewStyle = {
  ...$card,
  margin: spacing.sm,
  marginTop: "auto",
  borderColor: colors.outline,
  backgroundColor: colors.line,
}
const $picture: CSSProperties = { height: 200, objectFit: "contain" }
