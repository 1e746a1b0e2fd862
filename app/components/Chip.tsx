import type { ReactNode } from "react"
import { Button, type ButtonProps } from "./Button"
import { Check } from "./icons"

interface ChipProps extends Omit<ButtonProps, "variant" | "icon" | "role"> {
  chosen: boolean
  /** Several of its kind can be chosen, so it shows a tick. */
  multiple?: boolean
}

export function Chip({ chosen, multiple, ...rest }: ChipProps): ReactNode {
  return (
    <Button
      {...rest}
      role={multiple ? "checkbox" : "radio"}
      aria-checked={chosen}
      variant={chosen ? "main" : "outlined"}
      icon={multiple && chosen ? Check : undefined}
    />
  )
}
