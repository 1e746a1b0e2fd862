import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { $wrappingRow, sizes, spacing } from "@/theme"
import type { Story } from "@/utils/stories"
import { PictureView } from "../pictures/PictureView"
import { Caption } from "../Text"

const LONE_PICTURE_HEIGHT = 168

/** Each of a story's pictures once, with its channels where not all have it. */
export function StoryPictures({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation()
  const pictures = new Map(
    story.flatMap(({ mediaUrls, media }) =>
      mediaUrls.map((url, index) => [url, media[index]] as const),
    ),
  )
  if (pictures.size === 0) return null
  return (
    <View style={$pictures}>
      {[...pictures].map(([url, media]) => {
        const channels = story
          .filter(({ mediaUrls }) => mediaUrls.includes(url))
          .map(({ channel }) => channel)
        return (
          <View key={url} style={$picture}>
            <PictureView
              uri={media?.smallUrl ?? url}
              media={media}
              height={pictures.size === 1 ? LONE_PICTURE_HEIGHT : sizes.picture}
            />
            <Caption
              parts={[
                channels.length < story.length &&
                  t("story.onlyOn", { channels: channels.join(", ") }),
              ]}
            />
          </View>
        )
      })}
    </View>
  )
}

const $pictures: ViewStyle = { ...$wrappingRow, alignItems: "flex-start" }
const $picture: ViewStyle = { gap: spacing.xs, maxWidth: "100%" }
