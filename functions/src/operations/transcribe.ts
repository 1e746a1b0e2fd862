import * as logger from "firebase-functions/logger"
import { z } from "zod"
import { AUDIO_EXTENSIONS, LARGEST_AUDIO_BYTES } from "@domain/operations/chat"
import { Refusal } from "@domain/refusal"
import { SECOND_MS } from "@domain/utils/days"
import { spendAllowance } from "@functions/platform/limits/allowances"
import { cleanTranscript } from "@functions/platform/model/cleanTranscript"
import type { Handler } from "./handler"

/** Leaves the function time to answer before its own 60 s are up. */
const TIMEOUT_MS = 45 * SECOND_MS

const transcriptSchema = z.object({ text: z.string() })

/** Passes a recording on to the operator's transcription server, and keeps nothing of it. */
export const transcribe: Handler<"transcribe"> = async (runtime, { uid }, input) => {
  const { audio, mimeType, locale } = input
  if (Buffer.byteLength(audio, "base64") > LARGEST_AUDIO_BYTES) {
    const details = { reason: "tooLong", field: "audio", limit: LARGEST_AUDIO_BYTES } as const
    throw new Refusal(`The recording is larger than ${LARGEST_AUDIO_BYTES} bytes`, details)
  }
  const url = runtime.settings.required("TRANSCRIBE_URL")
  const model = runtime.settings.optional("TRANSCRIBE_MODEL")
  const key = runtime.settings.optional("TRANSCRIBE_KEY")
  await spendAllowance(runtime, uid, "transcriptionsPerDay")

  const form = new FormData()
  const recording = new Blob([Buffer.from(audio, "base64")], { type: mimeType })
  form.append("file", recording, `dictation.${AUDIO_EXTENSIONS[mimeType]}`)
  form.append("language", locale)
  form.append("response_format", "json")
  if (model) form.append("model", model)

  try {
    const response = await fetch(url, {
      method: "POST",
      headers: key ? { authorization: `Bearer ${key}` } : {},
      body: form,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    })
    if (!response.ok) throw new Error(`The server answered ${response.status}`)
    return { text: cleanTranscript(transcriptSchema.parse(await response.json()).text) }
  } catch (error) {
    logger.error("Transcription failed", error)
    return { text: "" }
  }
}
