import { createFunctions } from "@functions/entry/createFunctions"
import { devDependencies } from "./dependencies"

export const dependencies = devDependencies(process.env)

export const functions = createFunctions({
  ...dependencies,
  ownServerOff: false,
  // The runner passes the secrets in the environment; a bound one would be looked up in the cloud.
  bindSecrets: () => [],
  // The emulator runs all triggers one after another, so waiting for one would hold up the rest.
  awaitTrigger: async (work) => void work.catch(console.error),
})
