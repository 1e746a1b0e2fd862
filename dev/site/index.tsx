import { registerRootComponent } from "expo"
import { browserPersistence } from "@/services/hosted/persistence"
import { launchSite } from "../../site/launchSite"
import { SiteRoot } from "../../site/SiteRoot"
import { emulatedHosted } from "../app/emulatedHosted"

const launching = launchSite(emulatedHosted(location.hostname, browserPersistence()))

registerRootComponent(() => <SiteRoot launching={launching} />)
