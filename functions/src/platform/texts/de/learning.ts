import type { Texts } from "../en"

export const learning: Texts["learning"] = {
  shorter: (percent) =>
    `Du magst kurze Texte, also sind die Entwürfe jetzt etwa ${percent} % kürzer.`,
  longer: (percent) =>
    `Du magst es ausführlich, also sind die Entwürfe jetzt etwa ${percent} % länger.`,
  deletedHashtag: (hashtag) =>
    `Du hast #${hashtag} zweimal gelöscht, also kommt der Hashtag nicht mehr vor.`,
  droppedTopic: (topic) =>
    `Du hast zwei Beiträge zu „${topic}“ wegen des Themas verworfen, also ist es aus dem Plan.`,
  topicAverage: (topic) =>
    `„${topic}“ liegt wieder im Mittelfeld und kommt so oft dran wie die anderen Themen.`,
  topicBest: (topic) => `„${topic}“ kam am besten an und kommt jetzt öfter dran.`,
  topicWorst: (topic) => `„${topic}“ kam am wenigsten an und kommt jetzt seltener dran.`,
  timeTrial: (channel, time) => `Auf ${channel} probiere ich zum Vergleich ${time} Uhr aus.`,
  timeBetter: (channel, time) =>
    `Auf ${channel} liefen Beiträge um ${time} Uhr besser, also plane ich jetzt für diese Zeit.`,
  compared: (count) => `${count} Beiträge nach Besuchern und Reaktionen verglichen.`,
  noChange: "Es gibt keinen Grund, etwas zu ändern.",
  planTask: "Den angepassten Plan ansehen",
  habit: {
    friendlier: "Du magst es freundlicher, also klingen die Entwürfe jetzt wärmer.",
    formal: "Du magst es förmlicher, also klingen die Entwürfe jetzt sachlicher.",
    noHashtags: "Du willst keine Hashtags, also bleiben sie jetzt weg.",
    question: "Du magst eine Frage am Schluss, also enden die Entwürfe jetzt so.",
  },
}
