import { FUNCTIONS_REGION } from "@domain/operations"

export const LOOPBACK = "127.0.0.1"
export const PROJECT_ID = "demo-nodpost"

export const PORTS = { app: 8081, site: 8082, desk: 8025, ownServer: 8443 } as const

/** Stored channels and projects name these, so they stay the same from run to run. */
export const STAND_IN_PORTS = {
  mastodon: 8026,
  webhooks: 8027,
  websites: 8028,
  forum: 8029,
} as const

/** Answers once a stack with temporary data is ready. The journeys use no other stack. */
export const TEMPORARY_STACK_PORT = 8024

export const EMULATOR_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
} as const
export const FIRESTORE_SOCKET_PORT = 9150
/** Where the Functions emulator listens while `startFunctionsFront` has its usual port. */
export const INNER_FUNCTIONS_PORT = 5002

export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${EMULATOR_PORTS.firestore}`,
  // firebase-admin would look for Google's cloud around it.
  METADATA_SERVER_DETECTION: "none",
}

export type Addresses = Record<keyof typeof PORTS | "functions", string>

export function addressesAt(host: string): Addresses {
  return {
    app: `http://${host}:${PORTS.app}`,
    site: `http://${host}:${PORTS.site}`,
    desk: `http://${host}:${PORTS.desk}`,
    ownServer: `https://${host}:${PORTS.ownServer}`,
    functions: `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  }
}

export const LOCAL = addressesAt(LOOPBACK)
