export const figuresEn = {
  figures: {
    title: "Figures",
    period: "Period",
    days_one: "{{count}} day",
    days_other: "{{count}} days",
    visitors_one: "visitor",
    visitors_other: "visitors",
    more: "{{percent, number}}% more than before",
    fewer: "{{percent, number}}% fewer than before",
    same: "as many as before",
    chart: "Visitors by day: {{days}}",
    sources: "Where they come from",
    source: {
      search: "Search",
      social: "Social",
      direct: "Direct",
      referral: "Referral",
      other: "Other",
    },
    name: {
      visitors: "Visitors",
      postsPublished: "Posts",
      repliesSent: "Replies",
      pendingApprovals: "Pending",
    },
    allowanceReached:
      "Counting stopped early on {{date}}: the website reached its allowance of {{allowance, number}} visitors a day.",
    byChannel: "By channel",
    byChannelHint:
      "Counts the visitors who came through a post's link or the channel's profile link.",
    posts_one: "{{count}} post",
    posts_other: "{{count}} posts",
    mostReactions: "Most reactions lately",
    whatWorked: "What worked",
    nothingWorked: "No post has brought visitors in this period.",
    silent: "No visitors counted yet",
    silentHint: "Your website has not reported so far. It takes one line on your pages.",
    setUp: "Set up counting",
  },
}

export const figuresDe: typeof figuresEn = {
  figures: {
    title: "Zahlen",
    period: "Zeitraum",
    days_one: "{{count}} Tag",
    days_other: "{{count}} Tage",
    visitors_one: "Besucher",
    visitors_other: "Besucher",
    more: "{{percent, number}}\u00a0% mehr als davor",
    fewer: "{{percent, number}}\u00a0% weniger als davor",
    same: "so viele wie davor",
    chart: "Besucher pro Tag: {{days}}",
    sources: "Woher sie kommen",
    source: {
      search: "Suche",
      social: "Social",
      direct: "Direkt",
      referral: "Verweise",
      other: "Sonstige",
    },
    name: {
      visitors: "Besucher",
      postsPublished: "Beiträge",
      repliesSent: "Antworten",
      pendingApprovals: "Offen",
    },
    allowanceReached:
      "Am {{date}} endete die Zählung früher: Die Website hat ihr Kontingent von {{allowance, number}} Besuchern pro Tag erreicht.",
    byChannel: "Nach Kanal",
    byChannelHint:
      "Gezählt wird, wer über den Link eines Beitrags oder den Profil-Link des Kanals kam.",
    posts_one: "{{count}} Beitrag",
    posts_other: "{{count}} Beiträge",
    mostReactions: "Zuletzt die meisten Reaktionen",
    whatWorked: "Was gewirkt hat",
    nothingWorked: "In diesem Zeitraum hat kein Beitrag Besucher gebracht.",
    silent: "Noch keine Besucher gezählt",
    silentHint:
      "Deine Website hat sich noch nicht gemeldet. Dafür reicht eine Zeile auf deinen Seiten.",
    setUp: "Zählung einrichten",
  },
}
