import { existsSync } from "node:fs"
import { mkdir, readFile, writeFile } from "node:fs/promises"
import { createServer } from "node:https"
import path from "node:path"
import { generate } from "selfsigned"
import { LOCAL, LOOPBACK, PORTS } from "../addresses"
import { open } from "../standIns/listen"
import { SCRATCH } from "./folders"
import { forwardTo } from "./functionsFront"

const IP_ADDRESS_NAME = 7

/** Made once, so that a browser or a phone has to accept it only once. */
async function certificateFor(host: string): Promise<string> {
  const file = path.join(SCRATCH, `${host}.pem`)
  if (!existsSync(file)) {
    const altNames = [...new Set([LOOPBACK, host])].map(
      (ip) => ({ type: IP_ADDRESS_NAME, ip }) as const,
    )
    const made = await generate([{ name: "commonName", value: "Nodpost development" }], {
      algorithm: "sha256",
      extensions: [{ name: "subjectAltName", altNames }],
    })
    await mkdir(SCRATCH, { recursive: true })
    await writeFile(file, `${made.private}\n${made.cert}`, { mode: 0o600 })
  }
  return readFile(file, "utf8")
}

/** Puts https in front of the emulator's `api` function, as Google's front end does. */
export async function startOwnServer(lanHost?: string): Promise<void> {
  const pem = await certificateFor(lanHost ?? LOOPBACK)
  const server = createServer(
    { key: pem, cert: pem },
    forwardTo((route) => `${LOCAL.functions}/api${route}`),
  )
  await open(server, "https", { port: PORTS.ownServer, lanHost })
}
