import { randomBytes } from "node:crypto"
import * as logger from "firebase-functions/logger"
import { startTranscriber, type Transcriber } from "@dev/standIns/transcriber"
import { LARGEST_AUDIO_BYTES } from "@domain/operations/chat"
import { World } from "../support/world"

jest.mock("firebase-functions/logger")

const recording = randomBytes(2000)
let world: World
let transcriber: Transcriber

const dictate = (fields = {}) =>
  world.call("owner", "transcribe", {
    audio: recording.toString("base64"),
    mimeType: "audio/mp4",
    locale: "en",
    ...fields,
  })

beforeEach(async () => {
  world = new World()
  transcriber = await startTranscriber()
  Object.assign(world.settings, transcriber.settings)
  await world.addOwner("owner", {
    allowances: { projects: 1, modelCallsPerDay: 0, transcriptionsPerDay: 2 },
  })
})
afterEach(async () => {
  jest.restoreAllMocks()
  await Promise.all([world.close(), transcriber.close()])
})

test("the server gets the recording, its real type, the language, the model and the key", async () => {
  expect(await dictate()).toEqual({ text: "What is waiting?" })
  Object.assign(world.settings, { TRANSCRIBE_MODEL: "small", TRANSCRIBE_KEY: "key" })
  expect(await dictate({ mimeType: "Audio/WebM; codecs=opus", locale: "de" })).toEqual({
    text: "Was wartet auf mich?",
  })
  expect(transcriber.received).toEqual([
    { audio: recording, fileName: "dictation.m4a", mimeType: "audio/mp4", language: "en" },
    {
      audio: recording,
      fileName: "dictation.webm",
      mimeType: "audio/webm",
      language: "de",
      model: "small",
      authorization: "Bearer key",
    },
  ])
})

test.each(["silent", "failing"] as const)("a %s server gives no text", async (behaviour) => {
  transcriber.behaviour = behaviour
  expect(await dictate()).toEqual({ text: "" })
})

test.each(["failing", "wavOnly"] as const)(
  "a %s server's error is logged and refunded",
  async (behaviour) => {
    transcriber.behaviour = behaviour
    for (let call = 0; call < 3; call++) expect(await dictate()).toEqual({ text: "" })
    expect(logger.error).toHaveBeenLastCalledWith(expect.stringMatching(/failed to read/i))
  },
)

test("a hanging server gives no text before the function's own time is up", async () => {
  transcriber.behaviour = "hanging"
  const clock = new AbortController()
  const timeout = jest.spyOn(AbortSignal, "timeout").mockReturnValue(clock.signal)
  const dictation = dictate()
  while (transcriber.received.length === 0) await new Promise(setImmediate)
  clock.abort()
  expect(await dictation).toEqual({ text: "" })
  expect(timeout.mock.calls[0][0]).toBeLessThan(60_000)
})

test("4 MB are accepted, and one byte more is not", async () => {
  const audioOf = (bytes: number) => ({ audio: Buffer.alloc(bytes).toString("base64") })
  await expect(dictate(audioOf(LARGEST_AUDIO_BYTES + 1))).rejects.toMatchObject({
    details: { reason: "tooLong", field: "audio", limit: LARGEST_AUDIO_BYTES },
  })
  await dictate(audioOf(LARGEST_AUDIO_BYTES))
  expect(transcriber.received.map(({ audio }) => audio.length)).toEqual([LARGEST_AUDIO_BYTES])
})

test.each([
  ["audio", ""],
  ["audio", "not base64!"],
  ["mimeType", "text/html"],
  ["mimeType", "constructor"],
])("the %s %j is refused", async (field, value) => {
  await expect(dictate({ [field]: value })).rejects.toMatchObject({
    details: { reason: "invalid", field },
  })
  expect(transcriber.received).toEqual([])
})

test("a used-up allowance and a missing setting are named", async () => {
  await Promise.all([dictate(), dictate()])
  await expect(dictate()).rejects.toMatchObject({
    details: { reason: "allowance", allowance: "transcriptionsPerDay", limit: 2 },
  })
  delete world.settings.TRANSCRIBE_URL
  await expect(dictate()).rejects.toMatchObject({ details: { setting: "TRANSCRIBE_URL" } })
})
