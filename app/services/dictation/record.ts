import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from "expo-audio"
import { SECOND_MS } from "@domain/days"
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
    const usable = await runRecorder(take)
    const recording = take.recorder.uri && (await take.system.takeRecording(take.recorder.uri))
    return usable && recording ? recording : "hold"
  } finally {
    await setAudioModeAsync({ allowsRecording: false })
  }
}

async function runRecorder({ recorder, released, onBegin }: Take): Promise<boolean> {
  await recorder.prepareToRecordAsync()
  recorder.record()
  onBegin()
  const begun = Date.now()

  let timer: ReturnType<typeof setTimeout> | undefined
  await Promise.race([released, new Promise((end) => (timer = setTimeout(end, LONGEST_MS)))])
  clearTimeout(timer)
  const longEnough = Date.now() - begun >= SHORTEST_MS
  // Android refuses to stop a recording that holds no sound yet. Its file must go all the same.
  return recorder.stop().then(
    () => longEnough,
    () => false,
  )
}
