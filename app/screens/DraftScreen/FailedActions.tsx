import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components"
import { RefreshCw, X } from "@/components/icons"
import { useDraftOperation } from "@/hooks/useDraftOperation"
import { $half, $wrappingRow } from "@/theme"
import { CopyButton, type FooterProps } from "./footerParts"

export function FailedActions({ draft, onDone }: FooterProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const open = (successor: { draftId: string }): void => navigation.navigate("Draft", successor)
  const again = useDraftOperation("draftAgain", [draft], open)
  const dismiss = useDraftOperation("dismissDraft", [draft], () => onDone([draft]))
  const { redraftedAs, dismissed } = draft
  return (
    <>
      {redraftedAs ? (
        <Button large label={t("draft.openNew")} onPress={() => open({ draftId: redraftedAs })} />
      ) : (
        <Button {...again} large variant="main" icon={RefreshCw} label={t("draft.draftAgain")} />
      )}
      <View style={$wrappingRow}>
        <CopyButton text={draft.text} />
        {dismissed === false && (
          <Button {...dismiss} icon={X} label={t("draft.dismiss")} style={$half} />
        )}
      </View>
    </>
  )
}
