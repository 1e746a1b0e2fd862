import type { ReactNode } from "react"
import { Text } from "@/components"

export function PageTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="figure">
      {children}
    </Text>
  )
}
