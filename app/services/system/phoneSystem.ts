import { File } from "expo-file-system"
import { openSettings, openURL } from "expo-linking"
import { Share } from "react-native"
import type { System } from "./system"

export const phoneSystem: System = {
  openLink: openURL,
  openSettings,
  share: (message) => Share.share({ message }),
  async takeRecording(uri) {
    const file = new File(uri)
    try {
      return { audio: await file.base64(), mimeType: "audio/mp4" }
    } finally {
      file.delete()
    }
  },
}
