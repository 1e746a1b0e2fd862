import { readFileSync } from "node:fs"
import path from "node:path"
import ts from "typescript"
import { findFileCycle, findFolderCycle, type Import } from "./cycles"

// ESLint's import/no-cycle knows no folders, and takes over a minute for the files.

const SERVER_SOURCE = /^functions\/src\/(?!.*\.test\.ts$)/
const TYPE_IMPORT = /^(?:import|export) type \{[^}]*\} from .*/gm

const { config } = ts.readConfigFile("tsconfig.json", ts.sys.readFile)
config.include.push("test")
const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, process.cwd())

/** Dynamic imports count too. */
function importsIn(file: string, code: string): Import[] {
  return ts.preProcessFile(code).importedFiles.flatMap(({ fileName }) => {
    const target = ts.resolveModuleName(fileName, file, options, ts.sys).resolvedModule
    if (!target || target.isExternalLibraryImport) return []
    return { from: path.relative(".", file), to: path.relative(".", target.resolvedFileName) }
  })
}

function report(what: string, cycle: Import[]): void {
  if (cycle.length === 0) return
  console.error(`These imports form a circle of ${what}:`)
  for (const { from, to } of cycle) console.error(`  ${from} → ${to}`)
  process.exitCode = 1
}

const sources = fileNames.map((file) => ({ file, code: readFileSync(file, "utf8") }))
const atRunTime = sources.flatMap(({ file, code }) =>
  importsIn(file, code.replace(TYPE_IMPORT, "")),
)
const onServer = sources
  .flatMap(({ file, code }) => importsIn(file, code))
  .filter(({ from, to }) => SERVER_SOURCE.test(from) && SERVER_SOURCE.test(to))
report("files", findFileCycle(atRunTime))
report("folders", findFolderCycle(onServer))
