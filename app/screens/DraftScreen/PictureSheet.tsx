import { type ReactNode, useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import type { Draft } from "@domain/draft"
import {
  LONGEST_ALT,
  LONGEST_POSTER_WORDS,
  type Media,
  mediaId,
  type Picture,
  type PosterLayout,
  posterLayoutSchema,
} from "@domain/picture"
import { Button, ErrorLine, Segments, Sheet } from "@/components"
import { DictatedField } from "@/components/dictation/DictatedField"
import { PictureView } from "@/components/pictures/PictureView"
import { useNodpost } from "@/hooks/contexts"
import { useOnline } from "@/hooks/useOnline"
import type { DraftChange } from "@/hooks/useRevision"
import { useSheetOperation } from "@/hooks/useSheetOperation"
import { useTapGuard } from "@/hooks/useTapGuard"
import { useTyped } from "@/hooks/useTyped"

const WHOLE_HEIGHT = 280

interface PictureSheetProps {
  draft: Draft
  /** Without one, the sheet makes a poster. */
  media?: Media
  /** Yields whether the draft took the change. */
  onChange: (change: DraftChange) => Promise<boolean>
  onClose: () => void
  /** Shown above the buttons. */
  children: ReactNode
}

function Whole({ uri, media }: { uri?: string; media?: Media }): ReactNode {
  if (!uri) return null
  return (
    <View style={$centered}>
      <PictureView key={uri} uri={uri} media={media} height={WHOLE_HEIGHT} />
    </View>
  )
}

const idsOf = (draft: Draft): string[] => draft.media.map(mediaId)
const urlOf = (draft: Draft, media: Media): string | undefined =>
  draft.mediaUrls[idsOf(draft).indexOf(mediaId(media))]

function Description({
  draft,
  media,
  onChange,
  children,
}: PictureSheetProps & { media: Media }): ReactNode {
  const { t } = useTranslation()
  const { forms } = useNodpost().state
  const id = mediaId(media)
  const alt = useTyped(`picture-${id}.alt`, media.alt)

  async function save(): Promise<void> {
    if (await onChange({ pictureIds: idsOf(draft), alts: { [id]: alt.value } }))
      forms.clear(`picture-${id}`)
  }

  return (
    <>
      <Whole uri={urlOf(draft, media)} media={media} />
      <DictatedField
        typed={alt}
        limit={LONGEST_ALT}
        label={t("pictures.description")}
        hint={t("pictures.descriptionHint")}
      />
      {children}
      <Button
        large
        variant="main"
        label={t("common.save")}
        disabled={!useOnline() || alt.value.trim().length > LONGEST_ALT || alt.value === media.alt}
        onPress={save}
      />
    </>
  )
}

function Poster({ draft, media, onChange, children }: PictureSheetProps): ReactNode {
  const { t } = useTranslation()
  const { forms } = useNodpost().state
  const online = useOnline()
  const makePoster = useSheetOperation("makePoster")
  const { busy } = makePoster.buttonState
  const words = useTyped(`poster-${draft.id}.words`, media?.poster?.words ?? draft.title)
  const [layout, setLayout] = useState(media?.poster?.layout ?? "plain")
  const [preview, setPreview] = useState<Picture>()

  const { length } = words.value.trim()
  const ready = online && length > 0 && length <= LONGEST_POSTER_WORDS

  async function draw(wanted: PosterLayout): Promise<Picture | undefined> {
    if (!ready) return undefined
    const made = await makePoster.run({
      projectId: draft.projectId,
      words: words.value,
      layout: wanted,
    })
    return made?.picture
  }

  const show = (wanted: PosterLayout): void =>
    void draw(wanted).then((made) => made && setPreview(made))
  const showFirst = useEffectEvent(() => media ?? show(layout))
  useEffect(() => void showFirst(), [])

  function choose(wanted: PosterLayout): void {
    if (busy) return
    setLayout(wanted)
    show(wanted)
  }

  async function save(): Promise<void> {
    const isCurrent =
      preview?.poster?.words === words.value.trim() && preview.poster.layout === layout
    const poster = isCurrent ? preview : await draw(layout)
    if (!poster) return
    const pictureIds = media
      ? idsOf(draft).map((id) => (id === mediaId(media) ? poster.id : id))
      : [...idsOf(draft), poster.id]
    if (await onChange({ pictureIds })) forms.clear(`poster-${draft.id}`)
  }

  return (
    <>
      <Whole uri={preview?.url ?? (media && urlOf(draft, media))} media={preview ?? media} />
      <Segments
        label={t("poster.layout")}
        values={posterLayoutSchema.options}
        chosen={layout}
        labelOf={(each) => t(`poster.layouts.${each}`)}
        onChoose={choose}
      />
      <DictatedField typed={words} limit={LONGEST_POSTER_WORDS} label={t("poster.words")} />
      <ErrorLine text={makePoster.problem} />
      {children}
      <Button
        large
        variant="main"
        label={t("poster.use")}
        busy={busy}
        disabled={!ready}
        onPress={save}
      />
    </>
  )
}

/** Shows a picture whole, to describe it, to change a poster's words and layout, or to remove it. */
export function PictureSheet(props: PictureSheetProps): ReactNode {
  const { draft, media, onChange, onClose } = props
  const { t } = useTranslation()
  const gate = { disabled: !useOnline(), held: !useTapGuard(draft.id) }
  const isPhoto = media && !media.poster
  return (
    <Sheet title={t(isPhoto ? "pictures.picture" : "poster.title")} onClose={onClose}>
      {isPhoto ? <Description {...props} media={media} /> : <Poster {...props} />}
      {media && (
        <Button
          {...gate}
          variant="quietDanger"
          label={t("pictures.remove")}
          onPress={() =>
            onChange({ pictureIds: idsOf(draft).filter((id) => id !== mediaId(media)) })
          }
        />
      )}
    </Sheet>
  )
}

const $centered: ViewStyle = { alignItems: "center" }
