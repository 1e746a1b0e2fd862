import { observer } from "mobx-react-lite"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { LONGEST_MESSAGE } from "@domain/operations/chat"
import { attachmentsOf, MOST_PICTURES } from "@domain/picture"
import type { Task } from "@domain/task"
import { ErrorLine, IconButton, Sheet } from "@/components"
import { DictationStatus } from "@/components/dictation/DictationStatus"
import { MicButton } from "@/components/dictation/MicButton"
import { ArrowUp, Camera } from "@/components/icons"
import { Input } from "@/components/Input"
import { PhotoSources } from "@/components/pictures/PhotoSources"
import { PhotoTiles } from "@/components/pictures/PhotoTiles"
import { PictureRow } from "@/components/pictures/PictureRow"
import { UploadStatus } from "@/components/pictures/UploadStatus"
import { ProjectChoice } from "@/components/ProjectChoice"
import { useNodpost } from "@/hooks/contexts"
import { useDictation } from "@/hooks/useDictation"
import { useOnline } from "@/hooks/useOnline"
import { usePhotos } from "@/hooks/usePhotos"
import { useChosenProject } from "@/hooks/useProjects"
import { useSheet } from "@/hooks/useSheet"
import { useSingleFlight } from "@/hooks/useSingleFlight"
import { $stack, $wrappingRow, colors, radii, spacing } from "@/theme"
import { useSend } from "./useSend"

interface ComposerProps {
  thread: string
  /** The task whose question the message answers. */
  question?: Task
  onSent?: () => void
  /** Stands beside the field while that is empty. */
  children?: ReactNode
}

export const Composer = observer(function Composer(props: ComposerProps): ReactNode {
  const { thread, question, onSent, children } = props
  const { t } = useTranslation()
  const { outbox } = useNodpost().state
  const online = useOnline()
  const { send } = useSend()
  const photos = usePhotos({ kind: "thread", id: thread })
  const [, run] = useSingleFlight()
  const [adding, add, close] = useSheet<true>()
  const [chosenProject] = useChosenProject()
  const projectId = question?.projectId ?? chosenProject?.id ?? ""

  const read = (): string => outbox.typed.get(thread) ?? ""
  const write = (text: string): void => outbox.type(thread, text)
  const dictation = useDictation({ read, write })
  const { length } = read().trim()
  const tooLong = length > LONGEST_MESSAGE
  const isEmpty = length === 0 && photos.photos.length === 0
  const blocked = !online || photos.uploading !== undefined
  const placeholder = t(question ? "plan.tellMe" : "chat.placeholder")

  async function submit(): Promise<void> {
    const pictures = await photos.upload(projectId)
    if (!pictures) return
    const text = read().trim()
    write("")
    photos.clear()
    dictation.dismiss()
    send({
      projectId: thread,
      text,
      questionId: question?.id,
      ...(pictures.length > 0 && attachmentsOf(pictures)),
    })
    onSent?.()
  }

  function upload(): void {
    close()
    void photos.upload(projectId)
  }

  return (
    <View style={$stack}>
      {photos.photos.length > 0 && (
        <PictureRow>
          <PhotoTiles {...photos} />
        </PictureRow>
      )}
      <UploadStatus photos={photos} onRetry={upload} />
      <DictationStatus dictation={dictation} />
      <ErrorLine text={tooLong ? t("failure.tooLong", { limit: LONGEST_MESSAGE }) : undefined} />
      <View style={$wrappingRow}>
        <View style={$bar}>
          <MicButton dictation={dictation} />
          <Input
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            value={read()}
            onChangeText={write}
            style={$input}
          />
          <IconButton
            icon={Camera}
            label={t("pictures.add")}
            disabled={blocked || !projectId || photos.photos.length >= MOST_PICTURES}
            onPress={() => add(true)}
            style={$camera}
          />
          {!isEmpty && (
            <IconButton
              icon={ArrowUp}
              tone="inverted"
              label={t("chat.send")}
              disabled={blocked || tooLong}
              onPress={() => run(submit)}
              style={$send}
            />
          )}
        </View>
        {isEmpty && children}
      </View>
      {adding && (
        <Sheet title={t("pictures.add")} onClose={close}>
          {!question && <ProjectChoice />}
          <PhotoSources photos={photos} onAdded={upload} />
        </Sheet>
      )}
    </View>
  )
})

const $bar: ViewStyle = {
  flex: 1,
  minWidth: 230,
  flexDirection: "row",
  alignItems: "center",
  borderRadius: radii.card,
  backgroundColor: colors.field,
}
const $input: TextStyle = { maxHeight: 168, paddingHorizontal: 0 }
const $camera: ViewStyle = { alignSelf: "flex-end", marginVertical: spacing.xs }
const $send: ViewStyle = {
  alignSelf: "flex-end",
  margin: spacing.xs,
  marginLeft: 0,
  borderWidth: spacing.xs,
  borderColor: colors.field,
  borderRadius: radii.round,
  backgroundColor: colors.action,
}
