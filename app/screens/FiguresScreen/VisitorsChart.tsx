import { Fragment, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type GestureResponderEvent, type ViewStyle } from "react-native"
import Svg, { Line, Rect, Text as SvgText } from "react-native-svg"
import { WEEK, type Figures } from "@domain/figures"
import { Caption } from "@/components"
import { formatDate, formatNumber } from "@/i18n/format"
import { colors, fonts, spacing } from "@/theme"

const LABEL_ROOM = 22
const TALLEST_BAR = 148
const BASELINE = LABEL_ROOM + TALLEST_BAR
const HEIGHT = BASELINE + LABEL_ROOM
const BAR_SHARE = 0.68
const LABEL = { fill: colors.secondaryText, fontFamily: fonts.regular, fontSize: 12 }

export function VisitorsChart({ days }: { days: Figures["days"] }): ReactNode {
  const { t } = useTranslation()
  const [width, setWidth] = useState(0)
  const [touchedDate, setTouchedDate] = useState<string>()

  const most = Math.max(...days.map(({ count }) => count))
  const marked =
    days.find(({ date }) => date === touchedDate) ?? days.find(({ count }) => count === most)
  const slot = width / days.length
  const roomy = days.length <= WEEK
  const describe = ({ date, count }: Figures["days"][number]): string =>
    `${formatDate(date, "fullDate")}: ${formatNumber(count)}`
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedDate(days[Math.floor(nativeEvent.locationX / slot)]?.date)

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t("figures.chart", { days: days.map(describe).join("; ") })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        <Svg width="100%" height={HEIGHT} style={$untouchable}>
          {days.map((day, index) => {
            const height = (day.count / (most || 1)) * TALLEST_BAR
            const middle = (index + 0.5) * slot
            return (
              <Fragment key={day.date}>
                <Rect
                  x={middle - (slot * BAR_SHARE) / 2}
                  y={BASELINE - height}
                  width={slot * BAR_SHARE}
                  height={height}
                  rx={spacing.hair}
                  fill={day === marked ? colors.action : colors.outline}
                />
                {roomy && (
                  <SvgText
                    {...LABEL}
                    textAnchor="middle"
                    x={middle}
                    y={BASELINE - height - spacing.sm}
                  >
                    {formatNumber(day.count)}
                  </SvgText>
                )}
                {(roomy || index % WEEK === 3) && (
                  <SvgText {...LABEL} textAnchor="middle" x={middle} y={HEIGHT - spacing.xs}>
                    {formatDate(day.date, roomy ? "shortWeekday" : "shortDate")}
                  </SvgText>
                )}
              </Fragment>
            )
          })}
          <Line x1={0} x2={width} y1={BASELINE} y2={BASELINE} stroke={colors.line} />
        </Svg>
      </View>
      <Caption
        parts={[marked && `${describe(marked)} ${t("figures.visitors", { count: marked.count })}`]}
      />
    </>
  )
}

// A touch is measured from the view that it lands on, which must be the whole chart and no bar.
const $untouchable: ViewStyle = { pointerEvents: "none" }
