import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { type ChannelType, channelTypeSchema } from "@domain/channel"
import { Choice } from "../../components/Choice"
import { ChannelForm } from "./ChannelForm"

export function NewChannel(props: { projectId: string; onDone: () => void }): ReactNode {
  const { t } = useTranslation("site")
  const [type, setType] = useState<ChannelType>("manual")
  return (
    <>
      <Choice
        label={t("channels.type")}
        values={channelTypeSchema.options}
        chosen={type}
        labelOf={(value) => t(`channels.types.${value}`)}
        onChoose={setType}
      />
      <ChannelForm key={type} type={type} {...props} />
    </>
  )
}
