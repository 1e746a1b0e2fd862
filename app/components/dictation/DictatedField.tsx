import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useDictation } from "@/hooks/useDictation"
import type { Typed } from "@/hooks/useTyped"
import { Field, type FieldProps } from "../Field"
import { DictationStatus } from "./DictationStatus"
import { MicButton } from "./MicButton"

interface DictatedFieldProps extends FieldProps {
  typed: Typed
  limit: number
}

/** A field of several lines with a microphone, which says when its text is too long. */
export function DictatedField({ typed, limit, error, ...field }: DictatedFieldProps): ReactNode {
  const { t } = useTranslation()
  const dictation = useDictation(typed)
  return (
    <>
      <Field
        multiline
        {...field}
        value={typed.value}
        onChangeText={typed.write}
        error={typed.value.trim().length > limit ? t("failure.tooLong", { limit }) : error}
        trailing={<MicButton dictation={dictation} />}
      />
      <DictationStatus dictation={dictation} />
    </>
  )
}
