import { lightFormat } from "date-fns/lightFormat"
import type { CSSProperties, ReactNode } from "react"
import type { DatePickerProps } from "@/services/system/system"
import { fonts, sizes, spacing } from "@/theme"
import { deviceDay } from "@/utils/deviceDays"

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { mode, label, value, minimumDate, maximumDate, onChange } = props
  const shown = { date: deviceDay(value), time: lightFormat(value, "HH:mm") }

  function change(typed: string): void {
    const chosen = new Date(mode === "date" ? `${typed}T${shown.time}` : `${shown.date}T${typed}`)
    if (!Number.isNaN(chosen.getTime())) onChange(chosen)
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={shown[mode]}
      min={minimumDate && deviceDay(minimumDate)}
      max={maximumDate && deviceDay(maximumDate)}
      onChange={({ target }) => change(target.value)}
      style={$input}
    />
  )
}

const $input: CSSProperties = {
  height: sizes.touch,
  paddingInline: spacing.md,
  fontFamily: fonts.regular,
  fontSize: 16,
}
