import * as z from "zod"
import { idSchema, languageSchema, timeZoneSchema } from "../values"
import { done, pictureIdsSchema } from "./common"

export const LONGEST_MESSAGE = 4000
export const LARGEST_AUDIO_BYTES = 4 * 1024 * 1024

/** Transcription servers tell a recording's format by its file name. */
export const AUDIO_EXTENSIONS = {
  "audio/mp4": "m4a",
  "audio/m4a": "m4a",
  "audio/x-m4a": "m4a",
  "audio/webm": "webm",
  "audio/ogg": "ogg",
  "audio/mpeg": "mp3",
  "audio/wav": "wav",
  "audio/x-wav": "wav",
  "audio/flac": "flac",
} as const

/** Yields the bare type: `audio/webm` for `audio/webm;codecs=opus`. */
const audioTypeSchema = z
  .string()
  .max(200)
  .transform((type) => type.replace(/;.*/, "").trim().toLowerCase())
  .pipe(z.enum(Object.keys(AUDIO_EXTENSIONS) as (keyof typeof AUDIO_EXTENSIONS)[]))

export const chatOperations = {
  sendMessage: {
    input: z
      .strictObject({
        id: z.guid(),
        projectId: idSchema,
        /** May be empty where there is a picture. */
        text: z.string().trim().max(LONGEST_MESSAGE),
        locale: languageSchema,
        timeZone: timeZoneSchema,
        pictureIds: pictureIdsSchema.optional(),
        /** The task whose question this answers. */
        questionId: idSchema.optional(),
      })
      .refine(({ text, pictureIds = [] }) => text !== "" || pictureIds.length > 0, {
        path: ["text"],
        message: "Is empty",
      }),
    result: done,
  },
  transcribe: {
    input: z.strictObject({
      /** At most `LARGEST_AUDIO_BYTES`. */
      audio: z.base64().min(1),
      mimeType: audioTypeSchema,
      locale: languageSchema,
    }),
    /** Empty where nothing was understood. */
    result: z.object({ text: z.string() }),
  },
}
