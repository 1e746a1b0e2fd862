import { connectAuthEmulator, type Persistence } from "firebase/auth"
import { connectFirestoreEmulator } from "firebase/firestore"
import { connectFunctionsEmulator } from "firebase/functions"
import { openFirebase } from "@/services/hosted/firebase"
import { hostedService, type HostedService } from "@/services/hosted/hostedService"
import { addressesAt, EMULATOR_PORTS, PROJECT_ID } from "../addresses"

/** The hosted service, on the emulators of the computer at `host`. */
export function emulatedHosted(host: string, persistence: Persistence): HostedService {
  const addresses = addressesAt(host)
  return hostedService(() => {
    const firebase = openFirebase({ apiKey: "emulator", projectId: PROJECT_ID }, persistence)
    const authUrl = `http://${host}:${EMULATOR_PORTS.auth}`
    connectAuthEmulator(firebase.auth, authUrl, { disableWarnings: true })
    connectFirestoreEmulator(firebase.firestore, host, EMULATOR_PORTS.firestore)
    connectFunctionsEmulator(firebase.functions, host, EMULATOR_PORTS.functions)
    return { ...firebase, functionsUrl: addresses.functions }
  }, addresses.site)
}
