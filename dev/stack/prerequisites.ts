import { once } from "node:events"
import { existsSync } from "node:fs"
import { createServer } from "node:net"
import path from "node:path"
import { LOOPBACK } from "../addresses"

const PROGRAMS = { java: "Java", firebase: "The Firebase CLI" }

/** Something that the person at the terminal can put right, told in one line. */
export class SetUpProblem extends Error {}

export function findProgram(name: string): string | undefined {
  const folders: string[] = process.env.PATH?.split(path.delimiter) ?? []
  return folders.map((folder) => path.join(folder, name)).find((file) => existsSync(file))
}

export function requirePrograms(): void {
  for (const [program, name] of Object.entries(PROGRAMS)) {
    if (!findProgram(program)) {
      throw new SetUpProblem(
        `${name} is missing: there is no "${program}" on PATH. See the README.`,
      )
    }
  }
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, LOOPBACK)
    await once(server, "listening").catch(() => {
      throw new SetUpProblem(`Port ${port} is busy. Is the dev stack running already?`)
    })
    await once(server.close(), "close")
  }
}
