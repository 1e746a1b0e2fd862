import express, { type Request } from "express"
import { Response } from "undici"
import type { Translations } from "@domain/values"
import { listen, type ListenOptions, type Running } from "./listen"

const PATH = "/v1/audio/transcriptions"
const QUESTION: Translations = { de: "Was wartet auf mich?", en: "What is waiting?" }

export interface Dictation {
  fileName: string
  mimeType: string
  audio: Buffer
  language?: string
  model?: string
  authorization?: string
}

export interface Transcriber extends Running {
  settings: { TRANSCRIBE_URL: string }
  received: Dictation[]
  behaviour: "hearing" | "silent" | "failing" | "wavOnly" | "hanging"
}

/** An OpenAI-compatible transcription server that hears the same question in every recording. */
export async function startTranscriber(place?: ListenOptions): Promise<Transcriber> {
  const app = express()
  const running = await listen(app, place)
  const transcriber: Transcriber = {
    ...running,
    settings: { TRANSCRIBE_URL: running.url + PATH },
    received: [],
    behaviour: "hearing",
  }

  app.post(PATH, express.raw({ type: "multipart/*", limit: "25mb" }), async (request, response) => {
    const dictation = await readDictation(request)
    if (!dictation) return response.status(400).json({ error: { message: "Send a file" } })
    transcriber.received.push(dictation)
    switch (transcriber.behaviour) {
      case "hearing":
        // With the space and line break that whisper.cpp leaves around its text.
        return response.json({ text: ` ${QUESTION[dictation.language === "de" ? "de" : "en"]}\n` })
      case "silent":
        return response.json({ text: " [BLANK_AUDIO]\n" })
      case "failing":
        return response.status(500).json({ error: { message: "Failed to read the audio" } })
      case "wavOnly":
        // whisper.cpp without --convert.
        return response.json({ error: "failed to read audio data" })
      case "hanging":
        return undefined
    }
  })
  return transcriber
}

async function readDictation({ body, headers }: Request): Promise<Dictation | undefined> {
  if (!body) return undefined
  const upload = new Response(body, {
    headers: { "content-type": String(headers["content-type"]) },
  })
  const form = await upload.formData()
  const file = form.get("file")
  if (!file || typeof file === "string") return undefined
  return {
    fileName: file.name,
    mimeType: file.type,
    audio: Buffer.from(await file.arrayBuffer()),
    language: form.get("language")?.toString(),
    model: form.get("model")?.toString(),
    authorization: headers.authorization,
  }
}
