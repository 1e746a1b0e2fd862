import { existsSync, readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { preProcessFile } from "typescript"
import { findFolderCycle, type Import } from "./folderCycles"

const SERVER = "functions/src"

/** Type imports and dynamic ones count too. */
function importsOf(from: string): Import[] {
  return preProcessFile(readFileSync(from, "utf8")).importedFiles.flatMap(({ fileName }) => {
    const target = fileName.startsWith(".")
      ? path.join(path.dirname(from), fileName)
      : fileName.replace("@functions", SERVER)
    if (!target.startsWith(SERVER)) return []
    // Only a folder exists under a name without an extension.
    return { from, to: existsSync(target) ? `${target}/index` : target }
  })
}

const sources = readdirSync(SERVER, { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".ts") && !file.endsWith(".test.ts"))
  .map((file) => path.join(SERVER, file))
const cycle = findFolderCycle(sources.flatMap(importsOf))
if (cycle.length > 0) {
  console.error("These imports form a circle of folders:")
  for (const { from, to } of cycle) console.error(`  ${from} → ${to}`)
  process.exitCode = 1
}
