import { splitGraphemes } from "unicode-segmenter/grapheme"
import type { Picture, PosterLayout } from "@domain/picture"
import type { Project } from "@domain/project"
import { Refusal } from "@domain/refusal"
import type { Runtime } from "@functions/platform/runtime"
import { idByContent, storePicture } from "./storePicture"

const EMOJI = /(?![©®™])\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}/u
const OTHER_SCRIPT = /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/u
/** Without these, a keycap emoji is its digit. */
const INVISIBLE = /[\p{Cf}\p{Variation_Selector}\u20e3]|(?![\n\t])\p{Cc}/gu

/** Leaves out what the font lacks, which would show as boxes. */
function printable(text: string): string {
  return [...splitGraphemes(text.normalize())]
    .map((character) =>
      EMOJI.test(character) || OTHER_SCRIPT.test(character)
        ? " "
        : character.replace(INVISIBLE, ""),
    )
    .join("")
    .replace(/\s+/g, (gap) => (gap.includes("\n") ? "\n" : " "))
    .trim()
}

/** Sets the words and the business's name on its colour. The same poster is stored once. */
export async function createPoster(
  runtime: Runtime,
  uid: string,
  { id: projectId, name, color }: Pick<Project, "id" | "name" | "color">,
  typed: string,
  layout: PosterLayout = "plain",
): Promise<Picture> {
  const words = printable(typed)
  if (!/[\p{L}\p{N}]/u.test(words)) {
    throw new Refusal("A poster needs words", { reason: "emptyText", field: "words" })
  }
  // Loaded here, so that a job which makes no poster doesn't load sharp.
  const { drawPoster } = await import("./drawPoster")
  const copies = await drawPoster({
    words,
    name: printable(name).replaceAll("\n", " "),
    color,
    layout,
  })
  const entry = { projectId, alt: words, poster: { words, layout }, inLibrary: false }
  return storePicture(
    runtime,
    uid,
    { ...entry, id: idByContent(projectId, copies), origin: "poster" },
    copies,
  )
}
