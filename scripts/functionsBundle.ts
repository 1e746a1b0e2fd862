import { mkdir, writeFile } from "node:fs/promises"
import path from "node:path"
import { type BuildOptions, type OutputFile, transform } from "esbuild"
import { dependencies } from "../functions/package.json"

/** Every function loads these, and as packages they are over a hundred small files. */
export const BUNDLED_PACKAGES = ["@date-fns/tz", "date-fns", "zod"]

/** esbuild splits only ES modules, and the entry exports a computed set of names, as only CommonJS can. */
async function writeAsCommonJs({ path: file, text }: OutputFile): Promise<void> {
  const { code } = await transform(text, {
    format: "cjs",
    supported: { "dynamic-import": false },
    footer: path.basename(file) === "index.js" ? "module.exports = module.exports.default" : "",
  })
  await mkdir(path.dirname(file), { recursive: true })
  await writeFile(file, code)
}

/** Splits the server at each `import()`, so that a cold start parses only the code that it runs. */
export function functionsBundle(entry: string, outdir: string): BuildOptions {
  return {
    entryPoints: { index: entry },
    outdir,
    bundle: true,
    splitting: true,
    format: "esm",
    platform: "node",
    external: Object.keys(dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)),
    write: false,
    plugins: [
      {
        name: "write as CommonJS",
        setup: (build) =>
          build.onEnd(
            async ({ outputFiles = [] }) =>
              void (await Promise.all(outputFiles.map(writeAsCommonJs))),
          ),
      },
    ],
  }
}
