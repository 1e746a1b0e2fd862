import "./i18n"
import { autorun, observable, runInAction } from "mobx"
import { getSnapshot } from "mobx-state-tree"
import { currentLanguage, setLanguage } from "@/i18n"
import { LanguageStore } from "@/models/LanguageStore"
import { type Identity, SessionStore } from "@/models/SessionStore"
import type { HostedService } from "@/services/hosted/hostedService"
import { ListCache } from "@/services/lists/ListCache"
import { watchNetwork } from "@/services/network/watchNetwork"
import type { Connection } from "@/services/server/connection"
import { Server } from "@/services/server/Server"
import { persistStores } from "@/services/storage/persistStores"
import { ScopedStorage } from "@/services/storage/ScopedStorage"

interface SiteSession {
  identity: Identity
  connection: Connection
  server: Server
}

/** The site's session. Unlike the app it saves no lists, since the computer may be a shared one. */
export class Site {
  readonly session = SessionStore.create()
  readonly language = LanguageStore.create()
  /** Whether the last session ended because its account was deleted. */
  accountDeleted = false
  private readonly current = observable.box<SiteSession | undefined>(undefined, { deep: false })

  constructor(readonly hosted: HostedService) {}

  get signedIn(): SiteSession | undefined {
    return this.current.get()
  }

  enter(identity: Identity): void {
    const connection = this.hosted.connect(identity)
    const server = new Server(connection, new ListCache(), watchNetwork, () => this.signOut())
    this.session.begin(identity)
    runInAction(() => this.current.set({ identity, connection, server }))
  }

  signOut({ accountDeleted = false } = {}): void {
    this.accountDeleted = accountDeleted
    this.signedIn?.server.close()
    void this.signedIn?.connection.signOut()
    this.session.end()
    runInAction(() => this.current.set(undefined))
  }
}

export async function launchSite(hosted: HostedService): Promise<Site> {
  const site = new Site(hosted)
  const { session, language } = site
  await persistStores(new ScopedStorage(), { session, language })
  autorun(() => {
    setLanguage(language.locale)
    document.documentElement.lang = currentLanguage()
  })
  const { identity } = getSnapshot(session)
  if (identity) site.enter(identity)
  return site
}
