import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Draft } from "@domain/draft"
import type { Story } from "@/utils/stories"
import { Checkbox } from "../Checkbox"

export interface ForAllProps<Row extends Draft = Draft> {
  /** A change applies to these. */
  drafts: Story<Row>
  /** And to these, unless the owner says no. */
  siblings: Row[]
}

/** The choice between this channel and all. Yields the chosen drafts, and its checkbox. */
export function useForAll<Row extends Draft>(
  { drafts, siblings }: ForAllProps<Row>,
  byDefault = true,
): [chosen: Story<Row>, checkbox: ReactNode] {
  const { t } = useTranslation()
  const [forAll = byDefault, setForAll] = useState<boolean>()
  const count = drafts.length + siblings.length
  const label = t(count === 2 ? "story.forBoth" : "story.forAll", { count })
  return [
    forAll ? [...drafts, ...siblings] : drafts,
    siblings.length > 0 && <Checkbox label={label} checked={forAll} onChange={setForAll} />,
  ]
}
