import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"
import { audienceSchema, CHANNEL_TYPES, needsToken } from "@domain/channel"
import { placeSchema } from "@domain/place"
import { Field } from "@/components"
import { spacing } from "@/theme"
import { type Option, SelectField } from "../../components/browserFields"
import { Choice } from "../../components/Choice"
import { CopyButton } from "../../components/CopyButton"
import { SaveOrDiscard } from "../../components/SaveOrDiscard"
import { describeRules, placeName } from "./places"
import { type ChannelFormProps, useChannelForm } from "./useChannelForm"

export function ChannelForm(props: ChannelFormProps): ReactNode {
  const { type, channel } = props
  const { t } = useTranslation("site")
  const form = useChannelForm(props)
  const { values, place, field, edit } = form
  const places = placeSchema.options.map((each): Option => [each, placeName(each)])
  const isOurSecret = CHANNEL_TYPES[type].tokenFrom === "nodpost" && values.token !== ""
  const action = channel?.state === "refused" ? "channels.reconnect" : "form.save"

  return (
    <>
      <Field
        label={t("channels.name")}
        placeholder={t(`channels.nameExample.${type}`)}
        {...field("name")}
      />
      {!CHANNEL_TYPES[type].fixedPlace && (
        <SelectField
          {...field("place")}
          value={place ?? ""}
          label={t("channels.place")}
          options={channel?.place && place ? places : [["", t("form.choose")], ...places]}
          hint={place && describeRules(place)}
        />
      )}
      {needsToken(type) ? (
        <>
          <Field
            verbatim
            inputMode="url"
            label={t(`channels.address.${type}`)}
            {...field("address")}
          />
          <Field
            verbatim
            autoComplete="off"
            label={t(`channels.token.${type}`)}
            hint={channel && t(`channels.keepToken.${type}`)}
            trailing={
              isOurSecret && <CopyButton variant="quiet" text={values.token} style={$copy} />
            }
            {...field("token")}
          />
        </>
      ) : (
        (["address", "feed"] as const).map((name) => (
          <Field
            key={name}
            verbatim
            inputMode="url"
            label={t(`channels.byHand.${name}`)}
            aside={t("form.optional")}
            hint={t(`channels.byHand.${name}Hint`)}
            {...field(name)}
          />
        ))
      )}
      <Choice
        label={t("channels.audience")}
        values={audienceSchema.options}
        chosen={values.audience}
        labelOf={(audience) => t(`channels.audiences.${audience}`)}
        onChoose={(audience) => edit({ audience })}
      />
      <SaveOrDiscard form={form} label={t(channel ? action : "channels.connect")} />
    </>
  )
}

const $copy: ViewStyle = { paddingHorizontal: spacing.md }
