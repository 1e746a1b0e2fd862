import { registerRootComponent } from "expo"
import Constants from "expo-constants"
import { launch } from "@/launch"
import { Root } from "@/Root"
import { phonePersistence } from "@/services/hosted/persistence"
import { phoneServices } from "@/services/phoneServices"
import { LOOPBACK } from "../addresses"
import { emulatedHosted } from "./emulatedHosted"

// The emulators run on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? LOOPBACK
const services = phoneServices(emulatedHosted(host, phonePersistence()))
const { push } = services

const launching = launch({
  ...services,
  // The stand-in gateway reaches no phone. Without a token, the app announces drafts itself.
  push: { ...push, register: async () => ({ ...(await push.register()), token: "" }) },
})

registerRootComponent(() => <Root launching={launching} />)
