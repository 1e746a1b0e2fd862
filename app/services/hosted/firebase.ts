import { initializeApp, type FirebaseOptions } from "firebase/app"
import { initializeAuth, type Auth, type Persistence } from "firebase/auth"
import { getFirestore, setLogLevel, type Firestore } from "firebase/firestore"
import { getFunctions, type Functions } from "firebase/functions"
import { FUNCTIONS_REGION } from "@domain/operations"

export interface Firebase {
  auth: Auth
  firestore: Firestore
  functions: Functions
  functionsUrl: string
}

export function openFirebase(project: FirebaseOptions, persistence: Persistence): Firebase {
  const app = initializeApp(project)
  // Firestore logs each lost connection as an error. For a phone that is an ordinary state.
  setLogLevel("silent")
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${project.projectId}.cloudfunctions.net`,
  }
}
