const { availableParallelism } = require("node:os")
const onPhone = require("./test/app/jestProject")

const shared = {
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/app/$1",
    "^@domain/(.*)$": "<rootDir>/domain/$1",
    "^@functions/(.*)$": "<rootDir>/functions/src/$1",
    "^@dev/(.*)$": "<rootDir>/dev/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/dist/", "<rootDir>/dev/stack/dist/", "<rootDir>/.cache/"],
}

const onNode = (displayName, folders) => ({
  displayName,
  testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.ts`),
  transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  // These ship ES modules only.
  transformIgnorePatterns: ["/node_modules/(?!jose/|encoding-sniffer/|@exodus/bytes/)"],
})

module.exports = {
  testTimeout: 180_000,
  // Jest would leave one of two cores idle.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    onNode("unit", ["domain", "functions/src", "site", "dev", "scripts", "test/fuzz"]),
    onNode("server", ["test/functions", "test/rules"]),
    onNode("real", ["test/real"]),
    onNode("release", ["test/release"]),
    onPhone("ios"),
    onPhone("android"),
  ].map((project) => ({ ...shared, ...project })),
}
