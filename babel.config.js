module.exports = {
  presets: ["babel-preset-expo"],
  // So that metro.config.js can leave zod's unused languages out of a release.
  overrides: [
    {
      test: (file = "") => /zod.v4.locales.index/.test(file),
      presets: [["babel-preset-expo", { lazyImports: () => true }]],
    },
  ],
}
