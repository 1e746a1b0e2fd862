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
    ...read(FUNCTIONS).matchAll(/(?:require|require\.resolve|import)\("((?:@[^/]+\/)?[^/"]+)/g),
  ]
  const packages = new Set(
    required.map(([, name]) => name).filter((name) => name !== "." && !isBuiltin(name)),
  )
  expect([...packages, ...BUNDLED_PACKAGES].sort()).toEqual(Object.keys(dependencies).sort())
})

function evaluate(script: string) {
  const env = { ...EMULATOR_ENVIRONMENT, GCLOUD_PROJECT: PROJECT_ID }
  const options = { env, cwd: FUNCTIONS, encoding: "utf8" } as const
  return JSON.parse(
    execFileSync(process.execPath, ["--print", `JSON.stringify(${script})`], options),
  )
}

test("every part of the functions bundle loads, and a cold start loads no heavy library", () => {
  const heavy = ["ai", "nodemailer", "sharp"]
  const loadedWith = (files: string[]) => {
    const loaded = evaluate(
      `(${JSON.stringify(files)}.map((file) => require("./" + file)), Object.keys(require.cache))`,
    )
    return heavy.filter((name) =>
      loaded.some((file: string) => file.includes(`/node_modules/${name}/`)),
    )
  }
  const parts = readdirSync(FUNCTIONS)
  expect(loadedWith(parts)).toEqual(heavy)
  expect(
    loadedWith(
      parts.filter((file) => /^(index|approveDraft|publishJob|createVisitHandler)\b/.test(file)),
    ),
  ).toEqual([])
})

test.each(CLIENTS)("%s holds neither zod's other languages nor re2js", (folder) => {
  expect(foundIn(folder, ["Ongeldige invoer", "RE2JSSyntaxException"])).toEqual([])
})

function deployedEndpoints() {
  return Object.fromEntries(
    evaluate(`Object.entries(require("./index")).map(([name, f]) => [name, f.__endpoint])`),
  )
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
