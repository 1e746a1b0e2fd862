import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"
import { firebaseProject, hostedSiteUrl } from "@/config"
import { launch } from "@/launch"
import { Root } from "@/Root"
import { openFirebase } from "@/services/hosted/firebase"
import { hostedService } from "@/services/hosted/hostedService"
import { phonePersistence } from "@/services/hosted/persistence"
import { phoneServices } from "@/services/phoneServices"

void preventAutoHideAsync()

const hosted = hostedService(
  () => openFirebase(firebaseProject(), phonePersistence()),
  hostedSiteUrl,
)
const launching = launch(phoneServices(hosted))

registerRootComponent(() => <Root launching={launching} />)
