import DateTimePicker from "@react-native-community/datetimepicker"
import type { ReactNode } from "react"
import { Platform } from "react-native"
import { currentLanguage } from "@/i18n"
import { colors } from "@/theme"
import type { DatePickerProps } from "./system"

/** Part of the sheet on iOS, and a dialog on Android. */
export function PhoneDatePicker({
  label,
  onChange,
  onClose,
  ...range
}: DatePickerProps): ReactNode {
  return Platform.OS === "ios" ? (
    <DateTimePicker
      {...range}
      aria-label={label}
      display={range.mode === "date" ? "inline" : "spinner"}
      locale={currentLanguage() === "de" ? "de-DE" : "en-GB"}
      themeVariant="dark"
      accentColor={colors.outline}
      onValueChange={(_event, value) => onChange(value)}
    />
  ) : (
    <DateTimePicker
      {...range}
      is24Hour
      onDismiss={onClose}
      onValueChange={(_event, value) => {
        onChange(value)
        onClose()
      }}
    />
  )
}
