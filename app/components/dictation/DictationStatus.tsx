import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { SECOND_MS } from "@domain/utils/days"
import { useNodpost } from "@/hooks/contexts"
import type { Dictation } from "@/hooks/useDictation"
import { Mic } from "../icons"
import { Link } from "../Link"
import { ErrorLine, Hint } from "../Notice"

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
  const { system } = useNodpost().services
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
      return (
        <View>
          <ErrorLine text={t("dictation.denied")} />
          <Link label={t("common.openSettings")} onPress={() => void system.openSettings()} />
        </View>
      )
  }
}
