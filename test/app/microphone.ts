import { useEffect, useState } from "react"

const untouched = () => ({
  granted: true,
  /** The system's permission prompt. */
  prompt: async () => true,
  /** Held by a phone call, say. */
  busy: false,
  sessionOpen: false,
  recording: false,
  takes: 0,
  files: new Set<string>(),
})

export const microphone = untouched()

export function resetMicrophone() {
  Object.assign(microphone, untouched())
}

/** Is as strict as expo-audio's native recorders on either platform. */
class Recorder {
  released = false
  private prepared = false
  private file = ""

  get uri() {
    this.assertUsable()
    return this.file
  }

  async prepareToRecordAsync() {
    this.assertUsable()
    if (this.prepared) throw new Error("The recorder has already been prepared")
    this.prepared = true
    this.file = `file:///cache/recording-${Math.random()}.m4a`
    microphone.files.add(this.file)
  }

  record() {
    this.assertUsable()
    if (!this.prepared || !microphone.sessionOpen || microphone.busy) throw new Error("No start")
    microphone.recording = true
    microphone.takes += 1
  }

  stop() {
    this.assertUsable()
    this.prepared = microphone.recording = false
    return Promise.resolve()
  }

  release() {
    this.released = true
    microphone.recording = false
  }

  private assertUsable() {
    if (this.released) throw new Error("Cannot use a shared object that was already released")
  }
}

export const expoAudio = {
  RecordingPresets: { HIGH_QUALITY: {} },
  getRecordingPermissionsAsync: async () => ({ granted: microphone.granted }),
  async requestRecordingPermissionsAsync() {
    microphone.granted = await microphone.prompt()
    return { granted: microphone.granted }
  },
  async setAudioModeAsync({ allowsRecording = false, playsInSilentMode = false }) {
    microphone.sessionOpen = allowsRecording && playsInSilentMode
  },
  useAudioRecorder() {
    const [recorder] = useState(() => new Recorder())
    useEffect(() => () => recorder.release(), [recorder])
    return recorder
  },
}
