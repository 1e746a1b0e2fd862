import { pickPhotos } from "@/services/system/pickPhotos"
import type { PhotoFiles, System } from "@/services/system/system"
import { BrowserDatePicker } from "./BrowserDatePicker"
import { pretendCamera } from "./pretendCamera"
import { showSystemDialog } from "./SystemDialog"

const PHOTO_KEY = "photo/"

const photoFiles: PhotoFiles = {
  write: (name, jpeg) => localStorage.setItem(PHOTO_KEY + name, jpeg),
  read: async (name) => localStorage[PHOTO_KEY + name],
  uriOf: (name) => `data:image/jpeg;base64,${localStorage[PHOTO_KEY + name]}`,
  remove: (name) => localStorage.removeItem(PHOTO_KEY + name),
  clear() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(PHOTO_KEY)) localStorage.removeItem(key)
    }
  },
}

const shareSheet = (text: string, picture?: string): Promise<string> =>
  showSystemDialog({ title: "Share sheet", text, picture, answers: ["Back to Nodpost"] })

export const browserSystem: System = {
  openLink: async (url) => window.open(url, "_blank", "noopener"),
  openSettings: async () => alert("A phone opens its settings here."),
  share: shareSheet,
  sharePicture: (url) => shareSheet(url, url),
  pickPhotos: (source, most) => (source === "camera" ? pretendCamera() : pickPhotos(source, most)),
  photoFiles,
  DatePicker: BrowserDatePicker,
  async takeRecording(uri) {
    const recording = await (await fetch(uri)).blob()
    URL.revokeObjectURL(uri)
    const bytes = new Uint8Array(await recording.arrayBuffer())
    const audio = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))
    return { audio, mimeType: recording.type }
  },
}
