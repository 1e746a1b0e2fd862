import { createFunctions } from "@functions/createFunctions"
import { devSurroundings } from "./surroundings"

export const surroundings = devSurroundings(process.env)

export const functions = createFunctions({
  ...surroundings,
  // The runner passes the secrets in the environment; a bound one would be looked up in the cloud.
  bindSecrets: () => [],
  // The emulator runs all triggers one after another, so waiting for one would hold up the rest.
  carry: async (work) => void work.catch(console.error),
})
