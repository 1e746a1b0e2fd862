import { execFileSync } from "node:child_process"
import { readdirSync, readFileSync } from "node:fs"
import { isBuiltin } from "node:module"
import path from "node:path"
import { EMULATOR_ENVIRONMENT, PROJECT_ID } from "@dev/addresses"
import { BUSINESSES } from "@dev/seed/businesses"
import { TEST_LOGIN } from "@dev/testLogin"
import { OPERATION_NAMES } from "@domain/operations"
import { SECRET_NAMES } from "@functions/platform/settings"
import { dependencies } from "../../functions/package.json"
import { BUNDLED_PACKAGES } from "../../scripts/functionsBundle"

// These tests read what `npm run build` has made.

const CLIENTS = [
  "dist/_expo/static/js/ios",
  "dist/_expo/static/js/android",
  "site/dist/_expo/static/js/web",
]
const FUNCTIONS = "functions/lib"

const ONLY_IN_DEV = [
  TEST_LOGIN.email,
  TEST_LOGIN.password,
  PROJECT_ID,
  ...BUSINESSES.map(({ name }) => name.en),
  "New draft now",
  "storesThen504",
]

function read(folder: string) {
  return readdirSync(folder)
    .map((file) => readFileSync(path.join(folder, file), "latin1"))
    .join("\n")
}

function foundIn(folder: string, wanted: readonly string[]) {
  const bundle = read(folder)
  // Shows that a text can be found in this bundle at all.
  expect(bundle.includes("approveDraft")).toBe(true)
  return wanted.filter((text) => bundle.includes(text))
}

test.each([...CLIENTS, FUNCTIONS])("%s holds no stand-in and no test login", (folder) => {
  expect(foundIn(folder, ONLY_IN_DEV)).toEqual([])
})

test.each(CLIENTS)("%s reads no secret", (folder) => {
  expect(foundIn(folder, SECRET_NAMES)).toEqual([])
})

test("the functions bundle needs exactly the packages that its folder declares", () => {
  const required = [
    ...read(FUNCTIONS).matchAll(
      /(?:require(?:\.resolve)?|import)\(\s*["`](?!\.)((?:@[^/]+\/)?[^/"]+)/g,
    ),
  ]
  const packages = new Set(required.map(([, name]) => name).filter((name) => !isBuiltin(name)))
  expect([...packages, ...BUNDLED_PACKAGES].sort()).toEqual(Object.keys(dependencies).sort())
})

function deployedEndpoints() {
  const script = `JSON.stringify(Object.entries(require("./${FUNCTIONS}")).map(([name, f]) => [name, f.__endpoint]))`
  const env = { ...EMULATOR_ENVIRONMENT, GCLOUD_PROJECT: PROJECT_ID }
  const printed = execFileSync(process.execPath, ["--print", script], { env, encoding: "utf8" })
  return Object.fromEntries(JSON.parse(printed))
}

test("each lane is a function, and noteChange is deployed only with the own server", () => {
  const endpoints = deployedEndpoints()
  const lanes = ["runPublishingJob", "runAttendedJob", "runUnattendedJob"].map(
    (name) => endpoints[name],
  )
  expect(
    new Set(lanes.map((lane) => lane.eventTrigger.eventFilterPathPatterns.document)).size,
  ).toBe(3)
  expect(endpoints.runUnattendedJob.maxInstances).toBe(1)
  expect(endpoints.noteChange.omit).toBe('params.OWN_SERVER != "on"')
})

test("every function fits into ten CPUs, and binds only its own secrets", () => {
  const endpoints = deployedEndpoints()

  expect(Object.keys(endpoints)).toEqual(expect.arrayContaining(OPERATION_NAMES))
  for (const { maxInstances, availableMemoryMb } of Object.values(endpoints)) {
    expect(maxInstances).toBeGreaterThan(0)
    expect(maxInstances).toBeLessThanOrEqual(10)
    // More would come with a second CPU.
    expect(availableMemoryMb).toBeLessThanOrEqual(2048)
  }
  expect(endpoints.verifyCode.secretEnvironmentVariables).toEqual([{ key: "SERVER_SECRET" }])
  expect(endpoints.approveDraft.secretEnvironmentVariables).toEqual([])
})
