import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { type Figures, PERIODS, WEEK } from "@domain/figures"
import { isInScope } from "@domain/values"
import { Link, NotLoaded, Page, Placeholder, Segments, Text } from "@/components"
import { useFigures } from "@/hooks/useFigures"
import { useLinks } from "@/hooks/useLinks"
import { useProjects, useScope } from "@/hooks/useProjects"
import { formatDate, formatNumber } from "@/i18n/format"
import { StackFrame } from "@/navigators/frames"
import { ByChannel } from "./ByChannel"
import { MostReactions } from "./MostReactions"
import { SourceBars } from "./SourceBars"
import { VisitorsChart } from "./VisitorsChart"
import { WhatWorked } from "./WhatWorked"

function Total({ figures: { total, change } }: { figures: Figures }): ReactNode {
  const { t } = useTranslation()
  const parts = [t("figures.visitors", { count: total })]
  if (change !== undefined) {
    const percent = Math.round(Math.abs(change) * 100)
    const direction = change > 0 ? "more" : "fewer"
    parts.push(t(`figures.${percent === 0 ? "same" : direction}`, { percent }))
  }
  return (
    <View accessible>
      <Text variant="display">{formatNumber(total)}</Text>
      <Text tone="secondary">{parts.join(" · ")}</Text>
    </View>
  )
}

function AllowanceReached({
  date,
  allowance,
}: NonNullable<Figures["allowanceReached"]>): ReactNode {
  const { t } = useTranslation()
  return (
    <Text>{t("figures.allowanceReached", { date: formatDate(date, "shortDate"), allowance })}</Text>
  )
}

function NeverReported(): ReactNode {
  const { t } = useTranslation()
  const { openSite } = useLinks()
  const scope = useScope()
  const project = useProjects()?.find(({ id }) => isInScope(id, scope))
  return (
    <Placeholder title={t("figures.silent")} hint={t("figures.silentHint")}>
      <Link label={t("figures.setUp")} onPress={() => openSite("project", project?.id)} />
    </Placeholder>
  )
}

export function FiguresScreen(): ReactNode {
  const { t } = useTranslation()
  const [period, setPeriod] = useState(WEEK)
  const { figures, loadedAt } = useFigures(period)
  const hasVisitors = figures !== undefined && (figures.reported || figures.total > 0)

  return (
    <StackFrame title={t("figures.title")} loadedAt={loadedAt}>
      {!figures && <NotLoaded />}
      {figures && (
        <Page>
          <Segments
            label={t("figures.period")}
            values={PERIODS}
            chosen={period}
            labelOf={(count) => t("figures.days", { count })}
            onChoose={setPeriod}
          />
          {hasVisitors && (
            <>
              <Total figures={figures} />
              <VisitorsChart days={figures.days} />
              {figures.allowanceReached && <AllowanceReached {...figures.allowanceReached} />}
              <SourceBars sources={figures.sources} />
            </>
          )}
          <ByChannel figures={figures} />
          {hasVisitors && <WhatWorked posts={figures.posts} />}
          <MostReactions since={figures.days[0]?.date ?? ""} />
          {!figures.reported && <NeverReported />}
        </Page>
      )}
    </StackFrame>
  )
}
