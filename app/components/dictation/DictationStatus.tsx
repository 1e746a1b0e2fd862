import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { SECOND_MS } from "@domain/utils/days"
import type { Dictation } from "@/hooks/useDictation"
import { Mic } from "../icons"
import { ErrorLine, Hint } from "../Notice"
import { PermissionDenied } from "../PermissionDenied"

function Elapsed(): ReactNode {
  const { t } = useTranslation()
  const [seconds, setSeconds] = useState(0)
  useEffect(() => {
    const timer = setInterval(() => setSeconds((before) => before + 1), SECOND_MS)
    return () => clearInterval(timer)
  }, [])
  const elapsed = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`
  return <Hint icon={Mic} tone="plain" text={t("dictation.recording", { elapsed })} />
}

export function DictationStatus({ dictation }: { dictation: Dictation }): ReactNode {
  const { t } = useTranslation()

  switch (dictation.phase) {
    case "idle":
      return null
    case "recording":
      return <Elapsed />
    case "transcribing":
    case "hold":
      return <Hint icon={Mic} text={t(`dictation.${dictation.phase}`)} />
    case "failed":
      return <ErrorLine text={dictation.why} />
    case "denied":
      return <PermissionDenied text={t("dictation.denied")} />
  }
}
