import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { lacksPicture } from "@domain/approval"
import type { Draft } from "@domain/draft"
import { splitText } from "@domain/fitText"
import { LONGEST_ALT, type Media, mediaId, MOST_PICTURES } from "@domain/picture"
import { Button, Hint, Sheet } from "@/components"
import { useForAll } from "@/components/draft/useForAll"
import { Camera, Info } from "@/components/icons"
import { PhotoSources } from "@/components/pictures/PhotoSources"
import { AddPhotoTile, PhotoTiles } from "@/components/pictures/PhotoTiles"
import { PictureRow } from "@/components/pictures/PictureRow"
import { UploadStatus } from "@/components/pictures/UploadStatus"
import type { EditedDraft } from "@/hooks/useEditedDraft"
import { useOnline } from "@/hooks/useOnline"
import { usePhotos } from "@/hooks/usePhotos"
import { type DraftChange, useRevision } from "@/hooks/useRevision"
import { useSheet } from "@/hooks/useSheet"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import { $stack, $wrappingRow } from "@/theme"
import { PictureSheet } from "./PictureSheet"

interface DraftPicturesProps {
  draft: EditedDraft
  /** Those that still wait. */
  siblings: Draft[]
  /** Further small buttons. */
  children: ReactNode
}

/** A waiting draft's pictures, and the ways to add, describe and remove them. */
export function DraftPictures({ draft, siblings, children }: DraftPicturesProps): ReactNode {
  const { t } = useTranslation()
  const online = useOnline()
  const photos = usePhotos({ kind: "draft", id: draft.id })
  const { revise } = useRevision(draft)
  const [attaching, attach] = useSingleFlight()
  const [sheet, open, close] = useSheet<"add" | "poster" | Media>()
  const ids = draft.media.map(mediaId)
  const count = draft.mediaUrls.length + photos.photos.length
  const lacksOne = count === 0 && lacksPicture(draft)
  const hasTiles = count > 0 || lacksOne
  const addPhoto = { disabled: !online, held: attaching, onPress: () => open("add") }

  // All get the same pictures, so by default that happens only where it takes none from a sibling.
  const givesWay = (media: Media): boolean =>
    ids.includes(mediaId(media)) || (typeof sheet !== "object" && media.poster !== undefined)
  const alike = siblings.every(
    ({ media }) => media.every(givesWay) && ids.every((id) => media.map(mediaId).includes(id)),
  )
  const [chosen, forAll] = useForAll<Draft>(
    { drafts: [draft], siblings },
    alike && sheet !== "poster",
  )

  async function attachPhotos(): Promise<void> {
    close()
    const added = (await photos.upload(draft.projectId))?.map(({ id }) => id)
    if (!added) return
    const alts = Object.fromEntries(added.map((id) => [id, firstDescription(draft)]))
    if (await revise(chosen, { pictureIds: [...new Set([...ids, ...added])], alts })) photos.clear()
  }

  async function change(pictures: DraftChange): Promise<boolean> {
    close()
    return revise(chosen, pictures)
  }

  return (
    <View style={$stack}>
      {lacksOne && (
        <Hint icon={Info} tone="plain" text={t("pictures.needed", { channel: draft.channel })} />
      )}
      {hasTiles && (
        <PictureRow
          mediaUrls={draft.mediaUrls}
          media={draft.media}
          onOpen={(index) => draft.media[index] && open(draft.media[index])}
        >
          <PhotoTiles {...photos} />
          {count < MOST_PICTURES && <AddPhotoTile {...addPhoto} />}
          {lacksOne && <AddPhotoTile poster disabled={!online} onPress={() => open("poster")} />}
        </PictureRow>
      )}
      <UploadStatus
        photos={photos}
        unsent={draft.hasUnsentPhoto && !attaching}
        onRetry={() => attach(attachPhotos)}
      />
      <View style={$wrappingRow}>
        {!hasTiles && (
          <Button {...addPhoto} variant="quiet" icon={Camera} label={t("pictures.add")} />
        )}
        {children}
      </View>
      {sheet === "add" && (
        <Sheet title={t("pictures.add")} onClose={close}>
          {forAll}
          <PhotoSources photos={photos} others={ids.length} onAdded={() => attach(attachPhotos)} />
        </Sheet>
      )}
      {sheet !== undefined && sheet !== "add" && (
        <PictureSheet
          draft={draft}
          media={sheet === "poster" ? undefined : sheet}
          onChange={change}
          onClose={close}
        >
          {forAll}
        </PictureSheet>
      )}
    </View>
  )
}

/** A new photo is described by the post's first sentence, until the owner says more. */
function firstDescription({ text }: Draft): string {
  const [sentence = ""] = splitText(text)
    .body.trim()
    .split(/(?<=\p{L}[.!?])\s|\n/u)
  return sentence.length <= LONGEST_ALT ? sentence : ""
}
