const expo = require("eslint-config-expo/flat")
const { defineConfig, globalIgnores } = require("eslint/config")

const TESTS = ["test/**", "**/*.test.{ts,tsx}"]

/** Which folders each folder must not import. */
const FORBIDDEN = {
  domain: ["app", "functions", "site", "dev", "test", "scripts"],
  app: ["functions", "site", "dev", "test", "scripts"],
  functions: ["app", "site", "dev", "test", "scripts"],
  site: ["functions", "dev", "test", "scripts"],
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/lib/", "**/.expo/", "**/.cache/", "test-results/"]),
  expo,
  {
    settings: {
      "import/ignore": ["node_modules"],
      "import/resolver": { typescript: { project: "tsconfig.json" } },
    },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // tsc checks these, without parsing every library a second time.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: Object.entries(FORBIDDEN).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ["{app,domain,functions,site}/**"],
    ignores: TESTS,
    rules: { "no-console": ["error", { allow: ["warn", "error"] }] },
  },
  {
    files: ["{app,site}/**"],
    ignores: ["app/services/**", ...TESTS],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [{ regex: "^(firebase|apisauce)(/|$)", message: "Only services talk to it." }],
        },
      ],
    },
  },
  {
    files: ["functions/src/**"],
    ignores: ["functions/src/runtime/store.ts"],
    rules: {
      "no-restricted-properties": [
        "error",
        ...["where", "orderBy"].map((property) => ({
          property,
          message: "Use store.query, where the tests check for an index.",
        })),
      ],
    },
  },
  {
    // These run on Node, where no bundler inlines the environment.
    files: ["{functions,dev,scripts,test}/**"],
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
])
