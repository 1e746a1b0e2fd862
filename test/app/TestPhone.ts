import { createElement } from "react"
import { type AppStateStatus, View } from "react-native"
import { FakePush } from "@dev/app/FakePush"
import { launch, type Nodpost } from "@/launch"
import type { Identity } from "@/models/SessionStore"
import { ok } from "@/services/server/outcome"
import type { Services } from "@/services/services"
import { aDraft, aProject, aTask } from "../support/rows"
import { resetAppState } from "./appState"
import { MemoryServer } from "./MemoryServer"
import { microphone } from "./microphone"

export const OWNER: Identity = {
  mode: "hosted",
  serverUrl: "https://hosted.example",
  userId: "owner",
  email: "owner@example.com",
}

/** The real app without its screens, on a server in memory that holds a draft and its task. */
export class TestPhone {
  app!: Nodpost
  server = new MemoryServer()
  readonly push = new FakePush("token")
  readonly photoFiles = new Map<string, string>()
  readonly system = {
    openLink: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    share: jest.fn(async () => {}),
    sharePicture: jest.fn(async () => {}),
    pickPhotos: jest.fn(async () => ["cGhvdG8="]),
    photoFiles: {
      write: (name: string, jpeg: string) => this.photoFiles.set(name, jpeg),
      read: async (name: string) => this.photoFiles.get(name),
      uriOf: (name: string) => `file:///photos/${name}.jpg`,
      remove: (name: string) => this.photoFiles.delete(name),
      clear: () => this.photoFiles.clear(),
    },
    DatePicker: ({ label, ...props }) => createElement(View, { "aria-label": label, ...props }),
    async takeRecording(uri: string) {
      if (!microphone.files.delete(uri)) throw new Error(`There is no file at ${uri}`)
      return { audio: "c291bmQ=", mimeType: "audio/mp4" }
    },
  }
  readonly hosted = {
    siteUrl: "https://site.example",
    requestCode: jest.fn(async () => ok({})),
    signIn: jest.fn(async () => ok(OWNER)),
    connect: () => this.server.connection,
  }
  readonly ownServer = { signIn: jest.fn(), connect: () => this.server.connection }
  private hasNetwork = true
  private reportNetwork?: (hasNetwork: boolean) => void

  constructor() {
    this.server.put("projects", aProject())
    this.server.put("drafts", aDraft())
    this.server.put("tasks", aTask())
  }

  static async signedIn(prepare?: (phone: TestPhone) => void) {
    const phone = new TestPhone()
    prepare?.(phone)
    await phone.start()
    await phone.signIn()
    return phone
  }

  get state() {
    return this.app.state
  }

  get workspace() {
    return this.app.sessions.workspace
  }

  /** Starts a new process. Of an earlier one, only what it saved is left. */
  async start(appState: AppStateStatus = "active", others?: () => Partial<Services>) {
    const now = Date.now()
    jest.clearAllTimers()
    jest.setSystemTime(now)
    resetAppState(appState)
    this.server.hangUp()
    const { hosted, ownServer, push, system } = this
    const watchNetwork = (report) => {
      this.reportNetwork = report
      queueMicrotask(() => report(this.hasNetwork))
      return () => (this.reportNetwork = undefined)
    }
    this.app = await launch({
      hosted,
      ownServer,
      push,
      notifier: push,
      system,
      watchNetwork,
      ...others?.(),
    })
    await this.app.sessions.goLive()
    await jest.advanceTimersByTimeAsync(0)
  }

  async signIn(identity = OWNER) {
    await this.app.sessions.enter(identity)
    await jest.advanceTimersByTimeAsync(0)
  }

  async expire() {
    await this.workspace.server.request(async () => ({ kind: "expired" }))
  }

  async setNetwork(hasNetwork: boolean) {
    this.hasNetwork = this.server.reachable = hasNetwork
    this.reportNetwork?.(hasNetwork)
    await jest.advanceTimersByTimeAsync(0)
  }
}
