import type { CSSProperties, ReactNode, SyntheticEvent } from "react"
import { View, type ViewStyle } from "react-native"
import { daySchema } from "@domain/values"
import { Caption, ErrorLine, Field, type FieldProps, Icon } from "@/components"
import { ChevronDown } from "@/components/icons"
import { formatDate } from "@/i18n/format"
import { $stack, colors, radii, sizes, spacing, typography } from "@/theme"
import type { FormField } from "../hooks/useForm"
import { typedColor } from "../utils/typedColor"

// Fields that open the browser's own pickers, in the look of `Field`.

type BrowserFieldProps = FormField & Pick<FieldProps, "label" | "hint">

function Labelled(props: BrowserFieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={$stack}>
      <Caption parts={[props.label]} />
      <View>{props.children}</View>
      <ErrorLine text={props.error} />
      <Caption parts={[props.hint]} />
    </View>
  )
}

export type Option = [value: string, label: string]

export function SelectField(props: BrowserFieldProps & { options: Option[] }): ReactNode {
  return (
    <Labelled {...props}>
      <select
        aria-label={props.label}
        value={props.value}
        onChange={({ target }) => props.onChangeText(target.value)}
        style={{ ...$select, ...(props.error && $faulty) }}
      >
        {props.options.map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <View style={$chevron}>
        <Icon glyph={ChevronDown} small />
      </View>
    </Labelled>
  )
}

/** A half-typed day yields a value that no schema takes, where the browser would call it blank. */
export function DayField(props: BrowserFieldProps): ReactNode {
  const day = daySchema.catch("").parse(props.value)

  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const typed = input.validity.badInput ? "incomplete" : input.value
    if (typed !== props.value) props.onChangeText(typed)
  }

  return (
    // The browser orders day and month by its own language, so the hint spells the day out.
    <Labelled {...props} hint={day && formatDate(day, "fullDate")}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={props.label}
        value={day}
        onChange={report}
        onKeyUp={report}
        onKeyDown={({ key }) => key === "Enter" && props.onSubmitEditing()}
        style={{ ...$control, ...(props.error && $faulty) }}
      />
    </Labelled>
  )
}

export function ColorField(
  props: BrowserFieldProps & { pickerLabel: string; placeholder: string },
): ReactNode {
  const { pickerLabel, ...field } = props
  return (
    <Field
      verbatim
      {...field}
      trailing={
        <input
          type="color"
          aria-label={pickerLabel}
          value={typedColor(field.value) ?? colors.line}
          onChange={({ target }) => field.onChangeText(target.value)}
          style={$swatch}
        />
      }
    />
  )
}

const $control: CSSProperties = {
  appearance: "none",
  boxSizing: "border-box",
  width: "100%",
  minHeight: sizes.bar,
  padding: `0 ${spacing.md}px`,
  border: `1px solid ${colors.field}`,
  borderRadius: radii.card,
  backgroundColor: colors.field,
  color: colors.text,
  colorScheme: "dark",
  fontFamily: typography.input.fontFamily,
  fontSize: typography.input.fontSize,
}

const $select: CSSProperties = {
  ...$control,
  padding: `0 ${spacing.xxl}px 0 ${spacing.md}px`,
  textOverflow: "ellipsis",
}

const $faulty: CSSProperties = { border: `1px solid ${colors.danger}` }

const $chevron: ViewStyle = {
  position: "absolute",
  top: 0,
  right: spacing.md,
  bottom: 0,
  justifyContent: "center",
  pointerEvents: "none",
}

const $swatch: CSSProperties = {
  boxSizing: "border-box",
  width: 1.5 * sizes.bar,
  height: sizes.bar,
  padding: `${spacing.xs}px ${spacing.sm}px`,
  border: 0,
  background: "none",
  cursor: "pointer",
}
