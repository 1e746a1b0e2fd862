import { wordSet } from "../text/functionWords"

/**
 * Words that any post uses about anything: selling, inviting, praising, and the owner's requests.
 * Their stems are compared.
 */
export const FILLER_WORDS = wordSet(`
  add allow ask available become begin book bring buy charge choose come cost discover enjoy fancy fee
  find forget get getting give go going got grab hear help include inclusive join keep know last let
  like look love made make mention miss offer paid pay pick pop price priced put ready receive remember
  run save say see send spend start stay stop take tell thank treat use wait want welcome write
  absolutely amazing beautiful best completely delicious famous favourite favorite fresh good great happy
  lovely new next perfect popular proud simply special tasty total whole wonderful
  day week month year time today person people customer everyone anyone thing way news

  anbieten beginnen bekommen bekommst bezahlen bieten bleiben brauchen bringen buchen danke dank denken
  entdecken erhalten erhältst erwähnen finden findest freuen geben gehen gehört gelten genießen gibt gilt
  gönnen heißt holen inklusive kaufen kommen kosten kostet kriegen lassen liegt lieben los machen nehmen nimm
  preis probieren sagen schauen schreiben sehen sichern sparen starten stehen vergessen verpassen vorbei
  vorbeikommen warten willkommen zahlen zurück zusammen
  beliebt beste direkt einfach endlich frisch ganze gut herrlich herzlich lecker nächste neu perfekt schön toll
  knapp komplett höchstens maximal mindestens insgesamt völlig
  tag woche monat jahr zeit stück kunde
`)

export const SOLD_DESPITE_THEIR_STEM = wordSet("books booking treats starters starter buch bücher")
