import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { LONGEST_MESSAGE } from "@domain/operations/chat"
import { MOST_PICTURES } from "@domain/picture"
import { textProblem } from "@domain/postLength"
import { Button, type ButtonProps, Chip, ErrorLine, Section, Sheet } from "@/components"
import { DictatedField } from "@/components/dictation/DictatedField"
import { Clock } from "@/components/icons"
import { PhotoSources } from "@/components/pictures/PhotoSources"
import { AddPhotoTile, PhotoTiles } from "@/components/pictures/PhotoTiles"
import { PictureRow } from "@/components/pictures/PictureRow"
import { UploadStatus } from "@/components/pictures/UploadStatus"
import { StatusLine } from "@/components/StatusLine"
import { ProjectTime } from "@/components/time/ProjectTime"
import { TimeForm } from "@/components/time/TimeForm"
import { useNodpost } from "@/hooks/contexts"
import { useToday } from "@/hooks/useClock"
import { useObserved } from "@/hooks/useObserved"
import { useOnline } from "@/hooks/useOnline"
import { usePhotos } from "@/hooks/usePhotos"
import { useSheet } from "@/hooks/useSheet"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import { useTyped } from "@/hooks/useTyped"
import { formatMoment } from "@/i18n/format"
import { $footer, $wrappingRow } from "@/theme"
import { type NewFormProps, useSubmit } from "./useSubmit"

export function PostForm({ projectId, channels }: NewFormProps): ReactNode {
  const { t } = useTranslation()
  const { forms } = useNodpost().state
  const online = useOnline()
  const today = useToday()
  const text = useTyped("post.text")
  const time = useTyped("post.time")
  const photos = usePhotos({ kind: "post", id: "" })
  const createPost = useSubmit("createPost")
  const [busy, run] = useSingleFlight()
  const [sheet, open, close] = useSheet<"photo" | "time">()
  const [tried, setTried] = useState<"agent" | "owner">()

  const lastChoice = useObserved(() => forms.channels.get(projectId))
  const chosen = channels.filter(
    ({ id, audience }) => lastChoice?.includes(id) ?? audience === "social",
  )
  const channelIds = chosen.map(({ id }) => id)
  const toggle = (id: string): void =>
    forms.chooseChannels(
      projectId,
      channelIds.includes(id) ? channelIds.filter((other) => other !== id) : [...channelIds, id],
    )

  function textError(writer: typeof tried): string | undefined {
    if (writer && !text.value.trim()) return t("newPost.wordsMissing")
    const tooSmall =
      writer === "owner" &&
      chosen.find(({ lengthRule }) => textProblem(text.value, lengthRule) === "tooLong")
    return tooSmall
      ? t("newPost.tooLongFor", { channel: tooSmall.name, limit: tooSmall.lengthRule.limit })
      : undefined
  }

  async function submit(writer: "agent" | "owner"): Promise<void> {
    setTried(writer)
    if (textError(writer) || chosen.length === 0) return
    const pictures = await photos.upload(projectId)
    if (!pictures) return
    const made = await createPost({
      projectId,
      channelIds,
      text: text.value,
      scheduledAt: time.value || undefined,
      pictureIds: pictures.length > 0 ? pictures.map(({ id }) => id) : undefined,
      agentWrites: writer === "agent",
    })
    if (!made) return
    forms.clear("post")
    photos.clear()
  }

  const button = (writer: "agent" | "owner"): ButtonProps => ({
    label: t(`newPost.writer.${writer}`),
    disabled:
      !online || photos.uploading !== undefined || text.value.trim().length > LONGEST_MESSAGE,
    held: busy,
    busy: busy && tried === writer,
    onPress: () => run(() => submit(writer)),
  })

  function upload(): void {
    close()
    void photos.upload(projectId)
  }

  return (
    <>
      <PictureRow>
        <PhotoTiles {...photos} />
        {photos.photos.length < MOST_PICTURES && (
          <AddPhotoTile
            disabled={!online}
            held={busy || photos.uploading !== undefined}
            onPress={() => open("photo")}
          />
        )}
      </PictureRow>
      <UploadStatus photos={photos} onRetry={upload} />
      <DictatedField
        roomy
        typed={text}
        limit={LONGEST_MESSAGE}
        label={t("newPost.words")}
        labelVariant="caps"
        placeholder={t("newPost.example")}
        error={textError(tried)}
        readOnly={busy}
        scrollEnabled={false}
      />
      <Section title={t("newPost.where")}>
        <View style={$wrappingRow}>
          {channels.map(({ id, name }) => (
            <Chip
              key={id}
              multiple
              label={name}
              chosen={channelIds.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </View>
        <ErrorLine text={tried && chosen.length === 0 ? t("newPost.channelMissing") : undefined} />
      </Section>
      <View style={$footer}>
        <StatusLine
          icon={Clock}
          text={time.value ? formatMoment(time.value, today) : t("time.onApproval")}
        >
          <Button variant="quiet" label={t("time.change")} onPress={() => open("time")} />
        </StatusLine>
        <ProjectTime projectId={projectId} time={time.value} />
        <Button {...button("agent")} large variant="main" />
        <Button {...button("owner")} />
      </View>
      {sheet === "photo" && (
        <Sheet title={t("pictures.add")} onClose={close}>
          <PhotoSources photos={photos} onAdded={upload} />
        </Sheet>
      )}
      {sheet === "time" && (
        <Sheet title={t("time.title")} onClose={close}>
          <TimeForm
            projectId={projectId}
            time={time.value || undefined}
            action="set"
            onChoose={(instant = "") => {
              close()
              time.write(instant)
            }}
          />
        </Sheet>
      )}
    </>
  )
}
