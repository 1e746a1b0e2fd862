import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { Draft } from "@domain/draft"
import { Sheet } from "../Sheet"
import { Text } from "../Text"
import { SheetToast } from "../Toast"
import { UnconfirmedActions } from "./UnconfirmedActions"

interface UnconfirmedSheetProps {
  draft: Draft
  onClose: () => void
}

/** "Did it go out?". A no leads to the draft, where it can be drafted again. */
export function UnconfirmedSheet({ draft, onClose }: UnconfirmedSheetProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Sheet title={t("unconfirmed.title")} onClose={onClose}>
      <Text>{t("handOver.askHint", { title: draft.title, channel: draft.channel })}</Text>
      <SheetToast />
      <UnconfirmedActions
        draft={draft}
        onFailed={() => navigation.navigate("Draft", { draftId: draft.id })}
      />
    </Sheet>
  )
}
