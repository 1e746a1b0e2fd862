import { execFileSync } from "node:child_process"
import { existsSync, readFileSync } from "node:fs"
import path from "node:path"
import { parseEnv } from "node:util"
import { SECRET_NAMES, Settings } from "@functions/platform/settings"

const FUNCTIONS = path.join(__dirname, "../../functions")

function readEnvFile(name: string): object {
  const file = path.join(FUNCTIONS, name)
  return existsSync(file) ? parseEnv(readFileSync(file, "utf8")) : {}
}

function readSecrets(project: string): object {
  const read = (name: string): string =>
    execFileSync("firebase", ["functions:secrets:access", name, "--project", project], {
      encoding: "utf8",
    })
  return Object.fromEntries(
    SECRET_NAMES.filter((name) => !process.env[name]).map((name) => [name, read(name)]),
  )
}

/** The settings as a deploy would have them. The environment goes first, and a project adds its secrets. */
export function operatorSettings(project?: string): Settings {
  const values: Record<string, string | undefined> = {
    ...readEnvFile(".env"),
    ...(project && { ...readEnvFile(`.env.${project}`), ...readSecrets(project) }),
    ...process.env,
  }
  return new Settings((name) => values[name], SECRET_NAMES)
}
