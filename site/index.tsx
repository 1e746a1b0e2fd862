import { registerRootComponent } from "expo"
import { firebaseProject } from "@/config"
import { openFirebase } from "@/services/hosted/firebase"
import { hostedService } from "@/services/hosted/hostedService"
import { browserPersistence } from "@/services/hosted/persistence"
import { launchSite } from "./launchSite"
import { SiteRoot } from "./SiteRoot"

const launching = launchSite(
  hostedService(() => openFirebase(firebaseProject(), browserPersistence())),
)

registerRootComponent(() => <SiteRoot launching={launching} />)
