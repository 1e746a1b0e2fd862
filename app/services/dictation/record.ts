import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio"
import { SECOND_MS } from "@domain/utils/days"
import type { Recording, System } from "../system/system"

const LONGEST_MS = 60 * SECOND_MS
const SHORTEST_MS = SECOND_MS / 2

export interface Take {
  recorder: AudioRecorder
  system: System
  /** Settles when the owner lets go, which can be before the recording has begun. */
  released: Promise<void>
  onBegin: () => void
}

/** Records until the release, for a minute at most. The file is gone when this returns. */
export async function record(take: Take): Promise<Recording | "denied" | "hold"> {
  if (!(await getRecordingPermissionsAsync()).granted) {
    // The system's prompt takes the finger off the button, so this press records nothing.
    return (await requestRecordingPermissionsAsync()).granted ? "hold" : "denied"
  }

  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true })
  try {
    return (await runRecorder(take)) ?? "hold"
  } finally {
    await setAudioModeAsync({ allowsRecording: false })
  }
}

async function runRecorder(take: Take): Promise<Recording | undefined> {
  await take.recorder.prepareToRecordAsync()
  const preparedFile = take.recorder.uri
  let recording: Recording | undefined
  const length = await listen(take).finally(async () => {
    recording = await finish(take, preparedFile)
  })
  return length >= SHORTEST_MS ? recording : undefined
}

async function listen({ recorder, released, onBegin }: Take): Promise<number> {
  recorder.record()
  onBegin()
  const begun = Date.now()
  let timer: ReturnType<typeof setTimeout> | undefined
  await Promise.race([released, new Promise((end) => (timer = setTimeout(end, LONGEST_MS)))])
  clearTimeout(timer)
  return Date.now() - begun
}

async function finish(take: Take, preparedFile: string | null): Promise<Recording | undefined> {
  const { recorder, system } = take
  try {
    await recorder.stop()
  } catch {
    // A recorder goes with its screen. It answers nothing after that, and leaves its file behind.
    if (preparedFile) await system.takeRecording(preparedFile)
    return undefined
  }
  return recorder.uri ? system.takeRecording(recorder.uri) : undefined
}
