import type { CSSProperties, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Picture } from "@domain/picture"
import { Tag, Text, Touchable } from "@/components"
import { $stack, colors, radii, spacing } from "@/theme"

interface PictureGridProps {
  pictures: Picture[]
  onOpen: (pictureId: string) => void
}

export function PictureGrid({ pictures, onOpen }: PictureGridProps): ReactNode {
  const { t } = useTranslation("site")
  return (
    <div style={$grid}>
      {pictures.map(({ id, smallUrl, alt, inLibrary, agentMayUse }) => {
        const isBarred = inLibrary && !agentMayUse
        return (
          <Touchable key={id} onPress={() => onOpen(id)} style={$stack}>
            <img
              src={smallUrl}
              alt=""
              loading="lazy"
              style={{ ...$tile, ...(isBarred && $dimmed) }}
            />
            <Text variant="small" tone={alt ? "plain" : "secondary"} numberOfLines={2}>
              {alt || t("pictures.undescribed")}
            </Text>
            {isBarred && (
              <View style={$badge}>
                <Tag label={t("pictures.barred")} />
              </View>
            )}
          </Touchable>
        )
      })}
    </div>
  )
}

const $grid: CSSProperties = {
  display: "grid",
  gridTemplateColumns: "repeat(auto-fill, minmax(8.25em, 1fr))",
  gap: `${spacing.lg}px ${spacing.md}px`,
}

const $tile: CSSProperties = {
  width: "100%",
  aspectRatio: 1,
  objectFit: "cover",
  borderRadius: radii.card,
  backgroundColor: colors.field,
}

const $dimmed: CSSProperties = { opacity: 0.4 }

const $badge: ViewStyle = {
  position: "absolute",
  top: spacing.sm,
  left: spacing.sm,
  borderRadius: radii.button,
  backgroundColor: colors.ground,
}
