import type { Texts } from "../en"

export const chat: Texts["chat"] = {
  askedFor: (words) => `Du hast darum gebeten: „${words}“`,
  noDraft: {
    whichProject: "Für welches Projekt soll ich das schreiben?",
    noProject: "Dafür brauche ich ein Projekt. Leg zuerst im Web eines an.",
    paused: "Das Projekt pausiert. Setz es im Web fort und sag es mir dann noch einmal.",
    noChannel:
      "Das Projekt hat noch keinen Kanal. Verbinde im Web einen und sag es mir dann noch einmal.",
    noChannelByHand:
      "Für eine Antwort brauche ich einen Kanal, auf dem du selbst postest. Leg im Web einen an und füg den Text dann noch einmal ein.",
  },
  paused: (project) =>
    `${project} pausiert, also plane und entwerfe ich dafür nichts. Du kannst es im Web fortsetzen.`,
  problem: {
    unknownChannels: (names) =>
      `Das Projekt hat keinen Kanal „${names.join("“ oder „")}“, dort erscheint also nichts.`,
    earlierWaits:
      "Dein früherer Entwurf dazu wartet noch. Verwirf ihn dort, wo er nicht erscheinen soll.",
    closureStays: (days) =>
      `Laut einer früheren Notiz hast du ${days} geschlossen. Wenn das nicht mehr stimmt, lösch sie unter „Plan“.`,
    timeUnclear: (title) =>
      `Ich habe nicht verstanden, wann „${title}“ erscheinen soll. An welchem Tag und um wie viel Uhr?`,
    timePassed: (title) =>
      `Die Zeit für „${title}“ ist vorbei, also gibt es keinen Entwurf. Wann soll der Beitrag erscheinen?`,
    timeTooFar: (title) =>
      `Ich plane höchstens ein Jahr voraus, also gibt es für „${title}“ keinen Entwurf.`,
    tooMany: (most) =>
      `Aus einer Nachricht entwerfe ich bis zu ${most} Beiträge. Schick mir den Rest in einer weiteren.`,
    unwritten: (title) =>
      `Aus „${title}“ ist mir kein Beitrag gelungen. Sag es mir bitte noch einmal, etwas kürzer.`,
    repeated: "Das hatte ich schon entworfen, also gibt es keinen zweiten Beitrag dazu.",
    notNoted: "Ich konnte nicht alles notieren. Sag es in einem kurzen Satz, mit den Tagen dazu.",
    strangersWords:
      "Deine Nachricht enthält wohl fremde Worte, und daraus übernehme ich keine Neuigkeiten oder Notizen. Schick mir deine eigenen in einer Nachricht für sich oder nimm „Neuer Beitrag“.",
    unsureWhose: "Ich notiere nur deine eigenen Worte. Wenn das deine sind, tippe auf „Notieren“.",
    notesFull: (most) =>
      `Das konnte ich nicht notieren: Ein Projekt fasst ${most} Notizen. Entferne welche unter „Plan“.`,
  },
  noted: {
    news: (text) => `Notiert: „${text}“`,
    rule: (text) => `Als Regel notiert: „${text}“`,
    closed: (days) => `Notiert: geschlossen ${days}`,
    on: (day) => `am ${day}`,
    from: (day) => `von ${day}`,
    since: (day) => `ab ${day}`,
    until: (day) => `bis ${day}`,
  },
  offered: {
    news: (text) => `„${text}“`,
    rule: (text) => `Als Regel: „${text}“`,
    closed: (days) => `Geschlossen ${days}`,
  },
  recap: {
    sent: "Die Woche im Chat zusammengefasst",
    posts: (count) => `${count} ${count === 1 ? "Beitrag" : "Beiträge"}`,
    replies: (count) => `${count} ${count === 1 ? "Antwort" : "Antworten"}`,
    wentOut: (counted) => `Deine Woche: Du hast ${counted.join(" und ")} veröffentlicht.`,
    nothingOut: "Deine Woche: Es ging nichts raus.",
    draftsWait: "Unter „Freigaben“ warten Entwürfe auf dich.",
    visitors: (count) => `Deine Website hatte ${count} Besucher.`,
    more: (percent) => `Das sind ${percent} % mehr als in der Woche davor.`,
    fewer: (percent) => `Das sind ${percent} % weniger als in der Woche davor.`,
    best: (title, channel, visitors) =>
      `Am besten lief „${title}“ auf ${channel} und brachte ${visitors} davon.`,
    mostReactions: (title, channel, count) =>
      `Am besten lief „${title}“ auf ${channel}, mit ${count} ${count === 1 ? "Reaktion" : "Reaktionen"}.`,
    figure: {
      visitors: "Besucher, Montag bis Sonntag",
      postsPublished: "Beiträge, Montag bis Sonntag",
      repliesSent: "Antworten, Montag bis Sonntag",
    },
    noChange: "Ich sehe diese Woche keinen Grund, etwas zu ändern.",
  },
  figure: {
    visitors: "Besucher, letzte 7 Tage",
    postsPublished: "Beiträge, letzte 7 Tage",
    repliesSent: "Antworten, letzte 7 Tage",
    pendingApprovals: "Offene Freigaben",
  },
}
