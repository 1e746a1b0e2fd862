import path from "node:path"

export const ROOT = path.join(__dirname, "../..")

/** Git ignores it. */
export const SCRATCH = path.join(ROOT, ".cache")

/** What `npm run dev` keeps between runs. */
export const DATA = path.join(SCRATCH, "data")
