import { execFileSync } from "node:child_process"
import path from "node:path"
import { z } from "zod"
import { bakery } from "@dev/trades/bakery"
import { modelClient } from "@functions/platform/model/modelClient"
import { PromptTooLong } from "@functions/platform/model/modelQuestion"
import { SECRET_NAMES, Settings } from "@functions/platform/settings"
import { checkModel } from "../../scripts/doctor/checkModel"
import { evaluate } from "../../scripts/eval/evaluate"
import { verdictOn } from "../../scripts/eval/verdict"
import { describeProgram, freePort } from "./programs"

const QUESTION = {
  name: "word",
  system: "Be brief.",
  prompt: "Go.",
  schema: z.object({ text: z.string() }),
}

describeProgram("llama-server", (llama) => {
  /** A token of this model is one byte. */
  async function serve(manner: "brief" | "rambling", context: number, fields = {}) {
    const [port, file] = [await freePort(), path.join(llama.folder, `${manner}-${context}.gguf`)]
    const script = path.join(__dirname, "../../dev/makeTinyModel.mjs")
    execFileSync(process.execPath, [script, file, ...(manner === "rambling" ? [manner] : [])])
    const url = `http://127.0.0.1:${port}`
    await llama.serve(
      [
        "-m",
        file,
        "--host",
        "127.0.0.1",
        "--port",
        port,
        "-t",
        "1",
        "-np",
        "1",
        "-c",
        String(context),
      ],
      `${url}/health`,
    )
    const values = {
      MODEL_URL: `${url}/v1`,
      MODEL_NAME: "tiny",
      MODEL_REQUEST: JSON.stringify({ seed: 1, ...fields }),
    }
    return new Settings((name) => values[name], SECRET_NAMES)
  }

  test("it enforces every schema, and its nonsense fails the evaluation", async () => {
    const trials = await evaluate(
      modelClient(await serve("brief", 16_384, { max_tokens: 8000 })),
      bakery,
    )

    expect(trials.filter(({ answer }) => !answer)).toEqual([])
    expect(new Set(trials.map(({ name }) => name))).toEqual(
      new Set([
        "strategy",
        "facts",
        "occasions",
        "ideas",
        "post",
        "news",
        "rewrite",
        "reply",
        "chat",
      ]),
    )
    expect(trials.every(({ effort }) => effort.inputTokens > 0 && effort.outputTokens > 0)).toBe(
      true,
    )
    expect(verdictOn(trials).passed).toBe(false)
  })

  test("a rambling model is stopped at the token cap", async () => {
    const ask = modelClient(await serve("rambling", 4096))
    await expect(ask(QUESTION)).rejects.toMatchObject({
      effort: { cutOff: true, outputTokens: 1024 },
    })
  })

  test("a full context is no outage, and the doctor names it", async () => {
    const settings = await serve("brief", 1024)
    await expect(
      modelClient(settings)({ ...QUESTION, prompt: "Brot ".repeat(300) }),
    ).rejects.toBeInstanceOf(PromptTooLong)
    expect((await checkModel(settings)).line).toMatch(/context is full.*-c 32768/)
  })
})
