import { execFileSync } from "node:child_process"
import { readFileSync } from "node:fs"
import { EXPO_ENVIRONMENT } from "@dev/stack/web"

const BUNDLE = ".cache/schemas.bundle.js"

test("bundled as for a store, zod runs without its other languages", () => {
  const options = "--platform android --dev false --entry-file test/release/schemasEntry.ts"
  execFileSync(
    "node_modules/.bin/expo",
    ["export:embed", ...options.split(" "), "--bundle-output", BUNDLE],
    // Expo would keep Jest's.
    { env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: undefined } },
  )
  expect(readFileSync(BUNDLE, "utf8").includes("Eingabe")).toBe(false)
  expect(execFileSync(process.execPath, [BUNDLE], { encoding: "utf8" })).toBe(
    "Invalid input: expected number, received undefined\n",
  )
})
