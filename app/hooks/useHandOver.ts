import { setStringAsync } from "expo-clipboard"
import { t } from "i18next"
import type { Draft } from "@domain/draft"
import { isWebLink } from "@/utils/links"
import { useNodpost } from "./contexts"
import { useObserved } from "./useObserved"
import { useSingleFlight } from "./useSingleFlight"

interface HandOver {
  /** What opens after the text is copied. */
  opens: "picture" | "link" | "shareSheet"
  /** How often it was shared, which is once for each picture. */
  shares: number
  busy: boolean
  /** Copies the text and hands over the picture at this index. */
  share: (index: number) => void
}

/** Passes an approved post on to the app in which its owner publishes it. */
export function useHandOver({ id, text, mediaUrls, sourcePost, channelUrl }: Draft): HandOver {
  const { services, state } = useNodpost()
  const { handOvers, toast } = state
  const shares = useObserved(() => handOvers.shares.get(id) ?? 0)
  const [busy, run] = useSingleFlight()
  const link = [sourcePost?.url, channelUrl].find((url) => url && isWebLink(url))

  function open(picture: string | undefined): Promise<unknown> {
    if (picture) return services.system.sharePicture(picture)
    return link ? services.system.openLink(link) : services.system.share(text)
  }

  function record(count: number): void {
    handOvers.setShares(id, count)
    handOvers.setQuestion(id, count > 0)
  }

  async function share(index: number): Promise<void> {
    handOvers.setSharing(index === 0)
    // First, since the system may end this app while the other one is open.
    record(index + 1)
    try {
      await setStringAsync(text)
      await open(mediaUrls[index])
    } catch (error) {
      console.warn("The hand-over failed", error)
      record(shares)
      toast.warn(t(mediaUrls[index] ? "handOver.pictureFailed" : "common.linkFailed"))
    }
    handOvers.setSharing(false)
  }

  const opens = mediaUrls.length > 0 ? "picture" : link ? "link" : "shareSheet"
  return { opens, shares, busy, share: (index) => run(() => share(index)) }
}
