import * as z from "zod"
import { AUDIO_EXTENSIONS } from "@domain/operations/chat"
import { SECOND_MS } from "@domain/utils/days"
import type { Language } from "@domain/values"
import type { Settings } from "../settings"
import { clip, parseForeignJson } from "../text"
import { cleanTranscript } from "./cleanTranscript"

/** Leaves the function time to answer before its own 60 s are up. */
const TIMEOUT_MS = 45 * SECOND_MS
const LONGEST_LOGGED = 300

const transcriptSchema = z.object({ text: z.string() })

export interface Recording {
  audio: Buffer<ArrayBuffer>
  mimeType: keyof typeof AUDIO_EXTENSIONS
  locale: Language
}

/** The server answered, but with no transcript. whisper.cpp does that with a 200. */
export class NoTranscript extends Error {
  constructor(
    readonly status: number,
    body: string,
  ) {
    super(`The transcriber answered ${status} ${clip(body, LONGEST_LOGGED)}`)
  }
}

/** Gives what was said in a recording. A missing setting is refused at once. */
export function transcriberClient(settings: Settings): (recording: Recording) => Promise<string> {
  const url = settings.required("TRANSCRIBE_URL")
  const model = settings.optional("TRANSCRIBE_MODEL")
  const key = settings.optional("TRANSCRIBE_KEY")

  return async ({ audio, mimeType, locale }) => {
    const form = new FormData()
    form.append(
      "file",
      new Blob([audio], { type: mimeType }),
      `dictation.${AUDIO_EXTENSIONS[mimeType]}`,
    )
    form.append("language", locale)
    form.append("response_format", "json")
    if (model) form.append("model", model)

    const response = await fetch(url, {
      method: "POST",
      headers: key ? { authorization: `Bearer ${key}` } : {},
      body: form,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    })
    const body = await response.text()
    const isJson = response.ok && body.trimStart().startsWith("{")
    const { data } = transcriptSchema.safeParse(isJson && parseForeignJson(body))
    if (!data) throw new NoTranscript(response.status, body)
    return cleanTranscript(data.text)
  }
}
