const expoTransformer = require("@expo/metro-config/babel-transformer")

/**
 * Imports of these packages that the app never reaches. Expo's own tree shaking keeps them, and has
 * crashed release builds that use Reanimated.
 */
const UNUSED_IMPORTS = {
  // It loads English by itself.
  zod: /\/locales\/index\.js$/,
  // For the regular expressions of pipelines. The app has only queries.
  "@firebase/firestore": /^re2js$/,
}

const dropImports = (unused) => ({
  visitor: {
    "ImportDeclaration|ExportNamedDeclaration"(declaration) {
      if (unused.test(declaration.node.source?.value ?? "")) declaration.remove()
    },
  },
})

module.exports = {
  ...expoTransformer,
  transform({ plugins = [], ...file }) {
    const dropping = Object.entries(UNUSED_IMPORTS)
      .filter(([name]) => file.filename.includes(`node_modules/${name}/`))
      .map(([, unused]) => dropImports(unused))
    return expoTransformer.transform({ ...file, plugins: [...plugins, ...dropping] })
  },
}
