const { readdirSync } = require("node:fs")
const expo = require("eslint-config-expo/flat")
const { defineConfig, globalIgnores } = require("eslint/config")

const TESTS = ["test/**", "**/*.test.{ts,tsx}"]

/** Which folders each folder must not import. */
const FORBIDDEN = {
  domain: ["app", "functions", "site", "dev", "test", "scripts"],
  app: ["functions", "site", "dev", "test", "scripts"],
  functions: ["app", "site", "dev", "test", "scripts"],
  "app/models": ["app/services", "app/hooks", "app/i18n"],
  "app/i18n": ["app/services", "app/hooks"],
  "app/services": ["app/hooks", "app/components", "app/screens"],
  site: ["app/screens", "app/navigators", "functions", "dev", "test", "scripts"],
}

/** The server's folders from the top down. None imports from a layer above its own. */
const SERVER_LAYERS = [
  ["index.ts", "entry"],
  ["operations"],
  ["agent", "publishing"],
  ["drafts", "channels", "pictures", "figures", "accounts", "feed", "push"],
  ["platform"],
].map((layer) => layer.map((name) => `functions/src/${name}`))

const unlisted = readdirSync(`${__dirname}/functions/src`).filter(
  (name) => !name.startsWith(".") && !SERVER_LAYERS.flat().includes(`functions/src/${name}`),
)
if (unlisted.length > 0) throw new Error(`Add ${unlisted} to SERVER_LAYERS in eslint.config.js`)

const ZONES = [
  ...Object.entries(FORBIDDEN).map(([target, from]) => ({ target, from })),
  ...SERVER_LAYERS.slice(1).map((target, above) => ({
    target,
    from: SERVER_LAYERS.slice(0, above + 1).flat(),
  })),
]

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
      "import/no-restricted-paths": ["error", { zones: ZONES }],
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
    ignores: ["functions/src/platform/{store,migrations}/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "CallExpression[callee.property.name='collection'][arguments.length=1]",
          message: "Use privateCollection, which takes the collection's schema.",
        },
      ],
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
    files: ["dev/standIns/model/**"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@functions/|^@domain/(?!values$|stats$|utils/)",
              allowTypeImports: true,
              message:
                "The stand-in model must not share production's text rules and their blind spots.",
            },
          ],
        },
      ],
    },
  },
  {
    // These run on Node, where no bundler inlines the environment.
    files: ["{functions,dev,scripts,test}/**"],
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
])
