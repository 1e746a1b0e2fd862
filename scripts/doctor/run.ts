import { parseArgs } from "node:util"
import { runMain } from "@dev/stack/child"
import { diagnose } from "./diagnose"
import { operatorSettings } from "./operatorSettings"

runMain(async () => {
  const { project } = parseArgs({ options: { project: { type: "string" } } }).values
  const findings = await diagnose(operatorSettings(project))
  for (const { part, line } of findings) console.log(`${part.padEnd(12)} ${line}`)
  process.exitCode = findings.some(({ state }) => state === "broken") ? 1 : 0
})
