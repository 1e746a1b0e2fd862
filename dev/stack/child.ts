import { type ChildProcess, spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"
import { stripVTControlCharacters } from "node:util"
import { SetUpProblem } from "./prerequisites"

const REMEMBERED_LINES = 30

interface ChildOptions {
  cwd: string
  env: Record<string, string | undefined>
  /** The line of its output that says it is ready. Without one, it is ready once it ends well. */
  readyOn?: RegExp
  /** The lines to pass on to the terminal once it is ready. */
  show?: RegExp
}

const running = new Set<() => Promise<unknown>>()
let lastStep = (): Promise<void> => Promise.resolve()
let leaving: Promise<void> | undefined

/** Starts a program and settles when it is ready. `stopChildren` ends it. */
export function startChild(program: string, args: string[], options: ChildOptions): Promise<void> {
  const { cwd, env, readyOn, show } = options
  if (leaving) return Promise.reject(new Error("Interrupted"))
  // In a group of its own, so that Ctrl-C reaches it once: a second signal orphans the emulators.
  const child = spawn(program, args, { cwd, env: { ...process.env, ...env }, detached: true })
  const ended = once(child, "exit")
  const stop = (): Promise<unknown> => {
    child.kill("SIGTERM")
    return ended
  }
  running.add(stop)
  stopWhenKilled(child)

  return new Promise((resolve, reject) => {
    let ready = false
    let lines: string[] = []
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (coloured) => {
        const line = stripVTControlCharacters(coloured)
        lines = [...lines.slice(-REMEMBERED_LINES), line]
        if (ready && show?.test(line)) console.log(line)
        ready ||= readyOn?.test(line) ?? false
        if (ready) resolve()
      })
    }
    ended.then(([code]) => {
      const unasked = running.delete(stop)
      const report = `${program} ${args[0]} ended with code ${code}:\n${lines.join("\n")}`
      if (ready && unasked) console.error(report)
      if (!readyOn && code === 0) resolve()
      else reject(new Error(report))
    }, reject)
  })
}

/** A killed runner can't stop a child, which would keep its ports. This waits for the runner's end. */
function stopWhenKilled(child: ChildProcess): void {
  const guard = spawn("sh", ["-c", `read line; kill ${child.pid}`], {
    detached: true,
    stdio: ["pipe", "ignore", "ignore"],
  })
  child.on("exit", () => guard.kill())
}

/** Sets what to do before leaving, while the children still run. */
export function beforeExit(step: () => Promise<void>): void {
  lastStep = step
}

async function stopChildren(): Promise<void> {
  const stops = [...running]
  running.clear()
  await Promise.allSettled(stops.map((stop) => stop()))
}

/** Ends this process, after its children. */
export function exitAfterChildren(exitCode: number): void {
  leaving ??= lastStep()
    .then(stopChildren)
    .then(() => process.exit(exitCode))
}

/** Runs a script that starts children, and leaves none behind however it ends. */
export function runMain(main: () => Promise<void>): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => exitAfterChildren(130))
  // A crash leaves no time to wait, but enough to tell them.
  process.on("exit", () => void stopChildren())
  main().catch((error: unknown) => {
    if (!leaving) console.error(error instanceof SetUpProblem ? error.message : error)
    exitAfterChildren(1)
  })
}
