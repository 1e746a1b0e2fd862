const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@?firebase",
  "lucide-react-native",
  "mobx",
]

/** The app's tests, as one of the two phones would run them. */
module.exports = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: "<rootDir>/test/app/environment.js",
  testMatch: ["<rootDir>/app/**/*.test.ts?(x)"],
  transform: {
    "\\.m?[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
  setupFilesAfterEnv: ["<rootDir>/test/app/setUp.ts"],
})
