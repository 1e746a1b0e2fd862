import { Refusal } from "@domain/refusal"

/** Expo writes these into the bundle at build time. None is a secret. */
const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_SITE_URL: process.env.EXPO_PUBLIC_SITE_URL,
}

function required(setting: keyof typeof SETTINGS): string {
  const value: string | undefined = SETTINGS[setting]
  if (value) return value
  throw new Refusal(`The setting ${setting} is missing`, { reason: "notConfigured", setting })
}

function optionalLink(setting: string | undefined): string | undefined {
  return setting?.trim() || undefined
}

export const hostedSiteUrl: string | undefined = SETTINGS.EXPO_PUBLIC_SITE_URL

/** The operator's own pages and the app's store pages. A link shows only where its setting is given. */
export const OPERATOR_LINKS: Record<
  "privacy" | "imprint" | "appStore" | "playStore",
  string | undefined
> = {
  privacy: optionalLink(process.env.EXPO_PUBLIC_PRIVACY_URL),
  imprint: optionalLink(process.env.EXPO_PUBLIC_IMPRINT_URL),
  appStore: optionalLink(process.env.EXPO_PUBLIC_APP_STORE_URL),
  playStore: optionalLink(process.env.EXPO_PUBLIC_PLAY_STORE_URL),
}

export function firebaseProject(): { apiKey: string; projectId: string } {
  return {
    apiKey: required("EXPO_PUBLIC_FIREBASE_API_KEY"),
    projectId: required("EXPO_PUBLIC_FIREBASE_PROJECT_ID"),
  }
}
