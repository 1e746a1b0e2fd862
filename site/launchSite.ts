import "./i18n"
import { autorun, observable, runInAction } from "mobx"
import { getSnapshot } from "mobx-state-tree"
import { LANGUAGE_PARAMETER } from "@domain/sitePages"
import { languageSchema } from "@domain/values"
import { currentLanguage, languageFor, setLanguage } from "@/i18n"
import { LanguageStore } from "@/models/LanguageStore"
import { type Identity, SessionStore } from "@/models/SessionStore"
import type { HostedService } from "@/services/hosted/hostedService"
import { ListCache } from "@/services/lists/ListCache"
import { watchNetwork } from "@/services/network/watchNetwork"
import type { Connection } from "@/services/server/connection"
import type { SessionEnd } from "@/services/server/outcome"
import { Server } from "@/services/server/Server"
import { persistStores } from "@/services/storage/persistStores"
import { ScopedStorage } from "@/services/storage/ScopedStorage"
import { goTo } from "./hooks/useRoute"
import { keptInput } from "./utils/keptInput"

interface SiteSession {
  identity: Identity
  connection: Connection
  server: Server
}

/** Why a session ended, where the first page has something to say about it. */
type SignOutReason = SessionEnd | "everywhere"

/** The site's session. Unlike the app it saves no lists, since the computer may be a shared one. */
export class Site {
  readonly session = SessionStore.create()
  readonly language = LanguageStore.create()
  readonly lastEnd = observable.box<SignOutReason | undefined>()
  private readonly current = observable.box<SiteSession | undefined>(undefined, { deep: false })

  constructor(readonly hosted: HostedService) {}

  get signedIn(): SiteSession | undefined {
    return this.current.get()
  }

  enter(identity: Identity): void {
    const connection = this.hosted.connect(identity)
    const server = new Server(connection, new ListCache(), watchNetwork, (end) => this.signOut(end))
    this.session.begin(identity)
    runInAction(() => this.current.set({ identity, connection, server }))
  }

  signOut(end?: SignOutReason): void {
    this.signedIn?.server.close()
    void this.signedIn?.connection.signOut()
    this.session.end()
    // Only an owner whose session ran out wants to come back to the same page.
    if (end !== "expired") goTo("start")
    runInAction(() => {
      this.current.set(undefined)
      this.lastEnd.set(end)
      keptInput.clear()
    })
  }
}

/** The language then leaves the address, so that a reload doesn't undo a later choice. */
function takeLanguageFromLink({ language }: Site): void {
  const address = new URL(location.href)
  const linked = languageSchema.safeParse(address.searchParams.get(LANGUAGE_PARAMETER)).data
  if (!linked) return
  if (linked !== languageFor(language.locale)) language.choose(linked)
  address.searchParams.delete(LANGUAGE_PARAMETER)
  history.replaceState(null, "", address)
}

export async function launchSite(hosted: HostedService): Promise<Site> {
  const site = new Site(hosted)
  const { session, language } = site
  await persistStores(new ScopedStorage(), { session, language })
  takeLanguageFromLink(site)
  autorun(() => {
    setLanguage(language.locale)
    document.documentElement.lang = currentLanguage()
  })
  const { identity } = getSnapshot(session)
  if (identity) site.enter(identity)
  return site
}
