import type { ReactNode } from "react"
import Svg, { Path } from "react-native-svg"
import { colors } from "@/theme"
import { MARK } from "@/theme/mark"

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
      <Path d={MARK.bubble} fill={colors.action} />
      <Path
        d={MARK.tick}
        fill="none"
        stroke={colors.onAction}
        strokeWidth={MARK.tickWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
}
