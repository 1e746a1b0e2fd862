import { shiftDay } from "@domain/utils/days"
import { readClaims } from "@functions/drafts/claims/readClaims"
import { dateReading } from "@functions/drafts/claims/relativeDays"
import { CLOSED, OPEN } from "@functions/drafts/claims/values/calendarWords"
import { wholeWords } from "@functions/drafts/claims/values/pattern"
import { shareReading } from "@functions/drafts/claims/values/value"
import { sourcesOn } from "@functions/drafts/flags/sources"
import { spokenDay } from "@functions/drafts/text/dayNames"
import { splitSentences } from "@functions/drafts/text/sentences"
import { holdsWords } from "@functions/drafts/text/words"
import { occasionsWithin } from "../calendar/occasions"
import { hasNoteOn } from "../notes/closures"
import type { Knowledge } from "./knowledge"

/** A weekday's name means its next coming, so only this many days ahead can be meant by one. */
const WEEK_AHEAD = 6
const NAMED_AHEAD = 60

const OPEN_OR_CLOSED = wholeWords(
  [
    OPEN,
    CLOSED,
    "here for you|as usual|a break|we(?:['’]re| are|['’]ll be| will be) (?:away|off|working)|(?:pop|drop|come) (?:in|by)",
    "für (?:dich|euch|sie) da|wie gewohnt|erreichbar|machen (?:wir )?(?:urlaub|pause|frei)|wir arbeiten|arbeiten wir",
    "komm\\w* [^,]{0,40}vorbei|(?:haben|bleib\\w+|ist|sind) [^,]{0,40}(?:zu|auf)(?=\\W*$)",
  ].join("|"),
)
const ANY_HOLIDAY =
  /\b(?:holidays?|long weekend|langen? wochenende|easter|christmas|whitsun|feiertag|oster|weihnacht|pfingst)/i

/** In any spelling, or as the "today" of a text that is read on `readOn`. */
function namesDate(sentence: string, date: string, readOn: string): boolean {
  return readClaims(sentence, readOn)
    .flatMap(({ claims }) => claims)
    .some(({ gives }) => shareReading(gives, [dateReading(date)]))
}

/**
 * Refuses a text that says whether the business is open on a holiday, unless the owner did. The
 * usual opening hours are no proof for such a day.
 */
export function faultInHolidayHours(
  text: string,
  { project, notes, occasions }: Knowledge,
  day: string,
  ownerWords: string[],
): string | undefined {
  const aboutHours = (whole: string): string[] =>
    splitSentences(whole).filter((sentence) => sentence.replaceAll("-", " ").match(OPEN_OR_CLOSED))
  const claims = aboutHours(text)
  if (claims.length === 0) return undefined

  const said = ownerWords.flatMap(aboutHours)
  const statements = [...said, ...sourcesOn(project, notes, day).flatMap(aboutHours)]
  const coming = occasionsWithin(occasions, day, NAMED_AHEAD)
  // "Over the holidays" means the next ones.
  const next = occasionsWithin(
    coming,
    coming.find(({ isDayOff }) => isDayOff)?.day ?? day,
    WEEK_AHEAD,
  )
  const unsettled = coming.find((holiday) => {
    const isNamedIn = (sentence: string): boolean =>
      coming.some(({ name }) => holdsWords(sentence, name))
        ? holdsWords(sentence, holiday.name)
        : holiday.isDayOff && next.includes(holiday) && ANY_HOLIDAY.test(sentence)
    const weekday = spokenDay(holiday.day, project.language, { weekday: "long" })
    const isMeantBy = (sentence: string): boolean =>
      namesDate(sentence, holiday.day, day) ||
      (holiday.day <= shiftDay(day, WEEK_AHEAD) && holdsWords(sentence, weekday))
    const isClaimed = claims.some(
      (claim) => isNamedIn(claim) || (holiday.isDayOff && isMeantBy(claim)),
    )
    const isSettled =
      hasNoteOn(notes, holiday.day) || statements.some(isNamedIn) || said.some(isMeantBy)
    return isClaimed && !isSettled
  })
  return (
    unsettled &&
    `The owner hasn't said whether the business is open on ${unsettled.name}. Say nothing about being open or closed.`
  )
}
