import { type Token, wordsIn } from "./statements"
import { termsIn } from "./terms"
import { CLOSED, OPEN } from "./values/calendarWords"

const words = (source: string): RegExp => new RegExp(`(?:^| )(?:${source})(?= |$)`)

const NOT = "not|no|never|\\S+n['’]t|nicht|kein\\S*|nie"
const SHUT = `${CLOSED}|on (?:holiday|vacation)|(?:im|machen|machen wir) urlaub|(?:sommer|winter)?pause|a break|zu$`
const SAYS_CLOSED = words(`(?<!(?:${NOT}) )(?:${SHUT})|(?:${NOT})(?: \\S+)? (?:${OPEN})`)
const SAYS_OPEN = words(OPEN)
const DENIES = words(
  `(?<!why |warum |vergiss |verpass )(?:${NOT})(?! (?:miss|forget|wait|verpassen|vergessen|only|nur))`,
)
const SAYS_WE = words("we|we['’]\\S+|us|wir|uns")
/** "Appointments in the salon on Saturday" says no more than that it is open. */
const PREMISES = new Set(
  termsIn(
    "shop store studio salon office practice door team appointment visit reach usual Laden Geschäft Praxis Büro Tür Termin Besuch erreichen erreichbar gewohnt",
  ),
)

const hasTime = (tokens: Token[]): boolean => tokens.some(({ value }) => value?.unit === "time")

/** Whether a day or an hour is one on which something does not take place. Its own clause goes first. */
export function isClosed(clause: Token[], scope: Token[]): boolean {
  const own = wordsIn(clause)
  if (SAYS_CLOSED.test(own)) return true
  if (SAYS_OPEN.test(own) || hasTime(clause)) return false
  return DENIES.test(own) || (!hasTime(scope) && SAYS_CLOSED.test(wordsIn(scope)))
}

export function saysOpenOrClosed(scope: Token[]): boolean {
  const clauses = wordsIn(scope).split(/ [,;–]/)
  return clauses.some((clause) => SAYS_OPEN.test(clause) || SAYS_CLOSED.test(clause))
}

/** Whether days and hours are those of the business itself: it says so, or names nothing else. */
export function statesOpening(scope: Token[]): boolean {
  return saysOpenOrClosed(scope) || scope.every(({ term }) => !term || PREMISES.has(term))
}

/** "We cut hair until 6pm" can be opening hours in other words. */
export function mayMeanOpening(clause: Token[]): boolean {
  const hasStartOrEnd = clause.some(
    ({ value }) => value?.unit === "time" && value.needs[0]?.[0]?.[2],
  )
  return hasStartOrEnd && SAYS_WE.test(wordsIn(clause))
}
