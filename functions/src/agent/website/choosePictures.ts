import { later, SECOND_MS } from "@domain/utils/days"
import { judgeWebsitePicture } from "@functions/pictures/importWebsitePicture"
import type { AgentRun } from "../run/AgentRun"
import type { Memory } from "../run/memory"
import type { PagePicture } from "./pagePictures"

const MOST_PICTURES = 30
/** First drafts shouldn't wait for a whole gallery. The rest is judged at the next readings. */
const JUDGED = { atOnce: 4, forMs: 10 * SECOND_MS }

/** The pages take turns, so that one gallery doesn't fill the list. */
function bestPictures(pages: PagePicture[][]): PagePicture[] {
  return pages
    .flatMap((pictures) => [...pictures.entries()])
    .sort(([one], [other]) => one - other)
    .map(([, picture]) => picture)
    .filter(({ url }, index, all) => all.findIndex((other) => other.url === url) === index)
    .slice(0, MOST_PICTURES)
}

/** The pages' pictures that suit a post. Each address is loaded for that only once. */
export async function choosePictures(
  { runtime, memory }: AgentRun,
  pages: PagePicture[][],
): Promise<Pick<Memory, "pictures" | "judgedPictures">> {
  const found = bestPictures(pages)
  const judged = memory.judgedPictures.filter(({ url }) => found.some((one) => one.url === url))
  const unjudged = found.filter(({ url }) => !judged.some((one) => one.url === url))
  const until = later(runtime.now(), JUDGED.forMs)
  while (unjudged.length > 0 && runtime.now() < until) {
    const judging = unjudged.splice(0, JUDGED.atOnce).map(async ({ url }) => {
      const suits = await judgeWebsitePicture(runtime, url)
      if (suits !== undefined) judged.push({ url, suits })
    })
    await Promise.all(judging)
  }
  const pictures = found.filter(({ url }) => judged.some((one) => one.url === url && one.suits))
  return { pictures, judgedPictures: judged }
}
