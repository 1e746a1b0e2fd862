import { spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { setTimeout } from "node:timers/promises"
import { findProgram } from "@dev/stack/prerequisites"
import { listen } from "@dev/standIns/listen"

interface Program {
  /** For its files; removed afterwards. */
  folder: string
  /** Starts it as a server, and waits until this address answers. */
  serve: (args: string[], readyAt: string) => Promise<void>
}

export async function freePort() {
  const { url, close } = await listen(() => {})
  await close()
  return new URL(url).port
}

/** Tries until `read` gives something, for a minute at most. */
export async function eventually<Result>(read: () => Promise<Result | undefined | false>) {
  for (let tries = 0; tries < 300; tries++) {
    const result = await read()
    if (result) return result
    await setTimeout(200)
  }
  throw new Error(`Nothing came of ${String(read)}`)
}

/** Tests against a real program, which are skipped where it isn't installed. */
export function describeProgram(name: string, define: (program: Program) => void) {
  const isInstalled = Boolean(findProgram(name))
  if (!isInstalled) process.stdout.write(`Skipped: there is no "${name}" on PATH.\n`)
  const stops: (() => Promise<unknown>)[] = []
  const program: Program = {
    folder: "",
    async serve(args, readyAt) {
      const child = spawn(name, args, { cwd: program.folder, stdio: ["ignore", "ignore", "pipe"] })
      let log = ""
      child.stderr.on("data", (chunk) => (log = (log + chunk).slice(-2000)))
      const ended = once(child, "exit")
      stops.push(() => (child.kill(), ended))
      await eventually(async () => {
        if (child.exitCode !== null) throw new Error(`${name} ended:\n${log}`)
        return (await fetch(readyAt).catch(() => undefined))?.ok
      })
    },
  }
  const suite = isInstalled ? describe : describe.skip
  suite(name, () => {
    beforeAll(() => void (program.folder = mkdtempSync(path.join(tmpdir(), `${name}-`))))
    afterAll(async () => {
      await Promise.all(stops.map((stop) => stop()))
      rmSync(program.folder, { recursive: true })
    })
    define(program)
  })
}
