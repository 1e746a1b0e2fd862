import { t } from "i18next"
import { type Place, PLACES } from "@domain/place"

export function placeName(place: Place): string {
  return (
    PLACES[place].name ?? t(place === "forum" ? "places.forum" : "places.other", { ns: "site" })
  )
}

/** "At most 2,200 characters · no links · needs a picture". */
export function describeRules(place: Place): string {
  const { lengthRule, links, needsPicture } = PLACES[place]
  return [
    t("places.length", { ns: "site", limit: lengthRule.limit }),
    !links && t("places.noLinks", { ns: "site" }),
    needsPicture && t("places.needsPicture", { ns: "site" }),
  ]
    .filter(Boolean)
    .join(" · ")
}

/** "Instagram 2" where "Instagram" is taken, so that the app's lists can tell them apart. */
export function unusedName(name: string, taken: string[], number = 1): string {
  const candidate = number === 1 ? name : `${name} ${number}`
  const isTaken = taken.some((each) => each.toLowerCase() === candidate.toLowerCase())
  return isTaken ? unusedName(name, taken, number + 1) : candidate
}
