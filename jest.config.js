const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/app/$1",
  "^@domain/(.*)$": "<rootDir>/domain/$1",
  "^@functions/(.*)$": "<rootDir>/functions/src/$1",
  "^@dev/(.*)$": "<rootDir>/dev/$1",
}
const modulePathIgnorePatterns = ["<rootDir>/dist/", "<rootDir>/.cache/"]

const onNode = {
  moduleNameMapper,
  modulePathIgnorePatterns,
  transform: { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  // jose ships ES modules only.
  transformIgnorePatterns: ["/node_modules/(?!jose/)"],
}

const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@?firebase",
  "@shopify/flash-list",
  "lucide-react-native",
  "mobx",
]

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/app/**/*.test.ts?(x)"],
  moduleNameMapper,
  modulePathIgnorePatterns,
  transform: {
    "\\.m?[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
  setupFilesAfterEnv: ["<rootDir>/test/app/phone.ts"],
})

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...onNode,
      displayName: "unit",
      testMatch: ["<rootDir>/{domain,functions/src,site,dev,scripts}/**/*.test.ts"],
    },
    {
      ...onNode,
      displayName: "server",
      testMatch: ["<rootDir>/test/{functions,rules}/**/*.test.ts"],
    },
    onPhone("ios"),
    onPhone("android"),
  ],
}
