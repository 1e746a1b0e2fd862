import { writeFileSync } from "node:fs"
import { parseArgs } from "node:util"
import { runMain } from "@dev/stack/child"
import { SetUpProblem } from "@dev/stack/prerequisites"
import { TRADES } from "@dev/trades"
import { Refusal } from "@domain/refusal"
import { modelClient } from "@functions/platform/model/modelClient"
import { ModelDown } from "@functions/platform/model/modelQuestion"
import { operatorSettings } from "../doctor/operatorSettings"
import { evaluate } from "./evaluate"
import { reportPage } from "./reportPage"
import type { Trial } from "./trial"
import { verdictOn } from "./verdict"

const PAGE = "eval.html"

async function main(): Promise<void> {
  const { project } = parseArgs({ options: { project: { type: "string" } } }).values
  const settings = operatorSettings(project)
  const ask = modelClient(settings)
  const trials = new Map<string, Trial[]>()
  for (const trade of TRADES) {
    console.log(`${trials.size + 1} of ${TRADES.length}: ${trade.name}`)
    trials.set(trade.name, await evaluate(ask, trade))
  }
  const { lines, passed } = verdictOn([...trials.values()].flat())
  writeFileSync(PAGE, reportPage(settings.required("MODEL_NAME"), lines, trials))
  console.log(["", ...lines, `Read its texts in ${PAGE}.`].join("\n"))
  process.exitCode = passed ? 0 : 1
}

runMain(() =>
  main().catch((error: unknown) => {
    const isSetUp = error instanceof ModelDown || error instanceof Refusal
    throw isSetUp ? new SetUpProblem(`${error.message}\nnpm run doctor names the remedy.`) : error
  }),
)
