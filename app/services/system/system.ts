import type { ComponentType } from "react"

export interface Recording {
  /** Base64. */
  audio: string
  mimeType: string
}

export type PhotoSource = "camera" | "library"

/** Keeps photos through a restart. Each is a JPEG, given and returned in base64. */
export interface PhotoFiles {
  write: (name: string, jpeg: string) => void
  read: (name: string) => Promise<string>
  uriOf: (name: string) => string
  remove: (name: string) => void
  /** Also forgets the pictures that were shown. */
  clear: () => void
}

export interface DatePickerProps {
  mode: "date" | "time"
  label: string
  value: Date
  minimumDate?: Date
  maximumDate?: Date
  onChange: (value: Date) => void
  /** Called where the picker is a dialog, once that has closed. */
  onClose: () => void
}

/** What the app asks of the operating system and a browser does differently. */
export interface System {
  openLink: (url: string) => Promise<unknown>
  openSettings: () => Promise<unknown>
  share: (text: string) => Promise<unknown>
  /** Loads the picture and settles when the share sheet has closed. */
  sharePicture: (url: string) => Promise<unknown>
  /** Reads a finished recording and deletes it. */
  takeRecording: (uri: string) => Promise<Recording>
  /** Yields JPEGs in base64, small enough to send, and none if the owner cancels. */
  pickPhotos: (source: PhotoSource, most: number) => Promise<string[] | "denied">
  photoFiles: PhotoFiles
  DatePicker: ComponentType<DatePickerProps>
}
