import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Draft } from "@domain/draft"
import { Button } from "@/components"
import { RefreshCw } from "@/components/icons"
import { CopyButton } from "./footerParts"
import { useDraftOperation } from "./useDraftOperation"

export function FailedActions({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const open = (successor: { draftId: string }): void => navigation.navigate("Draft", successor)
  const again = useDraftOperation("draftAgain", draft.id, open)
  const { redraftedAs } = draft
  return (
    <>
      {redraftedAs ? (
        <Button large label={t("draft.openNew")} onPress={() => open({ draftId: redraftedAs })} />
      ) : (
        <Button {...again} large variant="main" icon={RefreshCw} label={t("draft.draftAgain")} />
      )}
      <CopyButton text={draft.text} />
    </>
  )
}
