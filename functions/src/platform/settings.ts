import { Refusal } from "@domain/refusal"

export const SECRET_NAMES = [
  "SERVER_SECRET",
  "SMTP_URL",
  "MODEL_KEY",
  "TRANSCRIBE_KEY",
  "PUSH_URL",
] as const
export type SecretName = (typeof SECRET_NAMES)[number]

export type SettingName =
  | SecretName
  | "MAIL_FROM"
  | "SITE_URL"
  | "SIGN_UP"
  | "OWN_SERVER"
  | "MODEL_URL"
  | "MODEL_NAME"
  | "MODEL_REQUEST"
  | "UNATTENDED_MODEL_CALLS"
  | "TRANSCRIBE_URL"
  | "TRANSCRIBE_MODEL"
  | "PUSH_TOPIC"

export type SettingSource = (name: SettingName) => string | undefined

/** Secret Manager stores no empty value, so this one stands for a secret that isn't needed. */
const UNSET = "none"

/** The operator's settings, as one function may see them. */
export class Settings {
  constructor(
    private readonly source: SettingSource,
    private readonly boundSecrets: readonly SecretName[],
  ) {}

  optional(name: SettingName): string | undefined {
    // Deployed, an unbound secret reads as empty. The emulator would hide that mistake.
    if (SECRET_NAMES.some((secret) => secret === name && !this.boundSecrets.includes(secret))) {
      throw new Error(`This function reads the secret ${name} without binding it`)
    }
    const value = this.source(name)?.trim()
    return value && value !== UNSET ? value : undefined
  }

  required(name: SettingName): string {
    const value = this.optional(name)
    if (value) return value
    throw new Refusal(`The setting ${name} is missing`, { reason: "notConfigured", setting: name })
  }
}
