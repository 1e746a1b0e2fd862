import { RecordingPresets, useAudioRecorder } from "expo-audio"
import { t } from "i18next"
import { useEffect, useRef, useState } from "react"
import type { RefusalDetails } from "@domain/refusal"
import { currentLanguage } from "@/i18n"
import { record } from "@/services/dictation/record"
import { describeFailure } from "@/services/server/describeFailure"
import { refusalOf } from "@/services/server/outcome"
import { onAppState } from "@/utils/foreground"
import { stopAll } from "@/utils/stop"
import { useNodpost } from "./contexts"
import { useOperation } from "./useOperation"
import { useSingleFlight } from "./useSingleFlight"

type Progress =
  | { phase: "idle" | "recording" | "transcribing" | "hold" | "denied" }
  | { phase: "failed"; why: string }

export type Dictation = Progress & {
  press: () => void
  release: () => void
  /** Takes away the message that the last take left. */
  dismiss: () => void
}

/** The field that a transcript is added to. It is read late, since the owner may type meanwhile. */
interface Target {
  read: () => string
  write: (text: string) => void
}

export function useDictation(target: Target): Dictation {
  const { system } = useNodpost().services
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY)
  const transcribe = useOperation("transcribe")
  const [busy, run] = useSingleFlight()
  const [progress, setProgress] = useState<Progress>({ phase: "idle" })
  const letGo = useRef<() => void>(undefined)
  /** What was said into a field that has closed goes nowhere. */
  const closed = useRef(false)

  useEffect(() => {
    closed.current = false
    const end = (): void => letGo.current?.()
    return stopAll(onAppState("background", end), end, () => (closed.current = true))
  }, [])

  async function dictate(): Promise<Progress> {
    const released = new Promise<void>((resolve) => (letGo.current = resolve))
    const onBegin = (): void => setProgress({ phase: "recording" })
    const recording = await record({ recorder, system, released, onBegin })
    if (typeof recording === "string") return { phase: recording }
    if (closed.current) return { phase: "idle" }

    setProgress({ phase: "transcribing" })
    const outcome = await transcribe.run({ ...recording, locale: currentLanguage() })
    const heard = outcome.kind === "ok" ? outcome.value.text.trim() : ""
    if (!heard) return failed(refusalOf(outcome))
    if (!closed.current) target.write(target.read().replace(/\S$/, "$& ") + heard)
    return { phase: "idle" }
  }

  function recover(error: unknown): Progress {
    console.warn("The recording failed", error)
    return failed()
  }

  return {
    ...progress,
    press: () => run(() => dictate().catch(recover).then(setProgress)),
    release: () => letGo.current?.(),
    dismiss: () => !busy && setProgress({ phase: "idle" }),
  }
}

/** "Try again" would be poor advice where the allowance is used up or the server is not set up. */
function failed(details?: RefusalDetails): Progress {
  const lasting = details?.reason === "allowance" || details?.reason === "notConfigured"
  const why = lasting ? describeFailure({ kind: "refused", details }) : t("dictation.notUnderstood")
  return { phase: "failed", why }
}
