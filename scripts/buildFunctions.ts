import { rmSync } from "node:fs"
import { build } from "esbuild"
import { functionsBundle } from "./functionsBundle"

const FOLDER = "functions/lib"

rmSync(FOLDER, { recursive: true, force: true })
void build(functionsBundle("functions/src/index.ts", FOLDER))
