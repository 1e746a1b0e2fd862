import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button, Hint } from "@/components"
import { Info } from "@/components/icons"
import { $spreadRow } from "@/theme"
import type { Form } from "../hooks/useForm"
import { Submit } from "./Submit"

type SaveOrDiscardProps = Pick<Form<object>, "submit" | "isEdited" | "discard">

/** Ends a form over stored values. Edits that were kept must not pass for saved ones. */
export function SaveOrDiscard({ submit, isEdited, discard }: SaveOrDiscardProps): ReactNode {
  const { t } = useTranslation("site")
  return (
    <View>
      <Submit {...submit} label={t("form.save")} />
      {isEdited && (
        <View style={$spreadRow}>
          <Hint icon={Info} text={t("form.unsaved")} />
          <Button variant="quiet" label={t("form.discard")} onPress={discard} />
        </View>
      )}
    </View>
  )
}
