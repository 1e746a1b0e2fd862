export interface Recording {
  /** Base64. */
  audio: string
  mimeType: string
}

/** What the app asks of the operating system and a browser does differently. */
export interface System {
  openLink: (url: string) => Promise<unknown>
  openSettings: () => Promise<unknown>
  share: (text: string) => Promise<unknown>
  /** Reads a finished recording and deletes it. */
  takeRecording: (uri: string) => Promise<Recording>
}
