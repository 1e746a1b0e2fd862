import path from "node:path"

export const ROOT = path.join(__dirname, "../..")

/** All that the dev stack writes. Git ignores it. */
export const SCRATCH = path.join(ROOT, ".cache")
