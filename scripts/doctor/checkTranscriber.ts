import { readFile } from "node:fs/promises"
import path from "node:path"
import { NoTranscript, transcriberClient } from "@functions/platform/model/transcriber"
import type { Settings } from "@functions/platform/settings"
import { broken, type Finding, FINE, unreachable } from "./finding"

function remedyFor({ status }: NoTranscript): string {
  if (status === 401 || status === 403) return "Check TRANSCRIBE_KEY."
  if (status === 404 || status === 422) {
    return "Check TRANSCRIBE_MODEL, and TRANSCRIBE_URL, which ends in /inference for whisper.cpp and in /v1/audio/transcriptions for others."
  }
  return "It must read the m4a that phones record: start whisper.cpp with --convert, which needs ffmpeg."
}

/** Sends a second of silence, in the format that phones record. */
export async function checkTranscriber(settings: Settings): Promise<Finding> {
  if (!settings.optional("TRANSCRIBE_URL"))
    return { state: "off", line: "off. Dictation needs TRANSCRIBE_URL." }
  const audio = await readFile(path.join(__dirname, "silence.m4a"))
  try {
    await transcriberClient(settings)({ audio, mimeType: "audio/mp4", locale: "de" })
    return FINE
  } catch (error) {
    return error instanceof NoTranscript
      ? broken(error.message, remedyFor(error))
      : unreachable("TRANSCRIBE_URL", error)
  }
}
