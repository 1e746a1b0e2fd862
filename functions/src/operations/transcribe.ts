import * as logger from "firebase-functions/logger"
import { LARGEST_AUDIO_BYTES } from "@domain/operations/chat"
import { Refusal } from "@domain/refusal"
import { refundAllowance, spendAllowance } from "@functions/platform/limits/allowances"
import { transcriberClient } from "@functions/platform/model/transcriber"
import type { Handler } from "./handler"

/** Passes a recording on to the operator's transcription server, and keeps nothing of it. */
export const transcribe: Handler<"transcribe"> = async (runtime, { uid }, input) => {
  if (Buffer.byteLength(input.audio, "base64") > LARGEST_AUDIO_BYTES) {
    const details = { reason: "tooLong", field: "audio", limit: LARGEST_AUDIO_BYTES } as const
    throw new Refusal(`The recording is larger than ${LARGEST_AUDIO_BYTES} bytes`, details)
  }
  const listenTo = transcriberClient(runtime.settings)
  await spendAllowance(runtime, uid, "transcriptionsPerDay")
  try {
    return { text: await listenTo({ ...input, audio: Buffer.from(input.audio, "base64") }) }
  } catch (error) {
    logger.error(`Transcription failed: ${String(error)}`)
    // A call that timed out kept the server busy.
    const timedOut = error instanceof DOMException && error.name === "TimeoutError"
    if (!timedOut) await refundAllowance(runtime, uid, "transcriptionsPerDay")
    return { text: "" }
  }
}
