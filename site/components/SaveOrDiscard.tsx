import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button, type ButtonProps, Hint } from "@/components"
import { Info } from "@/components/icons"
import { $spreadRow } from "@/theme"
import type { Form } from "../hooks/useForm"
import { Submit } from "./Submit"

interface SaveOrDiscardProps extends Partial<Pick<ButtonProps, "label" | "disabled">> {
  form: Pick<Form<object>, "submit" | "isEdited" | "discard">
}

/** A form's button. Edits that were kept from an earlier visit must not pass for saved ones. */
export function SaveOrDiscard({ form, ...button }: SaveOrDiscardProps): ReactNode {
  const { t } = useTranslation("site")
  const { submit, isEdited, discard } = form
  const [openedWithEdits] = useState(isEdited)
  return (
    <View>
      <Submit {...submit} label={t("form.save")} {...button} />
      {openedWithEdits && isEdited && (
        <View style={$spreadRow}>
          <Hint icon={Info} text={t("form.unsaved")} />
          <Button variant="quiet" label={t("form.discard")} onPress={discard} />
        </View>
      )}
    </View>
  )
}
