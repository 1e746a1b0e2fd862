import { File, Paths } from "expo-file-system"
import { openSettings, openURL } from "expo-linking"
import { shareAsync } from "expo-sharing"
import { Share } from "react-native"
import { PhoneDatePicker } from "./PhoneDatePicker"
import { photoFiles } from "./photoFiles"
import { pickPhotos } from "./pickPhotos"
import type { System } from "./system"

export const phoneSystem: System = {
  openLink: openURL,
  openSettings,
  share: (message) => Share.share({ message }),
  async sharePicture(url) {
    // The share sheet takes only a local file.
    const file = await File.downloadFileAsync(url, new File(Paths.cache, "post.jpg"), {
      idempotent: true,
    })
    await shareAsync(file.uri, { mimeType: "image/jpeg", UTI: "public.jpeg" })
  },
  pickPhotos,
  photoFiles,
  DatePicker: PhoneDatePicker,
  async takeRecording(uri) {
    const file = new File(uri)
    try {
      return { audio: await file.base64(), mimeType: "audio/mp4" }
    } finally {
      file.delete()
    }
  },
}
