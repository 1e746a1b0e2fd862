import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"
import { Button, ConfirmSheet } from "@/components"
import { useNodpost } from "@/hooks/contexts"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import { spacing } from "@/theme"

export function SignOutButton(): ReactNode {
  const { t } = useTranslation()
  const { sessions, state } = useNodpost()
  const [busy, run] = useSingleFlight()
  const [warning, setWarning] = useState<string>()
  const signOut = (): void => run(() => sessions.signOut())

  function warnOrSignOut(): void {
    const counts = [
      ["unsentTicks", state.ticks.byTask.size],
      ["unsentEdits", state.edits.draftIds.length],
      ["unsentMessages", state.outbox.unsent.size + state.outbox.typed.size],
      ["unsentPosts", state.forms.unsentPosts],
      ["unsentPhotos", state.photos.byFile.size],
    ] as const
    const unsent = counts.flatMap(([kind, count]) =>
      count ? t(`settings.${kind}`, { count }) : [],
    )
    if (unsent.length > 0) setWarning(t("settings.askSignOutHint", { unsent: unsent.join(", ") }))
    else signOut()
  }

  return (
    <>
      <Button
        variant="danger"
        label={t("settings.signOut")}
        busy={busy}
        onPress={warnOrSignOut}
        style={$spaced}
      />
      {warning !== undefined && (
        <ConfirmSheet
          title={t("settings.askSignOut")}
          text={warning}
          action={t("settings.signOut")}
          onConfirm={signOut}
          onClose={() => setWarning(undefined)}
        />
      )}
    </>
  )
}

const $spaced: ViewStyle = { marginTop: spacing.md }
