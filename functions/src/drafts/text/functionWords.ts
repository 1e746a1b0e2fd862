import type { Language } from "@domain/values"

export function wordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/))
}

/** Articles, pronouns, prepositions, auxiliaries and their like: they show a language, and no topic. */
export const FUNCTION_WORDS: Record<Language, Set<string>> = {
  de: wordSet(`
    ab aber alle allem allen aller als also am an ans auch auf aufs aus außer bald bei beide beiden
    beim bereits bin bis bist bitte da dabei dafür daher damit dann daran darauf darf darfst darum das
    dass davon dazu dein deine deinem deinen deiner deines dem den denn der des deshalb dich die dies
    diese diesem diesen dieser dieses dir doch dort du durch dürfen ein eine einem einen einer eines
    einmal eins er erst es etwa etwas euch euer eure eurem euren eurer fast für fürs ganz gar gegen gern
    gerne gleich habe haben habt hast hat hatte hatten hier ich ihm ihn ihnen ihr ihre ihrem ihren ihrer
    ihres im immer in innerhalb ins ist ja je jede jedem jeden jeder jedes jetzt kann kannst kein keine
    keinen können könnt leider mal man mehr mein meine meinem meinen meist meisten mich mir mit möchtest
    muss musst müssen nach natürlich nicht nichts nie noch nun nur ob oder oft ohne pro rund schon sehr seid
    sein seine seinen seit selbst sich sie sind so sofort sogar soll sollte solltest sondern sowie statt
    über übrigens um und uns unser unsere unserem unseren unserer unseres unter viel viele vom von vor
    wann war waren warum was wegen weil welche wenn wer werden wie wieder will willst wir wird wirklich
    wo wollen wurde wurden zu zum zur zwischen`),
  en: wordSet(`
    a about after again all almost already also always am an and another any are around as at away back
    be because been before being between both but by can cannot could did do does down during each
    either else even ever every except for from had has have he her here him his how i if in instead
    into is it its just least less many may me more most much must my need needs never no none not now
    of off often on once one ones only onto or other our ours out over own per please quite really
    right same she should so some soon still such than that the their them then there these they this
    those through till to too under until up us usually very via was we well were what when whenever
    where whether which while who why will with within without would yes yet you your yours`),
}
